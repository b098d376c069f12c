import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { showSuccessToast } from '@/components/toasts';
import { useLocalWrite } from '@/components/useLocalWrite';
import {
  convertDraftToReceipt,
  receiptValuesSchema,
  type ReceiptDraft,
  type ReceiptFields,
  type ReceiptValues,
} from '@/domain/receipts/receiptDraft';
import { useServices } from '@/hooks/useServices';
import { useIsOnline, useSession } from '@/hooks/useSession';

import { DiscardDraftSheet } from './DiscardDraftSheet';
import { PdfCard } from './PdfCard';
import { ReceiptForm } from './ReceiptForm';

/** Stores each edit of `draft` at once, so that leaving or a force-quit loses nothing. */
export function DraftForm({ draft }: { draft: ReceiptDraft }) {
  const { t } = useTranslation();
  const { system, reportError } = useServices();
  const { userId, receiptDrafts } = useSession();
  const isOnline = useIsOnline();
  const runWrite = useLocalWrite();
  const [isInputStored, setIsInputStored] = useState(true);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  const storeValues = useCallback(
    (values: ReceiptValues) => {
      // Parsing copies `values`, which the form mutates.
      receiptDrafts.update({ ...draft, values: receiptValuesSchema.parse(values) }).then(
        () => setIsInputStored(true),
        (error: unknown) => {
          reportError(error);
          setIsInputStored(false);
        },
      );
    },
    [receiptDrafts, draft, reportError],
  );

  async function submitDraft(fields: ReceiptFields): Promise<void> {
    const receipt = convertDraftToReceipt(draft, userId, fields);
    if (!(await runWrite(() => receiptDrafts.submit(receipt)))) return;
    system.playHaptic('success');
    showSuccessToast(t(isOnline ? 'receipts.form.submitted' : 'receipts.form.submittedOffline'));
    setIsFinished(true);
  }

  const scanHint = draft.isRecognized ? 'checkAmounts' : 'notRecognized';
  const hint = draft.pageCount === null ? 'typeAmounts' : scanHint;

  return (
    <>
      <ReceiptForm
        receiptId={draft.id}
        initialValues={draft.values}
        title={t('receipts.form.newTitle')}
        action={
          <IconButton
            icon={Trash2}
            label={t('receipts.draft.discardLabel')}
            tone="danger"
            onPress={() => setIsDiscardOpen(true)}
          />
        }
        pdfCard={
          <PdfCard
            mediaKey={draft.pdfPath}
            pageCount={draft.pageCount}
            subtitle={t(`receipts.form.${hint}`)}
          />
        }
        submitLabel={t('receipts.form.submit')}
        problem={isInputStored ? undefined : t('receipts.draft.notSaved')}
        isInputStored={isInputStored}
        isFinished={isFinished}
        onChange={storeValues}
        onSubmit={submitDraft}
      />
      <DiscardDraftSheet
        draft={isDiscardOpen ? draft : null}
        onClose={() => setIsDiscardOpen(false)}
        onDiscarded={() => setIsFinished(true)}
      />
    </>
  );
}
