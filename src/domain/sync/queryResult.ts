import { isEqual } from 'es-toolkit/predicate';

import { DAY_MS, MINUTE_MS } from '../dates';
import type { Query } from './query';

/** A write can commit later than its `updatedAt`, so a delta query looks back this far. */
const DELTA_OVERLAP_MS = 10 * MINUTE_MS;
/** A delta query cannot see a hard delete, so the complete set is read again this often. */
const RECONCILIATION_INTERVAL_MS = 7 * DAY_MS;

export interface CachedDocument {
  id: string;
  updatedAt?: number | null;
  recentMutationIds?: string[];
}

/** The server's last confirmed answer to a query. Times are device times unless stated. */
export interface QueryResult {
  documents: readonly CachedDocument[];
  /** The `performance.now()` at which its listener was attached, or 0 in an earlier process. */
  listenedAt: number;
  syncedAt: number;
  /** When the complete set was last read. */
  reconciledAt: number;
  /** The highest `updatedAt` seen, in server time. */
  cursor: number;
  cursorSeenAt: number;
}

export interface QuerySnapshot {
  changedDocuments: CachedDocument[];
  removedIds: string[];
  /** True when `changedDocuments` is the whole result. */
  isComplete: boolean;
  listenedAt: number;
}

export function applySnapshot(
  previous: QueryResult | undefined,
  snapshot: QuerySnapshot,
  now: number,
): QueryResult {
  const continued = snapshot.isComplete ? undefined : previous;
  const cursor = snapshot.changedDocuments.reduce(
    (highest, document) => Math.max(highest, document.updatedAt ?? 0),
    continued?.cursor ?? 0,
  );
  return {
    documents: mergeDocuments(previous?.documents ?? [], snapshot),
    listenedAt: snapshot.listenedAt,
    syncedAt: now,
    reconciledAt: continued?.reconciledAt ?? now,
    cursor,
    cursorSeenAt: cursor === previous?.cursor ? previous.cursorSeenAt : now,
  };
}

/** Keeps the identity of each unchanged document, and of an unchanged list, so they do not re-render. */
function mergeDocuments(
  previousDocuments: readonly CachedDocument[],
  { changedDocuments, removedIds, isComplete }: QuerySnapshot,
): readonly CachedDocument[] {
  if (!isComplete && changedDocuments.length + removedIds.length === 0) return previousDocuments;

  const previousById = new Map(previousDocuments.map((document) => [document.id, document]));
  const nextById = new Map(isComplete ? [] : previousById);
  for (const id of removedIds) nextById.delete(id);
  for (const document of changedDocuments) {
    const previous = previousById.get(document.id);
    nextById.set(document.id, previous && isEqual(previous, document) ? previous : document);
  }

  const isUnchanged =
    nextById.size === previousById.size &&
    previousDocuments.every((document) => nextById.get(document.id) === document);
  return isUnchanged ? previousDocuments : [...nextById.values()];
}

/** Returns the `updatedAt` to read from, or null when the complete set must be read. */
export function getDeltaStart(
  query: Query,
  result: QueryResult | undefined,
  now: number,
): number | null {
  if (!query.isDelta || result === undefined) return null;
  // The absolute value also covers a device clock that was set back.
  if (Math.abs(now - result.reconciledAt) > RECONCILIATION_INTERVAL_MS) return null;
  // Once a sync has happened a full overlap after the cursor was seen, no earlier write can still
  // commit. Without this, each launch would read the latest bulk import again.
  const isCursorFinal = result.syncedAt - result.cursorSeenAt > DELTA_OVERLAP_MS;
  return isCursorFinal ? result.cursor + 1 : result.cursor - DELTA_OVERLAP_MS;
}
