import Bell from 'lucide-react-native/icons/bell';

import { listUnreadOfShift, mergeShiftNotifications } from '@/domain/notifications/unread';
import { useDescribeNotification } from '@/hooks/useDescribeNotification';
import { useSessionQuery } from '@/hooks/useQuery';

import { Badge } from './Badge';

/** Says what changed about a shift that the user has not opened since. */
export function ShiftChangeBadge({ shiftId }: { shiftId: string }) {
  const { documents } = useSessionQuery('notifications');
  const describeNotification = useDescribeNotification();
  const notification = mergeShiftNotifications(listUnreadOfShift(documents, shiftId));
  if (notification === null) return null;

  return (
    <Badge
      icon={Bell}
      label={describeNotification(notification).marker}
      tone={notification.kind === 'shiftCreated' ? 'primary' : 'warning'}
    />
  );
}
