import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useUserPreference } from '@/components/usePreferences';
import { usePushController } from '@/hooks/usePushController';
import { useServices } from '@/hooks/useServices';

/** Explains the system's permission prompt before it shows. Closing it asks again at the next launch. */
export function PushPermissionSheet() {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const controller = usePushController();
  const isUndetermined = useStore(
    controller.store,
    ({ permission }) => permission === 'undetermined',
  );
  const [isPushDisabled, setIsPushDisabled] = useUserPreference('pushDisabledUserIds');
  const [isClosed, setIsClosed] = useState(false);

  function allowPush(): void {
    setIsClosed(true);
    controller.requestPermission().catch(reportError);
  }

  return (
    <Sheet
      isOpen={isUndetermined && !isPushDisabled && !isClosed}
      onClose={() => setIsClosed(true)}
      title={t('notifications.permission.title')}
    >
      <Text color="secondary">{t('notifications.permission.explanation')}</Text>
      <Button label={t('notifications.permission.allow')} onPress={allowPush} />
      <Button
        label={t('notifications.permission.decline')}
        variant="tinted"
        tone="neutral"
        onPress={() => void setIsPushDisabled(true)}
      />
    </Sheet>
  );
}
