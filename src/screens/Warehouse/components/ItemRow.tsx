import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Item } from '@/domain/schemas/equipment';
import { getStockLevel } from '@/domain/warehouse/stock';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { STOCK_TONES } from '../stockTones';

export function ItemRow({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { tones } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const level = getStockLevel(item);
  const tone = STOCK_TONES[level];
  const available = formatNumber(item.stockAvailable);
  const total = formatNumber(item.stockTotal);
  const subtitle = [item.code, item.location].filter(Boolean).join(' · ');

  return (
    <ListRow
      title={item.name}
      subtitle={subtitle}
      aria-label={`${item.name}, ${subtitle}, ${t('warehouse.stockSummary', { available, total })}`}
      hasChevron={!isNarrow}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      detail={
        <View style={isLargeText && styles.stockLine}>
          <View style={styles.available}>
            {level !== 'available' && <TriangleAlert size={14} color={tones[tone].color} />}
            <Text variant="rowTitle" isTabular color={tone}>
              {available}
            </Text>
          </View>
          <Text variant="caption" align="right" isTabular color="secondary">
            {t('warehouse.ofTotal', { total })}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stockLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  available: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
