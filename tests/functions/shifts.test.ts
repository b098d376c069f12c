import { HOUR_MS } from '@/domain/dates';

import { STORED_VERSION } from '../support/server/storedFields';
import { expectErrorCode, setUpServerTest } from './serverHarness';

const { context, callFunction, readDocument, seedDocument } = setUpServerTest('shifts');

const PATH = 'shifts/shift';
const START = Date.parse('2027-01-15T08:00:00Z');

function createShiftInput(overrides = {}) {
  return {
    id: 'shift',
    expectedUpdatedAt: null,
    projectId: 'gala',
    userId: 'crew',
    role: 'Rigger',
    start: START,
    end: START + 8 * HOUR_MS,
    locationName: 'Main hall',
    address: 'Kade 1, Utrecht',
    lat: null,
    lng: null,
    notes: '',
    ...overrides,
  };
}

function saveShifts(shifts: object[], mutationId = 'editor-1') {
  return callFunction('planner', 'saveShift', { mutationId, shifts: shifts.map(createShiftInput) });
}

beforeEach(() => seedDocument('projects/gala'));

describe('saveShift', () => {
  it('creates a shift for each person', async () => {
    await saveShifts([{}, { id: 'second', userId: 'colleague' }]);
    const shifts = await context.firestore.collection('shifts').orderBy('userId').get();
    expect(shifts.docs.map((shift) => shift.get('userId'))).toEqual(['colleague', 'crew']);
  });

  it('stores start as a timestamp', async () => {
    await saveShifts([{}]);
    expect((await context.firestore.doc(PATH).get()).get('start').toMillis()).toBe(START);
  });

  it('writes nothing when repeated', async () => {
    await saveShifts([{}]);
    const before = await readDocument(PATH);
    await saveShifts([{}]);
    expect(await readDocument(PATH)).toEqual(before);
  });

  it('writes nothing when another editor saves unchanged values', async () => {
    await seedDocument(PATH);
    await saveShifts([{ expectedUpdatedAt: STORED_VERSION }]);
    expect((await readDocument(PATH))?.updatedAt).toBe(STORED_VERSION);
  });

  it("updates a shift and keeps the platform's field", async () => {
    await seedDocument(PATH, { costCentre: 'A' });
    await saveShifts([{ expectedUpdatedAt: STORED_VERSION, notes: 'Bring a helmet' }]);
    expect(await readDocument(PATH)).toMatchObject({
      notes: 'Bring a helmet',
      costCentre: 'A',
      recentMutationIds: ['editor-1'],
    });
  });

  it('accepts a second save of the same editor after a lost response', async () => {
    await saveShifts([{}]);
    await saveShifts([{ notes: 'Edited' }]);
    expect((await readDocument(PATH))?.notes).toBe('Edited');
  });

  it('rejects that second save when another planner saved in between', async () => {
    await saveShifts([{}]);
    const expectedUpdatedAt = (await readDocument(PATH))?.updatedAt;
    await saveShifts([{ expectedUpdatedAt, notes: 'Other planner' }], 'editor-2');
    await expectErrorCode(saveShifts([{ notes: 'Edited' }]), 'aborted');
  });

  it('writes no shift when one has a stale version', async () => {
    await seedDocument(PATH);
    const staleShift = { expectedUpdatedAt: STORED_VERSION - 1, notes: 'Edited' };
    await expectErrorCode(saveShifts([{ id: 'second' }, staleShift]), 'aborted');
    expect(await readDocument('shifts/second')).toBeUndefined();
  });

  it('does not restore a shift that was cancelled meanwhile', async () => {
    await expectErrorCode(saveShifts([{ expectedUpdatedAt: STORED_VERSION }]), 'aborted');
  });

  it.each([
    [{ end: START }, 'invalid-argument'],
    [{ end: START + 25 * HOUR_MS }, 'invalid-argument'],
    [{ role: ' ' }, 'invalid-argument'],
    [{ projectId: 'missing' }, 'not-found'],
    [{ userId: 'missing' }, 'not-found'],
    [{ userId: 'deactivatedPlanner' }, 'failed-precondition'],
  ])('rejects %j with %s', async (overrides, code) => {
    await expectErrorCode(saveShifts([overrides]), code);
  });

  it('rejects the same id twice', async () => {
    await expectErrorCode(saveShifts([{}, { userId: 'colleague' }]), 'invalid-argument');
  });

  it('edits a shift that a deactivated user already has', async () => {
    await seedDocument(PATH, { userId: 'deactivatedPlanner' });
    await saveShifts([
      { expectedUpdatedAt: STORED_VERSION, userId: 'deactivatedPlanner', notes: 'Edited' },
    ]);
    expect((await readDocument(PATH))?.notes).toBe('Edited');
  });
});

describe('cancelShift', () => {
  function cancelShift(expectedUpdatedAt: number) {
    return callFunction('planner', 'cancelShift', { id: 'shift', expectedUpdatedAt });
  }

  beforeEach(() => seedDocument(PATH));

  it('deletes the shift', async () => {
    await cancelShift(STORED_VERSION);
    expect(await readDocument(PATH)).toBeUndefined();
  });

  it('succeeds when repeated', async () => {
    await cancelShift(STORED_VERSION);
    await expect(cancelShift(STORED_VERSION)).resolves.toBeUndefined();
  });

  it('rejects a stale version', async () => {
    await expectErrorCode(cancelShift(STORED_VERSION - 1), 'aborted');
  });
});
