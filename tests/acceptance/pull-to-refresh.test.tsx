import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { HOUR_MS } from '@/domain/dates';

import { seedUser } from '../support/admin';
import { renderSignedInApp } from '../support/app';
import { FIXED_DATE, setFixedDate } from '../support/fixedDate';
import { seedNightShift } from '../support/seeds';
import { waitUntil } from '../support/waitUntil';

const ROW_TEXT = 'Stagehand · Gashouder';

async function renderSyncedPlanning() {
  const user = await seedUser();
  await seedNightShift(FIXED_DATE, { userId: user.id });
  const device = await renderSignedInApp(user, setFixedDate);
  await screen.findByText(/^Last synced 09:0/);
  return device;
}

function getRefreshControlProps() {
  return screen.UNSAFE_getByType(RefreshControl).props;
}

function pullToRefresh() {
  act(() => getRefreshControlProps().onRefresh());
}

function waitForRefreshEnd() {
  return waitUntil(() => expect(getRefreshControlProps().refreshing).toBe(false));
}

describe('pull to refresh', () => {
  it('shows the indicator until the last sync time has advanced', async () => {
    const device = await renderSyncedPlanning();
    device.clock.advanceBy(HOUR_MS);

    pullToRefresh();

    expect(getRefreshControlProps().refreshing).toBe(true);
    await waitForRefreshEnd();
    expect(screen.getByText(/^Last synced 10:0/)).toBeOnTheScreen();
  });

  it('ends and keeps the cached shifts when offline', async () => {
    const device = await renderSyncedPlanning();
    await act(async () => device.goOffline());

    pullToRefresh();

    expect(getRefreshControlProps().refreshing).toBe(true);
    await waitForRefreshEnd();
    expect(screen.getByText(ROW_TEXT)).toBeOnTheScreen();
  });
});
