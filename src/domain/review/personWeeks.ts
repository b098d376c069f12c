import { groupBy, sortBy } from 'es-toolkit/array';

import { addDays, DAYS_PER_WEEK, getWeekStartDate, toDatetime } from '../dates';
import { listShiftsWithoutHours } from '../hours/overlap';
import { calculateTotalMinutes, getContractHoursPerWeek, MINUTES_PER_HOUR } from '../hours/totals';
import { calculatePlannedMinutes } from '../schedule/scheduleDays';
import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/timeEntry';
import type { User } from '../schemas/user';

/** One person's hours in one week. `id` is the user's. */
export interface PersonWeek {
  id: string;
  name: string;
  /** Ordered by start, with the running entry and without deleted ones. */
  entries: TimeEntry[];
  shiftsWithoutHours: Shift[];
  workedMinutes: number;
  plannedMinutes: number;
  contractMinutes: number;
}

interface CompanyWeek {
  weekStartDate: string;
  users: readonly User[];
  /** May include entries dated outside the week. */
  entries: readonly TimeEntry[];
  /** May include shifts that start outside the week. */
  shifts: readonly Shift[];
}

/** Lists everyone who has entries, shifts or contract hours in the week, ordered by name. */
export function listPersonWeeks(
  { weekStartDate, users, entries, shifts }: CompanyWeek,
  now: number,
): PersonWeek[] {
  const weekStart = toDatetime(weekStartDate);
  const weekEnd = toDatetime(addDays(weekStartDate, DAYS_PER_WEEK));
  const entriesByUserId = groupBy(
    entries.filter(({ deleted }) => !deleted),
    ({ userId }) => userId,
  );
  const shiftsByUserId = groupBy(
    shifts.filter(({ start }) => start >= weekStart && start < weekEnd),
    ({ userId }) => userId,
  );

  const personWeeks = users.map((user): PersonWeek => {
    const userEntries = sortBy(entriesByUserId[user.id] ?? [], ['start']);
    const weekEntries = userEntries.filter(({ date }) => getWeekStartDate(date) === weekStartDate);
    const userShifts = shiftsByUserId[user.id] ?? [];
    const contractHours = user.active ? getContractHoursPerWeek(user, weekStartDate) : 0;
    return {
      id: user.id,
      name: user.name,
      entries: weekEntries,
      shiftsWithoutHours: listShiftsWithoutHours(userShifts, userEntries, now),
      workedMinutes: calculateTotalMinutes(weekEntries),
      plannedMinutes: calculatePlannedMinutes(userShifts),
      contractMinutes: Math.round(contractHours * MINUTES_PER_HOUR),
    };
  });
  return personWeeks
    .filter((week) => week.entries.length + week.plannedMinutes + week.contractMinutes > 0)
    .sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns the entries that "mark week" reviews. A flag stays until it is handled on its own. */
export function selectUnreviewedEntries(entries: readonly TimeEntry[]): TimeEntry[] {
  return entries.filter(({ running, reviewStatus }) => !running && reviewStatus === 'none');
}
