import { createShift } from '../../../../tests/support/builders';
import { toDatetime } from '../../dates';
import { canClockShift, groupShiftsByDay, selectUpcomingShifts } from '../upcomingShifts';

const overnightShift = createShift({
  start: toDatetime('2027-01-12', '18:00'),
  end: toDatetime('2027-01-13', '02:00'),
});

describe('selectUpcomingShifts', () => {
  it('includes a shift from 18:00 to 02:00 at 00:30', () => {
    expect(selectUpcomingShifts([overnightShift], toDatetime('2027-01-13', '00:30'))).toEqual([
      overnightShift,
    ]);
  });

  it('excludes a shift at its end', () => {
    expect(selectUpcomingShifts([overnightShift], overnightShift.end)).toEqual([]);
  });

  it('orders shifts by start', () => {
    const earlierShift = createShift({ start: toDatetime('2027-01-12', '08:00') });
    expect(selectUpcomingShifts([overnightShift, earlierShift], 0)).toEqual([
      earlierShift,
      overnightShift,
    ]);
  });
});

describe('groupShiftsByDay', () => {
  it('lists an overnight shift once, under its start date', () => {
    expect(groupShiftsByDay([overnightShift])).toEqual([
      { date: '2027-01-12', shifts: [overnightShift] },
    ]);
  });

  it('uses the local date, not the UTC date', () => {
    const shift = createShift({ start: Date.parse('2027-01-11T00:30:00+01:00') });
    expect(groupShiftsByDay([shift])).toEqual([{ date: '2027-01-11', shifts: [shift] }]);
  });

  it('orders days chronologically across a year boundary', () => {
    const shifts = ['2027-01-02', '2026-12-31'].map((date) =>
      createShift({ start: toDatetime(date) }),
    );
    expect(groupShiftsByDay(shifts).map((day) => day.date)).toEqual(['2026-12-31', '2027-01-02']);
  });
});

describe('canClockShift', () => {
  it.each([
    ['2027-01-11', '17:59', false],
    ['2027-01-11', '18:00', true],
    ['2027-01-13', '01:59', true],
    ['2027-01-13', '02:00', false],
  ])('at %s %s returns %s', (date, time, expected) => {
    expect(canClockShift(overnightShift, toDatetime(date, time))).toBe(expected);
  });
});
