import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/SectionHeader';
import { countDaysBetween, DAYS_PER_WEEK, getIsoWeekNumber } from '@/domain/dates';
import { useFormatters } from '@/i18n/useFormatters';

export const DayHeading = memo(function DayHeading({
  date,
  today,
}: {
  date: string;
  today: string;
}) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();

  /** Adds what the relative title does not say. */
  function formatDetail(): string {
    const dayCount = countDaysBetween(today, date);
    if (Math.abs(dayCount) <= 1) return formatDate(date, 'short');
    if (dayCount > 0 && dayCount < DAYS_PER_WEEK) return formatDate(date, 'dayMonth');
    return `${t('common.week')} ${getIsoWeekNumber(date)}`;
  }

  return <SectionHeader title={formatRelativeDay(date, today)} detail={formatDetail()} />;
});
