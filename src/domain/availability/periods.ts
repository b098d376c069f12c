import { sortBy } from 'es-toolkit/array';

import { MAX_DOCUMENTS_PER_CALL } from '../api/callables';
import { addDays } from '../dates';
import type { Availability } from '../schemas/request';
import { hasSameDetails } from './availabilityForm';
import type { DateRange } from './selection';

export interface AvailabilityPeriod extends DateRange {
  days: [Availability, ...Availability[]];
}

/**
 * Joins one user's consecutive days with the same details and decision, in chronological order.
 * A planner decides a period in one call, which limits its length.
 */
export function listAvailabilityPeriods(days: readonly Availability[]): AvailabilityPeriod[] {
  const periods: AvailabilityPeriod[] = [];
  for (const day of sortBy(days, ['date'])) {
    const period = periods.at(-1);
    if (period && period.days.length < MAX_DOCUMENTS_PER_CALL && isNextDayOfPeriod(day, period)) {
      period.to = day.date;
      period.days.push(day);
    } else {
      periods.push({ from: day.date, to: day.date, days: [day] });
    }
  }
  return periods;
}

function isNextDayOfPeriod(
  day: Availability,
  { to, days: [firstDay] }: AvailabilityPeriod,
): boolean {
  return (
    day.date === addDays(to, 1) &&
    hasSameDetails(day, firstDay) &&
    day.status === firstDay.status &&
    day.decisionComment === firstDay.decisionComment
  );
}
