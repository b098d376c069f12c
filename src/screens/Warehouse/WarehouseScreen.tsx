import Package from 'lucide-react-native/icons/package';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NoResultsState } from '@/components/NoResultsState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import type { Item } from '@/domain/schemas/equipment';
import { searchItems } from '@/domain/warehouse/itemSearch';
import { useIsOnline, useSession } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { ItemRow } from './components/ItemRow';
import { useItemIndex } from './hooks/useItemIndex';

/** FlashList calculates a layout for each item that it gets, also for those outside the viewport. */
const PAGE_SIZE = 100;

function renderItem(item: Item): ReactElement {
  return <ItemRow item={item} />;
}

export function WarehouseScreen({ navigation }: ScreenProps<'Warehouse'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { refresh } = useSession();
  const isOnline = useIsOnline();
  const { index, status } = useItemIndex();
  const [query, setQuery] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const matches = useMemo(() => searchItems(index, query), [index, query]);

  const title = t(query.trim() === '' ? 'warehouse.allItems' : 'warehouse.results');
  const detail = t('warehouse.itemCount', {
    count: matches.length,
    total: formatNumber(matches.length),
  });
  const sections = useMemo(
    () => [{ key: 'items', title, detail, items: matches.slice(0, rowLimit) }],
    [title, detail, matches, rowLimit],
  );

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setRowLimit(PAGE_SIZE);
  }

  return (
    <Screen
      title={t('warehouse.title')}
      body="fixed"
      toolbar={
        <>
          {!isOnline && <SyncStatusLine />}
          <View style={styles.toolbar}>
            <SearchField
              label={t('warehouse.search')}
              value={query}
              onChangeText={changeQuery}
              style={styles.search}
            />
            <IconButton
              icon={ScanBarcode}
              label={t('warehouse.scanner.title')}
              variant="filled"
              size="large"
              onPress={() => navigation.navigate('BarcodeScanner')}
            />
          </View>
        </>
      }
    >
      <CardList
        sections={sections}
        renderItem={renderItem}
        onRefresh={refresh}
        onEndReached={
          rowLimit < matches.length ? () => setRowLimit(rowLimit + PAGE_SIZE) : undefined
        }
        scrollResetKey={query}
        empty={
          <QueryState status={status} onRetry={refresh}>
            {index.length > 0 ? (
              <NoResultsState onClear={() => changeQuery('')} />
            ) : (
              <EmptyState
                icon={Package}
                tone="warning"
                title={t('warehouse.empty.title')}
                message={t('warehouse.empty.message')}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
