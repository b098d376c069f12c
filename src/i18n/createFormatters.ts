import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nl } from 'date-fns/locale/nl';
import { upperFirst } from 'es-toolkit/string';

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getIsoWeekNumber,
  getMonth,
  getMonthStartDate,
  getWeekEndDate,
  toDatetime,
  toLocalDate,
  toLocalTime,
} from '@/domain/dates';
import type { Locale } from '@/domain/schemas/user';

import { common as englishWords } from './locales/en/common';
import { common as dutchWords } from './locales/nl/common';

const LOCALE_DATA = {
  en: { languageTag: 'en-GB', dateLocale: enGB, shortWeekdayToken: 'EEE', words: englishWords },
  // Dutch abbreviates a weekday to 2 letters.
  nl: { languageTag: 'nl-NL', dateLocale: nl, shortWeekdayToken: 'EEEEEE', words: dutchWords },
};

const DATE_PATTERNS = {
  /** 12 Jan */
  dayMonth: 'd MMM',
  /** Tue 12 Jan */
  short: 'EEE d MMM',
  /** 12 Jan 2027 */
  medium: 'd MMM yyyy',
  /** Tuesday 12 January */
  long: 'EEEE d MMMM',
  /** Tuesday */
  weekday: 'EEEE',
  /** Tue */
  weekdayShort: 'EEE',
  /** T */
  weekdayInitial: 'EEEEE',
  /** 12 */
  day: 'd',
};

const RANGE_START_PATTERNS = { dayMonth: 'd', short: 'EEE d', medium: 'd' };

/** A `date` is YYYY-MM-DD and a `month` YYYY-MM. `datetime`, `start` and `end` are epoch milliseconds. */
export interface Formatters {
  languageTag: string;
  /** 09:40 */
  formatTime: (datetime: number) => string;
  /** "+1" when `end` is past the midnight after `start`, otherwise an empty string. */
  formatDayOffset: (start: number, end: number) => string;
  /** 18:00 – 02:00 +1 */
  formatTimeRange: (start: number, end: number) => string;
  /** "09:40" on `today`, otherwise "11 Jan 09:40". */
  formatTimestamp: (datetime: number, today: string) => string;
  formatDate: (date: string, style?: keyof typeof DATE_PATTERNS) => string;
  /** Yesterday, Today, Tomorrow, the weekday in the next 6 days, otherwise the short date. */
  formatRelativeDay: (date: string, today: string) => string;
  /** 11 – 17 Jan */
  formatDateRange: (from: string, to: string, style?: keyof typeof RANGE_START_PATTERNS) => string;
  /** January 2027 */
  formatMonth: (month: string) => string;
  /** Week 2 · 11 – 17 Jan */
  formatWeek: (weekStartDate: string) => string;
  /** 7h 30m */
  formatDuration: (minutes: number) => string;
  /** 7h 30m for 7.5 */
  formatHours: (hours: number) => string;
  /** €1,234.50 */
  formatEuros: (cents: number) => string;
  /** 199,105, with at most 2 decimals. */
  formatNumber: (value: number) => string;
}

export function createFormatters(locale: Locale): Formatters {
  const { languageTag, dateLocale, shortWeekdayToken, words } = LOCALE_DATA[locale];
  const euroFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency: 'EUR' });
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });

  function formatPattern(date: string, pattern: string): string {
    const localPattern = pattern.replace(/\bEEE\b/, shortWeekdayToken);
    // date-fns ends abbreviated Dutch months with a period.
    return format(toDatetime(date), localPattern, { locale: dateLocale }).replace('.', '');
  }

  const formatDate: Formatters['formatDate'] = (date, style = 'short') =>
    upperFirst(formatPattern(date, DATE_PATTERNS[style]));

  const formatDateRange: Formatters['formatDateRange'] = (from, to, style = 'dayMonth') => {
    if (from === to) return formatDate(from, style);
    const startPatterns = getMonth(from) === getMonth(to) ? RANGE_START_PATTERNS : DATE_PATTERNS;
    const startText = upperFirst(formatPattern(from, startPatterns[style]));
    return `${startText} – ${formatPattern(to, DATE_PATTERNS[style])}`;
  };

  function formatRelativeDay(date: string, today: string): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === -1) return words.yesterday;
    if (dayCount === 0) return words.today;
    if (dayCount === 1) return words.tomorrow;
    return formatDate(date, dayCount > 0 && dayCount < DAYS_PER_WEEK ? 'weekday' : 'short');
  }

  function formatTimestamp(datetime: number, today: string): string {
    const date = toLocalDate(datetime);
    const time = toLocalTime(datetime);
    return date === today ? time : `${formatDate(date, 'dayMonth')} ${time}`;
  }

  function formatDuration(minutes: number): string {
    const totalMinutes = Math.round(Math.abs(minutes));
    const sign = minutes < 0 && totalMinutes > 0 ? '−' : '';
    const hoursText = `${Math.floor(totalMinutes / 60)}${words.hourUnit}`;
    const minutesText = `${totalMinutes % 60}${words.minuteUnit}`;
    if (totalMinutes % 60 === 0) return sign + hoursText;
    return sign + (totalMinutes < 60 ? minutesText : `${hoursText} ${minutesText}`);
  }

  function formatWeek(weekStartDate: string): string {
    const range = formatDateRange(weekStartDate, getWeekEndDate(weekStartDate));
    return `${words.week} ${getIsoWeekNumber(weekStartDate)} · ${range}`;
  }

  return {
    languageTag,
    formatTime: toLocalTime,
    formatDayOffset,
    formatTimeRange,
    formatTimestamp,
    formatDate,
    formatRelativeDay,
    formatDateRange,
    formatMonth: (month) => upperFirst(formatPattern(getMonthStartDate(month), 'LLLL yyyy')),
    formatWeek,
    formatDuration,
    formatHours: (hours) => formatDuration(hours * 60),
    formatEuros: (cents) => euroFormat.format(cents / 100),
    formatNumber: (value) => numberFormat.format(value),
  };
}

function formatDayOffset(start: number, end: number): string {
  // `end` is exclusive: a range that ends at 00:00 lies within its start date.
  const dayCount = countDaysBetween(toLocalDate(start), toLocalDate(end - 1));
  return dayCount > 0 ? `+${dayCount}` : '';
}

function formatTimeRange(start: number, end: number): string {
  return `${toLocalTime(start)} – ${toLocalTime(end)} ${formatDayOffset(start, end)}`.trimEnd();
}
