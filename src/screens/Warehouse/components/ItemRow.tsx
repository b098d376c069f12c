import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Item } from '@/domain/schemas/equipment';
import { getStockLevel } from '@/domain/warehouse/stock';
import { useFormatters } from '@/i18n/useFormatters';

import { STOCK_TONES } from '../stockTones';

export function ItemRow({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const available = formatNumber(item.stockAvailable);
  const total = formatNumber(item.stockTotal);
  const subtitle = [item.code, item.location].filter(Boolean).join(' · ');

  return (
    <ListRow
      title={item.name}
      subtitle={subtitle}
      aria-label={`${item.name}, ${subtitle}, ${t('warehouse.stockSummary', { available, total })}`}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      trailing={
        <View>
          <Text variant="rowTitle" align="right" isTabular color={STOCK_TONES[getStockLevel(item)]}>
            {available}
          </Text>
          <Text variant="caption" align="right" isTabular color="secondary">
            {t('warehouse.ofTotal', { total })}
          </Text>
        </View>
      }
    />
  );
}
