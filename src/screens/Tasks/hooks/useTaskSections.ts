import { memoize } from 'es-toolkit/function';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardListSection } from '@/components/useCardListCells';
import type { Project } from '@/domain/schemas/project';
import { isTaskOfUser, type Task } from '@/domain/schemas/task';
import { groupTasksByProject } from '@/domain/tasks/taskGroups';
import { useMutations } from '@/hooks/useMutations';
import { useProjectsById } from '@/hooks/useProjectsById';
import { combineStatuses, useSessionQuery, type QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';

export type TaskFilter = 'open' | 'done';

interface TaskSections {
  sections: CardListSection<Task>[];
  openCount: number;
  doneCount: number;
  status: QueryStatus;
}

/** A task whose change is pending passes both filters, so its row stays until it has synced. */
export function useTaskSections(filter: TaskFilter): TaskSections {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { documents: tasks, status } = useSessionQuery('tasks');
  const pendingMutations = useMutations('pending');
  const { projectsById } = useProjectsById(
    tasks.filter(({ assigneeId }) => assigneeId === userId || assigneeId === null),
  );

  // Translating every section's count again would take a large share of a tick's render.
  const formatCount = useMemo(
    () => memoize((count: number) => t(`tasks.${filter}Count`, { count })),
    [filter, t],
  );

  const content = useMemo(() => {
    const getProject = (projectId: string): Project | undefined => projectsById.get(projectId);
    const pendingIds = new Set(pendingMutations.map(({ documentId }) => documentId));
    const matchesFilter = (task: Task): boolean => task.done === (filter === 'done');
    const ownTasks = tasks.filter((task) => isTaskOfUser(task, userId, getProject(task.projectId)));
    const listedTasks = ownTasks.filter((task) => matchesFilter(task) || pendingIds.has(task.id));
    const doneCount = ownTasks.filter(({ done }) => done).length;
    return {
      sections: groupTasksByProject(listedTasks, projectsById).map((group) => ({
        key: group.projectId,
        title: getProject(group.projectId)?.name ?? t('common.unknownProject'),
        detail: formatCount(group.tasks.filter(matchesFilter).length),
        items: group.tasks,
      })),
      openCount: ownTasks.length - doneCount,
      doneCount,
    };
  }, [tasks, pendingMutations, projectsById, filter, userId, formatCount, t]);

  const projectStatus = useSessionQuery('projects').status;
  return {
    ...content,
    // Without this wait, a first sync would briefly show tasks under an unknown project.
    sections: projectStatus === 'loading' ? [] : content.sections,
    status: combineStatuses(status, projectStatus),
  };
}
