import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

export interface CardListSection<Item> {
  key: string;
  title?: string;
  detail?: string;
  leading?: ReactNode;
  /** Replaces the three above. It renders only on screen, so a long list formats few titles. */
  heading?: ReactElement;
  items: readonly Item[];
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type Cell<Item> =
  | ({ type: 'header' } & Omit<CardListSection<Item>, 'items'>)
  | ({ type: 'row'; key: string; item: Item } & RowPosition);

/** Fills the tallest phone. FlashList lays out every cell that it gets, so the others come later. */
const FIRST_RENDER_CELL_COUNT = 40;

/** Flattens `sections`. An unchanged cell keeps its identity, so FlashList does not render it again. */
export function useCardListCells<Item extends { id: string }>(
  sections: readonly CardListSection<Item>[],
): Cell<Item>[] {
  const [reuseCells] = useState(createCellCache<Item>);
  const cells = useMemo(() => sections.flatMap(listCells), [sections]);
  const cellCount = Math.min(cells.length, useDeferredValue(Infinity, FIRST_RENDER_CELL_COUNT));
  return useMemo(() => reuseCells(cells.slice(0, cellCount)), [reuseCells, cells, cellCount]);
}

function listCells<Item extends { id: string }>({
  items,
  ...header
}: CardListSection<Item>): Cell<Item>[] {
  const rows = items.map<Cell<Item>>((item, index) => ({
    type: 'row',
    key: `row/${header.key}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  if (rows.length === 0 || (header.heading ?? header.title) === undefined) return rows;
  return [{ ...header, type: 'header', key: `header/${header.key}` }, ...rows];
}

/** Returns a function that replaces each cell with the equal one from its previous call. */
function createCellCache<Item>(): (cells: Cell<Item>[]) => Cell<Item>[] {
  let previousByKey = new Map<string, Cell<Item>>();
  return (cells) => {
    const stableCells = cells.map((cell) => {
      const previous = previousByKey.get(cell.key);
      return previous !== undefined && shallow(previous, cell) ? previous : cell;
    });
    previousByKey = new Map(stableCells.map((cell) => [cell.key, cell]));
    return stableCells;
  };
}
