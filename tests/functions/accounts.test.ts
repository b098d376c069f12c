import { WriteBatch } from 'firebase-admin/firestore';

import { syncAccount } from '../../functions/src/accounts/syncAccount';
import { expectErrorCode, setUpServerTest } from './serverHarness';

const { context, callFunction, deleteAuthUsers, readDocument, seedDocument, writeDocument } =
  setUpServerTest('accounts');

const FIRST_CONTRACT = { startDate: '2026-01-05', hoursPerWeek: 40 };
const NEW_ACCOUNT = {
  email: 'daan@example.com',
  name: 'Daan Smit',
  role: 'planner',
  employment: 'employee',
  contract: { hoursPerWeek: 32 },
};

async function createAccount(fields = {}) {
  const result = await callFunction('admin', 'createAccount', { ...NEW_ACCOUNT, ...fields });
  return result as { userId: string; passwordLink: string };
}

function updateAccount(userId: string, fields: object) {
  return callFunction('admin', 'updateAccount', { userId, ...fields });
}

beforeEach(async () => {
  await deleteAuthUsers();
  await context.auth.createUser({ uid: 'crew', email: 'sanne@example.com' });
});
afterEach(() => jest.restoreAllMocks());

describe('createAccount', () => {
  it('creates an Auth user with a role claim and no password', async () => {
    const { userId } = await createAccount();
    const authUser = await context.auth.getUser(userId);
    expect(authUser).toMatchObject({ customClaims: { role: 'planner' }, passwordHash: undefined });
  });

  it('returns a link to set the password', async () => {
    const { passwordLink } = await createAccount();
    expect(new URL(passwordLink).searchParams.get('mode')).toBe('resetPassword');
  });

  it("starts the contract today in the company's time zone", async () => {
    const { userId } = await createAccount();
    expect(await readDocument(`users/${userId}`)).toMatchObject({
      active: true,
      contractHoursPerWeek: 32,
      contracts: [{ startDate: '2027-01-11', hoursPerWeek: 32 }],
    });
  });

  it('creates a profile with only the public fields', async () => {
    const { userId } = await createAccount();
    expect(await readDocument(`profiles/${userId}`)).toEqual({
      name: 'Daan Smit',
      phone: null,
      active: true,
    });
  });

  it('rejects an email in use, whatever its case and surrounding spaces', async () => {
    await expectErrorCode(createAccount({ email: ' Sanne@Example.com ' }), 'already-exists');
  });

  it('rejects a password in the input', async () => {
    await expectErrorCode(createAccount({ password: 'chosen-by-admin' }), 'invalid-argument');
  });

  it('deletes the Auth user when the documents cannot be written', async () => {
    jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(new Error('Commit failed'));
    await expect(createAccount()).rejects.toThrow('Commit failed');
    await expectErrorCode(context.auth.getUserByEmail(NEW_ACCOUNT.email), 'auth/user-not-found');
  });

  it.each(['users', 'profiles'])(
    'leaves no document in %s when the response of the commit is lost',
    async (collection) => {
      const { commit } = WriteBatch.prototype;
      jest.spyOn(WriteBatch.prototype, 'commit').mockImplementationOnce(async function (
        this: WriteBatch,
      ) {
        await commit.call(this);
        throw new Error('Response lost');
      });
      await expect(createAccount()).rejects.toThrow('Response lost');
      const query = context.firestore.collection(collection).where('name', '==', NEW_ACCOUNT.name);
      expect((await query.get()).size).toBe(0);
    },
  );
});

describe('updateAccount', () => {
  it('changes only the given fields', async () => {
    const before = await readDocument('users/crew');
    const fields = {
      name: 'Sanne Bos',
      phone: '+31612345678',
      employment: 'freelancer',
      leaveBalanceHours: 0,
    };
    await updateAccount('crew', fields);
    expect(await readDocument('users/crew')).toEqual({ ...before, ...fields });
  });

  it('reports no change for the stored values', async () => {
    const fields = { name: 'Sanne de Vries', contract: { hoursPerWeek: 40 } };
    expect(await updateAccount('crew', fields)).toEqual({ changed: false });
  });

  it('sets the role claim', async () => {
    await updateAccount('crew', { role: 'planner' });
    expect((await context.auth.getUser('crew')).customClaims).toEqual({ role: 'planner' });
  });

  it('adds a contract from a date', async () => {
    const contract = { startDate: '2027-03-01', hoursPerWeek: 32 };
    await updateAccount('crew', { contract });
    expect(await readDocument('users/crew')).toMatchObject({
      contractHoursPerWeek: 32,
      contracts: [FIRST_CONTRACT, contract],
    });
  });

  it('changes the sign-in email', async () => {
    await updateAccount('crew', { email: 'bos@example.com' });
    expect((await context.auth.getUser('crew')).email).toBe('bos@example.com');
  });

  it('changes the sign-in email when the document already has the new one', async () => {
    await seedDocument('users/crew', { email: 'bos@example.com' });
    await updateAccount('crew', { email: 'bos@example.com' });
    expect((await context.auth.getUser('crew')).email).toBe('bos@example.com');
  });

  it("changes nothing when the email is another account's", async () => {
    await createAccount();
    const before = await readDocument('users/crew');
    await expectErrorCode(
      updateAccount('crew', { email: NEW_ACCOUNT.email, name: 'Daan' }),
      'already-exists',
    );
    expect(await readDocument('users/crew')).toEqual(before);
  });

  it('reactivates a deactivated account', async () => {
    await callFunction('admin', 'deactivateAccount', { userId: 'crew' });
    await updateAccount('crew', { active: true });
    expect((await context.auth.getUser('crew')).disabled).toBe(false);
  });

  it('rejects demoting the last active admin', async () => {
    await expectErrorCode(updateAccount('admin', { role: 'crew' }), 'failed-precondition');
  });

  it('restores the sign-in email when the update is rejected', async () => {
    await context.auth.createUser({ uid: 'admin', email: 'admin@example.com' });
    await seedDocument('users/admin', { role: 'admin', email: 'admin@example.com' });
    await expectErrorCode(
      updateAccount('admin', { role: 'crew', email: 'new@example.com' }),
      'failed-precondition',
    );
    expect((await context.auth.getUser('admin')).email).toBe('admin@example.com');
  });

  it('rejects an unknown userId', async () => {
    await expectErrorCode(updateAccount('missing', { name: 'Nobody' }), 'not-found');
  });
});

