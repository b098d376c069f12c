import { sortBy } from 'es-toolkit/array';

import { MINUTE_MS } from '../dates';
import { LONG_ENTRY_MS } from '../hours/timer';
import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/timeEntry';

/** iOS keeps at most 64 pending notifications. The later reminders follow at a later sync. */
export const MAX_SHIFT_REMINDER_COUNT = 40;

export type PlannedReminder = { id: string; triggerAt: number } & (
  { kind: 'shift'; shift: Shift } | { kind: 'timer' }
);

interface ReminderSettings {
  shiftReminderMinutes: number | null;
  isTimerReminderEnabled: boolean;
}

/** Returns the reminders after `now`. A shift for which the user has clocked in gets none. */
export function planReminders(
  shifts: readonly Shift[],
  runningEntry: TimeEntry | null,
  { shiftReminderMinutes, isTimerReminderEnabled }: ReminderSettings,
  now: number,
): PlannedReminder[] {
  const reminders: PlannedReminder[] = [];

  if (shiftReminderMinutes !== null) {
    const leadTimeMs = shiftReminderMinutes * MINUTE_MS;
    const remindedShifts = shifts.filter(
      ({ id, start }) => start - leadTimeMs > now && id !== runningEntry?.shiftId,
    );
    for (const shift of sortBy(remindedShifts, ['start']).slice(0, MAX_SHIFT_REMINDER_COUNT)) {
      reminders.push({
        kind: 'shift',
        id: `shift:${shift.id}`,
        triggerAt: shift.start - leadTimeMs,
        shift,
      });
    }
  }

  if (isTimerReminderEnabled && runningEntry !== null) {
    const triggerAt = runningEntry.start + LONG_ENTRY_MS;
    if (triggerAt > now)
      reminders.push({ kind: 'timer', id: `timer:${runningEntry.id}`, triggerAt });
  }
  return reminders;
}
