import type { Versioned } from '../schemas/fields';

/** Names the versions that the planner saw, so that a decision applies to no other. */
export function listDocumentVersions(
  documents: readonly (Versioned & { id: string })[],
): { id: string; expectedUpdatedAt: number | null }[] {
  return documents.map(({ id, updatedAt }) => ({ id, expectedUpdatedAt: updatedAt }));
}
