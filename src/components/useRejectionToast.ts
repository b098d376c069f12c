import { difference } from 'es-toolkit/array';
import { debounce } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/useSession';

import { showErrorToast } from './toasts';

/** Rejections that follow each other within this time share one toast. */
const BURST_INTERVAL_MS = 3_000;

/** Tells the user when the server rejects one of their changes. */
export function useRejectionToast(): void {
  const { t } = useTranslation();
  const { queue } = useSession();

  useEffect(() => {
    const showToast = debounce(() => showErrorToast(t('sync.rejectedToast')), BURST_INTERVAL_MS, {
      edges: ['leading'],
    });
    const unsubscribe = queue.store.subscribe(({ mutations }, previous) => {
      const changedMutations = difference(mutations, previous.mutations);
      if (changedMutations.some(({ state }) => state.status === 'rejected')) showToast();
    });
    return () => {
      unsubscribe();
      showToast.cancel();
    };
  }, [queue, t]);
}
