import { groupBy, sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { addDays, getWeekEndDate, listDates, MINUTE_MS, toDatetime } from '../dates';
import type { Shift } from '../schemas/shift';

/** Null matches every project or person. */
export interface ScheduleFilter {
  projectId: string | null;
  userId: string | null;
}

export interface ScheduleDay {
  date: string;
  shifts: Shift[];
}

interface ProjectGroup {
  key: string;
  projectId: string;
  locationName: string;
  shifts: Shift[];
}

export function filterShifts(shifts: readonly Shift[], filter: ScheduleFilter): Shift[] {
  return shifts.filter(
    ({ projectId, userId }) =>
      (filter.projectId === null || projectId === filter.projectId) &&
      (filter.userId === null || userId === filter.userId),
  );
}

/** Returns the 7 days of the week. A shift belongs to the day on which it starts. */
export function listScheduleDays(shifts: readonly Shift[], weekStartDate: string): ScheduleDay[] {
  return listDates(weekStartDate, getWeekEndDate(weekStartDate)).map((date) => {
    const dayStart = toDatetime(date);
    const dayEnd = toDatetime(addDays(date, 1));
    return { date, shifts: shifts.filter(({ start }) => start >= dayStart && start < dayEnd) };
  });
}

/** Groups by project and location. Groups and their shifts are ordered by start. */
export function groupShiftsByProject(shifts: readonly Shift[]): ProjectGroup[] {
  const orderedShifts = sortBy(shifts, ['start', 'end', 'role', 'id']);
  const groups = groupBy(orderedShifts, (shift) => `${shift.projectId}/${shift.locationName}`);
  return Object.entries(groups).flatMap(([key, [first, ...others]]) =>
    first
      ? {
          key,
          projectId: first.projectId,
          locationName: first.locationName,
          shifts: [first, ...others],
        }
      : [],
  );
}

export function calculatePlannedMinutes(shifts: readonly Shift[]): number {
  return sumBy(shifts, ({ start, end }) => end - start) / MINUTE_MS;
}
