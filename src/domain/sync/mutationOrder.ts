import { isTimerRunning } from '../schemas/timeEntry';
import type { Mutation } from './mutation';

function getOrderingKey(mutation: Mutation): string {
  if (mutation.collection === 'odometerLogs') return `vehicles/${mutation.document?.vehicleId}`;
  const isTimerChange =
    mutation.collection === 'timeEntries' &&
    [...mutation.expectedVersions, mutation.document].some(isTimerRunning);
  return isTimerChange ? 'timer' : `${mutation.collection}/${mutation.documentId}`;
}

/** Returns the first pending mutation of each ordering key. `mutations` is ordered by sequence. */
export function selectSendableMutations(mutations: readonly Mutation[]): Mutation[] {
  const firstByOrderingKey = new Map<string, Mutation>();
  for (const mutation of mutations) {
    if (mutation.state.status !== 'pending') continue;
    const orderingKey = getOrderingKey(mutation);
    if (!firstByOrderingKey.has(orderingKey)) firstByOrderingKey.set(orderingKey, mutation);
  }
  return [...firstByOrderingKey.values()];
}
