import type { Task } from '@/domain/schemas/task';

import type { DemoCalendar } from './calendar';
import type { DemoUserId } from './people';
import type { DemoProjectId } from './projects';

type TaskRow = [
  id: string,
  project: DemoProjectId,
  assignee: DemoUserId | null,
  title: string,
  doneDay?: number,
];

const TASK_ROWS: TaskRow[] = [
  ['focus-front-light', 'gala', 'sam', 'Focus the front light for the speeches'],
  ['charge-uplighters', 'gala', 'sam', 'Charge the battery uplighters'],
  ['tape-cables', 'gala', null, 'Tape down the cables at the emergency exits'],
  ['patch-moving-heads', 'gala', 'sam', 'Patch and address the moving heads', -1],
  ['inspect-hoists', 'gala', 'daan', 'Inspect the chain hoists', -2],
  ['scan-frequencies', 'gala', 'mila', 'Scan frequencies for the wireless microphones'],
  ['print-running-order', 'gala', 'noor', 'Print the running order for all departments'],
  [
    'prepare-show-file',
    'summit',
    'sam',
    'Prepare the show file for the plenary hall and send it to the client for approval',
  ],
  ['test-led-panels', 'summit', 'lotte', 'Test the LED panels for dead pixels'],
  ['book-loading-slot', 'summit', 'joris', 'Book the loading slot at gate C', -3],
  ['label-flight-cases', 'summit', null, 'Label the flight cases by room'],
  ['order-haze-fluid', 'festival', 'sam', 'Order haze fluid'],
  ['submit-rigging-plan', 'festival', 'daan', 'Submit the rigging plan to the venue'],
  ['replace-gels', 'tour', 'sam', 'Replace the faded gels in the side light', -6],
  ['return-piano', 'jazz', 'fatima', 'Return the hired piano', -11],
];

export function createTasks({ getDatetime, version }: DemoCalendar): Task[] {
  return TASK_ROWS.map(([id, projectId, assigneeId, title, doneDay]) => ({
    id,
    projectId,
    assigneeId,
    title,
    done: doneDay !== undefined,
    doneAt: doneDay === undefined ? null : getDatetime(doneDay, '15:20'),
    doneBy: doneDay === undefined ? null : assigneeId,
    ...version,
  }));
}
