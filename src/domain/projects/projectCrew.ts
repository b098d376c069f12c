import { groupBy, uniq } from 'es-toolkit/array';

import type { Project } from '../schemas/project';
import type { Profile } from '../schemas/user';

export interface CrewMember {
  id: string;
  name: string;
  phone: string | null;
  roles: string[];
}

export function isInCrew(project: Project, userId: string): boolean {
  return project.crew.some((member) => member.userId === userId);
}

/** Lists each person once with all their roles, ordered by name. */
export function listCrewMembers(
  crew: Project['crew'],
  profilesById: ReadonlyMap<string, Profile>,
  unknownName: string,
): CrewMember[] {
  const { compare } = new Intl.Collator();
  return Object.entries(groupBy(crew, ({ userId }) => userId))
    .map(([id, entries]) => ({
      id,
      name: profilesById.get(id)?.name ?? unknownName,
      phone: profilesById.get(id)?.phone ?? null,
      roles: uniq(entries.map(({ role }) => role).filter(Boolean)),
    }))
    .sort((first, second) => compare(first.name, second.name));
}
