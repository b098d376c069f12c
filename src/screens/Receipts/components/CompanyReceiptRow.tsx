import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { PendingBadge } from '@/components/PendingBadge';
import { SwipeableRow } from '@/components/SwipeableRow';
import { convertEurosToCents } from '@/domain/money';
import type { Receipt } from '@/domain/schemas/receipt';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useIsPending } from '@/hooks/useMutations';
import { usePersonName } from '@/hooks/usePersonName';
import { useFormatters } from '@/i18n/useFormatters';

import { PAYMENT_METHOD_ICONS } from '../paymentMethods';
import { RowAmount } from './RowAmount';

interface CompanyReceiptRowProps {
  receipt: Receipt;
  onMarkProcessed: (receipt: Receipt) => void;
}

export function CompanyReceiptRow({ receipt, onMarkProcessed }: CompanyReceiptRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { id: receiptId, userId, paidWith } = receipt;
  const name = usePersonName(userId);
  const isPending = useIsPending('receipts', receiptId);
  const { tone } = PAYMENT_METHOD_ICONS[paidWith];

  function renderRow(accessibilityProps?: AccessibilityProps): ReactElement {
    return (
      <ListRow
        {...accessibilityProps}
        title={receipt.supplier}
        subtitle={`${formatDate(receipt.date, 'dayMonth')} · ${name}`}
        leading={!isNarrow && <Avatar userId={userId} name={name} />}
        detail={
          <RowAmount cents={convertEurosToCents(receipt.total)}>
            <Badge label={t(`receipts.paidWith.${paidWith}`)} tone={tone} />
            {isPending && <PendingBadge />}
          </RowAmount>
        }
        hasChevron={false}
        onPress={() => navigation.navigate('ReceiptDetail', { receiptId })}
      />
    );
  }

  if (receipt.status !== 'submitted' || isPending) return renderRow();
  return (
    <SwipeableRow
      itemId={receiptId}
      action={{
        label: t('receipts.company.markProcessed'),
        icon: CheckCheck,
        tone: 'success',
        onPress: () => onMarkProcessed(receipt),
      }}
    >
      {renderRow}
    </SwipeableRow>
  );
}
