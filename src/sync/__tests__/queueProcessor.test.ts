import { createQueueStore, putMutation } from '@/store/queueStore';

import {
  createOdometerLog,
  createReceipt,
  createTask,
  createTimeEntry,
} from '../../../tests/support/builders';
import { createQueueProcessor } from '../queueProcessor';

const sendSuccessfully = async (batch) =>
  batch.map((mutation) => ({ mutation, state: { status: 'sent', sentAt: 0 } }));

function startProcessor(documentsByCollection, sendBatch) {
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
  const processor = createQueueProcessor({ store, recordOutcome }, sendBatch, events);
  processor.resume();
  return { processor, recordOutcome };
}

const createStalledSender = () => jest.fn(() => new Promise(() => undefined));
const listSentIds = (sendBatch) => sendBatch.mock.calls.flat(2).map(({ id }) => id);
const listBatchSizes = (sendBatch) => sendBatch.mock.calls.map(([batch]) => batch.length);
const createEntries = (count) => Array.from({ length: count }, () => createTimeEntry());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a time entry while many uploads are stalled', () => {
  const entry = createTimeEntry();
  const sendBatch = createStalledSender();

  startProcessor(
    { receipts: Array.from({ length: 20 }, () => createReceipt()), timeEntries: [entry] },
    sendBatch,
  );

  expect(listSentIds(sendBatch)).toContain(entry.id);
});

it('sends one reading of each vehicle at a time', () => {
  const odometerLogs = ['van', 'van', 'truck'].map((vehicleId) => createOdometerLog({ vehicleId }));
  const sendBatch = createStalledSender();

  startProcessor({ odometerLogs }, sendBatch);

  expect(listSentIds(sendBatch)).toEqual([odometerLogs[0].id, odometerLogs[2].id]);
});

it('sends independent writes in batches of 10', () => {
  const sendBatch = createStalledSender();

  startProcessor({ timeEntries: createEntries(25) }, sendBatch);

  expect(listBatchSizes(sendBatch)).toEqual([10, 10, 5]);
});

it.each([
  ['task', { tasks: [createTask()] }],
  ['upload', { receipts: [createReceipt()] }],
  ['timer change', { timeEntries: [createTimeEntry({ running: true, end: null })] }],
])('sends each %s in a batch of its own', (_kind, documentsByCollection) => {
  const sendBatch = createStalledSender();

  startProcessor({ odometerLogs: [createOdometerLog()], ...documentsByCollection }, sendBatch);

  expect(listBatchSizes(sendBatch)).toEqual([1, 1]);
});

it('retries each mutation of a failed batch alone', async () => {
  const sendBatch = jest.fn(sendSuccessfully).mockRejectedValueOnce(new Error('permission-denied'));

  startProcessor({ timeEntries: createEntries(3) }, sendBatch);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listBatchSizes(sendBatch)).toEqual([3, 1, 1, 1]);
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
  const sendBatch = jest
    .fn()
    .mockRejectedValueOnce(new Error('unavailable'))
    .mockImplementation(sendSuccessfully);
  const { processor } = startProcessor({ timeEntries: [createTimeEntry()] }, sendBatch);
  await jest.advanceTimersByTimeAsync(0);

  processor.resume();

  expect(sendBatch).toHaveBeenCalledTimes(2);
});

it('ignores the outcome of an attempt that ends after it has stopped', async () => {
  const { processor, recordOutcome } = startProcessor(
    { timeEntries: [createTimeEntry()] },
    sendSuccessfully,
  );

  processor.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(recordOutcome).not.toHaveBeenCalled();
});
