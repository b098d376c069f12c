import { useMemo } from 'react';

import { WORKING_TIME_LIMITS } from '@/config/workingTimeLimits';
import type { Period } from '@/domain/schedule/duties';
import {
  findCandidateWarnings,
  type ScheduleWeek,
  type WarningsById,
} from '@/domain/schedule/warnings';
import { useSessionQuery } from '@/hooks/useQuery';

/** Returns each person's warnings for `period`, leaving out the shifts that this editor replaces. */
export function useCandidateWarnings(
  week: ScheduleWeek,
  period: Period | null,
  editedShiftId: string | undefined,
  mutationId: string,
): WarningsById {
  const { documents: profiles } = useSessionQuery('profiles');

  return useMemo(() => {
    if (period === null) return new Map();
    const shifts = week.shifts.filter(
      ({ id, recentMutationIds }) =>
        id !== editedShiftId && !recentMutationIds.includes(mutationId),
    );
    const userIds = profiles.map(({ id }) => id);
    return findCandidateWarnings({ ...week, shifts }, userIds, period, WORKING_TIME_LIMITS);
  }, [week, period, editedShiftId, mutationId, profiles]);
}
