import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '@/components/toasts';
import { usePlannerAction } from '@/components/usePlannerAction';
import type { Receipt } from '@/domain/schemas/receipt';

interface MarkProcessedAction {
  isRunning: boolean;
  /** Applies only to this version of `receipt`. Returns true on success. */
  markProcessed(receipt: Receipt): Promise<boolean>;
}

export function useMarkProcessed(): MarkProcessedAction {
  const { t } = useTranslation();
  const { isRunning, run } = usePlannerAction('markReceiptProcessed');

  return {
    isRunning,
    async markProcessed({ id, updatedAt }) {
      const failure = await run({ id, expectedUpdatedAt: updatedAt });
      if (failure === null) showSuccessToast(t('receipts.company.processed'));
      return failure === null;
    },
  };
}
