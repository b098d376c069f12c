import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsOnline, useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import { selectOldestSyncedAt } from '@/store/cacheStore';

import { Banner } from './Banner';

/** A planner's data syncs only while its screen is open, so it can be older than the last sync. */
export function PlannerOfflineBanner() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const today = useToday();
  const isOnline = useIsOnline();
  const syncedAt = useStore(useSession().cacheStore, selectOldestSyncedAt);
  if (isOnline || syncedAt === undefined) return null;

  const message = t('actions.offline', { time: formatTimestamp(syncedAt, today) });
  return <Banner tone="warning" icon={CloudOff} message={message} />;
}
