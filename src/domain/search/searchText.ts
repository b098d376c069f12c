import { deburr } from 'es-toolkit/string';

const NON_ASCII_PATTERN = /[^ -~]/;
const DASHES_PATTERN = /[-\u2010-\u2015\u2212]/g;

/** Returns `text` in lower case, without accents and dashes. */
export function normalizeSearchText(text: string): string {
  // deburr builds its result one character at a time, which is slow for a long list.
  const plainText = NON_ASCII_PATTERN.test(text) ? deburr(text) : text;
  return plainText.toLowerCase().replace(DASHES_PATTERN, '');
}

/** Returns the normalized words of `query`. Whitespace and dashes separate words. */
export function parseSearchWords(query: string): string[] {
  return normalizeSearchText(query.replace(DASHES_PATTERN, ' ')).match(/\S+/g) ?? [];
}

/** Tells whether `normalizedText` contains each of `words`, in any order. */
export function containsSearchWords(normalizedText: string, words: readonly string[]): boolean {
  return words.every((word) => normalizedText.includes(word));
}
