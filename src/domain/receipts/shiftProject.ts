import { uniq } from 'es-toolkit/array';

import { toLocalDate } from '../dates';
import type { Shift } from '../schemas/shift';

/**
 * Returns the project of the shifts that start on `date`, or else of one that runs into it from
 * the night before. Returns null when there is no such project, or more than one.
 */
export function findShiftProjectId(shifts: readonly Shift[], date: string): string | null {
  const startingShifts = shifts.filter(({ start }) => toLocalDate(start) === date);
  const dayShifts =
    startingShifts.length > 0
      ? startingShifts
      : shifts.filter(
          ({ start, end }) => toLocalDate(start) < date && date <= toLocalDate(end - 1),
        );
  const [projectId = null, ...otherIds] = uniq(dayShifts.map((shift) => shift.projectId));
  return otherIds.length === 0 ? projectId : null;
}
