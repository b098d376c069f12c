import fc from 'fast-check';

import { createShift } from '../../../../tests/support/builders';
import { HOUR_MS, MINUTE_MS } from '../../dates';
import {
  calculateTimerMs,
  createRunningEntry,
  endBreak,
  findShiftForClockIn,
  getTimerProblem,
  startBreak,
  stopTimer,
} from '../timer';

const START = Date.parse('2027-01-11T00:30');
const RUNNING_ENTRY = createRunningEntry({
  id: 'entry',
  userId: 'user',
  start: START,
  shift: null,
});

describe('createRunningEntry', () => {
  it('stores the local date of the start, not the UTC date', () => {
    expect(RUNNING_ENTRY.date).toBe('2027-01-11');
  });

  it('takes the project from the shift', () => {
    const shift = createShift({ id: 'shift', projectId: 'gala' });
    const entry = createRunningEntry({ id: 'entry', userId: 'user', start: START, shift });
    expect(entry).toMatchObject({ shiftId: 'shift', projectId: 'gala' });
  });
});

describe('findShiftForClockIn', () => {
  const earlyShift = createShift({ start: START, end: START + 4 * HOUR_MS });
  const lateShift = createShift({ start: START + 4 * HOUR_MS, end: START + 8 * HOUR_MS });

  it.each([
    [-3, null],
    [-1, earlyShift],
    [3.9, lateShift],
    [8, null],
  ])('selects by the nearest start %d hours after the first start', (hours, expectedShift) => {
    expect(findShiftForClockIn([earlyShift, lateShift], START + hours * HOUR_MS)).toBe(
      expectedShift,
    );
  });
});

describe('endBreak', () => {
  it('adds the break to the earlier breaks', () => {
    const entry = startBreak({ ...RUNNING_ENTRY, breakMinutes: 15 }, START + HOUR_MS);
    expect(endBreak(entry, START + 1.5 * HOUR_MS)).toMatchObject({
      breakMinutes: 45,
      breakStartedAt: null,
    });
  });
});

describe('stopTimer', () => {
  it('keeps the seconds of an entry shorter than a minute', () => {
    expect(stopTimer(RUNNING_ENTRY, START + 5000)).toMatchObject({
      end: START + 5000,
      running: false,
    });
  });

  it('ends the current break', () => {
    const entry = startBreak(RUNNING_ENTRY, START + HOUR_MS);
    expect(stopTimer(entry, START + 80 * MINUTE_MS)).toMatchObject({
      breakMinutes: 20,
      breakStartedAt: null,
    });
  });

  it('does not round a break up to the duration of the entry', () => {
    expect(stopTimer(startBreak(RUNNING_ENTRY, START + 1000), START + 50_000).breakMinutes).toBe(0);
  });

  it('keeps the break shorter than the duration for any sequence of clock values', () => {
    const offsetArbitrary = fc.oneof(
      fc.integer({ min: -HOUR_MS, max: 9 * HOUR_MS }),
      fc.nat(3 * MINUTE_MS),
    );
    fc.assert(
      fc.property(fc.array(offsetArbitrary), offsetArbitrary, (breakOffsets, stopOffset) => {
        const entry = breakOffsets.reduce(
          (current, offset, index) =>
            (index % 2 === 0 ? startBreak : endBreak)(current, START + offset),
          RUNNING_ENTRY,
        );
        const { start, end, breakMinutes } = stopTimer(entry, START + stopOffset);
        return breakMinutes >= 0 && end - start > breakMinutes * MINUTE_MS;
      }),
      { seed: 20270111, numRuns: 500 },
    );
  });
});

describe('getTimerProblem', () => {
  it.each([
    [-1, 'clockSetBack'],
    [0, null],
    [16 * HOUR_MS, null],
    [16 * HOUR_MS + 1, 'long'],
    [24 * HOUR_MS, 'long'],
    [24 * HOUR_MS + 1, 'tooLong'],
  ])('classifies a clock-out %d ms after the start as %s', (offsetMs, expectedProblem) => {
    expect(getTimerProblem(RUNNING_ENTRY, START + offsetMs)).toBe(expectedProblem);
  });
});

describe('calculateTimerMs', () => {
  it('excludes finished breaks', () => {
    expect(calculateTimerMs({ ...RUNNING_ENTRY, breakMinutes: 15 }, START + HOUR_MS)).toBe(
      45 * MINUTE_MS,
    );
  });

  it('returns the duration of the current break', () => {
    expect(
      calculateTimerMs(startBreak(RUNNING_ENTRY, START + HOUR_MS), START + HOUR_MS + 7000),
    ).toBe(7000);
  });

  it('returns 0 when the clock is before the start', () => {
    expect(calculateTimerMs(RUNNING_ENTRY, START - HOUR_MS)).toBe(0);
  });
});
