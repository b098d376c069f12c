import { addDays } from '@/domain/dates';
import { findShiftProjectId } from '@/domain/receipts/shiftProject';
import { useQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { crewQueries } from '@/sync/queries';

/** Returns the project on which the user worked on `date`. */
export function useShiftProjectId(date: string | null): string | null {
  const { userId, startDate, queries } = useSession();
  const { documents: shifts } = useQuery(
    date !== null && date < startDate
      ? crewQueries.shiftsInDates(userId, addDays(date, -1), date)
      : queries.shifts,
  );
  return date === null ? null : findShiftProjectId(shifts, date);
}
