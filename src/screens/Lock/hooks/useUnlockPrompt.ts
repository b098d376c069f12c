import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';
import { useServices } from '@/hooks/useServices';
import type { UnlockResult } from '@/services/systemServices';

interface UnlockPrompt {
  /** Why the app is still locked after the last prompt. */
  failure: 'interrupted' | 'unavailable' | null;
  showPrompt: () => void;
}

/** Prompts on mount. Success unlocks the app, and cancelling signs the user out. */
export function useUnlockPrompt(): UnlockPrompt {
  const { t } = useTranslation();
  const { biometrics, reportError } = useServices();
  const runtime = useRuntime();
  const [failure, setFailure] = useState<UnlockPrompt['failure']>(null);
  const isPromptingRef = useRef(false);
  const isMountedRef = useRef(false);

  function handleResult(result: UnlockResult): void {
    isPromptingRef.current = false;
    // After a sign-out during the prompt, the result must not affect the next user's session.
    if (!isMountedRef.current) return;
    if (result === 'unlocked') runtime.unlock();
    else if (result === 'cancelled') void runtime.signOut();
    else setFailure(result);
  }

  function showPrompt(): void {
    // A second prompt would dismiss the first.
    if (isPromptingRef.current) return;
    isPromptingRef.current = true;
    biometrics
      .authenticate({
        prompt: t('settings.lock.unlockPrompt'),
        cancel: t('settings.signOut.action'),
      })
      .then(handleResult, (error: unknown) => {
        reportError(error);
        handleResult('interrupted');
      });
  }

  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    isMountedRef.current = true;
    showFirstPrompt();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return { failure, showPrompt };
}
