import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Text } from '@/components/Text';
import { useSyncSummary } from '@/components/useSyncSummary';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/types/navigation';

import { AccountCard } from './components/AccountCard';
import { DisplaySection } from './components/DisplaySection';
import { LockRow } from './components/LockRow';
import { NotificationSection } from './components/NotificationSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { system } = useServices();
  const { text, icon, tone } = useSyncSummary();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <AccountCard />
      <NotificationSection />
      <Section title={t('settings.thisPhone')}>
        <RowCard>
          <LockRow />
          <ListRow
            title={t('sync.title')}
            subtitle={text}
            leading={<IconSquare icon={icon} tone={tone} />}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </RowCard>
      </Section>
      <DisplaySection />
      <Button
        label={t('settings.signOut.action')}
        icon={LogOut}
        variant="surface"
        tone="danger"
        onPress={() => setIsSignOutOpen(true)}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('settings.version', { version: system.appVersion })}
      </Text>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
