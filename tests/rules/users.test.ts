import { expectAllowed, expectDenied, setUpRulesTest } from './rulesClient';

const { seedDocument, getClient } = setUpRulesTest('users');

it.each(['crew', 'deactivatedPlanner', 'demotedPlanner', 'selfRegistered'] as const)(
  'allows %s to get the own document',
  async (userId) => {
    await expectAllowed(getClient(userId).getDocument(`users/${userId}`));
  },
);

it("denies crew a colleague's document", async () => {
  await expectDenied(getClient('crew').getDocument('users/colleague'));
});

it('denies a signed-out client a get', async () => {
  await expectDenied(getClient(null).getDocument('users/crew'));
});

it('denies crew a query', async () => {
  await expectDenied(getClient('crew').listDocuments('users'));
});

it('denies a self-registered account the creation of its document', async () => {
  await expectDenied(getClient('selfRegistered').createDocument('users/selfRegistered'));
});

it.each([{ pushTokens: ['apns:0a1b', 'apns-sandbox:2c3d', 'fcm:abc:DEF_1-2'] }, { locale: 'nl' }])(
  'allows the owner to set %j',
  async (fields) => {
    await expectAllowed(getClient('crew').updateDocument('users/crew', fields));
  },
);

it('allows removing the last push token', async () => {
  await seedDocument('users/crew', { pushTokens: ['fcm:abc'] });
  await expectAllowed(getClient('crew').updateDocument('users/crew', { pushTokens: [] }));
});

it('allows a token without a gateway prefix to stay when the platform stored it', async () => {
  await seedDocument('users/crew', { pushTokens: ['legacy'] });
  await expectAllowed(
    getClient('crew').updateDocument('users/crew', { pushTokens: ['legacy', 'fcm:abc'] }),
  );
});

it.each([
  { role: 'admin' },
  { active: false },
  { name: 'Someone else' },
  { leaveBalanceHours: 999 },
  { contractHoursPerWeek: 1 },
  { contracts: [] },
  { locale: 'xx' },
  { pushTokens: 'fcm:abc' },
  { pushTokens: ['abc'] },
  { pushTokens: [1] },
])('denies the owner setting %j', async (fields) => {
  await expectDenied(getClient('crew').updateDocument('users/crew', fields));
});

it('denies more than 100 push tokens', async () => {
  const pushTokens = Array.from({ length: 101 }, (_, index) => `fcm:${index}`);
  await expectDenied(getClient('crew').updateDocument('users/crew', { pushTokens }));
});

it('denies a push token of 8193 characters', async () => {
  const pushTokens = ['fcm:'.padEnd(8193, 'a')];
  await expectDenied(getClient('crew').updateDocument('users/crew', { pushTokens }));
});

it("denies an admin an update of another user's document", async () => {
  await expectDenied(getClient('admin').updateDocument('users/crew', { locale: 'nl' }));
});

it('denies a deactivated user an update', async () => {
  await expectDenied(
    getClient('deactivatedPlanner').updateDocument('users/deactivatedPlanner', { locale: 'nl' }),
  );
});
