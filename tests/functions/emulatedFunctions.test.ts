import { confirmPasswordReset, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { callFunction } from '@/repositories/callables';

import {
  readDocument,
  seedDocument,
  seedUser,
  TEST_PASSWORD,
  updateDocument,
} from '../support/admin';
import {
  createItem,
  createOdometerLog,
  createProject,
  createShift,
  createTimeEntry,
  createUniqueId,
  createVehicle,
} from '../support/builders';
import { createDevice, createSignedInClients } from '../support/device';
import { waitForDocument } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

// These tests check the wiring of the bundle. The other files test the handlers' logic in process.

it('signs in a new account with its role after the password link is used', async () => {
  const { firebase } = await createSignedInClients(await seedUser({ role: 'admin' }));
  const email = `${createUniqueId('new')}@example.com`;
  const { data } = await httpsCallable<object, { passwordLink: string }>(
    firebase.functions,
    'createAccount',
  )({
    email,
    name: 'Daan Smit',
    role: 'planner',
    employment: 'freelancer',
    contract: { hoursPerWeek: 0 },
  });

  const { auth } = (await createDevice()).services.firebase;
  await confirmPasswordReset(
    auth,
    new URL(data.passwordLink).searchParams.get('oobCode')!,
    TEST_PASSWORD,
  );
  const { user } = await signInWithEmailAndPassword(auth, email, TEST_PASSWORD);

  expect((await user.getIdTokenResult()).claims.role).toBe('planner');
});

it("adds a saved shift's person to the project crew", async () => {
  const planner = await seedUser({ role: 'planner' });
  const project = await seedDocument('projects', createProject());
  const shift = createShift({ projectId: project.id, userId: planner.id });
  const { firebase } = await createSignedInClients(planner);

  await callFunction(firebase.functions, 'saveShift', {
    mutationId: 'editor-1',
    shifts: [{ ...shift, expectedUpdatedAt: null }],
  });

  await waitUntil(async () =>
    expect((await readDocument('projects', project.id))?.crew).toEqual([
      { userId: planner.id, role: shift.role },
    ]),
  );
});

it('returns permission-denied to crew that call a planner function', async () => {
  const { firebase } = await createSignedInClients(await seedUser());
  const input = { mutationId: 'editor-1', shifts: [{ ...createShift(), expectedUpdatedAt: null }] };

  await expect(callFunction(firebase.functions, 'saveShift', input)).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
});

it('disables sign-in when the platform sets active to false', async () => {
  const user = await seedUser();
  const { auth } = (await createDevice()).services.firebase;

  await updateDocument('users', user.id, { active: false });

  await waitUntil(() =>
    expect(signInWithEmailAndPassword(auth, user.email, TEST_PASSWORD)).rejects.toMatchObject({
      code: 'auth/user-disabled',
    }),
  );
});

it("raises the vehicle's last reading after a log", async () => {
  const vehicle = await seedDocument('vehicles', createVehicle({ lastOdometerKm: 199_105 }));

  await seedDocument('odometerLogs', createOdometerLog({ vehicleId: vehicle.id, km: 199_300 }));

  await waitForDocument('vehicles', vehicle.id, { lastOdometerKm: 199_300 });
});

it.each([
  ['items', createItem({ updatedAt: null })],
  ['timeEntries', createTimeEntry({ userId: createUniqueId('user'), updatedAt: null })],
] as const)('stamps updatedAt in %s when the platform omits it', async (collection, document) => {
  await seedDocument(collection, document);

  await waitForDocument(collection, document.id, { updatedAt: expect.any(Number) });
});
