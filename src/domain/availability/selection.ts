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
 * a third starts again. A date before `today` is read-only: it is never part of a range, and does
 * not replace an editable selection, whose form may hold input.
 */
export function selectDate(selection: DateRange | null, date: string, today: string): DateRange {
  if (selection === null || selection.from < today) return { from: date, to: date };
  if (date < today) return selection;
  if (selection.from !== selection.to) return { from: date, to: date };
  return date < selection.from
    ? { from: date, to: selection.to }
    : { from: selection.from, to: date };
}
