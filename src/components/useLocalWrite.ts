import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { TimerRunningError } from '@/sync/writeQueue';

import { showErrorToast } from './toasts';

/** Returns a function that runs a write to the phone's storage, and tells the user when it fails. */
export function useLocalWrite(): (write: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const { reportError } = useServices();

  return useCallback(
    async (write) => {
      try {
        await write();
        return true;
      } catch (error) {
        const isTimerRunning = error instanceof TimerRunningError;
        if (!isTimerRunning) reportError(error);
        showErrorToast(t(isTimerRunning ? 'actions.timerRunning' : 'actions.saveFailed'));
        return false;
      }
    },
    [t, reportError],
  );
}
