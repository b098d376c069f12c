import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { parseAmountCents } from '@/domain/money';
import { findDuplicateReceipt } from '@/domain/receipts/receiptLists';
import { useSession } from '@/hooks/useSession';

import { useOwnReceipts } from '../hooks/useOwnReceipts';
import type { ReceiptControl } from '../receiptControl';

interface DuplicateWarningProps {
  control: ReceiptControl;
  receiptId: string;
}

export function DuplicateWarning({ control, receiptId }: DuplicateWarningProps) {
  const { t } = useTranslation();
  const { startDate } = useSession();
  const [date, amounts] = useWatch({ control, name: ['date', 'amounts'] });
  const { receipts } = useOwnReceipts(date !== null && date < startDate);
  const totalCents = parseAmountCents(amounts.total);
  const duplicate = findDuplicateReceipt(receipts, { id: receiptId, date, totalCents });
  if (duplicate === undefined) return null;

  return (
    <Banner
      tone="warning"
      title={t('receipts.form.duplicateTitle')}
      message={t('receipts.form.duplicateMessage', { supplier: duplicate.supplier })}
    />
  );
}
