import { HOUR_MS, toDatetime, toLocalDate } from '@/domain/dates';
import type { User } from '@/domain/schemas/user';
import { getCacheKeyPrefix } from '@/repositories/storageKeys';
import { selectVisibleDocuments } from '@/store/documentSelectors';
import type { SessionQueries } from '@/sync/queries';
import type { UserSession } from '@/sync/userSession';

import { createTimeEntry } from '../../support/builders';
import { createDevice, type Device } from '../../support/device';
import { signInRuntime, startRuntime } from '../../support/runtime';
import { waitUntil } from '../../support/waitUntil';

export const TODAY = toLocalDate(Date.now());

/** Launches the runtime on a new device, after calling `configureDevice`, and signs `user` in. */
export async function startSignedInDevice(user: User, configureDevice?: (device: Device) => void) {
  const device = await createDevice();
  configureDevice?.(device);
  const runtime = await startRuntime(device);
  return { device, runtime, session: await signInRuntime(runtime, user) };
}

export function waitForFirstSync(session: UserSession) {
  return waitUntil(() => expect(session.store.getState().lastSyncedAt).not.toBeNull());
}

/** Signs `user` in on a new device and waits until the first complete sync is on disk. */
export async function startSyncedDevice(user: User) {
  const signedInDevice = await startSignedInDevice(user);
  const { device, session } = signedInDevice;
  await waitForFirstSync(session);
  // A result is written in a later task than its snapshot.
  const manifestKeys = Object.values(session.queries).map(
    ({ key }) => `${getCacheKeyPrefix(user.id)}${key}/manifest`,
  );
  await waitUntil(() =>
    expect([...device.storage.entries.keys()]).toEqual(expect.arrayContaining(manifestKeys)),
  );
  return signedInDevice;
}

export function getVisibleDocuments(session: UserSession, name: keyof SessionQueries) {
  const query = session.queries[name];
  const result = session.cacheStore.getState().results[query.key];
  return selectVisibleDocuments(query, result?.documents, getMutations(session));
}

export function getMutations(session: UserSession) {
  return session.queue.store.getState().mutations;
}

export function waitForEmptyQueue(session: UserSession) {
  return waitUntil(() => expect(getMutations(session)).toEqual([]));
}

export function waitForRejection(session: UserSession) {
  return waitUntil(() => {
    expect(getMutations(session).map(({ state }) => state.status)).toEqual(['rejected']);
    return getMutations(session)[0];
  });
}

export function createRunningEntry(user: User, startTime = '08:00') {
  const start = toDatetime(TODAY, startTime);
  return createTimeEntry({ userId: user.id, start, running: true });
}

export function createFinishedEntry(user: User) {
  const entry = createRunningEntry(user);
  return { ...entry, end: entry.start + HOUR_MS, running: false };
}

export function clockOut(session: UserSession, entry, endTime: string) {
  const end = toDatetime(TODAY, endTime);
  return session.queue.save('timeEntries', { ...entry, end, running: false }, entry);
}

export function editNote(session: UserSession, entry, note: string) {
  return session.queue.save('timeEntries', { ...entry, note }, entry);
}
