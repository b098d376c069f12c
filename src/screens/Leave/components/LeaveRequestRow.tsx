import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { PlannerComment } from '@/components/PlannerComment';
import { RequestStatusBadge } from '@/components/RequestStatusBadge';
import { countDays } from '@/domain/availability/selection';
import type { LeaveRequest } from '@/domain/schemas/request';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

interface LeaveRequestRowProps {
  request: LeaveRequest;
  onWithdraw: (requestId: string) => void;
}

export function LeaveRequestRow({ request, onWithdraw }: LeaveRequestRowProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatHours } = useFormatters();
  const dates = formatDateRange(request.from, request.to, 'medium');

  return (
    <ListRow
      title={dates}
      subtitle={`${t('leave.dayCount', { count: countDays(request) })} · ${formatHours(request.hours)}`}
      detail={
        request.status === 'pending' && (
          <Button
            label={t('leave.withdraw.action')}
            accessibilityLabel={`${t('leave.withdraw.action')}, ${dates}`}
            variant="tinted"
            tone="neutral"
            size="small"
            onPress={() => onWithdraw(request.id)}
          />
        )
      }
    >
      <RequestStatusBadge collection="leaveRequests" request={request} style={styles.status} />
      <PlannerComment comment={request.decisionComment} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.xs },
});
