import { delay } from 'es-toolkit/promise';

import { createLeaveRequest, createTimeEntry } from '../../../tests/support/builders';
import { REQUEST_TIMEOUT_MS } from '../callables';
import { commitBatch } from '../mutationCommit';

// The SDK commits when the update function resolves.
jest.mock('firebase/firestore/lite', () => ({
  doc: () => ({}),
  serverTimestamp: () => ({}),
  runTransaction: ({ transaction, commit }, update) => update(transaction).then(commit),
}));

/** Sends a new document, and returns the mock of the commit. */
async function createAfterSlowRead(collection, document, readDurationMs) {
  const get = () => delay(readDurationMs).then(() => ({ data: () => undefined }));
  const firestore = { transaction: { get, set: jest.fn() }, commit: jest.fn() };
  const mutation = { collection, documentId: document.id, document, expectedVersions: [null] };
  await Promise.allSettled([
    commitBatch({ firestoreLite: firestore }, [mutation]),
    jest.advanceTimersByTimeAsync(readDurationMs),
  ]);
  return firestore.commit;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('commits a leave request whose read answers before the timeout', async () => {
  const commit = await createAfterSlowRead(
    'leaveRequests',
    createLeaveRequest(),
    REQUEST_TIMEOUT_MS - 1,
  );

  expect(commit).toHaveBeenCalled();
});

it('does not commit a leave request whose read answers after the timeout', async () => {
  const commit = await createAfterSlowRead(
    'leaveRequests',
    createLeaveRequest(),
    REQUEST_TIMEOUT_MS + 1,
  );

  expect(commit).not.toHaveBeenCalled();
});

it('commits a time entry whose read answers after the timeout', async () => {
  const commit = await createAfterSlowRead(
    'timeEntries',
    createTimeEntry(),
    REQUEST_TIMEOUT_MS + 1,
  );

  expect(commit).toHaveBeenCalled();
});
