import { useTranslation } from 'react-i18next';

import type { Callsheet } from '@/domain/schemas/callsheet';
import { findShiftCallsheet, listCallTimes, type CallTime } from '@/domain/shifts/callsheets';
import { useDocument } from '@/hooks/useDocument';
import { useProjectName } from '@/hooks/useProjectName';
import { useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { indexDocuments } from '@/store/documentSelectors';

export interface CallsheetDetails {
  title: string;
  subtitle: string;
  callTimes: CallTime[];
}

export function useCallsheetDetails(callsheet: Callsheet): CallsheetDetails {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const project = useDocument('projects', callsheet.projectId).document;
  const projectName = useProjectName(callsheet.projectId);
  const profilesById = indexDocuments(useSessionQuery('profiles').documents);
  // A callsheet has no location of its own.
  const ownShift = useSessionQuery('shifts').documents.find(
    (shift) => findShiftCallsheet([callsheet], shift) !== null,
  );

  return {
    title: projectName,
    subtitle: [formatDate(callsheet.date, 'long'), ownShift?.locationName]
      .filter(Boolean)
      .join(' · '),
    callTimes: listCallTimes(
      callsheet,
      project?.crew ?? [],
      profilesById,
      t('common.unknownPerson'),
    ),
  };
}
