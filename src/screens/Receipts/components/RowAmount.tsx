import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

/** The end of a list row: an amount, with a badge below it. */
export function RowAmount({ cents, children }: { cents: number | null; children?: ReactNode }) {
  const { formatEuros } = useFormatters();

  return (
    <View style={styles.column}>
      {cents !== null && (
        <Text variant="rowTitle" isTabular>
          {formatEuros(cents)}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '100%' },
});
