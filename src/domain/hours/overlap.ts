import { floorToMinute, toLocalDate } from '../dates';
import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/timeEntry';

type Interval = Pick<TimeEntry, 'start' | 'end'>;

/** Compares whole minutes, as the screens show them. An interval without an end lasts until `now`. */
function startsBeforeEnd(first: Interval, second: Interval, now: number): boolean {
  return floorToMinute(first.start) < floorToMinute(second.end ?? now);
}

function hasOverlap(first: Interval, second: Interval, now: number): boolean {
  return startsBeforeEnd(first, second, now) && startsBeforeEnd(second, first, now);
}

export function findOverlappingEntry(
  entries: readonly TimeEntry[],
  candidate: Interval & { id: string },
  now: number,
): TimeEntry | undefined {
  return entries.find(
    (entry) => !entry.deleted && entry.id !== candidate.id && hasOverlap(entry, candidate, now),
  );
}

function isEntryForShift(entry: TimeEntry, shift: Shift, now: number): boolean {
  if (entry.deleted) return false;
  if (hasOverlap(entry, shift, now)) return true;
  return entry.shiftId === shift.id && entry.date === toLocalDate(shift.start);
}

/** Returns the ended shifts for which no entry exists, latest first. */
export function listShiftsWithoutHours(
  shifts: readonly Shift[],
  entries: readonly TimeEntry[],
  now: number,
): Shift[] {
  const endedShifts = shifts.filter((shift) => shift.end <= now);
  const shiftIds = new Set<string | null>(endedShifts.map(({ id }) => id));
  const period = {
    start: Math.min(...endedShifts.map(({ start }) => start)),
    end: Math.max(...endedShifts.map(({ end }) => end)),
  };
  // One pass over years of entries leaves the few that each shift is compared with.
  const candidates = entries.filter(
    (entry) => hasOverlap(entry, period, now) || shiftIds.has(entry.shiftId),
  );
  return endedShifts
    .filter((shift) => !candidates.some((entry) => isEntryForShift(entry, shift, now)))
    .sort((first, second) => second.start - first.start);
}
