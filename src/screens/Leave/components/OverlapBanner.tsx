import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { DateRange } from '@/domain/availability/selection';
import { findOverlappingLeave } from '@/domain/leave/leaveRequests';
import type { LeaveRequest } from '@/domain/schemas/request';
import { useFormatters } from '@/i18n/useFormatters';

interface OverlapBannerProps {
  otherRequests: readonly LeaveRequest[];
  range: DateRange;
}

export function OverlapBanner({ otherRequests, range }: OverlapBannerProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const request = findOverlappingLeave(otherRequests, range);
  if (request === undefined) return null;

  const status = request.status === 'accepted' ? 'accepted' : 'pending';
  return (
    <Banner
      tone="warning"
      message={t(`leave.form.overlap.${status}`, {
        dates: formatDateRange(request.from, request.to),
      })}
    />
  );
}
