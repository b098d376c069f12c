import {
  createAvailability,
  createLeaveRequest,
  createShift,
} from '../../../../tests/support/builders';
import { WORKING_TIME_LIMITS } from '../../../config/workingTimeLimits';
import { findCandidateWarnings, findShiftWarnings } from '../warnings';

const EMPTY_WEEK = { weekStartDate: '2027-01-11', shifts: [], availability: [], leaveRequests: [] };

/** `start` and `end` are a day of January 2027 and a time, such as 11T09:00. */
function createPeriod(start, end) {
  return { start: Date.parse(`2027-01-${start}`), end: Date.parse(`2027-01-${end}`) };
}

function listWarnings(periods, requests = {}) {
  const shifts = periods.map(([start, end]) => createShift(createPeriod(start, end)));
  const warnings = findShiftWarnings({ ...EMPTY_WEEK, shifts, ...requests }, WORKING_TIME_LIMITS);
  return shifts.map(({ id }) => warnings.get(id));
}

describe('working time', () => {
  it('marks both shifts of a double booking', () => {
    expect(
      listWarnings([
        ['11T08:00', '11T12:00'],
        ['11T11:00', '11T15:00'],
      ]),
    ).toEqual([[{ kind: 'doubleBooking' }], [{ kind: 'doubleBooking' }]]);
  });

  it('allows a shift that starts when another ends', () => {
    expect(
      listWarnings([
        ['11T08:00', '11T12:00'],
        ['11T12:00', '11T16:00'],
      ]),
    ).toEqual([[], []]);
  });

  it('marks the shifts on both sides of a rest of 8 hours', () => {
    const warnings = [{ kind: 'shortRest', minutes: 480 }];
    expect(
      listWarnings([
        ['11T16:00', '12T00:00'],
        ['12T08:00', '12T16:00'],
      ]),
    ).toEqual([warnings, warnings]);
  });

  it('allows a rest of exactly 11 hours', () => {
    expect(
      listWarnings([
        ['11T14:00', '11T22:00'],
        ['12T09:00', '12T17:00'],
      ]),
    ).toEqual([[], []]);
  });

  it('does not count the gap in a split duty as work', () => {
    expect(
      listWarnings([
        ['13T08:00', '13T12:00'],
        ['13T18:00', '14T02:00'],
      ]),
    ).toEqual([[], []]);
  });

  it('sums periods less than 8 hours apart as one duty', () => {
    const warnings = [{ kind: 'longDuty', minutes: 900 }];
    expect(
      listWarnings([
        ['11T16:00', '12T01:00'],
        ['12T08:00', '12T14:00'],
      ]),
    ).toEqual([warnings, warnings]);
  });

  it('counts the previous Sunday toward rest', () => {
    const [, monday] = listWarnings([
      ['10T15:00', '10T23:00'],
      ['11T08:00', '11T16:00'],
    ]);
    expect(monday).toEqual([{ kind: 'shortRest', minutes: 540 }]);
  });

  it.each([
    [[10, 11, 12, 13, 14, 15, 16], []],
    [[11, 12, 13, 14, 15, 16, 17], [{ kind: 'longWeek', minutes: 4200 }]],
  ])('sums only the ISO week for 10-hour shifts on days %j', (days, expected) => {
    expect(listWarnings(days.map((day) => [`${day}T08:00`, `${day}T18:00`])).at(-1)).toEqual(
      expected,
    );
  });
});

describe('absence', () => {
  const OVERNIGHT = [['11T18:00', '12T02:00']];

  it.each([
    ['accepted', [{ kind: 'leave' }]],
    ['pending', [{ kind: 'leaveRequested' }]],
    ['declined', []],
  ])('handles %s leave on the day on which a shift ends', (status, expected) => {
    const leaveRequests = [createLeaveRequest({ from: '2027-01-12', status })];
    expect(listWarnings(OVERNIGHT, { leaveRequests })).toEqual([expected]);
  });

  it('marks a shift on an unavailable day', () => {
    expect(listWarnings(OVERNIGHT, { availability: [createAvailability()] })).toEqual([
      [{ kind: 'unavailable' }],
    ]);
  });

  it('allows a shift that ends at the midnight before an unavailable day', () => {
    const availability = [createAvailability({ date: '2027-01-12' })];
    expect(listWarnings([['11T18:00', '12T00:00']], { availability })).toEqual([[]]);
  });

  it('marks a shift that exceeds the available hours', () => {
    const hours = { from: '17:00', to: '01:00' };
    const availability = [createAvailability({ kind: 'partial', ...hours })];
    expect(listWarnings(OVERNIGHT, { availability })).toEqual([
      [{ kind: 'partlyAvailable', ...hours }],
    ]);
  });

  it('allows available hours that run into an unavailable day', () => {
    const availability = [
      createAvailability({ kind: 'partial', from: '17:00', to: '03:00' }),
      createAvailability({ date: '2027-01-12' }),
    ];
    expect(listWarnings(OVERNIGHT, { availability })).toEqual([[]]);
  });

  it('allows a shift after midnight within the available hours of the previous day', () => {
    const availability = [
      createAvailability({ kind: 'partial', from: '20:00', to: '06:00' }),
      createAvailability({ date: '2027-01-12' }),
    ];
    expect(listWarnings([['12T01:00', '12T05:00']], { availability })).toEqual([[]]);
  });

  it("allows an overnight shift that ends within the next day's available hours", () => {
    const availability = [
      createAvailability({ date: '2027-01-12', kind: 'partial', from: '00:00', to: '08:00' }),
    ];
    expect(listWarnings(OVERNIGHT, { availability })).toEqual([[]]);
  });
});

it('returns the warnings of a candidate shift for each person', () => {
  const period = createPeriod('11T09:00', '11T17:00');
  const week = { ...EMPTY_WEEK, shifts: [createShift({ ...period, userId: 'booked' })] };
  const warnings = findCandidateWarnings(week, ['booked', 'unbooked'], period, WORKING_TIME_LIMITS);
  expect(Object.fromEntries(warnings)).toEqual({
    booked: [{ kind: 'doubleBooking' }],
    unbooked: [],
  });
});
