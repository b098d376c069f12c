import { createShiftFields, NOW, setUpNotificationTest } from './notificationFixture';

// The handlers log the invalid write that one test makes.
jest.mock('firebase-functions/logger');

const LATER_START = { start: new Date('2027-01-16T18:00+01:00') };
const PAST_PERIOD = { start: new Date(NOW - 2000), end: new Date(NOW - 1000) };

const fixture = setUpNotificationTest('shifts');

function writeShift(fields) {
  return fixture.writeDocument('shifts/shift-1', fields);
}

async function handleEvents(...events) {
  for (const event of events) await fixture.triggers.notifyShiftChange.run(event);
}

async function listRecipientsAndKinds() {
  return (await fixture.listNotifications()).map(({ userId, kind }) => [userId, kind]).sort();
}

describe('notifyShiftChange', () => {
  it('stores an unread notification for a new shift', async () => {
    const event = await writeShift(createShiftFields());

    await handleEvents(event);

    expect(await fixture.listNotifications()).toEqual([
      {
        id: `${event.id}_anna`,
        userId: 'anna',
        kind: 'shiftCreated',
        payload: {
          shiftId: 'shift-1',
          shift: {
            start: Date.parse('2027-01-16T17:00+01:00'),
            end: Date.parse('2027-01-16T23:00+01:00'),
            role: 'Rigger',
            locationName: 'Paradiso',
            address: '',
            notes: '',
            projectName: 'Winter Gala',
          },
        },
        createdAt: expect.any(Number),
        updatedAt: expect.any(Number),
        readAt: null,
        recentMutationIds: [],
      },
    ]);
  });

  it('pushes what changed, with a link to the shift', async () => {
    await writeShift(createShiftFields());

    await handleEvents(await writeShift(LATER_START));

    expect(fixture.listPushes()).toMatchObject([
      {
        token: 'fcm:anna',
        title: 'Shift changed: Winter Gala',
        body: 'Start was 17:00, now 18:00\nSat 16 Jan, 18:00–23:00 · Rigger · Paradiso',
        data: { link: 'showday://shifts/shift-1', userId: 'anna' },
      },
    ]);
  });

  it('notifies a cancellation when the shift is deleted', async () => {
    await writeShift(createShiftFields());

    await handleEvents(await writeShift(null));

    expect(await listRecipientsAndKinds()).toEqual([['anna', 'shiftCancelled']]);
  });

  it('notifies a reassignment as shiftCancelled and shiftCreated', async () => {
    await writeShift(createShiftFields());

    await handleEvents(await writeShift({ userId: 'bram' }));

    expect(await listRecipientsAndKinds()).toEqual([
      ['anna', 'shiftCancelled'],
      ['bram', 'shiftCreated'],
    ]);
  });

  it('notifies a shift whose project does not exist', async () => {
    await handleEvents(await writeShift(createShiftFields({ projectId: 'missing' })));

    expect(fixture.listPushes()).toMatchObject([{ title: 'New shift' }]);
  });

  it('notifies nobody of a save that changes no visible field', async () => {
    await writeShift(createShiftFields());

    await handleEvents(await writeShift({ updatedAt: new Date(), platformRevision: 2 }));

    expect(await fixture.listNotifications()).toEqual([]);
  });

  it.each([
    ['created', []],
    ['changed', [{ role: 'Driver' }]],
    ['reassigned', [{ userId: 'bram' }]],
    ['deleted', [null]],
  ])('notifies nobody when a past shift is %s', async (_, writes) => {
    await handleEvents(await writeShift(createShiftFields(PAST_PERIOD)));
    for (const fields of writes) await handleEvents(await writeShift(fields));

    expect(await fixture.listNotifications()).toEqual([]);
  });

  it('notifies when an upcoming shift moves into the past', async () => {
    await writeShift(createShiftFields());

    await handleEvents(await writeShift(PAST_PERIOD));

    expect(await listRecipientsAndKinds()).toEqual([['anna', 'shiftChanged']]);
  });

  it('does not treat an invalid write as a cancellation', async () => {
    await writeShift(createShiftFields());

    await handleEvents(await writeShift({ start: 'tomorrow' }));

    expect(await fixture.listNotifications()).toEqual([]);
  });
});

describe('notifyShiftChange with events in reverse order', () => {
  it('does not announce a shift after its cancellation', async () => {
    const creation = await writeShift(createShiftFields());
    const deletion = await writeShift(null);

    await handleEvents(deletion, creation);

    expect(await listRecipientsAndKinds()).toEqual([['anna', 'shiftCancelled']]);
  });

  it('states the current start in the last push', async () => {
    await writeShift(createShiftFields());
    const firstChange = await writeShift(LATER_START);
    const secondChange = await writeShift({ start: new Date('2027-01-16T19:00+01:00') });

    await handleEvents(secondChange, firstChange);

    expect(fixture.listPushes().at(-1).body).toContain('Start was 17:00, now 19:00');
  });

  it('does not cancel a shift that was assigned back', async () => {
    await writeShift(createShiftFields());
    const toBram = await writeShift({ userId: 'bram' });
    const toAnna = await writeShift({ userId: 'anna' });

    await handleEvents(toAnna, toBram);

    expect(await listRecipientsAndKinds()).toEqual([
      ['anna', 'shiftCreated'],
      ['bram', 'shiftCancelled'],
    ]);
  });
});
