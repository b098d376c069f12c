import { useMemo } from 'react';

import { listPendingRequests, type PendingRequest } from '@/domain/requests/pendingRequests';
import { plannerQueries } from '@/sync/queries';

import { combineStatuses, useQuery, type QueryStatus } from './useQuery';

/** Returns everyone's requests that wait for a planner. */
export function usePendingRequests(): { requests: PendingRequest[]; status: QueryStatus } {
  const availability = useQuery(plannerQueries.pendingAvailability());
  const leave = useQuery(plannerQueries.pendingLeave());
  const requests = useMemo(
    () => listPendingRequests(availability.documents, leave.documents),
    [availability.documents, leave.documents],
  );
  return { requests, status: combineStatuses(availability.status, leave.status) };
}
