import { delay } from 'es-toolkit/promise';

import { REQUEST_TIMEOUT_MS } from '../callables';
import { runSingleTransaction } from '../transactions';

const mockCommit = jest.fn();

// The SDK commits when the update function resolves.
jest.mock('firebase/firestore', () => ({
  runTransaction: (_firestore, update) => update({}).then(mockCommit),
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockCommit.mockClear();
});
afterEach(() => jest.useRealTimers());

it.each([
  { readDurationMs: REQUEST_TIMEOUT_MS - 1, commitCount: 1 },
  { readDurationMs: REQUEST_TIMEOUT_MS + 1, commitCount: 0 },
])(
  'commits $commitCount times after a read of $readDurationMs ms',
  async ({ readDurationMs, commitCount }) => {
    const settlement = Promise.allSettled([runSingleTransaction({}, () => delay(readDurationMs))]);

    await jest.advanceTimersByTimeAsync(readDurationMs);
    await settlement;

    expect(mockCommit).toHaveBeenCalledTimes(commitCount);
  },
);
