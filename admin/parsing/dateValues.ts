import { range } from 'es-toolkit/math';

import { dateSchema, timeSchema } from '../../src/domain/schemas/fields';
import { quoteValue, ValueError } from './problems';
import type { FileConventions } from './textValues';

const MIDNIGHT_SUFFIX_PATTERN = /[ T]0?0:00(:00)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const DAY_FIRST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})$/;
const MONTH_NAME_PATTERNS = [
  /^(?:[a-z]+ )?(?<day>\d{1,2}) (?<month>[a-z]+) (?<year>\d{4}|\d{2})$/,
  /^(?:[a-z]+ )?(?<month>[a-z]+) (?<day>\d{1,2}) (?<year>\d{4})$/,
];
const TIME_PATTERN = /^(\d{1,2})[:.uh](\d{2})(?::00)? ?([ap]m)?$/i;
const YEAR_RANGE = { min: '1950', max: '2100' };

/** True for a date with slashes that cannot be month-first, such as 15/01/2027. */
export function isDayFirstDate(text: string): boolean {
  return /^(1[3-9]|2\d|3[01])\/\d{1,2}\/\d{2,4}\b/.test(text);
}

function formatDate(year = '', month = '', day = ''): string {
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function listMonthNames(locale: string, month: 'long' | 'short'): [string, string][] {
  const formatter = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
  return range(12).map((index) => [
    formatter.format(Date.UTC(2000, index)).toLowerCase().replace('.', ''),
    String(index + 1),
  ]);
}

const MONTH_BY_NAME = new Map(
  ['nl', 'en-US'].flatMap((locale) => [
    ...listMonthNames(locale, 'long'),
    ...listMonthNames(locale, 'short'),
  ]),
);

function parseMonthNameDate(text: string): string {
  const words = text.toLowerCase().replace(/[-,.\s]+/g, ' ');
  const match = MONTH_NAME_PATTERNS.map((pattern) => pattern.exec(words)).find(Boolean);
  const { year, month = '', day } = match?.groups ?? {};
  return formatDate(year, MONTH_BY_NAME.get(month), day);
}

function toIsoDate(text: string, { hasDayFirstDates }: FileConventions): string {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst !== null) return formatDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const dayFirst = DAY_FIRST_PATTERN.exec(text);
  if (dayFirst === null) return parseMonthNameDate(text);

  const [, day, month, year] = dayFirst;
  const date = formatDate(year, month, day);
  const monthFirstDate = formatDate(year, day, month);
  // Only dates with slashes are written month-first, by Excel with United States settings.
  const canBeMonthFirst = text.includes('/') && !hasDayFirstDates && Number(day) <= 12;
  if (canBeMonthFirst && Number(month) <= 12 && date !== monthFirstDate) {
    throw new ValueError(
      `${quoteValue(text)} can mean ${date} or ${monthFirstDate}; write it as YYYY-MM-DD`,
    );
  }
  return date;
}

/** Returns YYYY-MM-DD. */
export function parseDate(text: string, conventions: FileConventions): string {
  const date = toIsoDate(text.replace(MIDNIGHT_SUFFIX_PATTERN, ''), conventions);
  if (!dateSchema.safeParse(date).success || date < YEAR_RANGE.min || date > YEAR_RANGE.max) {
    const advice = /^\d{5}$/.test(text)
      ? 'format the column as a date in Excel'
      : 'write YYYY-MM-DD or DD-MM-YYYY';
    throw new ValueError(`${quoteValue(text)} is not a date; ${advice}`);
  }
  return date;
}

/** Returns HH:mm. */
export function parseTime(text: string): string {
  const [, hourText, minute, period] = TIME_PATTERN.exec(text) ?? [];
  let hour = Number(hourText);
  if (period !== undefined) {
    hour = hour > 12 ? NaN : (hour % 12) + (period.toLowerCase() === 'pm' ? 12 : 0);
  }
  const time = `${String(hour).padStart(2, '0')}:${minute}`;
  if (!timeSchema.safeParse(time).success) {
    throw new ValueError(`${quoteValue(text)} is not a time; write HH:mm, such as 08:30`);
  }
  return time;
}

export interface ClockTime {
  time: string;
  /** Such as +01:00. It selects one of the two instants of a time that occurs twice. */
  utcOffset: string | null;
}

export function parseClockTime(text: string): ClockTime {
  const [, time = text, utcOffset = null] = /^(.+?) ?([+-]\d{2}:\d{2})$/.exec(text) ?? [];
  return { time: parseTime(time), utcOffset };
}

/** Also accepts 24:00, which sorts after every start time. */
export function parseEndClockTime(text: string): ClockTime {
  return /^24[:.]00(:00)?$/.test(text) ? { time: '24:00', utcOffset: null } : parseClockTime(text);
}
