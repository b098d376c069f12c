import { groupBy } from 'es-toolkit/array';

import { addDays, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS, toDatetime } from '../dates';
import type { Availability, LeaveRequest } from '../schemas/request';
import type { Shift } from '../schemas/shift';
import { findAbsenceWarnings, listAbsences, type Absence, type AbsenceWarning } from './absences';
import { calculateWorkedMs, groupDuties, type Period } from './duties';

export interface WorkingTimeLimits {
  minRestHours: number;
  maxDutyHours: number;
  maxWeekHours: number;
  dutyGapHours: number;
}

export type ShiftWarning =
  | AbsenceWarning
  | { kind: 'doubleBooking' }
  | { kind: 'shortRest' | 'longDuty' | 'longWeek'; minutes: number };

export type WarningsById = ReadonlyMap<string, ShiftWarning[]>;

type Booking = Pick<Shift, 'id' | 'userId' | 'start' | 'end'>;

/** One ISO week. `shifts` also has those of the adjacent days, which count toward rest and duty. */
export interface ScheduleWeek<Item extends Booking = Shift> {
  weekStartDate: string;
  shifts: readonly Item[];
  availability: readonly Availability[];
  leaveRequests: readonly LeaveRequest[];
}

/** `bookings` must be ordered by start. */
function findDoubleBookings(bookings: readonly Booking[]): Set<Booking> {
  const doubleBookings = new Set<Booking>();
  let latestEnd = -Infinity;
  bookings.forEach((booking, index) => {
    const nextStart = bookings[index + 1]?.start ?? Infinity;
    if (booking.start < latestEnd || nextStart < booking.end) doubleBookings.add(booking);
    latestEnd = Math.max(latestEnd, booking.end);
  });
  return doubleBookings;
}

/** Returns the shorter of the rests that `booking` borders on, or Infinity. */
function getAdjacentRestMs(
  booking: Booking,
  duty: Period,
  previous?: Period,
  next?: Period,
): number {
  return Math.min(
    previous && booking.start === duty.start ? duty.start - previous.end : Infinity,
    next && booking.end === duty.end ? next.start - duty.end : Infinity,
  );
}

function findPersonWarnings(
  personBookings: readonly Booking[],
  absences: readonly Absence[],
  week: Period,
  limits: WorkingTimeLimits,
): [string, ShiftWarning[]][] {
  const bookings = [...personBookings].sort((first, second) => first.start - second.start);
  const isInWeek = ({ start }: Booking): boolean => start >= week.start && start < week.end;
  const weekMs = calculateWorkedMs(bookings.filter(isInWeek));
  const doubleBookings = findDoubleBookings(bookings);
  const duties = groupDuties(bookings, limits.dutyGapHours * HOUR_MS);

  return duties.flatMap((duty, index) => {
    const dutyMs = calculateWorkedMs(duty.periods);
    return duty.periods.filter(isInWeek).map((booking): [string, ShiftWarning[]] => {
      const restMs = getAdjacentRestMs(booking, duty, duties[index - 1], duties[index + 1]);
      const warnings: ShiftWarning[] = findAbsenceWarnings(booking, absences);
      if (doubleBookings.has(booking)) warnings.unshift({ kind: 'doubleBooking' });
      if (restMs < limits.minRestHours * HOUR_MS) {
        warnings.push({ kind: 'shortRest', minutes: restMs / MINUTE_MS });
      }
      if (dutyMs > limits.maxDutyHours * HOUR_MS) {
        warnings.push({ kind: 'longDuty', minutes: dutyMs / MINUTE_MS });
      }
      if (weekMs > limits.maxWeekHours * HOUR_MS) {
        warnings.push({ kind: 'longWeek', minutes: weekMs / MINUTE_MS });
      }
      return [booking.id, warnings];
    });
  });
}

/** Returns the warnings of each shift that starts in the week, by shift id, in O(n log n) time. */
export function findShiftWarnings(
  { weekStartDate, shifts, availability, leaveRequests }: ScheduleWeek<Booking>,
  limits: WorkingTimeLimits,
): WarningsById {
  const week = {
    start: toDatetime(weekStartDate),
    end: toDatetime(addDays(weekStartDate, DAYS_PER_WEEK)),
  };
  const absencesByUser = groupBy(listAbsences(availability, leaveRequests), ({ userId }) => userId);
  return new Map(
    Object.entries(groupBy(shifts, ({ userId }) => userId)).flatMap(([userId, bookings]) =>
      findPersonWarnings(bookings, absencesByUser[userId] ?? [], week, limits),
    ),
  );
}

/** Returns, by user id, the warnings that a new shift during `period` would have. */
export function findCandidateWarnings(
  week: ScheduleWeek,
  userIds: readonly string[],
  period: Period,
  limits: WorkingTimeLimits,
): WarningsById {
  // No document id contains a slash, so these ids differ from those of the stored shifts.
  const candidates = userIds.map((userId) => ({ ...period, id: `candidate/${userId}`, userId }));
  const warnings = findShiftWarnings({ ...week, shifts: [...week.shifts, ...candidates] }, limits);
  return new Map(candidates.map(({ id, userId }) => [userId, warnings.get(id) ?? []]));
}
