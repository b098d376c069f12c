import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Item } from '@/domain/schemas/equipment';
import { calculateAvailableFraction, getStockLevel } from '@/domain/warehouse/stock';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { STOCK_TONES } from '../stockTones';

export function StockCard({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const level = getStockLevel(item);
  const tone = STOCK_TONES[level];

  return (
    <Card>
      <View style={styles.line}>
        <View accessible style={styles.amount}>
          <Text variant="figure">{formatNumber(item.stockAvailable)}</Text>
          <Text color="secondary">
            {t('warehouse.ofTotalAvailable', { total: formatNumber(item.stockTotal) })}
          </Text>
        </View>
        <Badge label={t(`warehouse.stockLevels.${level}`)} tone={tone} />
      </View>
      <ProgressBar
        label={t('warehouse.item.stock')}
        progress={calculateAvailableFraction(item)}
        tone={tone}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  amount: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
