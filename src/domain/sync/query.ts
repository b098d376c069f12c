import type { CollectionName } from '../collections';

type FilterValue = string | number | boolean | null;

export type Filter<Field = string> = readonly [
  field: Field,
  operator: '==' | '>=' | '<=' | '<' | '>',
  value: FilterValue,
];

/** A set of documents that the app keeps in its cache. */
export interface Query<Name extends CollectionName = CollectionName> {
  /** Names the cached result. It contains no slash. */
  key: string;
  collection: Name;
  /** The result is the union of the ranges. A document is in a range when it passes each filter. */
  ranges: readonly (readonly Filter[])[];
  /** After one complete load, only documents with a newer `updatedAt` are read. */
  isDelta?: boolean;
}

function passesFilter(document: object, [field, operator, expected]: Filter): boolean {
  const actual = (document as Record<string, FilterValue>)[field] ?? null;
  if (operator === '==') return actual === expected;
  if (actual === null || expected === null) return false;
  if (operator === '>=') return actual >= expected;
  if (operator === '<=') return actual <= expected;
  return operator === '<' ? actual < expected : actual > expected;
}

export function matchesQuery(query: Query, document: object): boolean {
  return query.ranges.some((filters) => filters.every((filter) => passesFilter(document, filter)));
}
