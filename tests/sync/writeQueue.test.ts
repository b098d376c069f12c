import { HOUR_MS } from '@/domain/dates';

import {
  queryDocuments,
  readDocument,
  readRawDocument,
  seedDocument,
  seedRawDocument,
  seedUser,
  updateDocument,
} from '../support/admin';
import { createLeaveRequest, createTask } from '../support/builders';
import { getSession, restartRuntime } from '../support/runtime';
import { waitUntil } from '../support/waitUntil';
import {
  createFinishedEntry,
  editNote,
  getMutations,
  getVisibleDocuments,
  startSyncedDevice,
  waitForEmptyQueue,
  waitForRejection,
} from './support/syncHelpers';

async function startWithEntry() {
  const user = await seedUser();
  const entry = await seedDocument('timeEntries', createFinishedEntry(user));
  return { user, entry, ...(await startSyncedDevice(user)) };
}

async function startWithConflict() {
  const { device, session, entry } = await startWithEntry();
  device.goOffline();
  await editNote(session, entry, 'from the phone');
  await updateDocument('timeEntries', entry.id, { note: 'from the server', updatedAt: Date.now() });
  device.goOnline();
  return { session, entry, mutation: await waitForRejection(session) };
}

describe('durability', () => {
  it('sends an offline change after a force-quit', async () => {
    const { device, session, entry } = await startWithEntry();
    device.goOffline();
    await editNote(session, entry, 'edited');

    const runtime = await restartRuntime(device);
    device.goOnline();
    await waitForEmptyQueue(getSession(runtime));

    expect(await readDocument('timeEntries', entry.id)).toMatchObject({ note: 'edited' });
  });

  it('shows a synced change at an offline launch', async () => {
    const { device, session, entry } = await startWithEntry();
    await editNote(session, entry, 'edited');
    await waitForEmptyQueue(session);

    device.goOffline();
    const relaunched = getSession(await restartRuntime(device));

    await waitUntil(() =>
      expect(getVisibleDocuments(relaunched, 'timeEntries')).toMatchObject([{ note: 'edited' }]),
    );
  });

  it('never shows the previous version when the device clock was set back', async () => {
    const { device, session, entry } = await startWithEntry();
    device.clock.advanceBy(-HOUR_MS);
    const visibleNotes = new Set();
    session.queue.store.subscribe(() => {
      visibleNotes.add(getVisibleDocuments(session, 'timeEntries')[0].note);
    });
    // The listener's connection is closed, so the commit's response arrives before the snapshot.
    device.network.resetConnections();

    await editNote(session, entry, 'edited');
    await waitForEmptyQueue(session);

    expect([...visibleNotes]).toEqual(['edited']);
  });

  it('writes one document, without a conflict, when the response to the commit is lost', async () => {
    const user = await seedUser();
    const { device, session } = await startSyncedDevice(user);
    const responseDropped = device.network.dropNextResponse();

    await session.queue.save('timeEntries', createFinishedEntry(user), null);
    await responseDropped;
    await waitForEmptyQueue(session);

    const entries = await queryDocuments('timeEntries', { userId: user.id });
    expect(entries.map((entry) => entry.recentMutationIds.length)).toEqual([1]);
  });

  it('refuses a change, and does not show it, when the disk fails', async () => {
    const { device, session, entry } = await startWithEntry();
    device.storage.writeError = new Error('disk I/O error');

    await expect(editNote(session, entry, 'edited')).rejects.toThrow('disk I/O error');

    expect(getVisibleDocuments(session, 'timeEntries')).toEqual([entry]);
  });

  it('evicts the cache to store a change on a full disk', async () => {
    const { device, session, entry } = await startWithEntry();
    device.goOffline();
    device.storage.capacity = [...device.storage.entries.values()].join('').length;

    await editNote(session, entry, 'edited');

    expect(getMutations(getSession(await restartRuntime(device)))).toHaveLength(1);
  });
});

describe('consecutive edits', () => {
  it('applies an edit made while the previous one is in flight', async () => {
    const { device, session, entry } = await startWithEntry();
    device.network.setLatency(100);

    await editNote(session, await editNote(session, entry, 'first'), 'second');
    await waitForEmptyQueue(session);

    expect(await readDocument('timeEntries', entry.id)).toMatchObject({ note: 'second' });
  });

  it('applies an edit whose base is an own change that has synced since', async () => {
    const { session, entry } = await startWithEntry();
    const firstVersion = await editNote(session, entry, 'first');
    await waitForEmptyQueue(session);

    await editNote(session, firstVersion, 'second');
    await waitForEmptyQueue(session);

    expect(await readDocument('timeEntries', entry.id)).toMatchObject({ note: 'second' });
  });

  it('never creates a leave request that was withdrawn offline', async () => {
    const user = await seedUser();
    const { device, session } = await startSyncedDevice(user);
    device.goOffline();
    const request = await session.queue.save(
      'leaveRequests',
      createLeaveRequest({ userId: user.id }),
      null,
    );
    await session.queue.remove('leaveRequests', request);

    device.goOnline();
    await waitForEmptyQueue(session);

    expect(await readDocument('leaveRequests', request.id)).toBeNull();
  });

  it('sends the last state of a task that was toggled offline', async () => {
    const user = await seedUser();
    const task = await seedDocument('tasks', createTask({ assigneeId: user.id }));
    const { device, session } = await startSyncedDevice(user);
    device.goOffline();
    for (const done of [true, false, true]) {
      await session.queue.save('tasks', { ...task, done, doneAt: done ? Date.now() : null }, task);
    }

    device.goOnline();
    await waitForEmptyQueue(session);

    expect(await readDocument('tasks', task.id)).toMatchObject({ done: true, doneBy: user.id });
  });
});

describe('conflicts and refusals', () => {
  it('keeps the server version in a conflict', async () => {
    const { entry } = await startWithConflict();

    expect(await readDocument('timeEntries', entry.id)).toMatchObject({ note: 'from the server' });
  });

  it('keeps the rejected values of a conflict', async () => {
    const { mutation } = await startWithConflict();

    expect(mutation).toMatchObject({
      document: { note: 'from the phone' },
      state: { reason: 'conflict' },
    });
  });

  it('overwrites the server version when the user applies the change again', async () => {
    const { session, entry, mutation } = await startWithConflict();

    await session.queue.applyAgain(mutation);
    await waitForEmptyQueue(session);

    expect(await readDocument('timeEntries', entry.id)).toMatchObject({ note: 'from the phone' });
  });

  it('removes a discarded change', async () => {
    const { session, mutation } = await startWithConflict();

    await session.queue.discard(mutation);

    expect(getMutations(session)).toEqual([]);
  });

  it('lists a change that the rules refuse as rejected', async () => {
    const { session, entry } = await startWithEntry();

    await session.queue.save('timeEntries', { ...entry, end: entry.start - 1 }, entry);

    expect((await waitForRejection(session)).state).toMatchObject({ reason: 'refused' });
  });

  it('keeps a field that only the platform knows', async () => {
    const user = await seedUser();
    const entry = createFinishedEntry(user);
    await seedRawDocument('timeEntries', entry.id, { ...entry, payrollCode: 'A12' });
    const { session } = await startSyncedDevice(user);

    await editNote(session, entry, 'edited');
    await waitForEmptyQueue(session);

    expect(await readRawDocument('timeEntries', entry.id)).toMatchObject({
      note: 'edited',
      payrollCode: 'A12',
    });
  });
});
