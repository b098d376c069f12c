import { useMemo } from 'react';

import type { Project } from '@/domain/schemas/project';
import { indexDocuments } from '@/store/documentSelectors';
import { crewQueries } from '@/sync/queries';

import { combineStatuses, useQuery, useSessionQuery, type QueryStatus } from './useQuery';
import { useSession } from './useSession';

interface ProjectIndex {
  projectsById: ReadonlyMap<string, Project>;
  status: QueryStatus;
}

/** Indexes the current projects, and the older ones only when one of `documents` needs them. */
export function useProjectsById(documents: readonly { projectId: string | null }[]): ProjectIndex {
  const { startDate } = useSession();
  const current = useSessionQuery('projects');
  const currentById = indexDocuments(current.documents);
  const needsOlder =
    current.status === 'ready' &&
    documents.some(({ projectId }) => projectId !== null && !currentById.has(projectId));
  const older = useQuery(needsOlder ? crewQueries.projectsEndedBefore(startDate) : null);
  const projectsById = useMemo(
    () => indexDocuments([...older.documents, ...current.documents]),
    [older.documents, current.documents],
  );
  return { projectsById, status: combineStatuses(current.status, older.status) };
}
