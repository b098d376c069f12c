import { minBy } from 'es-toolkit/array';

import { HOUR_MS, MINUTE_MS, toLocalDate } from '../dates';
import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/timeEntry';

export const SECOND_MS = 1000;
/** Above this duration the user is asked to check the entry. */
export const LONG_ENTRY_MS = 16 * HOUR_MS;
/** firestore.rules enforces the same value. */
export const MAX_ENTRY_MS = 24 * HOUR_MS;
const EARLY_CLOCK_IN_MS = 2 * HOUR_MS;

interface TimerStart {
  id: string;
  userId: string;
  start: number;
  shift: Shift | null;
}

/** Of the shifts that are in progress or about to start, returns the one with the nearest start. */
export function findShiftForClockIn(shifts: readonly Shift[], now: number): Shift | null {
  const candidates = shifts.filter(
    ({ start, end }) => start - EARLY_CLOCK_IN_MS <= now && now < end,
  );
  return minBy(candidates, ({ start }) => Math.abs(start - now)) ?? null;
}

export function createRunningEntry({ id, userId, start, shift }: TimerStart): TimeEntry {
  return {
    id,
    userId,
    projectId: shift?.projectId ?? null,
    shiftId: shift?.id ?? null,
    date: toLocalDate(start),
    start,
    end: null,
    breakMinutes: 0,
    breakStartedAt: null,
    running: true,
    note: '',
    reviewStatus: 'none',
    reviewComment: null,
    deleted: false,
    updatedAt: null,
    recentMutationIds: [],
  };
}

export function startBreak(entry: TimeEntry, now: number): TimeEntry {
  return { ...entry, breakStartedAt: entry.breakStartedAt ?? now };
}

export function endBreak(entry: TimeEntry, now: number): TimeEntry {
  if (entry.breakStartedAt === null) return entry;
  const roundedMinutes = Math.round((now - entry.breakStartedAt) / MINUTE_MS);
  // Rounding up must keep breakMinutes below the entry's duration.
  const availableMinutes = Math.ceil((now - entry.start) / MINUTE_MS) - 1 - entry.breakMinutes;
  const addedMinutes = Math.max(0, Math.min(roundedMinutes, availableMinutes));
  return { ...entry, breakMinutes: entry.breakMinutes + addedMinutes, breakStartedAt: null };
}

/** Returns the latest datetime that the running `entry` proves to have passed. */
function getLatestRecordedTime({ start, breakMinutes, breakStartedAt }: TimeEntry): number {
  return Math.max(start + breakMinutes * MINUTE_MS, breakStartedAt ?? start);
}

/** The result is after the entry's start plus its break, even when the device clock was set back. */
function getStopTime(entry: TimeEntry, now: number): number {
  return Math.max(now, getLatestRecordedTime(entry) + SECOND_MS);
}

export function stopTimer(entry: TimeEntry, now: number): TimeEntry {
  const end = getStopTime(entry, now);
  return { ...endBreak(entry, end), end, running: false };
}

export function isLongTimer(entry: TimeEntry, now: number): boolean {
  return now - entry.start > LONG_ENTRY_MS;
}

/**
 * Returns why `now` is doubtful as the end of the running `entry`.
 * - `tooLong`: the entry cannot be saved with this end.
 * - `long`: the user may have forgotten to clock out.
 * - `clockSetBack`: the device clock is behind a time that the entry recorded.
 */
export function getTimerProblem(
  entry: TimeEntry,
  now: number,
): 'tooLong' | 'long' | 'clockSetBack' | null {
  const durationMs = getStopTime(entry, now) - entry.start;
  if (durationMs > MAX_ENTRY_MS) return 'tooLong';
  if (now < getLatestRecordedTime(entry)) return 'clockSetBack';
  return isLongTimer(entry, now) ? 'long' : null;
}

/** Returns the current break's duration during a break, and otherwise the time worked so far. */
export function calculateTimerMs(entry: TimeEntry, now: number): number {
  const origin = entry.breakStartedAt ?? entry.start + entry.breakMinutes * MINUTE_MS;
  return Math.max(0, now - origin);
}
