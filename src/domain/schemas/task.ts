import { z } from 'zod';

import { idSchema, optionalDatetimeSchema, optionalIdSchema, versionFields } from './fields';
import type { Project } from './project';

export const taskSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  assigneeId: optionalIdSchema,
  title: z.string(),
  done: z.boolean(),
  doneAt: optionalDatetimeSchema,
  doneBy: optionalIdSchema,
  ...versionFields,
});

export type Task = z.infer<typeof taskSchema>;

/** A task belongs to its assignee or, without one, to everyone in the project's crew. */
export function isTaskOfUser(task: Task, userId: string, project: Project | undefined): boolean {
  if (task.assigneeId !== null) return task.assigneeId === userId;
  return project?.crew.some((member) => member.userId === userId) ?? false;
}
