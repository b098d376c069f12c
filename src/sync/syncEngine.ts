import { DAY_MS } from '@/domain/dates';
import type { User } from '@/domain/schemas/user';
import { getMediaKey } from '@/domain/sync/mutation';
import type { Query } from '@/domain/sync/query';
import { getErrorCode, isNetworkError } from '@/repositories/errorCodes';
import type { SavedSession } from '@/repositories/savedSession';
import type { AppServices } from '@/services/appServices';
import type { ListenerStatus } from '@/store/cacheStore';
import { selectServerDocument } from '@/store/documentSelectors';
import type { SessionStore } from '@/store/sessionStore';

import { startAccountMonitor, type SignOutNotice } from './accountMonitor';
import { createMutationSender } from './mutationSender';
import type { SessionQueries } from './queries';
import type { QueryCache } from './queryCache';
import { createQueueProcessor } from './queueProcessor';
import { createSubscriptions, type Subscriptions } from './subscriptions';
import { startSyncTriggers } from './syncTriggers';
import type { WriteQueue } from './writeQueue';

const MAX_UNUSED_RESULT_AGE_MS = 30 * DAY_MS;

export interface SyncEngineParts {
  savedSession: SavedSession;
  store: SessionStore;
  cache: QueryCache;
  queue: WriteQueue;
  queries: SessionQueries;
  onAccessLost(notice: SignOutNotice): void;
}

export interface SyncEngine {
  watch: Subscriptions['watch'];
  /** Reconnects and retries the pending mutations, also when the phone reports no network. */
  syncNow(): Promise<void>;
  stop(): void;
}

/** Connects the subscriptions, the queue and the account of one signed-in user. */
export function startSyncEngine(services: AppServices, parts: SyncEngineParts): SyncEngine {
  const { savedSession, store, cache, queue, queries, onAccessLost } = parts;
  const sessionQueryKeys = Object.values(queries).map((query) => query.key);
  let isAuthenticated = false;

  const subscriptions = createSubscriptions(services, cache, handleListenerEvent);
  const account = startAccountMonitor(services, savedSession, {
    onAccessLost,
    onAuthenticated() {
      isAuthenticated = true;
      subscriptions.start();
      if (store.getState().isConnected) resumeQueue();
      removeScreenResults(services.clock.now() - MAX_UNUSED_RESULT_AGE_MS);
    },
  });
  const sendBatch = createMutationSender(services, savedSession.user.id, account.verifyAccess);
  const processor = createQueueProcessor(queue, sendBatch, {
    onSettled() {
      removeReflectedMutations();
      if (store.getState().isServerReachable) return;
      // Without this, each of the other queued writes would restart the listeners again.
      store.setState({ isServerReachable: true });
      void subscriptions.reconnect();
    },
    onFailure(error, batch) {
      reportUnexpectedError(error);
      // The listeners do not notice a connection that has stopped answering.
      const isUpload = batch.some((mutation) => getMediaKey(mutation) !== null);
      const isStalled = getErrorCode(error) === 'timeout' && !isUpload;
      if (isStalled && store.getState().isServerReachable) void subscriptions.reconnect();
    },
  });
  const stopTriggers = startSyncTriggers(services, store, {
    reconnect: subscriptions.reconnect,
    resumeQueue,
    pauseQueue: processor.pause,
  });

  function resumeQueue(): void {
    if (isAuthenticated) processor.resume();
  }

  function reportUnexpectedError(error: unknown): void {
    if (!isNetworkError(error)) services.reportError(error);
  }

  function removeReflectedMutations(): void {
    queue.removeReflected().catch(services.reportError);
  }

  function removeScreenResults(syncedBefore: number): void {
    cache
      .removeWhere(
        (queryKey, syncedAt) => !sessionQueryKeys.includes(queryKey) && syncedAt < syncedBefore,
      )
      .catch(services.reportError);
  }

  function handleListenerEvent(query: Query, status: ListenerStatus): void {
    if (!sessionQueryKeys.includes(query.key)) return;
    // The listener attaches again by itself, then with the refreshed token.
    if (status === 'denied') account.verifyAccess().catch(reportUnexpectedError);
    if (query === queries.user) store.setState({ isServerReachable: status !== 'waiting' });
    if (status !== 'live') return;

    const cacheState = cache.store.getState();
    if (sessionQueryKeys.every((key) => cacheState.watchedQueries[key]?.status === 'live')) {
      store.setState({ lastSyncedAt: services.clock.now() });
    }
    removeReflectedMutations();
    if (query === queries.user)
      updateUser(selectServerDocument(cacheState, 'users', savedSession.user.id));
  }

  function updateUser(user: User | undefined): void {
    if (user?.active === false) return onAccessLost('deactivated');
    const isRoleChanged = user !== undefined && user.role !== store.getState().user.role;
    if (user !== undefined) store.setState({ user });
    // A demoted planner must not keep colleagues' data.
    if (isRoleChanged) removeScreenResults(Infinity);
    if (isRoleChanged || user === undefined) {
      account.verifyAccess().then(subscriptions.reconnect).catch(reportUnexpectedError);
    }
  }

  return {
    watch: subscriptions.watch,
    async syncNow() {
      resumeQueue();
      await subscriptions.reconnect();
    },
    stop() {
      stopTriggers();
      account.stop();
      processor.stop();
      subscriptions.stop();
    },
  };
}
