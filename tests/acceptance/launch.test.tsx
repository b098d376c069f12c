import { screen } from '@testing-library/react-native';

import { DAY_MS, toLocalDate } from '@/domain/dates';
import { SESSION_KEY } from '@/repositories/storageKeys';

import { seedDocument, seedUser } from '../support/admin';
import { renderApp, renderSignedInApp } from '../support/app';
import { createCallsheet, createProject, createShift } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { createDevice } from '../support/device';
import { findAndPress, pressButton } from '../support/gestures';
import { waitUntil } from '../support/waitUntil';

/** Syncs one shift and its unopened callsheet to a device, and force-quits the app. */
async function createSyncedDevice() {
  const user = await seedUser();
  const start = Date.now() + 2 * DAY_MS;
  const { id: projectId } = await seedDocument('projects', createProject());
  const shift = await seedDocument('shifts', createShift({ userId: user.id, projectId, start }));
  const callsheet = await seedDocument(
    'callsheets',
    createCallsheet({ projectId, date: toLocalDate(start), logistics: 'Loading at dock 3' }),
  );
  const device = await renderSignedInApp(user);
  await screen.findByText(/^Last synced/);
  await waitUntil(() => {
    const storedText = [...device.storage.entries.values()].join();
    for (const text of [shift.id, callsheet.id, 'Winter Gala'])
      expect(storedText.includes(text)).toBe(true);
  });
  await device.quit();
  return device;
}

describe('a signed-in launch', () => {
  it('shows the cached shifts and the last sync time offline', async () => {
    const device = await createSyncedDevice();
    device.goOffline();
    await renderApp(device);
    expect(await screen.findByText('Stagehand · Gashouder')).toBeOnTheScreen();
    expect(await screen.findByText(/^Offline · last synced/)).toBeOnTheScreen();
  });

  it('shows the cached shifts on a connection that never answers', async () => {
    const device = await createSyncedDevice();
    device.network.setMode('blackhole');
    // Firebase's shutdown waits for Auth's unanswered request.
    registerCleanup(async () => device.goOffline());
    await renderApp(device);
    expect(await screen.findByText('Stagehand · Gashouder')).toBeOnTheScreen();
  });

  it('opens a callsheet offline that was never opened online', async () => {
    const device = await createSyncedDevice();
    device.goOffline();
    await renderApp(device);
    await findAndPress('Callsheet');
    expect(await screen.findByText('Loading at dock 3')).toBeOnTheScreen();
  });
});

it('starts on retry after the storage could not be read', async () => {
  const device = await createDevice();
  const getItem = jest.spyOn(device.storage, 'getItem');
  const readEntry = async (key) => device.storage.entries.get(key) ?? null;
  getItem.mockImplementation((key) =>
    key === SESSION_KEY ? Promise.reject(new Error('I/O error')) : readEntry(key),
  );
  await renderApp(device);
  await screen.findByText('Showday couldn’t start');
  getItem.mockRestore();
  pressButton('Try again');
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
