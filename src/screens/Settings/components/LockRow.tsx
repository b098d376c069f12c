import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BIOMETRIC_ICONS } from '@/components/biometricIcons';
import { IconSquare } from '@/components/IconSquare';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toasts';
import { useUserPreference } from '@/components/usePreferences';
import { useBiometricKind } from '@/hooks/useBiometricKind';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/tokens';

export function LockRow() {
  const { t } = useTranslation();
  const { biometrics, reportError } = useServices();
  const kind = useBiometricKind();
  const [isLockEnabled, setIsLockEnabled] = useUserPreference('lockEnabledUserIds');
  const [isPrompting, setIsPrompting] = useState(false);

  /** One successful prompt proves that the user can unlock the app afterwards. */
  async function enableLock(): Promise<void> {
    setIsPrompting(true);
    const result = await biometrics
      .authenticate({ prompt: t('settings.lock.enablePrompt'), cancel: t('common.cancel') })
      .catch(reportError);
    if (result === 'unlocked') await setIsLockEnabled(true);
    else if (result !== 'cancelled') showErrorToast(t('settings.lock.enableFailed'));
    setIsPrompting(false);
  }

  return (
    <>
      <SwitchRow
        label={kind ? t(`settings.lock.names.${kind}`) : t('settings.lock.genericName')}
        description={t('settings.lock.description')}
        leading={<IconSquare icon={BIOMETRIC_ICONS[kind ?? 'passcode']} tone="success" />}
        value={isLockEnabled}
        isDisabled={isPrompting || (!kind && !isLockEnabled)}
        onChange={(isEnabled) => void (isEnabled ? enableLock() : setIsLockEnabled(false))}
      />
      {/* Outside the disabled row, whose text is dimmed. */}
      {kind === null && (
        <Text variant="caption" color="warning" style={styles.hint}>
          {t('settings.lock.needsPasscode')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
