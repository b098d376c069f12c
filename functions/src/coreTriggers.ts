import { syncAccount } from './accounts/syncAccount';
import type { ServerContext } from './core/serverContext';
import { stampUpdatedAt } from './core/stampUpdatedAt';
import { createTrigger } from './core/trigger';
import { syncOdometer } from './equipment/syncOdometer';
import { initializeProjectCrew, syncProjectCrew } from './shifts/projectCrew';

export function createCoreTriggers(context: ServerContext): Record<string, unknown> {
  return {
    syncAccount: createTrigger(context, 'users', syncAccount),
    syncProjectCrew: createTrigger(context, 'shifts', syncProjectCrew),
    initializeProjectCrew: createTrigger(context, 'projects', initializeProjectCrew),
    syncOdometer: createTrigger(context, 'odometerLogs', syncOdometer),
    stampItem: createTrigger(context, 'items', stampUpdatedAt),
    stampTimeEntry: createTrigger(context, 'timeEntries', stampUpdatedAt),
  };
}
