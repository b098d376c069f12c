import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/components/toasts';
import { usePlannerAction } from '@/components/usePlannerAction';
import { listDocumentVersions } from '@/domain/api/documentVersions';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import type { ServerActionFailure } from '@/hooks/useServerAction';

interface ReviewEntries {
  isRunning: boolean;
  reviewEntries(
    entries: readonly TimeEntry[],
    reviewStatus: TimeEntry['reviewStatus'],
    comment?: string,
  ): Promise<ServerActionFailure | null>;
}

export function useReviewEntries(): ReviewEntries {
  const { t } = useTranslation();
  const { isRunning, run } = usePlannerAction('reviewTimeEntry');

  return {
    isRunning,
    async reviewEntries(entries, reviewStatus, comment) {
      const failure = await run({
        entries: listDocumentVersions(entries),
        reviewStatus,
        comment: comment ?? null,
      });
      if (failure === null) showSuccessToast(t(`review.done.${reviewStatus}`));
      return failure;
    },
  };
}
