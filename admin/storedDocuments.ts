import { chunk } from 'es-toolkit/array';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getDocumentRef, parseSnapshot } from '../functions/src/core/documents';
import type { ServerContext } from '../functions/src/core/serverContext';
import { type CollectionName, type DocumentOf, parseDocument } from '../src/domain/collections';

const MAX_IDS_PER_REQUEST = 5000;

/**
 * Streams the result, so that only parsed documents stay in memory.
 *
 * @throws InvalidDocumentError, because without that document an export would be incomplete and an
 * import would duplicate it.
 */
export async function readDocuments<Name extends CollectionName>(
  context: ServerContext,
  collection: Name,
  narrowQuery: (query: Query) => Query = (query) => query,
): Promise<DocumentOf<Name>[]> {
  const query = narrowQuery(context.firestore.collection(collection));
  // The SDK types this object stream as a stream of bytes.
  const snapshots = query.stream() as unknown as AsyncIterable<QueryDocumentSnapshot>;
  const documents: DocumentOf<Name>[] = [];
  for await (const snapshot of snapshots) {
    documents.push(parseDocument(collection, snapshot.id, snapshot.data()));
  }
  return documents;
}

/** Omits the ids that do not exist. */
export async function readDocumentsById<Name extends CollectionName>(
  context: ServerContext,
  collection: Name,
  ids: string[],
): Promise<DocumentOf<Name>[]> {
  const documents: DocumentOf<Name>[] = [];
  for (const pageIds of chunk([...new Set(ids)], MAX_IDS_PER_REQUEST)) {
    const refs = pageIds.map((id) => getDocumentRef(context, collection, id));
    const snapshots = await context.firestore.getAll(...refs);
    documents.push(...snapshots.flatMap((snapshot) => parseSnapshot(collection, snapshot) ?? []));
  }
  return documents;
}
