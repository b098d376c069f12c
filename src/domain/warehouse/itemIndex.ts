import { chunk } from 'es-toolkit/array';

import type { Item } from '../schemas/equipment';
import { normalizeSearchText } from '../search/searchText';

/** The number of items that one step of a build normalizes and sorts. */
export const INDEX_BATCH_SIZE = 1000;

interface NormalizedItem {
  item: Item;
  name: string;
  code: string;
}

export interface IndexEntry extends NormalizedItem {
  /** The normalized code, a line break, and the normalized name. */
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

  const sortedRuns: NormalizedItem[][] = [];
  for (const batch of chunk([...unindexedItems], INDEX_BATCH_SIZE)) {
    if (sortedRuns.length > 0) await yieldToEventLoop();
    sortedRuns.push(batch.map(normalizeItem).sort(compareEntries));
  }
  while (sortedRuns.length > 1) {
    await yieldToEventLoop();
    const [left = [], right = []] = sortedRuns.splice(0, 2);
    sortedRuns.push(mergeRuns(left, right));
  }

  // Entries that are allocated in index order are adjacent in memory, which halves a long search.
  const newEntries: IndexEntry[] = [];
  for (const batch of chunk(sortedRuns[0] ?? [], INDEX_BATCH_SIZE)) {
    if (newEntries.length > 0) await yieldToEventLoop();
    newEntries.push(...batch.map(createEntry));
  }
  if (reusedEntries.length > INDEX_BATCH_SIZE) await yieldToEventLoop();
  return mergeRuns(reusedEntries, newEntries);
}

function normalizeItem(item: Item): NormalizedItem {
  return { item, name: normalizeSearchText(item.name), code: normalizeItemCode(item.code) };
}

function createEntry({ item, name, code }: NormalizedItem): IndexEntry {
  // join copies the characters; a template would only refer to its parts.
  return { item, name, code, text: [code, name].join('\n') };
}

// localeCompare calls into the platform's collator for each pair, which is slow on Hermes.
function compareEntries(left: NormalizedItem, right: NormalizedItem): number {
  if (left.name !== right.name) return left.name < right.name ? -1 : 1;
  if (left.code !== right.code) return left.code < right.code ? -1 : 1;
  return left.item.id < right.item.id ? -1 : 1;
}

function mergeRuns<Entry extends NormalizedItem>(left: Entry[], right: Entry[]): Entry[] {
  const merged: Entry[] = [];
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
