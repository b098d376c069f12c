import { toLocalDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useEntryTimes } from '@/hooks/useEntryTimes';
import { useProjectName } from '@/hooks/useProjectName';
import { useFormatters } from '@/i18n/useFormatters';

/** Returns the entry's project, date, times and break in one line. */
export function useEntrySummary(entry: TimeEntry): string {
  const { formatDate } = useFormatters();
  const projectName = useProjectName(entry.projectId);
  const times = useEntryTimes(entry);
  return [projectName, formatDate(toLocalDate(entry.start)), times].join(' · ');
}
