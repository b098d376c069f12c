import { chunk, partition } from 'es-toolkit/array';

import { isTimerRunning } from '../schemas/timeEntry';
import { getMediaKey, type Mutation } from './mutation';

/** The rules read up to 2 documents for each write, and Firestore allows 20 for one commit. */
const MAX_BATCH_SIZE = 10;

function isTimerChange(mutation: Mutation): boolean {
  return (
    mutation.collection === 'timeEntries' &&
    [...mutation.expectedVersions, mutation.document].some(isTimerRunning)
  );
}

function getOrderingKey(mutation: Mutation): string {
  if (mutation.collection === 'odometerLogs') return `vehicles/${mutation.document?.vehicleId}`;
  return isTimerChange(mutation) ? 'timer' : `${mutation.collection}/${mutation.documentId}`;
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

/** A task is a function call, a file is uploaded first, and a timer change makes further reads. */
function isBatchable(mutation: Mutation): boolean {
  return (
    mutation.collection !== 'tasks' && getMediaKey(mutation) === null && !isTimerChange(mutation)
  );
}

/**
 * Groups sendable mutations into transactions, each of which costs one commit and one snapshot. One
 * refused write fails its whole transaction, so a mutation that `hasFailed` gets a batch of its own.
 */
export function createBatches(
  mutations: readonly Mutation[],
  hasFailed: (mutation: Mutation) => boolean,
): Mutation[][] {
  const [batchable, unbatchable] = partition(
    mutations,
    (mutation) => isBatchable(mutation) && !hasFailed(mutation),
  );
  return [...chunk(unbatchable, 1), ...chunk(batchable, MAX_BATCH_SIZE)];
}
