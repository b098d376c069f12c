import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { Screen } from '@/components/Screen';
import { useIsPlanner, useSession, useUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

import { CrewMenu } from './components/CrewMenu';
import { PlannerMenu } from './components/PlannerMenu';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const { name, role } = useUser();
  const isPlanner = useIsPlanner();

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.more')}
      subtitle={`${name} · ${t(`settings.account.roles.${role}`)}`}
      action={
        <IconButton
          icon={Settings}
          label={t('more.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={refresh}
    >
      <PendingChangesBanner />
      <CrewMenu />
      {isPlanner && <PlannerMenu />}
    </Screen>
  );
}
