import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { MINUTE_MS, toDatetime } from '@/domain/dates';
import { SessionContext } from '@/hooks/useSession';
import { createSessionStore } from '@/store/sessionStore';

import { createUser } from '../../../tests/support/builders';
import { renderComponent } from '../../../tests/support/renderComponent';
import { PendingChangesBanner } from '../PendingChangesBanner';
import { PlannerOfflineBanner } from '../PlannerOfflineBanner';
import { SyncStatusLine } from '../SyncStatusLine';

const NOW = toDatetime('2027-01-12', '09:41');

function createMutation(status, createdAt = NOW) {
  return { collection: 'tasks', createdAt, state: { status } };
}

function renderInSession(
  element,
  { isConnected = true, lastSyncedAt = null, mutations = [], cache },
) {
  const store = createSessionStore(createUser(), lastSyncedAt);
  store.setState({ isConnected });
  const queue = { store: createStore(() => ({ mutations })) };
  renderComponent(
    <SessionContext value={{ store, queue, cacheStore: createStore(() => cache) }}>
      <NavigationContainer>{element}</NavigationContainer>
    </SessionContext>,
  );
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('SyncStatusLine', () => {
  it.each([
    ['Last synced 09:40', { lastSyncedAt: NOW - MINUTE_MS }],
    [
      'Offline · last synced 11 Jan 08:12',
      { isConnected: false, lastSyncedAt: toDatetime('2027-01-11', '08:12') },
    ],
    ['Syncing…', {}],
    ['Offline · not synced yet', { isConnected: false }],
  ])('shows "%s"', (expected, state) => {
    renderInSession(<SyncStatusLine />, state);
    expect(screen.getByRole('button')).toHaveTextContent(expected);
  });
});

describe('PendingChangesBanner', () => {
  it('renders nothing for a new change while online', () => {
    renderInSession(<PendingChangesBanner />, { mutations: [createMutation('pending')] });
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });

  it.each([
    [
      '1 change will sync when you’re online',
      { isConnected: false, mutations: [createMutation('pending')] },
    ],
    ['1 change is waiting to sync', { mutations: [createMutation('pending', NOW - MINUTE_MS)] }],
    [
      '1 change was not saved',
      { isConnected: false, mutations: [createMutation('pending'), createMutation('rejected')] },
    ],
  ])('shows "%s"', (expected, state) => {
    renderInSession(<PendingChangesBanner />, state);
    expect(screen.getByRole('button')).toHaveTextContent(expected);
  });
});

describe('PlannerOfflineBanner', () => {
  it('shows the sync time of the oldest watched result', () => {
    const results = {
      shifts: { syncedAt: NOW },
      pendingLeave: { syncedAt: toDatetime('2027-01-11', '08:12') },
      unwatched: { syncedAt: 0 },
    };
    const cache = { results, watchedQueries: { shifts: {}, pendingLeave: {} } };

    renderInSession(<PlannerOfflineBanner />, { isConnected: false, cache });

    expect(screen.getByText(/last synced 11 Jan 08:12/)).toBeOnTheScreen();
  });
});
