import { range } from 'es-toolkit/math';
import fc from 'fast-check';

import {
  createAvailability,
  createLeaveRequest,
  createShift,
} from '../../../../tests/support/builders';
import { WORKING_TIME_LIMITS } from '../../../config/workingTimeLimits';
import { addDays, HOUR_MS, toDatetime } from '../../dates';
import { findShiftWarnings } from '../warnings';

const WEEK_START_DATE = '2027-01-11';
const WEEK_HOUR_COUNT = 168;
const { dutyGapHours, maxDutyHours, maxWeekHours, minRestHours } = WORKING_TIME_LIMITS;

// The reference compares every pair of shifts. Its times are whole hours since the week's start.

const userIdArbitrary = fc.constantFrom('first', 'second');
const shiftArbitrary = fc
  .tuple(userIdArbitrary, fc.integer({ min: -24, max: 191 }), fc.integer({ min: 1, max: 16 }))
  .map(([userId, start, duration]) => ({ userId, start, end: start + duration }));
const absenceArbitrary = fc.record({
  userId: userIdArbitrary,
  dayIndex: fc.integer({ min: 0, max: 7 }),
  kind: fc.constantFrom('leave', 'unavailable'),
  status: fc.constantFrom('accepted', 'declined'),
});

const isInWeek = ({ start }) => start >= 0 && start < WEEK_HOUR_COUNT;
const getGapHours = (first, second) => Math.max(first.start - second.end, second.start - first.end);
const countHours = (shifts) => new Set(shifts.flatMap(({ start, end }) => range(start, end))).size;

function listDutyShifts(shift, shifts) {
  const duty = new Set([shift]);
  for (const member of duty) {
    for (const other of shifts) if (getGapHours(member, other) < dutyGapHours) duty.add(other);
  }
  return [...duty];
}

function findReferenceWarnings(shift, allShifts, absences) {
  const shifts = allShifts.filter(({ userId }) => userId === shift.userId);
  const duty = listDutyShifts(shift, shifts);
  const others = shifts.filter((other) => !duty.includes(other));
  const isFirst = duty.every(({ start }) => start >= shift.start);
  const isLast = duty.every(({ end }) => end <= shift.end);
  const restHours = Math.min(
    ...others
      .filter(({ start }) => (start < shift.start ? isFirst : isLast))
      .map((other) => getGapHours(shift, other)),
  );
  const hasAbsence = (expectedKind) =>
    absences.some(
      ({ userId, dayIndex, kind, status }) =>
        userId === shift.userId &&
        kind === expectedKind &&
        status !== 'declined' &&
        getGapHours(shift, { start: dayIndex * 24, end: (dayIndex + 1) * 24 }) < 0,
    );
  const dutyHours = countHours(duty);
  const weekHours = countHours(shifts.filter(isInWeek));

  return [
    shifts.some((other) => other !== shift && getGapHours(shift, other) < 0) && {
      kind: 'doubleBooking',
    },
    hasAbsence('leave') && { kind: 'leave' },
    hasAbsence('unavailable') && { kind: 'unavailable' },
    restHours < minRestHours && { kind: 'shortRest', minutes: restHours * 60 },
    dutyHours > maxDutyHours && { kind: 'longDuty', minutes: dutyHours * 60 },
    weekHours > maxWeekHours && { kind: 'longWeek', minutes: weekHours * 60 },
  ].filter(Boolean);
}

function createWeek(shifts, absences) {
  const toInstant = (hour) => toDatetime(WEEK_START_DATE) + hour * HOUR_MS;
  const listRequests = (expectedKind) =>
    absences
      .filter(({ kind }) => kind === expectedKind)
      .map(({ userId, status, dayIndex }) => ({
        userId,
        status,
        date: addDays(WEEK_START_DATE, dayIndex),
      }));
  return {
    weekStartDate: WEEK_START_DATE,
    shifts: shifts.map(({ userId, start, end }, index) =>
      createShift({ id: String(index), userId, start: toInstant(start), end: toInstant(end) }),
    ),
    availability: listRequests('unavailable').map(createAvailability),
    leaveRequests: listRequests('leave').map(({ date, ...fields }) =>
      createLeaveRequest({ ...fields, from: date }),
    ),
  };
}

it('equals a quadratic reference implementation', () => {
  const shiftsArbitrary = fc.array(shiftArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.property(shiftsArbitrary, fc.array(absenceArbitrary), (shifts, absences) => {
    const warnings = findShiftWarnings(createWeek(shifts, absences), WORKING_TIME_LIMITS);
    expect(shifts.map((_, index) => warnings.get(String(index)))).toEqual(
      shifts.map((shift) =>
        isInWeek(shift) ? findReferenceWarnings(shift, shifts, absences) : undefined,
      ),
    );
  });
  fc.assert(property, { seed: 20270111, numRuns: 500 });
});
