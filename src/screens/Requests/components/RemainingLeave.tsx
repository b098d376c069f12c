import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { calculateRemainingLeaveHours } from '@/domain/leave/balance';
import type { PendingRequest } from '@/domain/requests/pendingRequests';
import { useDocument } from '@/hooks/useDocument';
import { useQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { plannerQueries } from '@/sync/queries';

export function RemainingLeave({ request }: { request: PendingRequest }) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { document: user } = useDocument('users', request.userId);
  const leave = useQuery(plannerQueries.leaveOfUser(request.userId));
  if (user === null || leave.status !== 'ready') return null;

  const remainingHours = calculateRemainingLeaveHours(user, leave.documents);
  const isLeave = request.collection === 'leaveRequests';
  if (!isLeave && user.leaveBalanceHours === 0) return null;
  const hoursAfter = remainingHours - (isLeave ? request.documents[0].hours : 0);

  return (
    <Text variant="caption" color={hoursAfter < 0 ? 'danger' : 'secondary'}>
      {t(isLeave ? 'requests.leaveAfter' : 'requests.leaveLeft', {
        duration: formatHours(remainingHours),
        after: formatHours(hoursAfter),
      })}
    </Text>
  );
}
