import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useProjectName } from '@/hooks/useProjectName';
import { useFormatters } from '@/i18n/useFormatters';

/** Returns the entry's project, date and times in one line. */
export function useEntrySummary({ projectId, start, end }: TimeEntry): string {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatTimeRange } = useFormatters();
  const times =
    end === null
      ? t('hours.timer.since', { time: formatTime(start) })
      : formatTimeRange(start, end);
  return [useProjectName(projectId), formatDate(toLocalDate(start)), times].join(' · ');
}
