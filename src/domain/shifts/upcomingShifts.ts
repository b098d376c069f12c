import { groupBy, sortBy } from 'es-toolkit/array';

import { DAY_MS, toLocalDate } from '../dates';
import type { Shift } from '../schemas/shift';

export interface ShiftDay {
  date: string;
  shifts: Shift[];
}

function sortShifts(shifts: readonly Shift[]): Shift[] {
  return sortBy(shifts, ['start', 'end', 'id']);
}

/** Returns the shifts that end after `now`, ordered by start. */
export function selectUpcomingShifts(shifts: readonly Shift[], now: number): Shift[] {
  return sortShifts(shifts.filter((shift) => shift.end > now));
}

/** A shift can be clocked from 24 hours before its start until its end. */
export function canClockShift(shift: Shift, now: number): boolean {
  return shift.start - now <= DAY_MS && shift.end > now;
}

/** Groups `shifts` by the local date of their start, in chronological order. */
export function groupShiftsByDay(shifts: readonly Shift[]): ShiftDay[] {
  const shiftsByDate = groupBy(sortShifts(shifts), (shift) => toLocalDate(shift.start));
  return Object.entries(shiftsByDate).map(([date, dayShifts]) => ({ date, shifts: dayShifts }));
}
