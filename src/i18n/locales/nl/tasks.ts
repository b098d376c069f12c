import type { Translation } from '../../translation';
import type { tasks as english } from '../en/tasks';

export const tasks: Translation<typeof english> = {
  filter: 'Taken tonen',
  openFilter: 'Open · {{count}}',
  doneFilter: 'Klaar · {{count}}',
  openCount: '{{count}} open',
  doneCount: '{{count}} klaar',
  unassigned: 'Iedereen op dit project',
  doneBy: 'Gedaan door {{name}}',
  emptyTitle: 'Geen taken',
  emptyOpenMessage: 'Hier verschijnen de taken voor jou en je projecten.',
  emptyDoneMessage: 'Hier staan de taken die in de laatste 30 dagen zijn afgevinkt.',
};
