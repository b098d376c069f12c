import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

interface BalanceLineProps {
  label: string;
  hours: number;
  isTotal?: boolean;
}

export function BalanceLine({ label, hours, isTotal = false }: BalanceLineProps) {
  const { formatHours } = useFormatters();

  return (
    <View accessible style={styles.line}>
      <Text
        variant={isTotal ? 'label' : 'body'}
        color={isTotal ? 'text' : 'secondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'label'}
        color={isTotal && hours < 0 ? 'danger' : 'text'}
        isTabular
      >
        {formatHours(hours)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
