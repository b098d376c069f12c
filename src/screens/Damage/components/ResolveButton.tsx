import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showSuccessToast } from '@/components/toasts';
import { usePlannerAction } from '@/components/usePlannerAction';

export function ResolveButton({ reportId }: { reportId: string }) {
  const { t } = useTranslation();
  const { isRunning, run } = usePlannerAction('resolveDamageReport');
  const [isConfirming, setIsConfirming] = useState(false);

  async function resolveReport(): Promise<void> {
    if ((await run({ id: reportId })) === null) showSuccessToast(t('damage.detail.done'));
  }

  return (
    <>
      <Button
        label={t('damage.detail.resolve')}
        icon={Check}
        isLoading={isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('damage.detail.confirmTitle')}
        message={t('damage.detail.confirmMessage')}
        confirmLabel={t('damage.detail.confirm')}
        onConfirm={resolveReport}
      />
    </>
  );
}
