import { createQueueStore, putMutation } from '@/store/queueStore';

import { createOdometerLog, createReceipt, createTimeEntry } from '../../../tests/support/builders';
import { createQueueProcessor } from '../queueProcessor';

const SENT = { status: 'sent', sentAt: 0 };

function startProcessor(documentsByCollection, sendMutation) {
  const mutations = Object.entries(documentsByCollection)
    .flatMap(([collection, documents]) => documents.map((document) => ({ collection, document })))
    .map(({ collection, document }, sequence) => ({
      id: document.id,
      sequence,
      collection,
      documentId: document.id,
      document,
      expectedVersions: [null],
      state: { status: 'pending' },
    }));
  const store = createQueueStore(mutations);
  const recordOutcome = jest.fn(async (mutation, state) =>
    putMutation(store, { ...mutation, state }),
  );
  const events = { onSettled: jest.fn(), onFailure: jest.fn() };
  const processor = createQueueProcessor({ store, recordOutcome }, sendMutation, events);
  processor.resume();
  return { processor, recordOutcome };
}

const createStalledSender = () => jest.fn(() => new Promise(() => undefined));
const listSentIds = (sendMutation) => sendMutation.mock.calls.map(([mutation]) => mutation.id);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a time entry while many uploads are stalled', () => {
  const entry = createTimeEntry();
  const sendMutation = createStalledSender();

  startProcessor(
    { receipts: Array.from({ length: 20 }, () => createReceipt()), timeEntries: [entry] },
    sendMutation,
  );

  expect(listSentIds(sendMutation)).toContain(entry.id);
});

it('sends one reading of each vehicle at a time', () => {
  const odometerLogs = ['van', 'van', 'truck'].map((vehicleId) => createOdometerLog({ vehicleId }));
  const sendMutation = createStalledSender();

  startProcessor({ odometerLogs }, sendMutation);

  expect(listSentIds(sendMutation)).toEqual([odometerLogs[0].id, odometerLogs[2].id]);
});

it('doubles the retry delay after each failure', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const attemptTimes = [];
  const startedAt = Date.now();

  startProcessor({ timeEntries: [createTimeEntry()] }, async () => {
    attemptTimes.push(Date.now() - startedAt);
    throw new Error('unavailable');
  });
  await jest.advanceTimersByTimeAsync(8_000);

  expect(attemptTimes).toEqual([0, 1_000, 3_000, 7_000]);
});

it('retries at once when it is resumed', async () => {
  const sendMutation = jest
    .fn()
    .mockRejectedValueOnce(new Error('unavailable'))
    .mockResolvedValue(SENT);
  const { processor } = startProcessor({ timeEntries: [createTimeEntry()] }, sendMutation);
  await jest.advanceTimersByTimeAsync(0);

  processor.resume();

  expect(sendMutation).toHaveBeenCalledTimes(2);
});

it('ignores the outcome of an attempt that ends after it has stopped', async () => {
  const { processor, recordOutcome } = startProcessor(
    { timeEntries: [createTimeEntry()] },
    async () => SENT,
  );

  processor.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(recordOutcome).not.toHaveBeenCalled();
});
