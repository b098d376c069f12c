import { z } from 'zod';

import {
  addDays,
  floorToMinute,
  HOUR_MS,
  MINUTE_MS,
  toDatetime,
  toLocalDate,
  toLocalTime,
} from '../dates';
import { dateSchema, idSchema, MAX_TEXT_LENGTH, timeSchema } from '../schemas/fields';
import type { Shift } from '../schemas/shift';
import type { TimeEntry } from '../schemas/timeEntry';
import { MAX_ENTRY_MS } from './timer';

/** The message of each issue that the form's schema reports. */
export type EntryFormError =
  | 'startRequired'
  | 'endRequired'
  | 'endBeforeStart'
  | 'tooLong'
  | 'startInFuture'
  | 'skippedTime'
  | 'breakInvalid'
  | 'breakTooLong'
  | 'noteTooLong';

/** What the form opened with: an entry to edit, a shift to copy, or only a date. */
export interface EntryFormSource {
  entry: TimeEntry | null;
  shift: Shift | null;
  date: string;
}

const valuesSchema = z.object({
  date: dateSchema,
  startTime: timeSchema.nullable(),
  endTime: timeSchema.nullable(),
  endsNextDay: z.boolean(),
  breakText: z.string(),
  projectId: idSchema.nullable(),
  note: z.string().max(MAX_TEXT_LENGTH, 'noteTooLong' satisfies EntryFormError),
});

export type EntryFormValues = z.infer<typeof valuesSchema>;
export type EntryFields = Pick<
  TimeEntry,
  'date' | 'start' | 'end' | 'running' | 'breakMinutes' | 'breakStartedAt' | 'projectId' | 'note'
>;

type Issue = [field: keyof EntryFormValues, error: EntryFormError];

export function getInitialFormValues({ entry, shift, date }: EntryFormSource): EntryFormValues {
  const { start = null, end = null, projectId = null } = entry ?? shift ?? {};
  return {
    date: start === null ? date : toLocalDate(start),
    startTime: start === null ? null : toLocalTime(start),
    endTime: end === null ? null : toLocalTime(end),
    endsNextDay: start !== null && end !== null && toLocalDate(end) > toLocalDate(start),
    breakText: entry?.breakMinutes ? String(entry.breakMinutes) : '',
    projectId,
    note: entry?.note ?? '',
  };
}

function isUnchanged(
  values: EntryFormValues,
  source: EntryFormSource,
  fields: (keyof EntryFormValues)[],
): boolean {
  const initialValues = getInitialFormValues(source);
  return fields.every((field) => values[field] === initialValues[field]);
}

/**
 * An unchanged time keeps its original datetime, because HH:mm is ambiguous in the hour that repeats
 * when daylight saving time ends. When the other time changed it loses its seconds, so that the
 * duration matches the two times on the form.
 */
function keepDatetime(datetime: number, values: EntryFormValues, source: EntryFormSource): number {
  const keepsSeconds = isUnchanged(values, source, ['startTime', 'endTime', 'endsNextDay']);
  return keepsSeconds ? datetime : floorToMinute(datetime);
}

function resolveStart(values: EntryFormValues, source: EntryFormSource): number | null {
  const original = source.entry ?? source.shift;
  if (original && isUnchanged(values, source, ['date', 'startTime'])) {
    return keepDatetime(original.start, values, source);
  }
  return values.startTime === null ? null : toDatetime(values.date, values.startTime);
}

function resolveEnd(
  values: EntryFormValues,
  source: EntryFormSource,
  start: number,
): number | null {
  const { date, endTime, endsNextDay } = values;
  const original = source.entry ?? source.shift;
  if (original && isUnchanged(values, source, ['date', 'endTime', 'endsNextDay'])) {
    return original.end === null ? null : keepDatetime(original.end, values, source);
  }
  if (endTime === null) return null;
  const end = toDatetime(addDays(date, endsNextDay ? 1 : 0), endTime);
  const isRepeatedTime = toLocalTime(end + HOUR_MS) === toLocalTime(end);
  return end <= start && isRepeatedTime ? end + HOUR_MS : end;
}

function findTimeIssue(
  values: EntryFormValues,
  { start, end }: Pick<TimeEntry, 'start' | 'end'>,
  canKeepRunning: boolean,
  now: number,
): Issue | null {
  if (toLocalTime(start) !== values.startTime) return ['startTime', 'skippedTime'];
  if (end === null) {
    if (!canKeepRunning || now - start > MAX_ENTRY_MS) return ['endTime', 'endRequired'];
    return start > now ? ['startTime', 'startInFuture'] : null;
  }
  if (toLocalTime(end) !== values.endTime) return ['endTime', 'skippedTime'];
  if (end <= start) return ['endTime', 'endBeforeStart'];
  return end - start > MAX_ENTRY_MS ? ['endTime', 'tooLong'] : null;
}

function parseEntryFields(
  values: EntryFormValues,
  source: EntryFormSource,
  now: number,
): EntryFields | Issue {
  const { entry } = source;
  const start = resolveStart(values, source);
  if (start === null) return ['startTime', 'startRequired'];
  const end = resolveEnd(values, source, start);
  const timeIssue = findTimeIssue(values, { start, end }, entry?.running ?? false, now);
  if (timeIssue) return timeIssue;

  if (!/^\d*$/.test(values.breakText.trim())) return ['breakText', 'breakInvalid'];
  const breakMinutes = Number(values.breakText);
  if (breakMinutes * MINUTE_MS >= (end ?? now) - start) return ['breakText', 'breakTooLong'];

  const breakStartedAt = end === null ? (entry?.breakStartedAt ?? null) : null;
  return {
    // The stored date is the start's date in the time zone where the entry was made.
    date: entry && isUnchanged(values, source, ['date', 'startTime']) ? entry.date : values.date,
    start,
    end,
    running: end === null,
    breakMinutes,
    breakStartedAt: breakStartedAt === null ? null : Math.max(breakStartedAt, start),
    projectId: values.projectId,
    note: values.note.trim(),
  };
}

/** Only a running entry may be saved without an end; it then keeps running. */
export function createEntryFormSchema(
  source: EntryFormSource,
  getNow: () => number,
): z.ZodType<EntryFields, EntryFormValues> {
  return valuesSchema.transform((values, context) => {
    const result = parseEntryFields(values, source, getNow());
    if (!Array.isArray(result)) return result;
    const [field, message] = result;
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  });
}
