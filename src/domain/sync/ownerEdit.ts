import { isEqual } from 'es-toolkit/predicate';

import { appendMutationIds } from '../schemas/fields';
import type { TimeEntry } from '../schemas/timeEntry';
import type { WritableDocument } from './mutation';

/** An edit withdraws the planner's review. A delete and its undo keep it. */
function updateReview(edited: TimeEntry, base: TimeEntry): TimeEntry {
  const reviewed = {
    ...edited,
    reviewStatus: base.reviewStatus,
    reviewComment: base.reviewComment,
  };
  const isOnlyDeletedChanged = isEqual({ ...reviewed, deleted: base.deleted }, base);
  return isOnlyDeletedChanged ? reviewed : { ...edited, reviewStatus: 'none', reviewComment: null };
}

/** Returns `edited` as the version that follows `base`, with the fields that a form does not set. */
export function createNextVersion(
  edited: WritableDocument,
  base: WritableDocument | null,
  mutationId: string,
): WritableDocument {
  const baseMutationIds = base?.recentMutationIds ?? [];
  const rebased = {
    ...edited,
    updatedAt: base?.updatedAt ?? null,
    recentMutationIds: baseMutationIds,
  };
  const isTimeEntryEdit = base !== null && 'reviewStatus' in base && 'reviewStatus' in rebased;
  return {
    ...(isTimeEntryEdit ? updateReview(rebased, base) : rebased),
    recentMutationIds: appendMutationIds(baseMutationIds, [mutationId]),
  };
}
