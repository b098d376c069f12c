import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BIOMETRIC_ICONS } from '@/components/biometricIcons';
import { Button } from '@/components/Button';
import { SignOutSheet } from '@/components/SignOutSheet';
import { useUserPreference } from '@/components/usePreferences';
import { useBiometricKind } from '@/hooks/useBiometricKind';
import { useRuntime } from '@/hooks/useRuntime';

import { LockLayout } from './components/LockLayout';
import { useUnlockPrompt } from './hooks/useUnlockPrompt';

export function LockScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const kind = useBiometricKind();
  const { failure, showPrompt } = useUnlockPrompt();
  const [, setIsLockEnabled] = useUserPreference('lockEnabledUserIds');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  // The sign-out comes first, so that a force-quit in between cannot leave the app open.
  async function replaceLockWithSignIn(): Promise<void> {
    await runtime.signOut();
    await setIsLockEnabled(false);
  }

  if (failure === 'unavailable') {
    return (
      <LockLayout
        title={t('settings.lock.lockedTitle')}
        message={t('settings.lock.passcodeRemoved')}
      >
        <Button
          label={t('settings.lock.usePassword')}
          onPress={() => void replaceLockWithSignIn()}
        />
      </LockLayout>
    );
  }

  return (
    <LockLayout title={t('settings.lock.lockedTitle')} message={t('settings.lock.lockedMessage')}>
      {failure === 'interrupted' && (
        <Banner tone="warning" message={t('settings.lock.interrupted')} />
      )}
      <Button
        icon={BIOMETRIC_ICONS[kind ?? 'passcode']}
        label={kind ? t(`settings.lock.unlockWith.${kind}`) : t('settings.lock.unlockPrompt')}
        onPress={showPrompt}
      />
      <Button
        label={t('settings.signOut.action')}
        variant="plain"
        onPress={() => setIsSignOutOpen(true)}
      />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </LockLayout>
  );
}
