import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }) {
  const { tones } = useTheme();
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.error}>
      <CircleAlert size={14} color={tones.danger.color} style={styles.icon} />
      <Text role="alert" variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
