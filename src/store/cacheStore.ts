import { minBy } from 'es-toolkit/array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Query } from '@/domain/sync/query';
import type { QueryResult } from '@/domain/sync/queryResult';

/**
 * - `reading`: the cached result is being read from disk.
 * - `waiting`: the server has not confirmed the result.
 * - `live`: the server confirms it.
 * - `denied`, `failed`: the listener ended and will be attached again.
 */
export type ListenerStatus = 'reading' | 'waiting' | 'live' | 'denied' | 'failed';

export interface WatchedQuery {
  query: Query;
  status: ListenerStatus;
}

export interface CacheState {
  /** By query key. A result stays after its query is no longer watched. */
  results: Record<string, QueryResult>;
  /** By query key, with the session's queries first. */
  watchedQueries: Record<string, WatchedQuery>;
}

export type CacheStore = StoreApi<CacheState>;

export function createCacheStore(): CacheStore {
  return createStore<CacheState>(() => ({ results: {}, watchedQueries: {} }));
}

/** Returns when the server last confirmed the oldest of the watched results. */
export function selectOldestSyncedAt({ results, watchedQueries }: CacheState): number | undefined {
  const watchedResults = Object.keys(watchedQueries).flatMap((key) => results[key] ?? []);
  return minBy(watchedResults, ({ syncedAt }) => syncedAt)?.syncedAt;
}
