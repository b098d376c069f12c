import { UNAUTHORIZED_USER_IDS } from '../support/server/testDatabase';
import { expectErrorCode, setUpServerTest } from './serverHarness';

const { callables, callFunction } = setUpServerTest('access');

const ADMIN_FUNCTIONS = ['createAccount', 'updateAccount', 'deactivateAccount'];

describe.each(Object.keys(callables))('%s', (name) => {
  it('rejects a signed-out caller', async () => {
    await expectErrorCode(callFunction(null, name, {}), 'unauthenticated');
  });

  it('rejects a deactivated, demoted or self-registered caller', async () => {
    for (const userId of UNAUTHORIZED_USER_IDS) {
      await expectErrorCode(callFunction(userId, name, {}), 'permission-denied');
    }
  });

  it('rejects input without the required fields', async () => {
    await expectErrorCode(callFunction('admin', name, {}), 'invalid-argument');
  });
});

it.each(Object.keys(callables).filter((name) => name !== 'setTaskDone'))(
  '%s rejects crew',
  async (name) => {
    await expectErrorCode(callFunction('crew', name, {}), 'permission-denied');
  },
);

it.each(ADMIN_FUNCTIONS)('%s rejects a planner', async (name) => {
  await expectErrorCode(callFunction('planner', name, {}), 'permission-denied');
});

it('rejects an id that is a path', async () => {
  const call = callFunction('planner', 'resolveDamageReport', { id: 'report/users/admin' });
  await expectErrorCode(call, 'invalid-argument');
});

it('names the invalid field in the error message', async () => {
  const call = callFunction('planner', 'correctOdometer', { vehicleId: 'truck', km: -1 });
  await expect(call).rejects.toThrow(/at km/);
});
