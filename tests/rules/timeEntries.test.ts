import { DAY_MS, HOUR_MS } from '@/domain/dates';

import { expectAllowed, expectDenied, setUpRulesTest } from './rulesClient';

const { seedDocument, getClient } = setUpRulesTest('time-entries');

const PATH = 'timeEntries/entry';
const START = Date.parse('2027-01-15T08:00:00Z');
const RUNNING = { running: true, end: null };
const STOPPED = { running: false, end: new Date(START + HOUR_MS) };
const FLAGGED = { reviewStatus: 'flagged', reviewComment: 'Check the end time' };

function createPeriod(durationMs: number, breakMinutes = 0) {
  return { start: new Date(START), end: new Date(START + durationMs), breakMinutes };
}

function createPointerWrite(runningTimeEntryId: string | null) {
  return { type: 'update', path: 'users/crew', fields: { runningTimeEntryId } } as const;
}

describe('limits', () => {
  it.each([
    ['a duration of 5 seconds', createPeriod(5000)],
    ['a duration of exactly 24 hours', createPeriod(DAY_MS)],
    ['a break 1 minute shorter than the duration', createPeriod(HOUR_MS, 59)],
    ['a note of 2000 characters', { note: 'é'.repeat(2000) }],
    ['a project and a shift', { projectId: 'gala', shiftId: 'shift' }],
    ['an entry that was deleted before it was sent', { deleted: true }],
    ['a leap day', { date: '2028-02-29' }],
    ['a date with leading zeros', { date: '2027-08-09' }],
  ])('allows %s', async (_description, fields) => {
    await expectAllowed(getClient('crew').createDocument(PATH, fields));
  });

  it.each([
    ['end before start', createPeriod(-HOUR_MS)],
    ['end equal to start', createPeriod(0)],
    ['a duration over 24 hours', createPeriod(DAY_MS + 1)],
    ['a break equal to the duration', createPeriod(HOUR_MS, 60)],
    ['a negative break', { breakMinutes: -1 }],
    ['a fractional break', { breakMinutes: 1.5 }],
    ['a finished entry without end', { end: null }],
    ['a start that is a number', { start: START }],
    ['a breakStartedAt that is a string', { breakStartedAt: '12:00' }],
    ['a date that does not exist', { date: '2027-02-30' }],
    ['a day-first date', { date: '15-01-2027' }],
    ['an empty projectId', { projectId: '' }],
    ['an empty shiftId', { shiftId: '' }],
    ['a running that is a string', { running: 'no' }],
    ['a deleted that is a string', { deleted: 'no' }],
    ['a note of 2001 characters', { note: 'a'.repeat(2001) }],
    ['a missing field', { note: undefined }],
    ['reviewStatus reviewed', { reviewStatus: 'reviewed' }],
    ['a reviewComment', { reviewComment: 'Fine' }],
  ])('denies %s', async (_description, fields) => {
    await expectDenied(getClient('crew').createDocument(PATH, fields));
  });

  it('denies an update that moves end before start', async () => {
    await seedDocument(PATH);
    await expectDenied(getClient('crew').updateDocument(PATH, createPeriod(-HOUR_MS)));
  });
});

describe('review fields', () => {
  it('allows an edit that resets the review', async () => {
    await seedDocument(PATH, FLAGGED);
    const fields = { breakMinutes: 0, reviewStatus: 'none', reviewComment: null };
    await expectAllowed(getClient('crew').updateDocument(PATH, fields));
  });

  it.each([
    { breakMinutes: 0 },
    { note: 'Edited' },
    { projectId: 'gala' },
    { shiftId: 'shift' },
    { end: new Date(START + HOUR_MS) },
    { breakStartedAt: new Date(START) },
    { reviewComment: 'Fine' },
    { deleted: 'yes' },
    createPeriod(HOUR_MS, 30),
  ])('denies setting %j while the review stays', async (fields) => {
    await seedDocument(PATH, { reviewStatus: 'reviewed' });
    await expectDenied(getClient('crew').updateDocument(PATH, fields));
  });

  it('denies the owner marking an entry reviewed', async () => {
    await seedDocument(PATH);
    await expectDenied(getClient('crew').updateDocument(PATH, { reviewStatus: 'reviewed' }));
  });

  it.each([true, false])('keeps the review when only deleted becomes %s', async (deleted) => {
    await seedDocument(PATH, { ...FLAGGED, deleted: !deleted });
    await expectAllowed(getClient('crew').updateDocument(PATH, { deleted }));
  });

  it('allows a soft delete to add the fields that the platform omitted', async () => {
    await seedDocument(PATH, { ...FLAGGED, shiftId: undefined, breakStartedAt: undefined });
    const fields = { deleted: true, shiftId: null, breakStartedAt: null };
    await expectAllowed(getClient('crew').updateDocument(PATH, fields));
  });

  it('allows a soft delete of an entry over 24 hours that the platform stored', async () => {
    await seedDocument(PATH, createPeriod(2 * DAY_MS));
    await expectAllowed(getClient('crew').updateDocument(PATH, { deleted: true }));
  });
});

