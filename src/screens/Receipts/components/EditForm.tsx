import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/components/toasts';
import { useLocalWrite } from '@/components/useLocalWrite';
import { convertReceiptToValues, type ReceiptFields } from '@/domain/receipts/receiptDraft';
import type { Receipt } from '@/domain/schemas/receipt';
import { useSession } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';

import { PdfCard } from './PdfCard';
import { ReceiptForm } from './ReceiptForm';

interface EditFormProps {
  /** The version that the user saw when the form opened. */
  base: Receipt;
  isProcessed: boolean;
}

export function EditForm({ base, isProcessed }: EditFormProps) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const { queue } = useSession();
  const runWrite = useLocalWrite();
  const [isFinished, setIsFinished] = useState(false);
  // The company's platform can store a draft, which a save submits.
  const isDraft = base.status === 'draft';

  async function saveReceipt(fields: ReceiptFields): Promise<void> {
    if (isProcessed) return;
    const receipt = { ...base, ...fields };
    if (!isEqual(receipt, base)) {
      if (!(await runWrite(() => queue.save('receipts', receipt, base)))) return;
      showSuccessToast(t(isDraft ? 'receipts.form.submitted' : 'receipts.form.saved'));
    }
    setIsFinished(true);
  }

  return (
    <ReceiptForm
      receiptId={base.id}
      initialValues={convertReceiptToValues(base, languageTag)}
      title={t('receipts.form.editTitle')}
      pdfCard={<PdfCard mediaKey={base.pdfPath} />}
      submitLabel={t(isDraft ? 'receipts.form.submit' : 'receipts.form.save')}
      problem={isProcessed ? t('receipts.detail.locked') : undefined}
      isFinished={isFinished}
      onSubmit={saveReceipt}
    />
  );
}
