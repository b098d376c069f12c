import { chunk } from 'es-toolkit/array';
import type { Query } from 'firebase-admin/firestore';

import { getDocumentRef, parseSnapshot } from '../functions/src/core/documents';
import type { ServerContext } from '../functions/src/core/serverContext';
import { type CollectionName, type DocumentOf, parseDocument } from '../src/domain/collections';

const PAGE_SIZE = 5000;

/**
 * Reads in pages, so that no request nears Firestore's deadline. A document that does not match
 * its schema is an error: without it an export would be incomplete, and an import would duplicate it.
 */
export async function readDocuments<Name extends CollectionName>(
  context: ServerContext,
  collection: Name,
  narrowQuery: (query: Query) => Query = (query) => query,
): Promise<DocumentOf<Name>[]> {
  const firstPage = narrowQuery(context.firestore.collection(collection)).limit(PAGE_SIZE);
  const documents: DocumentOf<Name>[] = [];
  let page = firstPage;
  for (;;) {
    const { docs } = await page.get();
    documents.push(...docs.map((doc) => parseDocument(collection, doc.id, doc.data())));
    if (docs.length < PAGE_SIZE) return documents;
    page = firstPage.startAfter(docs.at(-1));
  }
}

/** Omits the ids that do not exist. */
export async function readDocumentsById<Name extends CollectionName>(
  context: ServerContext,
  collection: Name,
  ids: string[],
): Promise<DocumentOf<Name>[]> {
  const documents: DocumentOf<Name>[] = [];
  for (const pageIds of chunk([...new Set(ids)], PAGE_SIZE)) {
    const refs = pageIds.map((id) => getDocumentRef(context, collection, id));
    const snapshots = await context.firestore.getAll(...refs);
    documents.push(...snapshots.flatMap((snapshot) => parseSnapshot(collection, snapshot) ?? []));
  }
  return documents;
}
