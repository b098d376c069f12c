import type { Item } from '../schemas/equipment';
import { parseSearchWords } from '../search/searchText';
import { normalizeItemCode, type ItemIndex } from './itemIndex';

/**
 * Returns the items whose name or code contains each word of `query`: first those with that exact
 * code, then those whose code starts with it, then the others. Each group is ordered by name.
 */
export function searchItems(index: ItemIndex, query: string): Item[] {
  const words = parseSearchWords(query);
  if (words.length === 0) return index.map(({ item }) => item);

  // Each word filters the matches of the previous words only.
  const matches = words.reduce(
    (entries, word) => entries.filter((entry) => entry.text.includes(word)),
    index,
  );
  const queryCode = words.join('');
  const exactMatches: Item[] = [];
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  // `text` is next to its entry in memory and `code` is not, so `text` decides for most entries.
  for (const { item, code, text } of matches) {
    if (!text.startsWith(queryCode)) otherMatches.push(item);
    else if (code === queryCode) exactMatches.push(item);
    else prefixMatches.push(item);
  }
  return exactMatches.concat(prefixMatches, otherMatches);
}

/** Returns the items with `barcode` as their code. A literal match excludes the normalized ones. */
export function findItemsByBarcode(index: ItemIndex, barcode: string): Item[] {
  const scannedCode = normalizeItemCode(barcode);
  if (scannedCode === '') return [];
  const matches = index.filter(({ code }) => code === scannedCode).map(({ item }) => item);
  const literalMatches = matches.filter(({ code }) => code === barcode.trim());
  return literalMatches.length > 0 ? literalMatches : matches;
}
