import type { Project } from '../schemas/project';
import { isTaskOfUser, type Task } from '../schemas/task';
import { isPlannerRole, type User } from '../schemas/user';

export function canToggleTask(task: Task, user: User, project: Project | undefined): boolean {
  return isPlannerRole(user.role) || isTaskOfUser(task, user.id, project);
}

export function applyTaskDone(task: Task, done: boolean, userId: string, now: number): Task {
  return { ...task, done, doneAt: done ? now : null, doneBy: done ? userId : null };
}
