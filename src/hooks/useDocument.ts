import { useStore } from 'zustand';

import type { CollectionName, DocumentOf } from '@/domain/collections';
import { selectServerDocument, selectUnconfirmedMutation } from '@/store/documentSelectors';
import { createDocumentQuery } from '@/sync/queries';

import { useQuery, type QueryStatus } from './useQuery';
import { useSession } from './useSession';

export interface DocumentData<Name extends CollectionName> {
  /** Null with status `ready` when the document does not exist, or is not the user's to read. */
  document: DocumentOf<Name> | null;
  status: QueryStatus;
}

/** Finds a document in the watched queries, and reads it on its own only when none has it. */
export function useDocument<Name extends CollectionName>(
  collection: Name,
  id: string | null,
): DocumentData<Name> {
  const { cacheStore, queue, queries } = useSession();
  const ownQuery = id === null ? null : createDocumentQuery(collection, id);

  const edited = useStore(queue.store, ({ mutations }) =>
    id === null ? undefined : selectUnconfirmedMutation(mutations, collection, id)?.document,
  ) as DocumentOf<Name> | null | undefined;
  const cached = useStore(cacheStore, (state) =>
    id === null ? undefined : selectServerDocument(state, collection, id, ownQuery?.key),
  );
  const found = edited === undefined ? cached : edited;

  // Just after launch, the session's cached result may still have the document.
  const isReadingDisk = useStore(
    cacheStore,
    ({ watchedQueries }) =>
      found === undefined &&
      Object.values(queries).some(
        (query) =>
          query.collection === collection && watchedQueries[query.key]?.status === 'reading',
      ),
  );
  const isDenied = useStore(
    cacheStore,
    (state) => state.watchedQueries[ownQuery?.key ?? '']?.status === 'denied',
  );
  const { documents, status } = useQuery(found === undefined && !isReadingDisk ? ownQuery : null);

  if (found !== undefined) return { document: found, status: 'ready' };
  if (isDenied || id === null) return { document: null, status: 'ready' };
  return { document: documents[0] ?? null, status: isReadingDisk ? 'loading' : status };
}
