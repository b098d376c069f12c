import { HOUR_MS, toDatetime, toLocalDate } from '@/domain/dates';
import type { User } from '@/domain/schemas/user';
import { selectVisibleDocuments } from '@/store/documentSelectors';
import type { SessionQueries } from '@/sync/queries';
import type { UserSession } from '@/sync/userSession';

import { createTimeEntry } from '../../support/builders';
import { createDevice } from '../../support/device';
import { signInRuntime, startRuntime } from '../../support/runtime';
import { waitUntil } from '../../support/waitUntil';

export const TODAY = toLocalDate(Date.now());

/** Signs `user` in on a new device and waits for the first complete sync. */
export async function startSyncedDevice(user: User) {
  const device = await createDevice();
  const runtime = await startRuntime(device);
  const session = await signInRuntime(runtime, user);
  await waitUntil(() => expect(session.store.getState().lastSyncedAt).not.toBeNull());
  return { device, runtime, session };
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
  return createTimeEntry({
    userId: user.id,
    date: TODAY,
    start,
    end: null,
    breakMinutes: 0,
    running: true,
  });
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
