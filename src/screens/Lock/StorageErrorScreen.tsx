import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useRuntime } from '@/hooks/useRuntime';

import { LockLayout } from './components/LockLayout';

export function StorageErrorScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isStarting, startTransition] = useTransition();

  return (
    <LockLayout
      title={t('settings.storageError.title')}
      message={t('settings.storageError.message')}
    >
      <Button
        label={t('common.retry')}
        isLoading={isStarting}
        onPress={() => startTransition(() => runtime.start())}
      />
    </LockLayout>
  );
}
