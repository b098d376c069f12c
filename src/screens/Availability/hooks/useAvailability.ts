import { useMemo } from 'react';

import { getMonth, getMonthStartDate } from '@/domain/dates';
import type { Availability } from '@/domain/schemas/request';
import { combineStatuses, useQuery, useSessionQuery, type QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { crewQueries } from '@/sync/queries';

interface AvailabilityData {
  /** Covers `month` and every date that can be changed. */
  availabilityByDate: ReadonlyMap<string, Availability>;
  monthDays: Availability[];
  status: QueryStatus;
}

export function useAvailability(month: string): AvailabilityData {
  const { userId, startDate } = useSession();
  const recent = useSessionQuery('availability');
  const older = useQuery(
    getMonthStartDate(month) < startDate ? crewQueries.availabilityInMonth(userId, month) : null,
  );
  const availabilityByDate = useMemo(
    () => new Map([...older.documents, ...recent.documents].map((day) => [day.date, day])),
    [older.documents, recent.documents],
  );

  return {
    availabilityByDate,
    monthDays: [...availabilityByDate.values()].filter(({ date }) => getMonth(date) === month),
    status: combineStatuses(recent.status, older.status),
  };
}