describe('without a running entry', () => {
  it('allows a running entry together with runningTimeEntryId', async () => {
    await expectAllowed(
      getClient('crew').commitWrites(
        { type: 'create', path: PATH, fields: RUNNING },
        createPointerWrite('entry'),
      ),
    );
  });

  it('denies a running entry without runningTimeEntryId', async () => {
    await expectDenied(getClient('crew').createDocument(PATH, RUNNING));
  });

  it('denies a running entry with an end', async () => {
    await expectDenied(
      getClient('crew').commitWrites(
        { type: 'create', path: PATH, fields: { running: true } },
        createPointerWrite('entry'),
      ),
    );
  });

  it.each(['missing', ''])('denies the runningTimeEntryId %j of no entry', async (entryId) => {
    await expectDenied(getClient('crew').commitWrites(createPointerWrite(entryId)));
  });

  it('denies a runningTimeEntryId of a finished entry', async () => {
    await seedDocument(PATH);
    await expectDenied(getClient('crew').commitWrites(createPointerWrite('entry')));
  });

  it("denies a runningTimeEntryId of a colleague's entry", async () => {
    await seedDocument(PATH, { ...RUNNING, userId: 'colleague' });
    await expectDenied(getClient('crew').commitWrites(createPointerWrite('entry')));
  });

  it('allows replacing a runningTimeEntryId whose entry no longer exists', async () => {
    await seedDocument('users/crew', { runningTimeEntryId: 'removed' });
    await expectAllowed(
      getClient('crew').commitWrites(
        { type: 'create', path: PATH, fields: RUNNING },
        createPointerWrite('entry'),
      ),
    );
  });
});

describe('with a running entry', () => {
  const secondEntryWrite = { type: 'create', path: 'timeEntries/second', fields: RUNNING } as const;

  beforeEach(async () => {
    await seedDocument(PATH, RUNNING);
    await seedDocument('users/crew', { runningTimeEntryId: 'entry' });
  });

  it('allows starting a break', async () => {
    await expectAllowed(getClient('crew').updateDocument(PATH, { breakStartedAt: new Date() }));
  });

  it('denies a break of 1000000 minutes', async () => {
    await expectDenied(getClient('crew').updateDocument(PATH, { breakMinutes: 1_000_000 }));
  });

  it.each([
    ['stopped', STOPPED],
    ['deleted', { deleted: true }],
  ])('allows clearing runningTimeEntryId when the entry is %s', async (_description, fields) => {
    await expectAllowed(
      getClient('crew').commitWrites(
        { type: 'update', path: PATH, fields },
        createPointerWrite(null),
      ),
    );
  });

  it('allows stopping it and starting another in one transaction', async () => {
    await expectAllowed(
      getClient('crew').commitWrites(
        { type: 'update', path: PATH, fields: STOPPED },
        secondEntryWrite,
        createPointerWrite('second'),
      ),
    );
  });

  it('denies clearing runningTimeEntryId while the entry runs', async () => {
    await expectDenied(getClient('crew').commitWrites(createPointerWrite(null)));
  });

  it('denies a second running entry', async () => {
    await expectDenied(
      getClient('crew').commitWrites(secondEntryWrite, createPointerWrite('second')),
    );
  });

  it('denies restoring a deleted running entry', async () => {
    await seedDocument('timeEntries/second', { ...RUNNING, deleted: true });
    await expectDenied(getClient('crew').updateDocument('timeEntries/second', { deleted: false }));
  });
});
