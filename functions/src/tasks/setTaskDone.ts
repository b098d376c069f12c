import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { CallableInput } from '../../../src/domain/api/callables';
import { appendMutationIds } from '../../../src/domain/schemas/fields';
import { isTaskOfUser, type Task } from '../../../src/domain/schemas/task';
import { isPlannerRole, type User } from '../../../src/domain/schemas/user';
import {
  encodeNewVersion,
  getDocumentRef,
  parseRequiredSnapshot,
  parseSnapshot,
} from '../core/documents';
import type { ServerContext } from '../core/serverContext';

async function canSetTaskDone(
  context: ServerContext,
  transaction: Transaction,
  task: Task,
  caller: User,
): Promise<boolean> {
  if (isPlannerRole(caller.role)) return true;
  const snapshot = await transaction.get(getDocumentRef(context, 'projects', task.projectId));
  return isTaskOfUser(task, caller.id, parseSnapshot('projects', snapshot) ?? undefined);
}

export async function setTaskDone(
  context: ServerContext,
  { taskId, done, mutationIds }: CallableInput<'setTaskDone'>,
  caller: User,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(context, 'tasks', taskId));
    const task = parseRequiredSnapshot('tasks', snapshot);
    // A retry, or a delayed call that a later one replaced, must not undo a newer change.
    if (task.recentMutationIds.some((id) => id === mutationIds.at(-1))) return;

    if (!(await canSetTaskDone(context, transaction, task, caller))) {
      throw new HttpsError(
        'permission-denied',
        `taskId (${taskId}) is not a task of the caller (${caller.id})`,
      );
    }
    const recentMutationIds = appendMutationIds(task.recentMutationIds, mutationIds);
    const doneFields = {
      done,
      doneAt: done ? context.getNow() : null,
      doneBy: done ? caller.id : null,
    };
    // The ids are stored even when `done` stays equal: they confirm the change to the caller's queue.
    transaction.update(
      snapshot.ref,
      encodeNewVersion({ ...(done === task.done ? {} : doneFields), recentMutationIds }),
    );
  });
}
