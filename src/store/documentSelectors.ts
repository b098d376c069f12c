import type { CollectionName, DocumentOf } from '@/domain/collections';
import { isMutationOf, type Mutation } from '@/domain/sync/mutation';
import { applyMutations } from '@/domain/sync/mutationVersions';
import type { Query } from '@/domain/sync/query';
import type { CachedDocument } from '@/domain/sync/queryResult';

import type { CacheState } from './cacheStore';

export const NO_DOCUMENTS: readonly never[] = [];

const indexByDocuments = new WeakMap<readonly CachedDocument[], Map<string, CachedDocument>>();

/** Returns `documents` by id. The index is built once for each list. */
export function indexDocuments<Document extends CachedDocument>(
  documents: readonly Document[],
): ReadonlyMap<string, Document> {
  const index =
    indexByDocuments.get(documents) ??
    new Map(documents.map((document) => [document.id, document]));
  indexByDocuments.set(documents, index);
  return index as Map<string, Document>;
}

/** Returns what the user sees of `query`: the server's documents with the queue applied on top. */
export function selectVisibleDocuments<Name extends CollectionName>(
  query: Query<Name>,
  serverDocuments: readonly CachedDocument[] | undefined,
  mutations: readonly Mutation[],
): readonly DocumentOf<Name>[] {
  return applyMutations(query, serverDocuments ?? NO_DOCUMENTS, mutations) as DocumentOf<Name>[];
}

export function selectUnconfirmedMutation(
  mutations: readonly Mutation[],
  collection: CollectionName,
  documentId: string,
): Mutation | undefined {
  return mutations.find(
    (mutation) =>
      isMutationOf(mutation, collection, documentId) && mutation.state.status !== 'rejected',
  );
}

/** Searches the watched queries only: the result of any other may contain a deleted document. */
export function selectServerDocument<Name extends CollectionName>(
  { watchedQueries, results }: CacheState,
  collection: Name,
  documentId: string,
  excludedQueryKey?: string,
): DocumentOf<Name> | undefined {
  for (const { query } of Object.values(watchedQueries)) {
    if (query.collection !== collection || query.key === excludedQueryKey) continue;
    const document = indexDocuments(results[query.key]?.documents ?? NO_DOCUMENTS).get(documentId);
    if (document !== undefined) return document as DocumentOf<Name>;
  }
  return undefined;
}
