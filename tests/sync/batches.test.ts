import { range } from 'es-toolkit/math';

import { queryDocuments, seedDocument, seedUser, updateDocument } from '../support/admin';
import {
  createFinishedEntry,
  editNote,
  startSyncedDevice,
  waitForEmptyQueue,
  waitForRejection,
} from './support/syncHelpers';

const QUEUED_ENTRY_COUNT = 3;

/** Returns an offline phone with new entries in its queue, and one entry that the server has. */
async function startWithQueuedEntries() {
  const user = await seedUser();
  const storedEntry = await seedDocument('timeEntries', createFinishedEntry(user));
  const { device, session } = await startSyncedDevice(user);
  device.goOffline();
  await Promise.all(
    range(QUEUED_ENTRY_COUNT).map(() =>
      session.queue.save('timeEntries', { ...createFinishedEntry(user), note: 'queued' }, null),
    ),
  );
  const readQueuedEntries = () =>
    queryDocuments('timeEntries', { userId: user.id, note: 'queued' });
  return { device, session, storedEntry, readQueuedEntries };
}

it('stores each change of a batch once when the response to the commit is lost', async () => {
  const { device, session, readQueuedEntries } = await startWithQueuedEntries();
  const responseDropped = device.network.dropNextResponse();

  device.goOnline();
  await responseDropped;
  await waitForEmptyQueue(session);

  const entries = await readQueuedEntries();
  expect(entries.map(({ recentMutationIds }) => recentMutationIds.length)).toEqual([1, 1, 1]);
});

it('stores the other changes of a batch when one conflicts', async () => {
  const { device, session, storedEntry, readQueuedEntries } = await startWithQueuedEntries();
  await editNote(session, storedEntry, 'from the phone');
  await updateDocument('timeEntries', storedEntry.id, { note: 'other', updatedAt: Date.now() });

  device.goOnline();

  expect((await waitForRejection(session)).documentId).toBe(storedEntry.id);
  expect(await readQueuedEntries()).toHaveLength(QUEUED_ENTRY_COUNT);
});

it('stores the other changes of a batch when the rules refuse one', async () => {
  const { device, session, storedEntry, readQueuedEntries } = await startWithQueuedEntries();
  const invalidEntry = { ...storedEntry, end: storedEntry.start - 1 };
  await session.queue.save('timeEntries', invalidEntry, storedEntry);

  device.goOnline();

  expect((await waitForRejection(session)).documentId).toBe(storedEntry.id);
  expect(await readQueuedEntries()).toHaveLength(QUEUED_ENTRY_COUNT);
});
