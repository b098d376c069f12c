import { useMemo } from 'react';

import type { DocumentOf } from '@/domain/collections';
import type { Query } from '@/domain/sync/query';
import { useQuery, type QueryData } from '@/hooks/useQuery';

/**
 * Returns the result of `projectQuery`. Until it has one, such as offline, this returns the
 * project's part of `sessionQuery`, which has the recent documents.
 */
export function useProjectDocuments<Name extends 'tasks' | 'callsheets'>(
  projectId: string,
  projectQuery: Query<Name>,
  sessionQuery: Query<Name>,
): QueryData<Name> {
  const all = useQuery(projectQuery);
  const recent = useQuery(sessionQuery).documents;
  const recentDocuments = useMemo(
    () => recent.filter((document: DocumentOf<Name>) => document.projectId === projectId),
    [recent, projectId],
  );
  return all.status === 'ready' ? all : { documents: recentDocuments, status: all.status };
}
