import { useMemo } from 'react';

import {
  addDays,
  DAYS_PER_WEEK,
  getWeekEndDate,
  getWeekStartDate,
  toDatetime,
  toLocalDate,
} from '@/domain/dates';
import { listShiftsWithoutHours } from '@/domain/hours/overlap';
import type { Shift } from '@/domain/schemas/shift';
import { useQuery, useSessionQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { crewQueries } from '@/sync/queries';

/** The current week also covers the last 7 days, so that Monday still offers the weekend's shifts. */
export function useShiftsWithoutHours(weekStartDate: string, now: number): Shift[] {
  const { userId, startDate, queries } = useSession();
  const today = toLocalDate(now);
  const isCurrentWeek = weekStartDate === getWeekStartDate(today);
  const fromDate = isCurrentWeek ? addDays(today, -DAYS_PER_WEEK) : weekStartDate;
  const toDate = getWeekEndDate(weekStartDate);
  const entries = useSessionQuery('timeEntries');
  const shifts = useQuery(
    fromDate < startDate ? crewQueries.shiftsInDates(userId, fromDate, toDate) : queries.shifts,
  ).documents;

  return useMemo(() => {
    if (entries.status !== 'ready') return [];
    const from = toDatetime(fromDate);
    const until = toDatetime(addDays(toDate, 1));
    const shiftsInRange = shifts.filter(({ start }) => start >= from && start < until);
    return listShiftsWithoutHours(shiftsInRange, entries.documents, now);
  }, [shifts, entries.documents, entries.status, fromDate, toDate, now]);
}
