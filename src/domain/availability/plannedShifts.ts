import { sortBy } from 'es-toolkit/array';

import { addDays, toDatetime } from '../dates';
import type { Shift } from '../schemas/shift';
import type { DateRange } from './selection';

/** Returns the shifts with any time in `range`, so also one from the night before, ordered by start. */
export function selectShiftsInRange(shifts: readonly Shift[], { from, to }: DateRange): Shift[] {
  const rangeStart = toDatetime(from);
  const rangeEnd = toDatetime(addDays(to, 1));
  return sortBy(
    shifts.filter(({ start, end }) => start < rangeEnd && end > rangeStart),
    ['start'],
  );
}
