import { useMemo } from 'react';

import type { ScheduleWeek } from '@/domain/schedule/warnings';
import { combineStatuses, useQuery, type QueryStatus } from '@/hooks/useQuery';
import { plannerQueries } from '@/sync/queries';

export interface ScheduleWeekData {
  week: ScheduleWeek;
  shiftsStatus: QueryStatus;
  /** Warnings need the availability and the leave as well as the shifts. */
  warningsStatus: QueryStatus;
}

export function useScheduleWeek(weekStartDate: string): ScheduleWeekData {
  const shifts = useQuery(plannerQueries.shiftsAroundWeek(weekStartDate));
  const availability = useQuery(plannerQueries.availabilityInWeek(weekStartDate));
  const leaveRequests = useQuery(plannerQueries.leaveInWeek(weekStartDate));
  const week = useMemo(
    () => ({
      weekStartDate,
      shifts: shifts.documents,
      availability: availability.documents,
      leaveRequests: leaveRequests.documents,
    }),
    [weekStartDate, shifts.documents, availability.documents, leaveRequests.documents],
  );

  return {
    week,
    shiftsStatus: shifts.status,
    warningsStatus: combineStatuses(shifts.status, availability.status, leaveRequests.status),
  };
}
