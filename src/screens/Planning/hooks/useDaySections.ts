import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardListSection } from '@/components/CardList';
import { countDaysBetween, DAYS_PER_WEEK, getIsoWeekNumber } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { groupShiftsByDay } from '@/domain/shifts/upcomingShifts';
import { useFormatters } from '@/i18n/useFormatters';

export function useDaySections(shifts: readonly Shift[], today: string): CardListSection<Shift>[] {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();

  return useMemo(() => {
    /** Adds what the relative title does not say. */
    function formatDetail(date: string): string {
      const dayCount = countDaysBetween(today, date);
      if (Math.abs(dayCount) <= 1) return formatDate(date, 'short');
      if (dayCount > 0 && dayCount < DAYS_PER_WEEK) return formatDate(date, 'dayMonth');
      return `${t('common.week')} ${getIsoWeekNumber(date)}`;
    }

    return groupShiftsByDay(shifts).map((day) => ({
      key: day.date,
      title: formatRelativeDay(day.date, today),
      detail: formatDetail(day.date),
      items: day.shifts,
    }));
  }, [shifts, today, t, formatDate, formatRelativeDay]);
}
