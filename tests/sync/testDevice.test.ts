import { withTimeout } from 'es-toolkit/promise';
import { FirebaseError } from 'firebase/app';
import { doc, runTransaction } from 'firebase/firestore';

import { readDocument, seedUser } from '../support/admin';
import { createDevice } from '../support/device';
import { getSession, restartRuntime, signInRuntime, startRuntime } from '../support/runtime';
import { waitUntil } from '../support/waitUntil';

// The offline tests are only as good as the device and the proxy that these tests check.

async function createSignedInDevice() {
  const user = await seedUser();
  const device = await createDevice();
  await signInRuntime(await startRuntime(device), user);
  return { user, device };
}

function commitPushToken({ services }, userId) {
  const { firestore } = services.firebase;
  return runTransaction(
    firestore,
    async (transaction) =>
      transaction.update(doc(firestore, 'users', userId), { pushTokens: [`fcm:${userId}`] }),
    { maxAttempts: 1 },
  );
}

it('keeps the Auth session across a restart', async () => {
  const { user, device } = await createSignedInDevice();

  getSession(await restartRuntime(device));
  await device.services.firebase.auth.authStateReady();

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
