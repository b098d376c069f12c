import { resetConnection } from '@/repositories/queryListener';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createTimeEntry, createUser } from '../../../tests/support/builders';
import { waitUntil } from '../../../tests/support/waitUntil';
import { openUserSession } from '../userSession';

jest.mock('@/repositories/account', () => ({
  onAuthUserChange(_firebase, listener) {
    setTimeout(() => listener('user-1'));
    return () => undefined;
  },
}));
jest.mock('@/repositories/mutationCommit', () => ({
  commitBatch: async (_clients, batch) => batch.map(() => null),
}));
jest.mock('@/repositories/queryListener', () => ({
  listenToQuery: () => () => undefined,
  resetConnection: jest.fn(async () => undefined),
}));

it('reconnects once when several writes succeed before the listeners have answered', async () => {
  const user = createUser({ id: 'user-1' });
  const services = {
    ...createFakeServices(),
    firebase: { auth: { currentUser: { uid: user.id } } },
  };
  const session = await openUserSession(services, { user, lastSyncedAt: null }, jest.fn());
  const listStatuses = () =>
    session.queue.store.getState().mutations.map(({ state }) => state.status);
  session.store.setState({ isServerReachable: false });

  for (const sentStatuses of [['sent'], ['sent', 'sent']]) {
    await session.queue.save('timeEntries', createTimeEntry(), null);
    await waitUntil(() => expect(listStatuses()).toEqual(sentStatuses));
  }

  await session.close();
  expect(resetConnection).toHaveBeenCalledTimes(1);
});
