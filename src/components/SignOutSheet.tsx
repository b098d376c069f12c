import { useTranslation } from 'react-i18next';

import { useMutations } from '@/hooks/useMutations';
import { useRuntime } from '@/hooks/useRuntime';

import { ConfirmSheet } from './ConfirmSheet';

/** Confirms a sign-out, and says first how many changes have not reached the server. */
export function SignOutSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const count = useMutations('pending').length;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      title={
        count > 0 ? t('settings.signOut.pendingTitle', { count }) : t('settings.signOut.title')
      }
      message={
        count > 0 ? t('settings.signOut.pendingMessage', { count }) : t('settings.signOut.message')
      }
      confirmLabel={count > 0 ? t('settings.signOut.confirmPending') : t('settings.signOut.action')}
      onConfirm={() => void runtime.signOut()}
    />
  );
}
