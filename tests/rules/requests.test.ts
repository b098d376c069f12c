import { expectAllowed, expectDenied, setUpRulesTest } from './rulesClient';

const { seedDocument, getClient } = setUpRulesTest('requests');

const ACCEPTED = { status: 'accepted', decisionComment: 'Enjoy' };
const PENDING = { status: 'pending', decisionComment: null };

describe('availability', () => {
  const path = 'availability/crew_2027-01-15';

  it('allows a partial day with both times', async () => {
    await expectAllowed(
      getClient('crew').createDocument(path, { kind: 'partial', from: '09:00', to: '23:59' }),
    );
  });

  it.each([
    { kind: 'maybe' },
    { kind: 'partial' },
    { kind: 'partial', from: '9:00', to: '17:00' },
    { kind: 'partial', from: '09:00', to: '24:00' },
    { kind: 'available', from: '09:00', to: '17:00' },
    { kind: 'available', to: '17:00' },
    { status: 'accepted' },
    { decisionComment: 'Fine' },
    { reason: null },
  ])('denies a create with %j', async (fields) => {
    await expectDenied(getClient('crew').createDocument(path, fields));
  });

  it.each(['crew_2027-01-16', 'colleague_2027-01-15', 'random'])(
    'denies the document id %s for crew on 2027-01-15',
    async (id) => {
      await expectDenied(getClient('crew').createDocument(`availability/${id}`));
    },
  );

  it('denies a day-first date that matches the document id', async () => {
    await expectDenied(
      getClient('crew').createDocument('availability/crew_15-01-2027', { date: '15-01-2027' }),
    );
  });

  it("denies a get of a colleague's missing day", async () => {
    await expectDenied(getClient('colleague').getDocument(path));
  });

  it('allows overwriting a decided day as pending', async () => {
    await seedDocument(path, ACCEPTED);
    await expectAllowed(
      getClient('crew').updateDocument(path, { kind: 'unavailable', ...PENDING }),
    );
  });

  it('denies an overwrite that keeps the decision', async () => {
    await seedDocument(path, ACCEPTED);
    await expectDenied(getClient('crew').updateDocument(path, { kind: 'unavailable' }));
  });

  it('denies a change of the date', async () => {
    await seedDocument(path);
    await expectDenied(getClient('crew').updateDocument(path, { date: '2027-01-16' }));
  });
});

describe('leaveRequests', () => {
  const path = 'leaveRequests/leave';

  it('allows one day with fractional hours', async () => {
    await expectAllowed(getClient('crew').createDocument(path, { to: '2027-01-15', hours: 7.2 }));
  });

  it.each([
    { from: '15-01-2027' },
    { to: '2027-1-20' },
    { to: '2027-01-14' },
    { hours: -8 },
    { hours: '8' },
    { hours: 9000 },
    { status: 'accepted' },
  ])('denies a create with %j', async (fields) => {
    await expectDenied(getClient('crew').createDocument(path, fields));
  });

  it('allows changing a pending request', async () => {
    await seedDocument(path);
    await expectAllowed(getClient('crew').updateDocument(path, { hours: 24 }));
  });

  it('denies changing a pending request to negative hours', async () => {
    await seedDocument(path);
    await expectDenied(getClient('crew').updateDocument(path, { hours: -8 }));
  });

  it('allows withdrawing a pending request', async () => {
    await seedDocument(path);
    await expectAllowed(getClient('crew').deleteDocument(path));
  });

  it('denies a planner accepting the own request directly', async () => {
    await seedDocument(path, { userId: 'planner' });
    await expectDenied(getClient('planner').updateDocument(path, { status: 'accepted' }));
  });

  it("denies a planner deleting another user's request", async () => {
    await seedDocument(path);
    await expectDenied(getClient('planner').deleteDocument(path));
  });

  it('denies changing a decided request', async () => {
    await seedDocument(path, ACCEPTED);
    await expectDenied(getClient('crew').updateDocument(path, { hours: 8, ...PENDING }));
  });

  it('denies withdrawing a decided request', async () => {
    await seedDocument(path, ACCEPTED);
    await expectDenied(getClient('crew').deleteDocument(path));
  });
});
