import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RequestStatus } from '@/domain/schemas/request';
import { useIsPending } from '@/hooks/useMutations';

import { Badge } from './Badge';

const APPEARANCES = {
  unsent: { tone: 'neutral', icon: CloudUpload },
  pending: { tone: 'warning', icon: Hourglass },
  accepted: { tone: 'success', icon: Check },
  declined: { tone: 'danger', icon: Ban },
} as const;

interface RequestStatusBadgeProps {
  collection: 'availability' | 'leaveRequests';
  request: { id: string; status: RequestStatus };
  style?: StyleProp<ViewStyle>;
}

/** Shows the planner's decision on the user's own request, or that it is still on the phone. */
export function RequestStatusBadge({ collection, request, style }: RequestStatusBadgeProps) {
  const { t } = useTranslation();
  const status = useIsPending(collection, request.id) ? 'unsent' : request.status;
  return (
    <Badge label={t(`availability.status.${status}`)} style={style} {...APPEARANCES[status]} />
  );
}
