import { partition, sortBy } from 'es-toolkit/array';
import { round, sumBy } from 'es-toolkit/math';

import type { DateRange } from '../availability/selection';
import type { LeaveRequest } from '../schemas/request';

export function calculatePendingLeaveHours(requests: readonly LeaveRequest[]): number {
  return round(
    sumBy(requests, ({ status, hours }) => (status === 'pending' ? hours : 0)),
    2,
  );
}

/** Returns the earliest pending or accepted request that shares a date with `range`. */
export function findOverlappingLeave(
  requests: readonly LeaveRequest[],
  range: DateRange,
): LeaveRequest | undefined {
  const overlapping = requests.filter(
    ({ status, from, to }) => status !== 'declined' && from <= range.to && to >= range.from,
  );
  return sortBy(overlapping, ['from'])[0];
}

/** Both lists start with the request nearest to `today`. */
export function partitionLeaveRequests(
  requests: readonly LeaveRequest[],
  today: string,
): Record<'upcoming' | 'past', LeaveRequest[]> {
  const [upcoming, past] = partition(sortBy(requests, ['from', 'id']), ({ to }) => to >= today);
  return { upcoming, past: past.reverse() };
}
