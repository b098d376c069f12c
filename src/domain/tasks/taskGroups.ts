import { groupBy } from 'es-toolkit/array';

import type { Project } from '../schemas/project';
import type { Task } from '../schemas/task';

export interface TaskGroup {
  projectId: string;
  tasks: Task[];
}

/** Sorts after every date. */
const UNKNOWN_START_DATE = '9999';

const { compare } = new Intl.Collator(undefined, { numeric: true });

/** Groups `tasks` by project, earliest project first. A tick never changes the order. */
export function groupTasksByProject(
  tasks: readonly Task[],
  projectsById: ReadonlyMap<string, Project>,
): TaskGroup[] {
  const getSortKey = ({ projectId }: TaskGroup): string =>
    `${projectsById.get(projectId)?.startDate ?? UNKNOWN_START_DATE} ${projectId}`;

  return Object.entries(groupBy(tasks, ({ projectId }) => projectId))
    .map(([projectId, projectTasks]) => ({
      projectId,
      tasks: projectTasks.sort(
        (first, second) => compare(first.title, second.title) || compare(first.id, second.id),
      ),
    }))
    .sort((first, second) => compare(getSortKey(first), getSortKey(second)));
}
