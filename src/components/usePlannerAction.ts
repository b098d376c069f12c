import { useTranslation } from 'react-i18next';

import type { CallableName } from '@/domain/api/callables';
import { useServerAction, type ServerAction } from '@/hooks/useServerAction';

import { showErrorToast } from './toasts';

const MESSAGE_KEY_BY_FAILURE = {
  offline: 'common.needsConnection',
  conflict: 'actions.conflict',
  notFound: 'actions.notFound',
  denied: 'actions.denied',
  unknown: 'common.actionFailed',
} as const;

/** A server action that tells the user when it fails. */
export function usePlannerAction<Name extends CallableName>(name: Name): ServerAction<Name> {
  const { t } = useTranslation();
  const { isRunning, run } = useServerAction(name);

  return {
    isRunning,
    async run(input) {
      const failure = await run(input);
      if (failure !== null) showErrorToast(t(MESSAGE_KEY_BY_FAILURE[failure]));
      return failure;
    },
  };
}
