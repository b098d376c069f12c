import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

/** The end of a list row: an amount, with a badge below it, or beside it at a large text size. */
export function RowAmount({ cents, children }: { cents: number | null; children?: ReactNode }) {
  const { formatEuros } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.row : styles.column}>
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
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
