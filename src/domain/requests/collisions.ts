import { sortBy } from 'es-toolkit/array';

import { findAbsenceWarnings, listAbsences } from '../schedule/absences';
import type { Shift } from '../schemas/shift';
import type { PendingRequest } from './pendingRequests';

/** Returns those of the requester's `shifts` that the schedule warns of for `request`, ordered by start. */
export function listCollidingShifts(request: PendingRequest, shifts: readonly Shift[]): Shift[] {
  const absences =
    request.collection === 'availability'
      ? listAbsences(request.documents, [])
      : listAbsences([], request.documents);
  return sortBy(
    shifts.filter((shift) => findAbsenceWarnings(shift, absences).length > 0),
    ['start'],
  );
}
