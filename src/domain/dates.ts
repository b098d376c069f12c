import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

// A `date` is a YYYY-MM-DD string and a `month` a YYYY-MM string. Their arithmetic runs in UTC, so
// it gives the same result in every time zone. A `datetime` is epoch milliseconds.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Lists every date from `fromDate` to `toDate`, both included. */
export function listDates(fromDate: string, toDate: string): string[] {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

/** Returns 0 for Monday up to 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function getWeekStartDate(date: string): string {
  return addDays(date, -getWeekdayIndex(date));
}

export function getWeekEndDate(date: string): string {
  return addDays(getWeekStartDate(date), DAYS_PER_WEEK - 1);
}

/** An ISO week belongs to the year of its Thursday. */
export function getIsoWeekYear(date: string): string {
  return getThursdayOfWeek(date).slice(0, 4);
}

export function getIsoWeekNumber(date: string): number {
  const dayOfYearIndex = countDaysBetween(`${getIsoWeekYear(date)}-01-01`, getThursdayOfWeek(date));
  return Math.floor(dayOfYearIndex / DAYS_PER_WEEK) + 1;
}

function getThursdayOfWeek(date: string): string {
  return addDays(getWeekStartDate(date), 3);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(getMonthStartDate(month));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function getMonthStartDate(month: string): string {
  return `${month}-01`;
}

export function getMonthEndDate(month: string): string {
  return addDays(getMonthStartDate(addMonths(month, 1)), -1);
}

export function floorToMinute(datetime: number): number {
  return Math.floor(datetime / MINUTE_MS) * MINUTE_MS;
}

/** Returns the date of `datetime` in the device's time zone. */
export function toLocalDate(datetime: number): string {
  return formatISO(datetime, { representation: 'date' });
}

/** Returns the HH:mm time of `datetime` in the device's time zone. */
export function toLocalTime(datetime: number): string {
  return lightFormat(datetime, 'HH:mm');
}

/** Returns the datetime of `date` and the HH:mm `time` in the device's time zone. */
export function toDatetime(date: string, time = '00:00'): number {
  return new Date(`${date}T${time}:00`).getTime();
}
