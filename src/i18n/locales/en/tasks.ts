export const tasks = {
  filter: 'Show tasks',
  openFilter: 'Open · {{count}}',
  doneFilter: 'Done · {{count}}',
  openCount: '{{count}} open',
  doneCount: '{{count}} done',
  unassigned: 'Anyone on this project',
  doneBy: 'Done by {{name}}',
  emptyTitle: 'No tasks',
  emptyOpenMessage: 'Tasks for you and your projects appear here.',
  emptyDoneMessage: 'Tasks ticked off in the last 30 days appear here.',
} as const;
