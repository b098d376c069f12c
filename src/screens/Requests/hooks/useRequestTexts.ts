import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { toDatetime } from '@/domain/dates';
import type { PendingRequest } from '@/domain/requests/pendingRequests';
import { useDescribeAvailability } from '@/hooks/useDescribeAvailability';
import { usePersonName } from '@/hooks/usePersonName';
import { useToday } from '@/hooks/useToday';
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
  const endsThisYear = isSameYear(toDatetime(request.to), toDatetime(useToday()));

  return {
    name,
    dates: formatDateRange(request.from, request.to, endsThisYear ? 'short' : 'medium'),
    description:
      request.collection === 'availability'
        ? describeAvailability(request.documents[0])
        : t('requests.leave', { duration: formatHours(request.documents[0].hours) }),
  };
}
