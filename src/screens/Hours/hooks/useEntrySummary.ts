import { toLocalDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useEntryTimes } from '@/hooks/useEntryTimes';
import { useProjectName } from '@/hooks/useProjectName';
import { useFormatters } from '@/i18n/useFormatters';

/** Returns the entry's project, with its date, times and break on a second line. */
export function useEntrySummary(entry: TimeEntry): string {
  const { formatDate } = useFormatters();
  const projectName = useProjectName(entry.projectId);
  const times = useEntryTimes(entry);
  return `${projectName}\n${formatDate(toLocalDate(entry.start))} · ${times}`;
}
