import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';

import { showErrorToast } from './toasts';

interface LinkActions {
  openUrl: (url: string) => void;
  openSettings: () => void;
  shareText: (text: string) => void;
}

/** Hands over to another app, and shows an error toast when that fails. */
export function useLinkActions(): LinkActions {
  const { t } = useTranslation();
  const services = useServices();
  const { links } = services;

  function showFailure(error: unknown): void {
    services.reportError(error);
    showErrorToast(t('common.openFailed'));
  }

  return {
    openUrl: (url) => void links.openUrl(url).catch(showFailure),
    openSettings: () => void links.openSettings().catch(showFailure),
    shareText: (text) => void links.shareText(text).catch(showFailure),
  };
}
