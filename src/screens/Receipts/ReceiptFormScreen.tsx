import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import type { Receipt } from '@/domain/schemas/receipt';
import { useDocument } from '@/hooks/useDocument';
import { useSession } from '@/hooks/useSession';
import { getDraft } from '@/store/receiptDraftStore';
import type { ScreenProps } from '@/types/navigation';

import { DraftForm } from './components/DraftForm';
import { EditForm } from './components/EditForm';

export function ReceiptFormScreen({ route }: ScreenProps<'ReceiptForm'>) {
  const { receiptId } = route.params;
  // The key starts a new form when a scan finishes while another receipt is open.
  return <ReceiptFormLoader key={receiptId} receiptId={receiptId} />;
}

/** The form owns its input, so it gets the draft or the receipt as it was when the screen opened. */
function ReceiptFormLoader({ receiptId }: { receiptId: string }) {
  const { t } = useTranslation();
  const { receiptDrafts } = useSession();
  const [draft] = useState(() => getDraft(receiptDrafts.store, receiptId));
  const { document: receipt, status } = useDocument('receipts', draft ? null : receiptId);
  const [base, setBase] = useState<Receipt | null>(receipt);
  if (base === null && receipt !== null) setBase(receipt);

  if (draft) return <DraftForm draft={draft} />;
  if (base === null) {
    return <MissingDocumentScreen title={t('receipts.detail.title')} status={status} />;
  }
  return <EditForm base={base} isProcessed={receipt?.status === 'processed'} />;
}
