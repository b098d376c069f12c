import type { Mutation } from '@/domain/sync/mutation';
import type { UserSession } from '@/sync/userSession';

/** One edit that the app showed as saved. */
export interface Change {
  id: string;
  /** Names the phone and the user. Changes with different writers compete. */
  writer: string;
  userId: string;
  mutation: Mutation;
  /** False when the phone had no cached result, so the user could not see the server's version. */
  hasCachedResult: boolean;
}

/** The model: what the users were told during one sequence. */
export interface History {
  changesById: Map<string, Change>;
  rejectionsByChangeId: Map<string, Mutation>;
  /** Rejected mutations that the user discarded, applied again, or still saw listed at the end. */
  acknowledgedRejections: Mutation[];
  /** The documents that a planner changed. */
  decidedIds: Set<string>;
  /** The base64 content of each media key. */
  filesByKey: Map<string, string>;
  /** Confirmed receipt drafts that the phone has not been seen to hold at the end. */
  unseenDraftIds: Set<string>;
}

export function createHistory(): History {
  return {
    changesById: new Map(),
    rejectionsByChangeId: new Map(),
    acknowledgedRejections: [],
    decidedIds: new Set(),
    filesByKey: new Map(),
    unseenDraftIds: new Set(),
  };
}

/** A delete has no document that could hold a mutation id. */
export function getChangeId(mutation: Mutation): string {
  return mutation.document?.recentMutationIds.at(-1) ?? `delete:${mutation.id}`;
}

/** Lists the mutation's latest change and the changes that it builds on. */
export function listLineageIds(mutation: Mutation): string[] {
  const version = mutation.document ?? mutation.expectedVersions.at(-1);
  return [...(version?.recentMutationIds ?? []), getChangeId(mutation)];
}

/** Records each change and each rejection when the session's queue first shows it. */
export function recordSession(history: History, session: UserSession, phoneName: string): void {
  const { userId, queue, cacheStore, queries } = session;

  function recordMutations(): void {
    for (const mutation of queue.store.getState().mutations) {
      const id = getChangeId(mutation);
      if (mutation.state.status === 'rejected') history.rejectionsByChangeId.set(id, mutation);
      if (history.changesById.has(id)) continue;
      const hasCachedResult = queries[mutation.collection].key in cacheStore.getState().results;
      const writer = `${phoneName}/${userId}`;
      history.changesById.set(id, { id, writer, userId, mutation, hasCachedResult });
    }
  }

  recordMutations();
  queue.store.subscribe(recordMutations);
}
