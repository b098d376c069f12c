import { delay } from 'es-toolkit/promise';

import { applySnapshot, type QueryResult, type QuerySnapshot } from '@/domain/sync/queryResult';
import { createCacheStorage } from '@/repositories/cacheStorage';
import type { AppServices } from '@/services/appServices';
import { createCacheStore, type CacheStore } from '@/store/cacheStore';

import { createSerialExecutor } from './serialExecutor';

/** The server's documents, in memory and on disk. */
export interface QueryCache {
  store: CacheStore;
  /** Reads a result from disk unless it is in memory. A corrupt result counts as absent. */
  load(queryKey: string): Promise<void>;
  applySnapshot(queryKey: string, snapshot: QuerySnapshot): void;
  /** Resolves when the disk has the current result of each of `queryKeys`, or none at all. */
  flushOrEvict(queryKeys: string[]): Promise<void>;
  removeWhere(shouldRemove: (queryKey: string, syncedAt: number) => boolean): Promise<void>;
  /** Runs `write`. When it fails, frees the cache's disk space and runs it once more. */
  writeWithEviction(write: () => Promise<void>): Promise<void>;
  /** Stops writing, and resolves when no write is under way. */
  close(): Promise<void>;
}

export function createQueryCache(services: AppServices, userId: string): QueryCache {
  const store = createCacheStore();
  const storage = createCacheStorage(services, userId);
  const runExclusively = createSerialExecutor();
  const unsavedQueryKeys = new Set<string>();
  const outdatedQueryKeys = new Set<string>();
  let isClosed = false;

  function getResult(queryKey: string): QueryResult | undefined {
    return store.getState().results[queryKey];
  }

  function setResult(queryKey: string, result: QueryResult): void {
    store.setState(({ results }) => ({ results: { ...results, [queryKey]: result } }));
  }

  async function saveResult(queryKey: string): Promise<void> {
    const result = getResult(queryKey);
    outdatedQueryKeys.add(queryKey);
    if (result === undefined || isClosed) return;
    await storage.save(queryKey, result);
    outdatedQueryKeys.delete(queryKey);
  }

  function flushResults(): Promise<void> {
    return runExclusively(async () => {
      for (const queryKey of unsavedQueryKeys) {
        unsavedQueryKeys.delete(queryKey);
        await saveResult(queryKey).catch(services.reportError);
      }
    });
  }

  return {
    store,

    async flushOrEvict(queryKeys) {
      await flushResults();
      await runExclusively(async () => {
        const outdatedKeys = queryKeys.filter((queryKey) => outdatedQueryKeys.has(queryKey));
        if (outdatedKeys.length > 0) await storage.removeWhere((key) => outdatedKeys.includes(key));
      });
    },

    async load(queryKey) {
      if (getResult(queryKey)) return;
      const result = await storage.load(queryKey).catch(services.reportError);
      if (result && !getResult(queryKey)) setResult(queryKey, result);
    },

    applySnapshot(queryKey, snapshot) {
      setResult(queryKey, applySnapshot(getResult(queryKey), snapshot, services.clock.now()));
      unsavedQueryKeys.add(queryKey);
      // The screen renders the change before the result is serialized.
      void delay(0).then(flushResults);
    },

    removeWhere(shouldRemove) {
      store.setState(({ results }) => ({
        results: Object.fromEntries(
          Object.entries(results).filter(
            ([queryKey, { syncedAt }]) => !shouldRemove(queryKey, syncedAt),
          ),
        ),
      }));
      return runExclusively(() => storage.removeWhere(shouldRemove));
    },

    async writeWithEviction(write) {
      try {
        await write();
      } catch (error) {
        services.reportError(error);
        await runExclusively(async () => {
          await storage.clear();
          await write();
        });
      }
    },

    close() {
      isClosed = true;
      return flushResults();
    },
  };
}
