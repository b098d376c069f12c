import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { convertEurosToCents } from '@/domain/money';
import type { Receipt } from '@/domain/schemas/receipt';
import { useFormatters } from '@/i18n/useFormatters';

interface MarkProcessedSheetProps {
  /** Null closes the sheet. */
  receipt: Receipt | null;
  onClose: () => void;
  onConfirm: (receipt: Receipt) => void;
}

export function MarkProcessedSheet({ receipt, onClose, onConfirm }: MarkProcessedSheetProps) {
  const { t } = useTranslation();
  const { formatEuros } = useFormatters();
  if (receipt === null) return null;

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('receipts.company.confirmTitle')}
      message={t('receipts.company.confirmMessage', {
        amount: formatEuros(convertEurosToCents(receipt.total)),
        supplier: receipt.supplier,
      })}
      confirmLabel={t('receipts.company.markProcessed')}
      onConfirm={() => onConfirm(receipt)}
    />
  );
}
