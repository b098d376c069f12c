import { useMemo } from 'react';

import type { CardListSection } from '@/components/useCardListCells';
import type { Shift } from '@/domain/schemas/shift';
import { groupShiftsByDay } from '@/domain/shifts/upcomingShifts';

import { DayHeading } from '../components/DayHeading';

export function useDaySections(shifts: readonly Shift[], today: string): CardListSection<Shift>[] {
  return useMemo(
    () =>
      groupShiftsByDay(shifts).map((day) => ({
        key: day.date,
        heading: <DayHeading date={day.date} today={today} />,
        items: day.shifts,
      })),
    [shifts, today],
  );
}
