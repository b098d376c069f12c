import type { Callsheet } from '@/domain/schemas/callsheet';
import type { Shift } from '@/domain/schemas/shift';
import { findShiftCallsheet } from '@/domain/shifts/callsheets';
import { useNow } from '@/hooks/useNow';
import { combineStatuses, useQuery, useSessionQuery, type QueryStatus } from '@/hooks/useQuery';
import { crewQueries } from '@/sync/queries';

export function useShiftCallsheet(shift: Shift): {
  callsheet: Callsheet | null;
  status: QueryStatus;
} {
  const hasEnded = shift.end <= useNow();
  const recent = useSessionQuery('callsheets');
  const recentCallsheet = findShiftCallsheet(recent.documents, shift);
  // The session's query leaves out old callsheets.
  const older = useQuery(
    hasEnded && recentCallsheet === null ? crewQueries.projectCallsheets(shift.projectId) : null,
  );

  return {
    callsheet: recentCallsheet ?? findShiftCallsheet(older.documents, shift),
    status: combineStatuses(recent.status, older.status),
  };
}
