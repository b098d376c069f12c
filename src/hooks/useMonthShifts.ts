import { useMemo } from 'react';

import { getMonth, getMonthEndDate, getMonthStartDate, toLocalDate } from '@/domain/dates';
import { crewQueries } from '@/sync/queries';

import { useQuery, type QueryData } from './useQuery';
import { useSession } from './useSession';

/** Returns the user's shifts that start in `month`. A month before the session's range loads on demand. */
export function useMonthShifts(month: string): QueryData<'shifts'> {
  const { userId, startDate, queries } = useSession();
  const monthStartDate = getMonthStartDate(month);
  const { documents, status } = useQuery(
    monthStartDate < startDate
      ? crewQueries.shiftsInDates(userId, monthStartDate, getMonthEndDate(month))
      : queries.shifts,
  );
  const monthShifts = useMemo(
    () => documents.filter(({ start }) => getMonth(toLocalDate(start)) === month),
    [documents, month],
  );
  return { documents: monthShifts, status };
}
