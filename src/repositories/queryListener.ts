import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  onSnapshotsInSync,
  query as createFirestoreQuery,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';

import { encodeValue, parseDocument, type CollectionName } from '@/domain/collections';
import type { Filter, Query } from '@/domain/sync/query';
import type { CachedDocument } from '@/domain/sync/queryResult';
import type { Unsubscribe } from '@/services/systemServices';

export interface QueryListener {
  /** Reports what changed, only when the server has confirmed it. The first call reports everything. */
  onChange(changedDocuments: CachedDocument[], removedIds: string[]): void;
  /** Reports that the server no longer confirms the result. */
  onUnconfirmed(): void;
  /** The listener has ended. */
  onError(error: Error): void;
  onInvalidDocument(error: unknown): void;
}

/** The documents that changed in one range; null stands for one that left it. */
type RangeChanges = [id: string, snapshot: DocumentSnapshot | null][];

function listenToRange(
  firestore: Firestore,
  collectionName: CollectionName,
  filters: readonly Filter[],
  onNext: (changes: RangeChanges, isFromCache: boolean) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  // Without metadata changes, the server's confirmation of an empty result raises no event.
  const options = { includeMetadataChanges: true };
  const documentId = filters.find(([field]) => field === 'id')?.[2];
  if (typeof documentId === 'string') {
    return onSnapshot(doc(firestore, collectionName, documentId), options, {
      next: (snapshot) =>
        onNext([[documentId, snapshot.exists() ? snapshot : null]], snapshot.metadata.fromCache),
      error: onError,
    });
  }
  const constraints = filters.map(([field, operator, value]) =>
    where(field, operator, encodeValue(field, value)),
  );
  const query = createFirestoreQuery(collection(firestore, collectionName), ...constraints);
  return onSnapshot(query, options, {
    next: (snapshot) =>
      onNext(
        snapshot
          .docChanges()
          .map((change) => [change.doc.id, change.type === 'removed' ? null : change.doc]),
        snapshot.metadata.fromCache,
      ),
    error: onError,
  });
}

export function listenToQuery(
  firestore: Firestore,
  query: Query,
  listener: QueryListener,
): Unsubscribe {
  const ranges = query.ranges.map((filters) => ({
    filters,
    snapshotsById: new Map<string, DocumentSnapshot | null>(),
    isFromCache: true,
  }));
  const changedIds = new Set<string>();
  let hasNewSnapshot = false;

  function parseCurrentDocument(id: string): CachedDocument | null {
    const storedFields = ranges
      .map((range) => range.snapshotsById.get(id))
      .find(Boolean)
      ?.data();
    try {
      return storedFields ? parseDocument(query.collection, id, storedFields) : null;
    } catch (error) {
      listener.onInvalidDocument(error);
      return null;
    }
  }

  function reportChanges(): void {
    if (!hasNewSnapshot) return;
    hasNewSnapshot = false;
    // Offline, a fromCache snapshot has 0 documents; online it can have only some.
    if (ranges.some((range) => range.isFromCache)) return listener.onUnconfirmed();

    const changedDocuments: CachedDocument[] = [];
    const removedIds: string[] = [];
    for (const id of changedIds) {
      const document = parseCurrentDocument(id);
      if (document === null) removedIds.push(id);
      else changedDocuments.push(document);
    }
    changedIds.clear();
    listener.onChange(changedDocuments, removedIds);
  }

  const unsubscribeFunctions = ranges.map((range) =>
    listenToRange(
      firestore,
      query.collection,
      range.filters,
      (changes, isFromCache) => {
        for (const [id, snapshot] of changes) {
          range.snapshotsById.set(id, snapshot);
          changedIds.add(id);
        }
        range.isFromCache = isFromCache;
        hasNewSnapshot = true;
      },
      listener.onError,
    ),
  );
  // Reporting after all ranges have fired keeps a document that moves between them in the result.
  unsubscribeFunctions.push(onSnapshotsInSync(firestore, reportChanges));
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** React Native has no `online` event, so the SDK would otherwise wait out its backoff. */
export async function resetConnection(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
