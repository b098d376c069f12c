import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { SwipeableRow } from '@/components/SwipeableRow';
import { convertEurosToCents } from '@/domain/money';
import type { Receipt } from '@/domain/schemas/receipt';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useFormatters } from '@/i18n/useFormatters';

import { PAYMENT_METHOD_ICONS } from '../paymentMethods';
import { ReceiptStatusBadge } from './ReceiptStatusBadge';
import { RowAmount } from './RowAmount';

export function ReceiptRow({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { id: receiptId, date, paidWith, status } = receipt;

  function renderRow(accessibilityProps?: AccessibilityProps): ReactElement {
    return (
      <ListRow
        {...accessibilityProps}
        title={receipt.supplier}
        subtitle={`${formatDate(date, 'dayMonth')} · ${t(`receipts.paidWith.${paidWith}`)}`}
        leading={!isNarrow && <IconSquare {...PAYMENT_METHOD_ICONS[paidWith]} />}
        detail={
          <RowAmount cents={convertEurosToCents(receipt.total)}>
            <ReceiptStatusBadge id={receiptId} status={status} />
          </RowAmount>
        }
        hasChevron={false}
        onPress={() => navigation.navigate('ReceiptDetail', { receiptId })}
      />
    );
  }

  if (status === 'processed') return renderRow();
  return (
    <SwipeableRow
      itemId={receiptId}
      action={{
        label: t('common.edit'),
        icon: Pencil,
        tone: 'primary',
        onPress: () => navigation.navigate('ReceiptForm', { receiptId }),
      }}
    >
      {renderRow}
    </SwipeableRow>
  );
}
