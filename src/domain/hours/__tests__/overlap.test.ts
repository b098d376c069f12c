import { createShift } from '../../../../tests/support/builders';
import { findOverlappingEntry, listShiftsWithoutHours } from '../overlap';
import { createEntryBetween } from './hoursFixtures';

const NOW = Date.parse('2027-01-11T20:00');
const MORNING = createEntryBetween('2027-01-11T08:00', '2027-01-11T12:00');
const AFTERNOON = createEntryBetween('2027-01-11T12:00', '2027-01-11T16:00');

describe('findOverlappingEntry', () => {
  it('ignores an entry that ends at the start', () => {
    expect(findOverlappingEntry([MORNING], AFTERNOON, NOW)).toBeUndefined();
  });

  it('ignores a timer entry that ends within the first minute', () => {
    const timerEntry = createEntryBetween('2027-01-11T08:00:10', '2027-01-11T12:00:20');
    expect(findOverlappingEntry([timerEntry], AFTERNOON, NOW)).toBeUndefined();
  });

  it('finds an entry of the previous date that runs past midnight', () => {
    const nightEntry = createEntryBetween('2027-01-10T22:00', '2027-01-11T08:01');
    expect(findOverlappingEntry([nightEntry], MORNING, NOW)).toBe(nightEntry);
  });

  it('extends a running entry to now', () => {
    const runningEntry = { ...MORNING, running: true, end: null };
    expect(findOverlappingEntry([runningEntry], AFTERNOON, NOW)).toBe(runningEntry);
  });

  it('ignores the stored version of the same entry', () => {
    expect(findOverlappingEntry([MORNING], MORNING, NOW)).toBeUndefined();
  });

  it('ignores a deleted entry', () => {
    expect(
      findOverlappingEntry([{ ...MORNING, id: 'other', deleted: true }], MORNING, NOW),
    ).toBeUndefined();
  });
});

describe('listShiftsWithoutHours', () => {
  const shift = createShift({ start: MORNING.start, end: MORNING.end });

  it('lists a shift whose only entry is deleted', () => {
    expect(
      listShiftsWithoutHours([shift], [{ ...MORNING, deleted: true }, AFTERNOON], NOW),
    ).toEqual([shift]);
  });

  it('omits a shift that has not ended', () => {
    expect(listShiftsWithoutHours([shift], [], shift.end - 1)).toEqual([]);
  });

  it('omits a shift that an entry overlaps', () => {
    expect(listShiftsWithoutHours([shift], [MORNING], NOW)).toEqual([]);
  });

  it('omits a shift whose linked entry has other times on its date', () => {
    expect(listShiftsWithoutHours([shift], [{ ...AFTERNOON, shiftId: shift.id }], NOW)).toEqual([]);
  });
});
