import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName, DocumentOf } from '@/domain/collections';
import { isOverlayOf } from '@/domain/sync/mutationVersions';
import type { Query } from '@/domain/sync/query';
import { NO_DOCUMENTS, selectVisibleDocuments } from '@/store/documentSelectors';
import { selectIsOnline } from '@/store/sessionStore';
import type { SessionQueries } from '@/sync/queries';

import { useSession } from './useSession';

/** `offline` and `error` mean that there is no cached result either. */
export type QueryStatus = 'loading' | 'ready' | 'offline' | 'error';

export interface QueryData<Name extends CollectionName> {
  /** In no particular order. A document keeps its identity until it changes. */
  documents: readonly DocumentOf<Name>[];
  status: QueryStatus;
}

/** Watches `query` while the component is mounted. Its key identifies it; null watches nothing. */
export function useQuery<Name extends CollectionName>(query: Query<Name> | null): QueryData<Name> {
  const session = useSession();
  const stableQuery = useStableQuery(query);
  useEffect(() => (stableQuery ? session.watch(stableQuery) : undefined), [session, stableQuery]);

  const key = query?.key ?? '';
  const serverDocuments = useStore(session.cacheStore, (state) => state.results[key]?.documents);
  const mutations = useStore(
    session.queue.store,
    useShallow((state) =>
      state.mutations.filter((mutation) => isOverlayOf(mutation, query?.collection ?? '')),
    ),
  );
  const documents = useMemo(
    () =>
      stableQuery ? selectVisibleDocuments(stableQuery, serverDocuments, mutations) : NO_DOCUMENTS,
    [stableQuery, serverDocuments, mutations],
  );

  // With a result, neither the listener nor the connection affects the status or causes a render.
  const isReady = query === null || serverDocuments !== undefined;
  const listenerStatus = useStore(session.cacheStore, (state) =>
    isReady ? 'live' : (state.watchedQueries[key]?.status ?? 'reading'),
  );
  const isOffline = useStore(session.store, (state) => !isReady && !selectIsOnline(state));

  if (isReady) return { documents, status: 'ready' };
  if (listenerStatus === 'denied' || listenerStatus === 'failed')
    return { documents, status: 'error' };
  return { documents, status: isOffline && listenerStatus !== 'reading' ? 'offline' : 'loading' };
}

/** Reads one of the queries that run for the whole session. */
export function useSessionQuery<Name extends keyof SessionQueries>(
  name: Name,
): QueryData<SessionQueries[Name]['collection']> {
  return useQuery(useSession().queries[name] as Query<SessionQueries[Name]['collection']>);
}

/** Returns the status of a screen that needs all of `statuses` to be ready. */
export function combineStatuses(...statuses: QueryStatus[]): QueryStatus {
  const byPrecedence = ['error', 'offline', 'loading'] as const;
  return byPrecedence.find((status) => statuses.includes(status)) ?? 'ready';
}

/** Returns the same object for as long as the query's key is the same. */
function useStableQuery<Name extends CollectionName>(
  query: Query<Name> | null,
): Query<Name> | null {
  const [stableQuery, setStableQuery] = useState(query);
  if (stableQuery?.key === query?.key) return stableQuery;
  setStableQuery(query);
  return query;
}
