import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { PendingBadge } from '@/components/PendingBadge';
import type { Receipt } from '@/domain/schemas/receipt';
import { useIsPending } from '@/hooks/useMutations';

const BADGE_BY_STATUS = {
  draft: { icon: PencilLine, tone: 'neutral' },
  submitted: { icon: Check, tone: 'primary' },
  processed: { icon: CheckCheck, tone: 'success' },
} as const;

export function ReceiptStatusBadge({ id, status }: Pick<Receipt, 'id' | 'status'>) {
  const { t } = useTranslation();
  const isPending = useIsPending('receipts', id);

  if (isPending) return <PendingBadge />;
  return <Badge label={t(`receipts.status.${status}`)} {...BADGE_BY_STATUS[status]} />;
}
