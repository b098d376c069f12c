import { uniqBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardListSection } from '@/components/useCardListCells';
import { isInCrew } from '@/domain/projects/projectCrew';
import { groupProjectsByStatus } from '@/domain/projects/projectGroups';
import type { Project } from '@/domain/schemas/project';
import {
  containsSearchWords,
  normalizeSearchText,
  parseSearchWords,
} from '@/domain/search/searchText';
import { useQuery, useSessionQuery, type QueryData, type QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { crewQueries } from '@/sync/queries';

interface ProjectFilter {
  searchText: string;
  isOwnOnly: boolean;
  includesOlder: boolean;
}

interface ProjectSections {
  sections: CardListSection<Project>[];
  status: QueryStatus;
  /** Null unless the filter includes the older projects. */
  older: QueryData<'projects'> | null;
}

export function useProjectSections({
  searchText,
  isOwnOnly,
  includesOlder,
}: ProjectFilter): ProjectSections {
  const { t } = useTranslation();
  const { userId, startDate } = useSession();
  const recent = useSessionQuery('projects');
  const older = useQuery(includesOlder ? crewQueries.projectsEndedBefore(startDate) : null);

  const entries = useMemo(
    () =>
      // An active project that is past its end date is in both results.
      uniqBy([...recent.documents, ...older.documents], ({ id }) => id).map((project) => ({
        project,
        text: normalizeSearchText(`${project.name} ${project.client}`),
      })),
    [recent.documents, older.documents],
  );

  const sections = useMemo(() => {
    const words = parseSearchWords(searchText);
    const matches = entries.filter(
      ({ project, text }) =>
        containsSearchWords(text, words) && (!isOwnOnly || isInCrew(project, userId)),
    );
    return groupProjectsByStatus(matches.map(({ project }) => project)).map(
      ({ status, projects }) => ({
        key: status,
        title: t(`projects.status.${status}`),
        items: projects,
      }),
    );
  }, [entries, searchText, isOwnOnly, userId, t]);

  return { sections, status: recent.status, older: includesOlder ? older : null };
}