describe('deactivateAccount', () => {
  function deactivateAccount(userId: string) {
    return callFunction('admin', 'deactivateAccount', { userId });
  }

  it('disables the Auth user', async () => {
    await deactivateAccount('crew');
    expect((await context.auth.getUser('crew')).disabled).toBe(true);
  });

  it('marks the document inactive and removes its push tokens', async () => {
    await seedDocument('users/crew', { pushTokens: ['fcm:abc'] });
    await deactivateAccount('crew');
    expect(await readDocument('users/crew')).toMatchObject({ active: false, pushTokens: [] });
  });

  it('reports no change when repeated', async () => {
    await deactivateAccount('crew');
    expect(await deactivateAccount('crew')).toEqual({ changed: false });
  });

  it('rejects the last active admin', async () => {
    await seedDocument('users/formerAdmin', { role: 'admin', active: false });
    await expectErrorCode(deactivateAccount('admin'), 'failed-precondition');
  });

  it('deactivates an admin when another one is active', async () => {
    const { userId } = await createAccount({ role: 'admin' });
    expect(await deactivateAccount(userId)).toEqual({ changed: true });
  });
});

describe('syncAccount', () => {
  async function writeUser(overrides: Record<string, unknown> | null) {
    const write = await writeDocument('users/crew', overrides);
    await syncAccount(context, write);
    return write;
  }

  it('copies the public fields to the profile', async () => {
    await writeUser({ name: 'Sanne Bos', phone: '0612345678' });
    expect(await readDocument('profiles/crew')).toEqual({
      name: 'Sanne Bos',
      phone: '0612345678',
      active: true,
    });
  });

  it('sets the role claim and keeps other claims', async () => {
    await context.auth.setCustomUserClaims('crew', { department: 'light' });
    await writeUser({ role: 'planner' });
    expect((await context.auth.getUser('crew')).customClaims).toEqual({
      department: 'light',
      role: 'planner',
    });
  });

  it.each([
    ['inactive', { active: false }],
    ['deleted', null],
  ])('disables the Auth user when the document is %s', async (_description, overrides) => {
    await writeUser(overrides);
    expect((await context.auth.getUser('crew')).disabled).toBe(true);
  });

  it('keeps the profile of a deleted user as inactive', async () => {
    await seedDocument('profiles/crew');
    await writeUser(null);
    expect(await readDocument('profiles/crew')).toMatchObject({
      name: 'Sanne de Vries',
      active: false,
    });
  });

  it('uses the current role when an older event arrives last', async () => {
    const promotion = await writeDocument('users/crew', { role: 'admin' });
    await writeUser({ role: 'crew' });
    await syncAccount(context, promotion);
    expect((await context.auth.getUser('crew')).customClaims).toEqual({ role: 'crew' });
  });

  it('sets the role claim when a write corrects an invalid document', async () => {
    await writeDocument('users/crew', { leaveBalanceHours: undefined });
    await writeUser({});
    expect((await context.auth.getUser('crew')).customClaims).toEqual({ role: 'crew' });
  });

  it('starts the contracts of a user that has none', async () => {
    await writeUser(null);
    await writeUser({ contracts: undefined });
    expect((await readDocument('users/crew'))?.contracts).toEqual([
      { startDate: '2027-01-11', hoursPerWeek: 40 },
    ]);
  });

  it('extends the contracts once when only contractHoursPerWeek changes', async () => {
    const write = await writeUser({ contractHoursPerWeek: 32 });
    await syncAccount({ ...context, getNow: () => Date.parse('2027-01-20') }, write);
    expect((await readDocument('users/crew'))?.contracts).toEqual([
      FIRST_CONTRACT,
      { startDate: '2027-01-11', hoursPerWeek: 32 },
    ]);
  });

  it('restores the contracts when the platform replaces the document', async () => {
    await writeUser({ contracts: undefined });
    expect((await readDocument('users/crew'))?.contracts).toEqual([FIRST_CONTRACT]);
  });

  it('keeps the contracts that the platform sets itself', async () => {
    const contracts = [FIRST_CONTRACT, { startDate: '2027-06-07', hoursPerWeek: 24 }];
    await writeUser({ contracts });
    expect((await readDocument('users/crew'))?.contracts).toEqual(contracts);
  });
});
