import { createShift, createTimeEntry } from '../../../../tests/support/builders';
import { DAY_MS, HOUR_MS } from '../../dates';
import { MAX_SHIFT_REMINDER_COUNT, planReminders } from '../reminders';

const NOW = Date.parse('2027-01-11T12:00');
const ENABLED = { shiftReminderMinutes: 60, isTimerReminderEnabled: true };
const shift = createShift({ start: NOW + 3 * HOUR_MS });
const runningEntry = createTimeEntry({ start: NOW - HOUR_MS, running: true });

test('plans a reminder the lead time before a shift', () => {
  expect(planReminders([shift], null, ENABLED, NOW)).toMatchObject([
    { kind: 'shift', triggerAt: NOW + 2 * HOUR_MS },
  ]);
});

test('plans a reminder 16 hours after the start of the timer', () => {
  expect(planReminders([], runningEntry, ENABLED, NOW)).toMatchObject([
    { kind: 'timer', triggerAt: NOW + 15 * HOUR_MS },
  ]);
});

test('plans nothing when both reminders are off', () => {
  const disabled = { shiftReminderMinutes: null, isTimerReminderEnabled: false };
  expect(planReminders([shift], runningEntry, disabled, NOW)).toEqual([]);
});

test('omits reminders whose time has passed', () => {
  expect(planReminders([shift], runningEntry, ENABLED, NOW + DAY_MS)).toEqual([]);
});

test('omits the shift that the running entry belongs to', () => {
  const reminders = planReminders([shift], { ...runningEntry, shiftId: shift.id }, ENABLED, NOW);
  expect(reminders).toMatchObject([{ kind: 'timer' }]);
});

test('keeps the earliest shifts and the timer when there are more than 64', () => {
  const shifts = Array.from({ length: 100 }, (_, index) =>
    createShift({ start: NOW + (100 - index) * DAY_MS }),
  );
  const reminders = planReminders(shifts, runningEntry, ENABLED, NOW);
  expect(reminders).toHaveLength(MAX_SHIFT_REMINDER_COUNT + 1);
  expect(reminders[0].triggerAt).toBe(NOW + DAY_MS - HOUR_MS);
});
