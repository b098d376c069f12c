import { createTimeEntry } from '../../../../tests/support/builders';
import { addDays, HOUR_MS, toDatetime } from '../../dates';
import type { TimeEntry } from '../../schemas/timeEntry';

/** `start` and `end` are ISO datetimes; without an offset they are in Europe/Amsterdam. */
export function createEntryBetween(start: string, end: string, breakMinutes = 0): TimeEntry {
  return createTimeEntry({ start: Date.parse(start), end: Date.parse(end), breakMinutes });
}

/** Spreads `hours` over five entries, from Monday to Friday. */
export function createWeekEntries(weekStartDate: string, hours: number): TimeEntry[] {
  return Array.from({ length: 5 }, (_, dayIndex) => {
    const start = toDatetime(addDays(weekStartDate, dayIndex), '08:00');
    return createTimeEntry({ start, end: start + (hours * HOUR_MS) / 5 });
  });
}
