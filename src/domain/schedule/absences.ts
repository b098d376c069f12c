import { addDays, toDatetime } from '../dates';
import type { Availability, LeaveRequest } from '../schemas/request';
import type { Period } from './duties';

export type AbsenceWarning =
  | { kind: 'leave' | 'leaveRequested' | 'unavailable' }
  | { kind: 'partlyAvailable'; from: string; to: string };

/** Whole days on which one person cannot work, except during `workablePeriod`. */
export interface Absence extends Period {
  userId: string;
  warning: AbsenceWarning;
  workablePeriod: Period | null;
}

function toDayPeriod(fromDate: string, toDate: string): Period {
  return { start: toDatetime(fromDate), end: toDatetime(addDays(toDate, 1)) };
}

function toLeaveAbsence({ userId, from, to, status }: LeaveRequest): Absence {
  const kind = status === 'accepted' ? 'leave' : 'leaveRequested';
  return { ...toDayPeriod(from, to), userId, warning: { kind }, workablePeriod: null };
}

function toAvailabilityAbsence({ userId, date, kind, from, to }: Availability): Absence {
  const day = { ...toDayPeriod(date, date), userId };
  if (kind === 'unavailable' || from === null || to === null) {
    return { ...day, warning: { kind: 'unavailable' }, workablePeriod: null };
  }
  // A `to` before `from` is on the next day.
  const end = toDatetime(to > from ? date : addDays(date, 1), to);
  return {
    ...day,
    warning: { kind: 'partlyAvailable', from, to },
    workablePeriod: { start: toDatetime(date, from), end },
  };
}

/** A pending request counts, and a declined one does not. */
export function listAbsences(
  availability: readonly Availability[],
  leaveRequests: readonly LeaveRequest[],
): Absence[] {
  return [
    ...leaveRequests.filter(({ status }) => status !== 'declined').map(toLeaveAbsence),
    ...availability
      .filter(({ kind, status }) => kind !== 'available' && status !== 'declined')
      .map(toAvailabilityAbsence),
  ];
}

function isWorkable({ workablePeriod }: Absence, start: number, end: number): boolean {
  return workablePeriod !== null && start >= workablePeriod.start && end <= workablePeriod.end;
}

/** Returns at most one warning of each kind. `absences` are those of the shift's person. */
export function findAbsenceWarnings(
  { start, end }: Period,
  absences: readonly Absence[],
): AbsenceWarning[] {
  const overlapping = absences.filter((absence) => start < absence.end && end > absence.start);
  // Hours that a person offers past midnight take precedence over the next day's availability.
  const isOffered = absences.some((absence) => isWorkable(absence, start, end));
  const warnings = new Map<AbsenceWarning['kind'], AbsenceWarning>();
  for (const absence of overlapping) {
    const { kind } = absence.warning;
    const isLeave = kind === 'leave' || kind === 'leaveRequested';
    const isAllowed = isOffered || isWorkable(absence, Math.max(start, absence.start), end);
    if (isLeave || !isAllowed) warnings.set(kind, absence.warning);
  }
  return [...warnings.values()];
}
