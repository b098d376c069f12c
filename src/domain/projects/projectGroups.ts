import { orderBy } from 'es-toolkit/array';

import type { Project } from '../schemas/project';

const STATUS_ORDER = ['active', 'planned', 'done'] as const;

/** Active and planned projects are ordered by their start, finished ones from the latest end. */
export function groupProjectsByStatus(
  projects: readonly Project[],
): { status: Project['status']; projects: Project[] }[] {
  return STATUS_ORDER.map((status) => {
    const group = projects.filter((project) => project.status === status);
    return {
      status,
      projects:
        status === 'done'
          ? orderBy(group, ['endDate', 'name'], ['desc', 'asc'])
          : orderBy(group, ['startDate', 'name'], ['asc']),
    };
  });
}
