import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useFormatters } from '@/i18n/useFormatters';

import { useIsNarrowWindow } from './useIsNarrowWindow';

/** Returns an entry's times and break, which has its own line on a narrow window. */
export function useEntryTimes({ start, end, breakMinutes }: TimeEntry): string {
  const { t } = useTranslation();
  const { formatDuration, formatTime, formatTimeRange } = useFormatters();
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const parts = [
    end === null
      ? t('hours.timer.since', { time: formatTime(start) })
      : formatTimeRange(start, end),
    breakMinutes > 0 && t('hours.breakDuration', { duration: formatDuration(breakMinutes) }),
  ];
  return parts.filter(Boolean).join(separator);
}
