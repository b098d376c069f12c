import { useMemo } from 'react';

import { listPersonWeeks, type PersonWeek } from '@/domain/review/personWeeks';
import { useNow } from '@/hooks/useNow';
import { combineStatuses, useQuery, type QueryStatus } from '@/hooks/useQuery';
import { plannerQueries } from '@/sync/queries';

/** Returns no one until all three queries are ready: a partial result would show wrong totals. */
export function usePersonWeeks(weekStartDate: string): {
  personWeeks: PersonWeek[];
  status: QueryStatus;
} {
  const now = useNow();
  const users = useQuery(plannerQueries.users());
  const entries = useQuery(plannerQueries.timeEntriesInWeek(weekStartDate));
  const shifts = useQuery(plannerQueries.shiftsAroundWeek(weekStartDate));
  const status = combineStatuses(users.status, entries.status, shifts.status);

  const personWeeks = useMemo(() => {
    const week = {
      weekStartDate,
      users: users.documents,
      entries: entries.documents,
      shifts: shifts.documents,
    };
    return status === 'ready' ? listPersonWeeks(week, now) : [];
  }, [status, weekStartDate, users.documents, entries.documents, shifts.documents, now]);

  return { personWeeks, status };
}
