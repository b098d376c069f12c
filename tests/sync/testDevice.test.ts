import { withTimeout } from 'es-toolkit/promise';
import { FirebaseError } from 'firebase/app';
import { doc as getReference, getDocFromServer } from 'firebase/firestore';
import { doc, runTransaction } from 'firebase/firestore/lite';

import { TEST_EMULATORS } from '../../dev/emulators/emulatorSets';
import { readDocument, seedUser } from '../support/admin';
import { createDevice } from '../support/device';
import { runWithEmulatorLock } from '../support/emulatorLock';
import { getSession, restartRuntime } from '../support/runtime';
import { waitUntil } from '../support/waitUntil';
import { startSignedInDevice, startSyncedDevice } from './support/syncHelpers';

// These tests check the device and the proxy, on which every offline test depends.

async function createSignedInDevice() {
  const user = await seedUser();
  const { device } = await startSignedInDevice(user);
  return { user, device };
}

function commitPushToken({ services }, userId) {
  const firestore = services.firebase.firestoreLite;
  return runTransaction(
    firestore,
    async (transaction) =>
      transaction.update(doc(firestore, 'users', userId), { pushTokens: [`fcm:${userId}`] }),
    { maxAttempts: 1 },
  );
}

it('keeps the Auth session across a restart', async () => {
  const { user, device } = await createSignedInDevice();

  const session = getSession(await restartRuntime(device));
  await device.services.firebase.auth.authStateReady();

  expect(session.userId).toBe(user.id);
  expect(device.services.firebase.auth.currentUser.uid).toBe(user.id);
});

it('ignores a write from a process that has quit', async () => {
  const device = await createDevice();
  const { storage } = device.services;

  await device.quit();
  void storage.setItem('key', 'value');

  expect(device.storage.entries.has('key')).toBe(false);
});

it('fails a commit while offline and passes it when online again', async () => {
  const { user, device } = await createSignedInDevice();

  device.goOffline();
  await expect(commitPushToken(device, user.id)).rejects.toThrow(FirebaseError);
  device.goOnline();

  await waitUntil(() => commitPushToken(device, user.id));
});

it('leaves a commit pending in a blackhole', async () => {
  const { user, device } = await createSignedInDevice();

  device.network.setMode('blackhole');

  await expect(withTimeout(() => commitPushToken(device, user.id), 500)).rejects.toThrow(
    'timed out',
  );
});

it('applies a commit whose response it drops', async () => {
  const { user, device } = await createSignedInDevice();

  const dropped = device.network.dropNextResponse(new RegExp(`fcm:${user.id}`));
  await expect(commitPushToken(device, user.id)).rejects.toThrow(FirebaseError);
  await dropped;

  expect((await readDocument('users', user.id)).pushTokens).toContain(`fcm:${user.id}`);
});

describe('the emulator lock', () => {
  /** Holds the lock while `operation` starts, and expects it to finish only after the release. */
  async function expectBlockedBy(type, operation) {
    let result;
    await runWithEmulatorLock(TEST_EMULATORS.projectId, type, async () => {
      result = operation();
      await expect(withTimeout(() => result, 500)).rejects.toThrow('timed out');
    });
    await result;
  }

  it('delays a commit until an attach has finished', async () => {
    const { user, device } = await createSignedInDevice();

    await expectBlockedBy('attach', () => commitPushToken(device, user.id));
  });

  it('delays an attach until a commit has finished', async () => {
    const { device } = await startSyncedDevice(await seedUser());
    const reference = getReference(device.services.firebase.firestore, 'vehicles', 'missing');

    await expectBlockedBy('commit', () => getDocFromServer(reference));
  });
});
