import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function IconLine({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  const { colors } = useTheme();
  if (text === '') return null;

  return (
    <View style={styles.line}>
      <Icon size={17} color={colors.textSecondary} />
      <Text color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
