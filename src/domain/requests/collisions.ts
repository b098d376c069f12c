import { selectShiftsInRange } from '../availability/plannedShifts';
import { addDays, toDatetime } from '../dates';
import type { Availability } from '../schemas/request';
import type { Shift } from '../schemas/shift';
import type { PendingRequest } from './pendingRequests';

function isWithinAvailableTimes(shift: Shift, { date, from, to }: Availability): boolean {
  if (from === null || to === null) return false;
  const endDate = to > from ? date : addDays(date, 1);
  return shift.start >= toDatetime(date, from) && shift.end <= toDatetime(endDate, to);
}

/** Returns those of the requester's `shifts` that they could not work if the request is accepted. */
export function listCollidingShifts(request: PendingRequest, shifts: readonly Shift[]): Shift[] {
  const shiftsInRange = selectShiftsInRange(shifts, request);
  if (request.collection === 'leaveRequests') return shiftsInRange;
  const days = request.documents;
  if (days[0].kind === 'available') return [];
  return shiftsInRange.filter((shift) => !days.some((day) => isWithinAvailableTimes(shift, day)));
}
