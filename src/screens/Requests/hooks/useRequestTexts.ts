import { useTranslation } from 'react-i18next';

import type { PendingRequest } from '@/domain/requests/pendingRequests';
import { useDescribeAvailability } from '@/hooks/useDescribeAvailability';
import { usePersonName } from '@/hooks/usePersonName';
import { useFormatters } from '@/i18n/useFormatters';

interface RequestTexts {
  name: string;
  dates: string;
  description: string;
}

export function useRequestTexts(request: PendingRequest): RequestTexts {
  const { t } = useTranslation();
  const { formatDateRange, formatHours } = useFormatters();
  const describeAvailability = useDescribeAvailability();
  const name = usePersonName(request.userId);

  return {
    name,
    dates: formatDateRange(request.from, request.to, 'short'),
    description:
      request.collection === 'availability'
        ? describeAvailability(request.documents[0])
        : t('requests.leave', { duration: formatHours(request.documents[0].hours) }),
  };
}
