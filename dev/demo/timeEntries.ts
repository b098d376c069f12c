import { DAY_MS, floorToMinute, HOUR_MS, MINUTE_MS, toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import type { TimeEntry } from '@/domain/schemas/timeEntry';

import type { DemoCalendar } from './calendar';
import { RUNNING_ENTRY_ID, type DemoUserId } from './people';
import { getShiftId } from './shifts';

const SHIFT_WITHOUT_HOURS = getShiftId('gala', 'sam', -2);
const FLAGGED_SHIFT = getShiftId('gala', 'sam', -1);
const REVIEW_DELAY_MS = 9 * DAY_MS;

/** The minutes that successive shifts ran late. They add up to overtime. */
const EXTRA_MINUTES = [0, 30, 15, 0, 75, 10, 0, 45, -15, 20, 0];

const MORNING_NOTES: [DemoUserId, string][] = [
  ['sam', 'Spare lamps from the warehouse'],
  ['mila', 'Labelled the wireless microphones'],
  ['daan', 'Inspected the slings'],
  ['thijs', 'Loaded the van'],
];

type EntryFields = Pick<TimeEntry, 'id' | 'userId' | 'start' | 'end'> & Partial<TimeEntry>;

function createEntry({ version }: DemoCalendar, fields: EntryFields): TimeEntry {
  return {
    projectId: null,
    shiftId: null,
    date: toLocalDate(fields.start),
    breakMinutes: 0,
    breakStartedAt: null,
    running: fields.end === null,
    note: '',
    reviewStatus: 'none',
    reviewComment: null,
    deleted: false,
    ...version,
    ...fields,
  };
}

function createShiftEntry(calendar: DemoCalendar, shift: Shift, index: number): TimeEntry {
  const extraMinutes = EXTRA_MINUTES[index % EXTRA_MINUTES.length] ?? 0;
  const entry = createEntry(calendar, {
    id: `hours-${shift.id}`,
    userId: shift.userId,
    projectId: shift.projectId,
    shiftId: shift.id,
    start: shift.start,
    end: shift.end + extraMinutes * MINUTE_MS,
    breakMinutes: 30,
    note: extraMinutes > 60 ? 'The truck arrived late' : '',
    reviewStatus: shift.end < calendar.now - REVIEW_DELAY_MS ? 'reviewed' : 'none',
  });
  if (shift.id !== FLAGGED_SHIFT) return entry;
  const reviewComment = 'No break is entered for this day. Can you check it?';
  return { ...entry, breakMinutes: 0, reviewStatus: 'flagged', reviewComment };
}

/** Ends at 09:00 or, earlier in the day, at `now`, so that a Monday's week has hours too. */
function createMorningEntries(calendar: DemoCalendar): TimeEntry[] {
  const { now, getDatetime } = calendar;
  const end = Math.min(getDatetime(0, '09:00'), floorToMinute(now));
  const start = Math.max(getDatetime(0, '00:00'), end - 2 * HOUR_MS);
  if (start === end) return [];
  return MORNING_NOTES.map(([userId, note]) =>
    createEntry(calendar, { id: `hours-${userId}-warehouse`, userId, start, end, note }),
  );
}

export function createTimeEntries(calendar: DemoCalendar, shifts: Shift[]): TimeEntry[] {
  const { now } = calendar;
  const shiftEntries = shifts
    .filter(({ id }) => id !== SHIFT_WITHOUT_HOURS)
    .map((shift, index) => createShiftEntry(calendar, shift, index))
    .filter(({ end }) => end !== null && end <= now);
  const runningEntry = createEntry(calendar, {
    id: RUNNING_ENTRY_ID,
    userId: 'joris',
    projectId: 'gala',
    start: now - 2.25 * HOUR_MS,
    end: null,
  });
  return [...shiftEntries, ...createMorningEntries(calendar), runningEntry];
}
