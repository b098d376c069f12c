import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { ReceiptDraft } from '@/domain/receipts/receiptDraft';
import { useSession } from '@/hooks/useSession';

interface DiscardDraftSheetProps {
  /** Null closes the sheet. */
  draft: ReceiptDraft | null;
  onClose: () => void;
  onDiscarded?: () => void;
}

export function DiscardDraftSheet({ draft, onClose, onDiscarded }: DiscardDraftSheetProps) {
  const { t } = useTranslation();
  const { receiptDrafts } = useSession();
  const runWrite = useLocalWrite();

  async function discardDraft(): Promise<void> {
    if (draft && (await runWrite(() => receiptDrafts.discard(draft)))) onDiscarded?.();
  }

  return (
    <ConfirmSheet
      isOpen={draft !== null}
      onClose={onClose}
      title={t('receipts.draft.discardTitle')}
      message={t('receipts.draft.discardMessage')}
      confirmLabel={t('receipts.draft.discard')}
      cancelLabel={t('receipts.draft.keep')}
      isDestructive
      onConfirm={() => void discardDraft()}
    />
  );
}
