import { addDays, toDatetime } from '@/domain/dates';
import type { Project } from '@/domain/schemas/project';
import type { Shift } from '@/domain/schemas/shift';
import type { User } from '@/domain/schemas/user';

import { seedDocument, seedUser } from './admin';
import { createProject, createShift, createUniqueId } from './builders';

/** Seeds a user whose name is unique, for a screen that lists the whole company. */
export function seedNamedUser(overrides: Partial<User> = {}): Promise<User> {
  return seedUser({ name: createUniqueId('Crew'), ...overrides });
}

export function seedNamedProject(overrides: Partial<Project> = {}): Promise<Project> {
  return seedDocument('projects', createProject({ name: createUniqueId('Gala'), ...overrides }));
}

/** Seeds a shift from 18:00 on `date` to 02:00 on the next day, and its project. */
export async function seedNightShift(date: string, overrides: Partial<Shift>): Promise<Shift> {
  const project = await seedDocument('projects', createProject());
  const start = toDatetime(date, '18:00');
  const end = toDatetime(addDays(date, 1), '02:00');
  return seedDocument('shifts', createShift({ projectId: project.id, start, end, ...overrides }));
}
