import { MINUTE_MS } from '../dates';
import type { TimeEntry } from '../schemas/timeEntry';

/** Returns end − start − break in whole minutes. A running or deleted entry counts as 0. */
export function calculateWorkedMinutes(entry: TimeEntry): number {
  if (entry.running || entry.deleted || entry.end === null) return 0;
  return Math.max(0, Math.round((entry.end - entry.start) / MINUTE_MS) - entry.breakMinutes);
}
