import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { SwipeableRow } from '@/components/SwipeableRow';
import { toLocalDate } from '@/domain/dates';
import { parseAmountCents } from '@/domain/money';
import type { ReceiptDraft } from '@/domain/receipts/receiptDraft';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useFormatters } from '@/i18n/useFormatters';

import { ReceiptStatusBadge } from './ReceiptStatusBadge';
import { RowAmount } from './RowAmount';

interface DraftRowProps {
  draft: ReceiptDraft;
  onDiscard: (draft: ReceiptDraft) => void;
}

export function DraftRow({ draft, onDiscard }: DraftRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { id, values, createdAt } = draft;

  return (
    <SwipeableRow
      itemId={id}
      action={{
        label: t('receipts.draft.discard'),
        icon: Trash2,
        tone: 'danger',
        onPress: () => onDiscard(draft),
      }}
    >
      {(accessibilityProps) => (
        <ListRow
          {...accessibilityProps}
          title={values.supplier.trim() || t('receipts.draft.untitled')}
          subtitle={t('receipts.draft.added', {
            date: formatDate(toLocalDate(createdAt), 'dayMonth'),
          })}
          leading={!isNarrow && <IconSquare icon={FilePen} tone="warning" />}
          detail={
            <RowAmount cents={parseAmountCents(values.amounts.total)}>
              <ReceiptStatusBadge id={id} status="draft" />
            </RowAmount>
          }
          hasChevron={false}
          onPress={() => navigation.navigate('ReceiptForm', { receiptId: id })}
        />
      )}
    </SwipeableRow>
  );
}
