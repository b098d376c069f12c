import { CACHE_KEY_PREFIX, getQueueKeyPrefix, listKeys } from '@/repositories/storageKeys';
import { plannerQueries } from '@/sync/queries';

import {
  changeUserRole,
  deactivateUser,
  queryDocuments,
  seedUser,
  updateDocument,
} from '../support/admin';
import { createUniqueId } from '../support/builders';
import { createDevice } from '../support/device';
import { signInRuntime, startRuntime } from '../support/runtime';
import { waitUntil } from '../support/waitUntil';
import {
  createFinishedEntry,
  getMutations,
  getVisibleDocuments,
  startSyncedDevice,
  waitForEmptyQueue,
  waitForFirstSync,
} from './support/syncHelpers';

const DEACTIVATED = { status: 'signedOut', notice: 'deactivated' };

async function signOutWithTwoPendingChanges() {
  const user = await seedUser();
  const { device, runtime, session } = await startSyncedDevice(user);
  device.goOffline();
  await session.queue.save('timeEntries', createFinishedEntry(user), null);
  await session.queue.save('timeEntries', createFinishedEntry(user), null);
  await runtime.signOut();
  device.goOnline();
  return { user, device, runtime };
}

describe('sign-in', () => {
  it('succeeds while another phone writes the user’s document', async () => {
    const user = await seedUser();
    const device = await createDevice();
    const runtime = await startRuntime(device);
    device.network.setLatency(200);
    let isSignInSettled = false;

    const signIn = signInRuntime(runtime, user).finally(() => (isSignInSettled = true));
    const writeTokens = async () => {
      while (!isSignInSettled) {
        await updateDocument('users', user.id, { pushTokens: [createUniqueId('fcm:token')] });
      }
    };
    const [session] = await Promise.all([signIn, writeTokens()]);

    expect(session.userId).toBe(user.id);
  });
});

describe('sign-out', () => {
  it('clears the cache', async () => {
    const { device } = await signOutWithTwoPendingChanges();

    expect(await listKeys(device.storage, CACHE_KEY_PREFIX)).toEqual([]);
  });

  it('neither shows nor sends the pending changes in the next user’s session', async () => {
    const { user, runtime } = await signOutWithTwoPendingChanges();

    const otherSession = await signInRuntime(runtime, await seedUser());
    await waitForFirstSync(otherSession);

    expect(getMutations(otherSession)).toEqual([]);
    expect(getVisibleDocuments(otherSession, 'timeEntries')).toEqual([]);
    expect(await queryDocuments('timeEntries', { userId: user.id })).toEqual([]);
  });

  it('sends the pending changes at the same user’s next sign-in', async () => {
    const { user, runtime } = await signOutWithTwoPendingChanges();

    await waitForEmptyQueue(await signInRuntime(runtime, user));

    expect(await queryDocuments('timeEntries', { userId: user.id })).toHaveLength(2);
  });
});

describe('deactivation', () => {
  it('signs the user out while the app is open', async () => {
    const user = await seedUser();
    const { runtime } = await startSyncedDevice(user);

    await deactivateUser(user.id);

    await waitUntil(() => expect(runtime.store.getState()).toEqual(DEACTIVATED));
  });

  it('gives the reason at a launch after the deactivation', async () => {
    const user = await seedUser();
    const { device } = await startSyncedDevice(user);
    await device.quit();
    await deactivateUser(user.id);

    const runtime = await startRuntime(device);

    await waitUntil(() => expect(runtime.store.getState()).toEqual(DEACTIVATED));
  });

  it('keeps a pending change pending', async () => {
    const user = await seedUser();
    const { device, runtime, session } = await startSyncedDevice(user);
    device.goOffline();
    await session.queue.save('timeEntries', createFinishedEntry(user), null);
    await deactivateUser(user.id);

    device.goOnline();
    await waitUntil(() => expect(runtime.store.getState()).toEqual(DEACTIVATED));

    const [key] = await listKeys(device.storage, getQueueKeyPrefix(user.id));
    expect(JSON.parse(device.storage.entries.get(key)).state).toEqual({ status: 'pending' });
  });
});

describe('role change', () => {
  it('sends a change that was queued under the previous role', async () => {
    const user = await seedUser();
    const { device, session } = await startSyncedDevice(user);
    device.goOffline();
    await session.queue.save('timeEntries', createFinishedEntry(user), null);
    await changeUserRole(user.id, 'planner');

    device.goOnline();
    await waitForEmptyQueue(session);

    expect(await queryDocuments('timeEntries', { userId: user.id })).toHaveLength(1);
  });

  it('removes colleagues’ data from a demoted planner’s phone', async () => {
    const user = await seedUser({ role: 'planner' });
    const { device, session } = await startSyncedDevice(user);
    const query = plannerQueries.users();
    const listStoredKeys = () =>
      [...device.storage.entries.keys()].filter((key) => key.includes(query.key));
    const stopWatching = session.watch(query);
    await waitUntil(() => expect(listStoredKeys()).not.toEqual([]));
    stopWatching();

    await changeUserRole(user.id, 'crew');

    await waitUntil(() => expect(listStoredKeys()).toEqual([]));
  });
});
