import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR } from '@/domain/hours/totals';
import type { PendingRequest } from '@/domain/requests/pendingRequests';
import { useDescribeAvailability } from '@/hooks/useDescribeAvailability';
import { useDocument } from '@/hooks/useDocument';
import { useFormatters } from '@/i18n/useFormatters';

interface RequestTexts {
  name: string;
  dates: string;
  description: string;
}

export function useRequestTexts(request: PendingRequest): RequestTexts {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration } = useFormatters();
  const describeAvailability = useDescribeAvailability();
  const { document: profile } = useDocument('profiles', request.userId);

  return {
    name: profile?.name ?? t('common.unknownPerson'),
    dates: formatDateRange(request.from, request.to, 'short'),
    description:
      request.collection === 'availability'
        ? describeAvailability(request.documents[0])
        : t('requests.leave', {
            duration: formatDuration(request.documents[0].hours * MINUTES_PER_HOUR),
          }),
  };
}
