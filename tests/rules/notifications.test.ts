import { expectAllowed, expectDenied, setUpRulesTest } from './rulesClient';

const { seedDocument, getClient } = setUpRulesTest('notifications');

const PATH = 'notifications/notification';

beforeEach(() => seedDocument(PATH));

it('allows the owner to set readAt', async () => {
  await expectAllowed(getClient('crew').updateDocument(PATH, { readAt: new Date() }));
});

it('allows setting readAt after the server added pushedTokens', async () => {
  await seedDocument(PATH, { pushedTokens: ['fcm:abc'] });
  await expectAllowed(getClient('crew').updateDocument(PATH, { readAt: new Date() }));
});

it('denies another user setting readAt', async () => {
  await expectDenied(getClient('planner').updateDocument(PATH, { readAt: new Date() }));
});

it('denies a readAt that is not a timestamp', async () => {
  await expectDenied(getClient('crew').updateDocument(PATH, { readAt: 'today' }));
});

it.each([{ payload: {} }, { pushedTokens: [] }])('denies setting %j', async (fields) => {
  await expectDenied(getClient('crew').updateDocument(PATH, { readAt: new Date(), ...fields }));
});
