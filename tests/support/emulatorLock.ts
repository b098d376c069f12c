import { memoize } from 'es-toolkit/function';

// When a commit overlaps the attach of a listener, the Firestore emulator can send the listener's
// first snapshot after the commit's change, or omit that change. The listener then stays stale.

type OperationType = 'attach' | 'commit';

const getPendingOperations = memoize((_projectId: string) => ({
  attach: new Set<Promise<unknown>>(),
  commit: new Set<Promise<unknown>>(),
}));

/** Starts `operation` when all of the project's earlier operations of the other `type` have settled. */
export async function runWithEmulatorLock<Result>(
  projectId: string,
  type: OperationType,
  operation: () => Promise<Result>,
): Promise<Result> {
  const pendingOperations = getPendingOperations(projectId);
  const blockingOperations = pendingOperations[type === 'attach' ? 'commit' : 'attach'];
  const result = Promise.allSettled(blockingOperations).then(operation);
  pendingOperations[type].add(result);
  try {
    return await result;
  } finally {
    pendingOperations[type].delete(result);
  }
}
