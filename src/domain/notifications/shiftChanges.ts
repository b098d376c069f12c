import { countDaysBetween } from '../dates';
import type { ShiftSummary } from '../schemas/notification';

/** Converts a datetime to the YYYY-MM-DD date and the HH:mm time of one time zone. */
export interface TimeZoneConverter {
  toLocalDate(datetime: number): string;
  toLocalTime(datetime: number): string;
}

/** In order of importance to the crew member. */
const SHIFT_DETAILS = [
  'date',
  'start',
  'end',
  'locationName',
  'address',
  'role',
  'projectName',
  'notes',
] as const;

type ShiftDetail = (typeof SHIFT_DETAILS)[number];

export interface ShiftChange {
  detail: ShiftDetail;
  previous: string;
  value: string;
}

/** Returns `shift` in local terms. An `end` on a later date has a suffix: "02:00 (+1)". */
export function getShiftDetails(
  shift: ShiftSummary,
  timeZone: TimeZoneConverter,
): Record<ShiftDetail, string> {
  const date = timeZone.toLocalDate(shift.start);
  const endTime = timeZone.toLocalTime(shift.end);
  const dayCount = countDaysBetween(date, timeZone.toLocalDate(shift.end));
  return {
    ...shift,
    date,
    start: timeZone.toLocalTime(shift.start),
    end: dayCount > 0 ? `${endTime} (+${dayCount})` : endTime,
  };
}

/** Lists the details that differ, the most important first. */
export function listShiftChanges(
  previousShift: ShiftSummary,
  shift: ShiftSummary,
  timeZone: TimeZoneConverter,
): ShiftChange[] {
  const previousDetails = getShiftDetails(previousShift, timeZone);
  const details = getShiftDetails(shift, timeZone);
  return SHIFT_DETAILS.map((detail) => ({
    detail,
    previous: previousDetails[detail],
    value: details[detail],
  })).filter(({ previous, value }) => previous !== value);
}
