import { calculateRetryDelayMs } from '@/domain/sync/backoff';
import type { Query } from '@/domain/sync/query';
import { getDeltaStart } from '@/domain/sync/queryResult';
import { isPermissionError } from '@/repositories/errorCodes';
import { listenToQuery } from '@/repositories/queryListener';
import type { AppServices } from '@/services/appServices';
import type { ListenerStatus } from '@/store/cacheStore';

import type { QueryCache } from './queryCache';

/** Keeps one query's cached result equal to the server's while it is attached. */
export interface Subscription {
  attachListener(): void;
  detachListener(): void;
}

function restrictToDelta(query: Query, deltaStart: number | null): Query {
  if (deltaStart === null) return query;
  return {
    ...query,
    ranges: query.ranges.map((filters) => [...filters, ['updatedAt', '>=', deltaStart]]),
  };
}

export function createSubscription(
  services: AppServices,
  cache: QueryCache,
  query: Query,
  onStatus: (status: ListenerStatus) => void,
): Subscription {
  let stopListening: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function attachListener(): void {
    detachListener();
    const listenedAt = performance.now();
    const cachedResult = cache.store.getState().results[query.key];
    const deltaStart = getDeltaStart(query, cachedResult, services.clock.now());
    let isComplete = deltaStart === null;

    stopListening = listenToQuery(services.firebase.firestore, restrictToDelta(query, deltaStart), {
      onChange(changedDocuments, removedIds) {
        cache.applySnapshot(query.key, { changedDocuments, removedIds, isComplete, listenedAt });
        isComplete = false;
        failureCount = 0;
        onStatus('live');
      },
      onUnconfirmed: () => onStatus('waiting'),
      onInvalidDocument: services.reportError,
      onError(error) {
        detachListener();
        failureCount += 1;
        retryTimer = setTimeout(attachListener, calculateRetryDelayMs(failureCount));
        if (!isPermissionError(error)) services.reportError(error);
        onStatus(isPermissionError(error) ? 'denied' : 'failed');
      },
    });
  }

  function detachListener(): void {
    clearTimeout(retryTimer);
    stopListening?.();
    stopListening = undefined;
  }

  return { attachListener, detachListener };
}
