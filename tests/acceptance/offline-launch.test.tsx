import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, toLocalDate } from '@/domain/dates';

import { seedDocument, seedUser } from '../support/admin';
import { renderApp, renderSignedInApp } from '../support/app';
import { createCallsheet, createProject, createShift } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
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
    fireEvent.press(await screen.findByRole('button', { name: 'Callsheet' }));
    expect(await screen.findByText('Loading at dock 3')).toBeOnTheScreen();
  });
});
