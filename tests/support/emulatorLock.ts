// When a commit overlaps the attach of a listener, the Firestore emulator can send the listener's
// first snapshot after the commit's change, or omit that change. The listener then stays stale.

type OperationType = 'attach' | 'commit';

const pendingOperations = {
  attach: new Set<Promise<unknown>>(),
  commit: new Set<Promise<unknown>>(),
};

/** Starts `operation` when all earlier operations of the other `type` have settled. */
export async function runWithEmulatorLock<Result>(
  type: OperationType,
  operation: () => Promise<Result>,
): Promise<Result> {
  const blockingOperations = pendingOperations[type === 'attach' ? 'commit' : 'attach'];
  const result = Promise.allSettled(blockingOperations).then(operation);
  pendingOperations[type].add(result);
  try {
    return await result;
  } finally {
    pendingOperations[type].delete(result);
  }
}
