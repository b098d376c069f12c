import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/toasts';
import { getMonthEndDate, getMonthStartDate, toLocalDate } from '@/domain/dates';
import { selectFinishedEntries } from '@/domain/hours/totals';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useProjectsById } from '@/hooks/useProjectsById';
import { useSessionQuery, type QueryStatus } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import { MEDIA_CACHE_DIRECTORY } from '@/repositories/mediaStore';

import { renderTimesheetHtml } from '../timesheetHtml';

interface TimesheetSharing {
  entries: TimeEntry[];
  /** `ready` when the names of the entries' projects are on the phone. */
  projectStatus: QueryStatus;
  isSharing: boolean;
  shareTimesheet: () => Promise<void>;
}

export function useTimesheet(month: string): TimesheetSharing {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { clock, documents, files, reportError } = useServices();
  const user = useUser();
  const [isSharing, setIsSharing] = useState(false);
  const entries = selectFinishedEntries(
    useSessionQuery('timeEntries').documents,
    getMonthStartDate(month),
    getMonthEndDate(month),
  );
  const { projectsById, status: projectStatus } = useProjectsById(entries);

  async function shareTimesheet(): Promise<void> {
    const timesheet = { user, month, entries, projectsById, createdDate: toLocalDate(clock.now()) };
    // The recipient sees this file name. Sign-out removes the directory.
    const path = `${MEDIA_CACHE_DIRECTORY}/${t('hours.timesheet.title')}-${month}.pdf` as const;
    setIsSharing(true);
    try {
      const uri = await documents.createPdfFromHtml(renderTimesheetHtml(timesheet, t, formatters));
      await files.importFile(uri, path);
      await documents.sharePdf(files.getUri(path));
    } catch (error) {
      reportError(error);
      showErrorToast(t('hours.timesheet.failed'));
    } finally {
      setIsSharing(false);
    }
  }

  return { entries, projectStatus, isSharing, shareTimesheet };
}
