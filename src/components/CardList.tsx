import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

import { Divider } from './Divider';
import { ListCell } from './ListCell';
import { SectionHeader } from './SectionHeader';
import { useBottomInset } from './useBottomInset';
import {
  useCardListCells,
  type CardListSection,
  type Cell,
  type RowPosition,
} from './useCardListCells';
import { useRefreshControl } from './useRefreshControl';

interface CardListProps<Item> {
  /** Each section is one card. A section without items is omitted. */
  sections: readonly CardListSection<Item>[];
  /** A row renders again only when its item or this function changes. */
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
  /** The list scrolls to its top when this changes, such as for a new search query. */
  scrollResetKey?: string;
}

/** A virtualized list whose rows form rounded cards. Item ids must be unique within a section. */
export function CardList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
  scrollResetKey,
}: CardListProps<Item>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const cells = useCardListCells(sections);
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  const renderCell = useCallback(
    ({ item: cell }: ListRenderItemInfo<Cell<Item>>): ReactElement =>
      cell.type === 'header' ? (
        <View style={styles.sectionHeader}>
          {cell.heading ?? (
            <SectionHeader title={cell.title ?? ''} detail={cell.detail} leading={cell.leading} />
          )}
        </View>
      ) : (
        <MemoizedRow
          item={cell.item}
          isFirst={cell.isFirst}
          isLast={cell.isLast}
          renderItem={renderItem}
        />
      ),
    [renderItem, styles],
  );

  return (
    <FlashList
      ref={listRef}
      data={cells}
      renderItem={renderCell}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListEmptyComponent={empty ? <View style={styles.block}>{empty}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      // By default, a row that is inserted at the top stays above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomInset + spacing.md,
      }}
    />
  );
}

function getCellKey(cell: Cell<unknown>): string {
  return cell.key;
}

function getCellType(cell: Cell<unknown>): string {
  return cell.type;
}

interface RowProps<Item> extends RowPosition {
  item: Item;
  renderItem: (item: Item) => ReactNode;
}

function Row<Item>({ item, isFirst, isLast, renderItem }: RowProps<Item>) {
  const styles = useStyles();

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider isInset />}
      {renderItem(item)}
    </View>
  );
}

// memo() drops the type parameter.
const MemoizedRow = memo(Row) as typeof Row;

const useStyles = createStyleHook(({ colors, cardShadow }) =>
  StyleSheet.create({
    block: { gap: spacing.md, paddingBottom: spacing.md },
    sectionHeader: { paddingBottom: spacing.sm },
    row: { overflow: 'hidden', backgroundColor: colors.surface },
    firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastRow: {
      marginBottom: spacing.md,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
      boxShadow: cardShadow,
    },
  }),
);
