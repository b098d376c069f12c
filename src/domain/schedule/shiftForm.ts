import { z } from 'zod';

import { MAX_DOCUMENTS_PER_CALL } from '../api/callables';
import { addDays, DAY_MS, toDatetime, toLocalDate, toLocalTime } from '../dates';
import { dateSchema, MAX_NAME_LENGTH, MAX_TEXT_LENGTH, timeSchema } from '../schemas/fields';
import { shiftSchema, type Shift } from '../schemas/shift';
import type { Period } from './duties';

const DEFAULT_TIMES = { startTime: '09:00', endTime: '17:00' };

/** The message of an issue that the form's schema reports. */
export type ShiftFormError =
  | 'projectRequired'
  | 'roleRequired'
  | 'peopleRequired'
  | 'tooManyPeople'
  | 'sameTimes'
  | 'skippedTime'
  | 'tooLong'
  | 'textTooLong';

const locationSchema = shiftSchema.pick({
  locationName: true,
  address: true,
  lat: true,
  lng: true,
});

export type ShiftLocation = z.infer<typeof locationSchema>;

const nameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, 'textTooLong' satisfies ShiftFormError);

const valuesSchema = z.object({
  projectId: z
    .string()
    .nullable()
    .pipe(z.string('projectRequired' satisfies ShiftFormError)),
  role: nameSchema.min(1, 'roleRequired' satisfies ShiftFormError),
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  userIds: z
    .array(z.string())
    .min(1, 'peopleRequired' satisfies ShiftFormError)
    .max(MAX_DOCUMENTS_PER_CALL, 'tooManyPeople' satisfies ShiftFormError),
  locationName: nameSchema,
  address: nameSchema,
  /** The stored location that `locationName` and `address` were filled from. */
  sourceLocation: z.custom<ShiftLocation | null>(),
  notes: z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH, 'textTooLong' satisfies ShiftFormError),
});

export type ShiftFormValues = z.input<typeof valuesSchema>;
type ShiftTimes = Pick<ShiftFormValues, 'date' | 'startTime' | 'endTime'>;

/** The fields that the shifts of all `userIds` share. */
export interface ShiftDraft {
  userIds: string[];
  fields: Omit<Shift, 'id' | 'userId' | 'updatedAt' | 'recentMutationIds'>;
}

export function getEmptyFormValues(date: string): ShiftFormValues {
  return {
    ...DEFAULT_TIMES,
    date,
    projectId: null,
    role: '',
    userIds: [],
    locationName: '',
    address: '',
    sourceLocation: null,
    notes: '',
  };
}

export function getShiftFormValues(shift: Shift): ShiftFormValues {
  const { projectId, role, userId, start, end, locationName, address, notes } = shift;
  return {
    projectId,
    role,
    date: toLocalDate(start),
    startTime: toLocalTime(start),
    endTime: toLocalTime(end),
    userIds: [userId],
    locationName,
    address,
    sourceLocation: locationSchema.parse(shift),
    notes,
  };
}

/** Proposes the next day, and the same person unless that person was deactivated. */
export function getCopyFormValues(shift: Shift, isPersonActive: boolean): ShiftFormValues {
  const values = getShiftFormValues(shift);
  return {
    ...values,
    date: addDays(values.date, 1),
    userIds: isPersonActive ? values.userIds : [],
  };
}

/**
 * An end before the start is on the next day. A time that still reads as in `original` keeps that
 * datetime, because HH:mm is ambiguous in the hour that repeats when daylight saving time ends.
 */
export function resolvePeriod(
  { date, startTime, endTime }: ShiftTimes,
  original: Period | null,
): Period {
  const start = toDatetime(date, startTime);
  const end = toDatetime(endTime < startTime ? addDays(date, 1) : date, endTime);
  if (original === null || toLocalDate(original.start) !== date) return { start, end };

  const isSameStart = toLocalTime(original.start) === startTime;
  const isSameEnd = toLocalTime(original.end) === endTime;
  const isSameEndDate = toLocalDate(original.end) === toLocalDate(end);
  return {
    start: isSameStart ? original.start : start,
    end: isSameEnd && (isSameStart || isSameEndDate) ? original.end : end,
  };
}

export function findTimeIssue(
  times: ShiftTimes,
  { start, end }: Period,
): [field: keyof ShiftTimes, error: ShiftFormError] | null {
  if (toLocalTime(start) !== times.startTime) return ['startTime', 'skippedTime'];
  if (toLocalTime(end) !== times.endTime) return ['endTime', 'skippedTime'];
  if (end <= start) return ['endTime', 'sameTimes'];
  return end - start > DAY_MS ? ['endTime', 'tooLong'] : null;
}

/** Coordinates belong to the address, or to the name of a location without an address. */
function resolveLocation({
  locationName,
  address,
  sourceLocation,
}: ShiftFormValues): ShiftLocation {
  const sourceText = sourceLocation?.address.trim() || sourceLocation?.locationName.trim();
  const coordinates = sourceText === (address || locationName) ? sourceLocation : null;
  return { locationName, address, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null };
}

/** `original` is the shift that is being edited. */
export function createShiftFormSchema(
  original: Period | null,
): z.ZodType<ShiftDraft, ShiftFormValues> {
  return valuesSchema
    .superRefine((values, context) => {
      const issue = findTimeIssue(values, resolvePeriod(values, original));
      if (issue) context.addIssue({ code: 'custom', path: [issue[0]], message: issue[1] });
    })
    .transform((values) => {
      const { userIds, projectId, role, notes } = values;
      const period = resolvePeriod(values, original);
      return { userIds, fields: { projectId, role, notes, ...period, ...resolveLocation(values) } };
    });
}
