import { omit } from 'es-toolkit/object';

import type { Query } from '@/domain/sync/query';
import { resetConnection } from '@/repositories/queryListener';
import type { AppServices } from '@/services/appServices';
import type { Unsubscribe } from '@/services/systemServices';
import type { ListenerStatus } from '@/store/cacheStore';

import type { QueryCache } from './queryCache';
import { createSubscription, type Subscription } from './subscription';

/** One subscription for each watched query, however many screens watch it. */
export interface Subscriptions {
  /** Loads the cached result, after `readyToLoad` when given, and keeps it current. */
  watch(query: Query, readyToLoad?: Promise<unknown>): Unsubscribe;
  /** Attaches the listeners. Call it once Auth has the user. */
  start(): void;
  /** Reads everything again over a new connection. */
  reconnect(): Promise<void>;
  stop(): void;
}

interface Watch {
  query: Query;
  subscription: Subscription;
  watcherCount: number;
  isLoaded: boolean;
}

export function createSubscriptions(
  services: AppServices,
  cache: QueryCache,
  onListenerEvent: (query: Query, status: ListenerStatus) => void,
): Subscriptions {
  const watchesByKey = new Map<string, Watch>();
  let isStarted = false;
  let isReconnecting = false;

  function setStatus(query: Query, status: ListenerStatus): void {
    const { watchedQueries } = cache.store.getState();
    if (watchedQueries[query.key]?.status === status) return;
    cache.store.setState({ watchedQueries: { ...watchedQueries, [query.key]: { query, status } } });
  }

  function attachWhenReady({ query, subscription, isLoaded }: Watch): void {
    if (!isLoaded) return;
    setStatus(query, 'waiting');
    if (isStarted && !isReconnecting) subscription.attachListener();
  }

  function addWatch(query: Query, readyToLoad: Promise<unknown>): Watch {
    const subscription = createSubscription(services, cache, query, (status) => {
      setStatus(query, status);
      onListenerEvent(query, status);
    });
    const watch = { query, subscription, watcherCount: 0, isLoaded: false };
    watchesByKey.set(query.key, watch);
    setStatus(query, 'reading');
    // A delta query needs the cached cursor, so the listener waits for the disk.
    void readyToLoad
      .then(() => cache.load(query.key))
      .then(() => {
        watch.isLoaded = true;
        if (watch.watcherCount > 0) attachWhenReady(watch);
      });
    return watch;
  }

  function removeWatch({ query, subscription }: Watch): void {
    subscription.detachListener();
    watchesByKey.delete(query.key);
    cache.store.setState(({ watchedQueries }) => ({
      watchedQueries: omit(watchedQueries, [query.key]),
    }));
  }

  function detachAll(): void {
    watchesByKey.forEach(({ subscription }) => subscription.detachListener());
  }

  return {
    watch(query, readyToLoad = Promise.resolve()) {
      const watch = watchesByKey.get(query.key) ?? addWatch(query, readyToLoad);
      watch.watcherCount += 1;
      return () => {
        watch.watcherCount -= 1;
        if (watch.watcherCount === 0) removeWatch(watch);
      };
    },

    start() {
      isStarted = true;
      watchesByKey.forEach(attachWhenReady);
    },

    async reconnect() {
      if (!isStarted || isReconnecting) return;
      isReconnecting = true;
      detachAll();
      await resetConnection(services.firebase.firestore).catch(services.reportError);
      isReconnecting = false;
      watchesByKey.forEach(attachWhenReady);
    },

    stop() {
      isStarted = false;
      detachAll();
    },
  };
}
