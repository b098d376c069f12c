import { countDaysBetween } from '../dates';

/** Both dates are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function isDateInRange(date: string, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/**
 * Returns the selection after a tap on `date`: a second date extends a single day to a range, and
 * a third starts again. A date before `today` is read-only, so it is never part of a range.
 */
export function selectDate(selection: DateRange | null, date: string, today: string): DateRange {
  const canExtend =
    selection !== null &&
    selection.from === selection.to &&
    selection.from >= today &&
    date >= today;
  if (!canExtend) return { from: date, to: date };
  return date < selection.from
    ? { from: date, to: selection.to }
    : { from: selection.from, to: date };
}
