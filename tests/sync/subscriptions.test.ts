import { DAY_MS } from '@/domain/dates';
import { getCacheKeyPrefix } from '@/repositories/storageKeys';

import {
  deleteDocument,
  seedDocument,
  seedRawDocument,
  seedUser,
  updateDocument,
} from '../support/admin';
import { createShift, createTask, createUniqueId } from '../support/builders';
import { getSession, restartRuntime } from '../support/runtime';
import { waitUntil } from '../support/waitUntil';
import { createFinishedEntry, getVisibleDocuments, startSyncedDevice } from './support/syncHelpers';

async function startWithShift() {
  const user = await seedUser();
  const shift = createShift({ userId: user.id, start: Date.now() + DAY_MS });
  await seedDocument('shifts', shift);
  const synced = await startSyncedDevice(user);
  const manifestKey = `${getCacheKeyPrefix(user.id)}shifts/manifest`;
  await waitUntil(() => expect(synced.device.storage.entries.has(manifestKey)).toBe(true));
  return { user, shift, ...synced };
}

it.each(['reset', 'blackhole'] as const)(
  'launches with the cached shifts on a %s connection',
  async (mode) => {
    const { device, shift } = await startWithShift();
    device.network.setMode(mode);

    const session = getSession(await restartRuntime(device));

    expect(getVisibleDocuments(session, 'shifts')).toEqual([shift]);
  },
);

it('keeps the cache and the last sync time when a refresh finds no server', async () => {
  const { device, session, shift } = await startWithShift();
  device.network.setMode('reset');
  // An open web channel retries for a long time before it reports the lost connection.
  await session.refresh();
  await waitUntil(() => expect(session.store.getState().isServerReachable).toBe(false));
  const { lastSyncedAt } = session.store.getState();

  await session.refresh();

  expect(getVisibleDocuments(session, 'shifts')).toEqual([shift]);
  expect(session.store.getState().lastSyncedAt).toBe(lastSyncedAt);
});

it('removes a shift that was reassigned while the app was closed', async () => {
  const { device, shift } = await startWithShift();
  await device.quit();
  await updateDocument('shifts', shift.id, { userId: createUniqueId('user') });

  const session = getSession(await restartRuntime(device));

  await waitUntil(() => expect(getVisibleDocuments(session, 'shifts')).toEqual([]));
});

it('keeps the identity of an unchanged result across a reconnect', async () => {
  const { session } = await startWithShift();
  const shifts = getVisibleDocuments(session, 'shifts');

  await session.refresh();

  expect(getVisibleDocuments(session, 'shifts')).toBe(shifts);
});

it('skips and reports a document that does not match its schema', async () => {
  const { device, session, user, shift } = await startWithShift();
  const invalidId = createUniqueId('shift');

  await seedRawDocument('shifts', invalidId, { userId: user.id, end: Date.now() });

  await waitUntil(() => expect(device.reportedErrors.map(String).join()).toContain(invalidId));
  expect(getVisibleDocuments(session, 'shifts')).toEqual([shift]);
});

it('reads the shifts again when their cache entry is corrupt', async () => {
  const { device, user, shift } = await startWithShift();
  await device.quit();
  device.storage.entries.set(`${getCacheKeyPrefix(user.id)}shifts/1-0`, '[{"id":');

  const session = getSession(await restartRuntime(device));

  await waitUntil(() => expect(getVisibleDocuments(session, 'shifts')).toEqual([shift]));
});

it('keeps a task visible while it moves from the open range to the done range', async () => {
  const user = await seedUser();
  const task = await seedDocument('tasks', createTask());
  const { session } = await startSyncedDevice(user);
  const doneValues = new Set();
  session.cacheStore.subscribe(() => {
    doneValues.add(getVisibleDocuments(session, 'tasks').find(({ id }) => id === task.id)?.done);
  });

  await updateDocument('tasks', task.id, { done: true, doneAt: Date.now() });

  await waitUntil(() => expect(doneValues).toContain(true));
  expect(doneValues).not.toContain(undefined);
});

it('removes a hard-deleted time entry at the weekly reconciliation', async () => {
  const user = await seedUser();
  const entry = await seedDocument('timeEntries', createFinishedEntry(user));
  const { device, session } = await startSyncedDevice(user);
  device.goOffline();
  await deleteDocument('timeEntries', entry.id);

  device.clock.advanceBy(8 * DAY_MS);
  device.goOnline();

  await waitUntil(() => expect(getVisibleDocuments(session, 'timeEntries')).toEqual([]));
});
