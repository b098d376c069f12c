import { useTranslation } from 'react-i18next';

import type { Task } from '@/domain/schemas/task';
import { applyTaskDone, canToggleTask } from '@/domain/tasks/completion';
import { useDocument } from '@/hooks/useDocument';
import { useIsPending } from '@/hooks/useMutations';
import { useServices } from '@/hooks/useServices';
import { useSession, useUser } from '@/hooks/useSession';

import { Checkbox } from './Checkbox';
import { PendingBadge } from './PendingBadge';
import { useLocalWrite } from './useLocalWrite';

/** A task's checkbox, which saves each change. It is read-only for a colleague's task. */
export function TaskRow({ task }: { task: Task }) {
  const { clock } = useServices();
  const { queue } = useSession();
  const user = useUser();
  const runWrite = useLocalWrite();
  const project = useDocument('projects', task.projectId).document ?? undefined;
  const isPending = useIsPending('tasks', task.id);
  const description = useTaskDescription(task, user.id);

  return (
    <Checkbox
      label={task.title}
      description={description}
      isChecked={task.done}
      isDisabled={!canToggleTask(task, user, project)}
      badge={isPending && <PendingBadge />}
      onChange={(done) =>
        runWrite(() => queue.save('tasks', applyTaskDone(task, done, user.id, clock.now()), task))
      }
    />
  );
}

/** Names the colleague who did or has the task. The user's own name is omitted. */
function useTaskDescription(task: Task, userId: string): string | undefined {
  const { t } = useTranslation();
  const isDoneByColleague = task.done && task.doneBy !== null && task.doneBy !== userId;
  const personId = isDoneByColleague ? task.doneBy : task.assigneeId;
  const profile = useDocument('profiles', personId === userId ? null : personId).document;
  const name = profile?.name ?? t('common.unknownPerson');

  if (isDoneByColleague) return t('tasks.doneBy', { name });
  if (personId === null) return t('tasks.unassigned');
  return personId === userId ? undefined : name;
}
