import { delay } from 'es-toolkit/promise';

import type { Query } from '@/domain/sync/query';
import { saveSession, type SavedSession } from '@/repositories/savedSession';
import type { AppServices } from '@/services/appServices';
import type { Unsubscribe } from '@/services/systemServices';
import type { CacheStore } from '@/store/cacheStore';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';

import type { SignOutNotice } from './accountMonitor';
import {
  createSessionQueries,
  getSessionStartDate,
  LAUNCH_QUERY_NAMES,
  type SessionQueries,
} from './queries';
import { createQueryCache } from './queryCache';
import { openReceiptDrafts, type ReceiptDrafts } from './receiptDrafts';
import { startSyncEngine } from './syncEngine';
import { openWriteQueue, type WriteQueue } from './writeQueue';

const REFRESH_TIMEOUT_MS = 10_000;

/** Everything that belongs to the signed-in user. */
export interface UserSession {
  userId: string;
  store: SessionStore;
  cacheStore: CacheStore;
  queue: WriteQueue;
  receiptDrafts: ReceiptDrafts;
  queries: SessionQueries;
  /** The first date that `queries` cover; older data needs one of the `crewQueries`. */
  startDate: string;
  watch(query: Query): Unsubscribe;
  /** Syncs now. Resolves when the server has answered, or is found to be out of reach. */
  refresh(): Promise<void>;
  /** Stops syncing, and resolves when nothing is being written to the cache. */
  close(): Promise<void>;
}

/** Resolves as soon as the first screen can render from disk, without waiting for the network. */
export async function openUserSession(
  services: AppServices,
  savedSession: SavedSession,
  onAccessLost: (notice: SignOutNotice) => void,
): Promise<UserSession> {
  const userId = savedSession.user.id;
  const now = services.clock.now();
  const queries = createSessionQueries(userId, now);
  const store = createSessionStore(savedSession.user, savedSession.lastSyncedAt);
  const cache = createQueryCache(services, userId);

  const [queue] = await Promise.all([
    openWriteQueue(services, userId, cache, queries),
    ...LAUNCH_QUERY_NAMES.map((name) => cache.load(queries[name].key)),
  ]);

  const engine = startSyncEngine(services, {
    savedSession,
    store,
    cache,
    queue,
    queries,
    onAccessLost,
  });
  // The other results load after the first render, so the launch does not grow with them.
  const firstRender = delay(0);
  for (const query of Object.values(queries)) engine.watch(query, firstRender);

  const stopSaving = store.subscribe(({ user, lastSyncedAt }, previous) => {
    if (user === previous.user && lastSyncedAt === previous.lastSyncedAt) return;
    saveSession(services, { ...savedSession, user, lastSyncedAt }).catch(services.reportError);
  });

  function waitForSyncOutcome(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(finishWaiting, REFRESH_TIMEOUT_MS);
      const unsubscribe = store.subscribe((state, previous) => {
        if (state.lastSyncedAt !== previous.lastSyncedAt || !state.isServerReachable)
          finishWaiting();
      });
      function finishWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  return {
    userId,
    store,
    cacheStore: cache.store,
    queue,
    receiptDrafts: openReceiptDrafts(services, userId, { queue, cache }, firstRender),
    queries,
    startDate: getSessionStartDate(now),
    watch: engine.watch,
    async refresh() {
      await engine.syncNow();
      await waitForSyncOutcome();
    },
    close() {
      engine.stop();
      stopSaving();
      return cache.close();
    },
  };
}
