import { isEqual } from 'es-toolkit/predicate';

import type { Mutation, WritableDocument } from './mutation';
import { matchesQuery, type Query } from './query';
import type { CachedDocument, QueryResult } from './queryResult';

/** Tells whether `stored` (null for a missing document) already has the mutation's latest edit. */
export function containsMutation(stored: CachedDocument | null, mutation: Mutation): boolean {
  if (mutation.document === null) return stored === null;
  const latestId = mutation.document.recentMutationIds.at(-1);
  return stored?.recentMutationIds?.some((id) => id === latestId) ?? false;
}

/**
 * Tells whether `stored` is a version that the user's edit builds on. The device cannot know the
 * `updatedAt` that the server gave its own previous edit, so every other field is compared.
 */
export function isExpectedVersion(stored: WritableDocument | null, mutation: Mutation): boolean {
  return mutation.expectedVersions.some((expected) =>
    isEqual(expected && { ...expected, updatedAt: null }, stored && { ...stored, updatedAt: null }),
  );
}

/** Tells whether `result` shows the mutation, so that the queue no longer has to. */
export function isReflectedInResult(
  mutation: Mutation,
  query: Query,
  result: QueryResult,
): boolean {
  const { state, document } = mutation;
  if (state.status !== 'sent') return false;
  if (result.listenedAt > state.sentAt) return true;
  const cached = result.documents.find(({ id }) => id === mutation.documentId) ?? null;
  // When another device marked it first, the notification never gets this mutation's id.
  if (cached !== null && 'readAt' in cached && cached.readAt !== null) return true;
  const isOutsideQuery = document !== null && !matchesQuery(query, document);
  return containsMutation(cached, mutation) || (isOutsideQuery && cached === null);
}

/** Tells whether `mutation` is applied on top of the cached documents of `collection`. */
export function isOverlayOf(mutation: Mutation, collection: string): boolean {
  return mutation.collection === collection && mutation.state.status !== 'rejected';
}

/** Returns the documents of `query` as they will be once the server has `mutations`. */
export function applyMutations(
  query: Query,
  documents: readonly CachedDocument[],
  mutations: readonly Mutation[],
): readonly CachedDocument[] {
  const overlays = mutations.filter((mutation) => isOverlayOf(mutation, query.collection));
  if (overlays.length === 0) return documents;
  const replacedIds = new Set(overlays.map((mutation) => mutation.documentId));
  return [
    ...documents.filter(({ id }) => !replacedIds.has(id)),
    ...overlays.flatMap(({ document }): CachedDocument[] =>
      document !== null && matchesQuery(query, document) ? [document] : [],
    ),
  ];
}
