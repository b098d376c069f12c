import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useSession';

import { showSuccessToast } from './toasts';

/** Returns a function that confirms a saved availability or leave request. */
export function useRequestToast(): () => void {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return () => showSuccessToast(t(isOnline ? 'availability.sent' : 'availability.queued'));
}
