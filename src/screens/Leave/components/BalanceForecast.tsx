import { round } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { calculateRemainingLeaveHours } from '@/domain/leave/balance';
import { calculatePendingLeaveHours } from '@/domain/leave/leaveRequests';
import type { LeaveRequest } from '@/domain/schemas/request';
import { useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';

import { BalanceLine } from './BalanceLine';

interface BalanceForecastProps {
  otherRequests: readonly LeaveRequest[];
  hours: number;
}

export function BalanceForecast({ otherRequests, hours }: BalanceForecastProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const remainingHours = calculateRemainingLeaveHours(useUser(), otherRequests);
  const pendingHours = calculatePendingLeaveHours(otherRequests);
  const forecastHours = round(remainingHours - pendingHours - hours, 2);

  return (
    <Card>
      <BalanceLine label={t('leave.remaining')} hours={remainingHours} />
      {pendingHours > 0 && <BalanceLine label={t('leave.pendingRequests')} hours={-pendingHours} />}
      <BalanceLine label={t('leave.thisRequest')} hours={-hours} />
      <Divider />
      <BalanceLine label={t('leave.balanceAfter')} hours={forecastHours} isTotal />
      {forecastHours < 0 && hours > 0 && (
        <Banner
          tone="warning"
          message={t('leave.form.negativeBalance', { hours: formatHours(-forecastHours) })}
        />
      )}
    </Card>
  );
}
