import { groupBy, sortBy } from 'es-toolkit/array';

import { listAvailabilityPeriods } from '../availability/periods';
import type { DateRange } from '../availability/selection';
import type { Availability, LeaveRequest } from '../schemas/request';

interface RequestFields extends DateRange {
  id: string;
  userId: string;
}

/** What a planner decides at once: a leave request, or consecutive days with the same availability. */
export type PendingRequest =
  | (RequestFields & { collection: 'availability'; documents: [Availability, ...Availability[]] })
  | (RequestFields & { collection: 'leaveRequests'; documents: [LeaveRequest] });

/** Returns the requests ordered by their first day. */
export function listPendingRequests(
  availability: readonly Availability[],
  leaveRequests: readonly LeaveRequest[],
): PendingRequest[] {
  const periods = Object.values(groupBy(availability, ({ userId }) => userId)).flatMap(
    listAvailabilityPeriods,
  );
  const requests: PendingRequest[] = [
    ...periods.map(({ from, to, days }): PendingRequest => ({
      id: days[0].id,
      userId: days[0].userId,
      from,
      to,
      collection: 'availability',
      documents: days,
    })),
    ...leaveRequests.map((request): PendingRequest => ({
      id: request.id,
      userId: request.userId,
      from: request.from,
      to: request.to,
      collection: 'leaveRequests',
      documents: [request],
    })),
  ];
  return sortBy(requests, ['from', 'id']);
}
