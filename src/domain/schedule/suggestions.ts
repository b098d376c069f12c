import { countBy, maxBy, orderBy } from 'es-toolkit/array';

import type { Project } from '../schemas/project';
import type { Shift } from '../schemas/shift';
import type { ShiftLocation } from './shiftForm';

const MAX_ROLE_COUNT = 6;

/** Returns the location of the project's last shift that has one. */
export function findLatestLocation(
  shifts: readonly Shift[],
  projectId: string | null,
): ShiftLocation | null {
  const locatedShifts = shifts.filter(
    (shift) => shift.projectId === projectId && (shift.locationName !== '' || shift.address !== ''),
  );
  const latestShift = maxBy(locatedShifts, ({ start }) => start);
  if (latestShift === undefined) return null;
  const { locationName, address, lat, lng } = latestShift;
  return { locationName, address, lat, lng };
}

/** Returns the most frequent roles of `crew` that contain `text`, and none once `text` is one of them. */
export function suggestRoles(crew: Project['crew'], text: string): string[] {
  const query = text.trim().toLowerCase();
  const roleCounts = Object.entries(countBy(crew, ({ role }) => role))
    .map(([role, count]) => ({ role, count }))
    .filter(({ role }) => role !== '' && role.toLowerCase().includes(query));
  if (roleCounts.some(({ role }) => role === text.trim())) return [];
  return orderBy(roleCounts, ['count', 'role'], ['desc', 'asc'])
    .slice(0, MAX_ROLE_COUNT)
    .map(({ role }) => role);
}
