import { chunk } from 'es-toolkit/array';

import type { Item } from '../schemas/equipment';
import { normalizeSearchText } from '../search/searchText';

/** The number of items that one step of a build normalizes and sorts. */
export const INDEX_BATCH_SIZE = 1000;

export interface IndexEntry {
  item: Item;
  /** The normalized code. */
  code: string;
  /** The normalized name, then `code`. It is also the sort key. */
  text: string;
}

/** One entry for each item, ordered by name. */
export type ItemIndex = readonly IndexEntry[];

export function normalizeItemCode(code: string): string {
  return normalizeSearchText(code).replace(/\s/g, '');
}

/**
 * Returns the index of `items`, and reuses the entry of each item that `previousIndex` has.
 * It awaits `yieldToEventLoop` between steps, so that a long list does not block input.
 */
export async function buildItemIndex(
  items: readonly Item[],
  previousIndex: ItemIndex,
  yieldToEventLoop: () => Promise<void>,
): Promise<ItemIndex> {
  const unindexedItems = new Set(items);
  const reusedEntries = previousIndex.filter(({ item }) => unindexedItems.delete(item));

  const sortedRuns: ItemIndex[] = [];
  for (const batch of chunk([...unindexedItems], INDEX_BATCH_SIZE)) {
    if (sortedRuns.length > 0) await yieldToEventLoop();
    sortedRuns.push(batch.map(createEntry).sort(compareEntries));
  }
  while (sortedRuns.length > 1) {
    await yieldToEventLoop();
    const [left = [], right = []] = sortedRuns.splice(0, 2);
    sortedRuns.push(mergeRuns(left, right));
  }
  if (reusedEntries.length > INDEX_BATCH_SIZE) await yieldToEventLoop();
  return mergeRuns(reusedEntries, sortedRuns[0] ?? []);
}

function createEntry(item: Item): IndexEntry {
  const code = normalizeItemCode(item.code);
  return { item, code, text: `${normalizeSearchText(item.name)}\n${code}` };
}

// localeCompare calls into the platform's collator for each pair, which is slow on Hermes.
function compareEntries(left: IndexEntry, right: IndexEntry): number {
  if (left.text === right.text) return left.item.id < right.item.id ? -1 : 1;
  return left.text < right.text ? -1 : 1;
}

function mergeRuns(left: ItemIndex, right: ItemIndex): ItemIndex {
  const merged: IndexEntry[] = [];
  let rightIndex = 0;
  for (const leftEntry of left) {
    let rightEntry = right[rightIndex];
    while (rightEntry !== undefined && compareEntries(rightEntry, leftEntry) < 0) {
      merged.push(rightEntry);
      rightIndex += 1;
      rightEntry = right[rightIndex];
    }
    merged.push(leftEntry);
  }
  return merged.concat(right.slice(rightIndex));
}
