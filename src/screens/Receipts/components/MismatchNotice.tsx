import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import type { AmountTexts } from '@/domain/receipts/amountTexts';

import { useCorrectionAction } from '../hooks/useCorrectionAction';
import type { ReceiptControl } from '../receiptControl';

interface MismatchNoticeProps {
  control: ReceiptControl;
  message: string;
  onCorrect: (texts: AmountTexts) => void;
}

/** Offers the correction in the pinned footer, because the amounts can be outside the viewport. */
export function MismatchNotice({ control, message, onCorrect }: MismatchNoticeProps) {
  const correctionAction = useCorrectionAction(useWatch({ control, name: 'amounts' }), onCorrect);
  return <Banner tone="danger" message={message} action={correctionAction} />;
}
