import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useMutations } from '@/hooks/useMutations';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSession';

import { Banner } from './Banner';

/** Online, a change syncs within this time; a banner for it would only shift the layout. */
const GRACE_PERIOD_MS = 15_000;

export function PendingChangesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useNow(GRACE_PERIOD_MS);
  const pendingMutations = useMutations('pending');
  const rejectedCount = useMutations('rejected').length;

  function openSyncStatus(): void {
    navigation.navigate('SyncStatus');
  }

  if (rejectedCount > 0) {
    return (
      <Banner
        tone="danger"
        message={t('common.pendingChanges.rejected', { count: rejectedCount })}
        onPress={openSyncStatus}
      />
    );
  }

  const isDelayed = pendingMutations.some(
    ({ createdAt }) => !isOnline || now - createdAt > GRACE_PERIOD_MS,
  );
  if (!isDelayed) return null;

  const messageKey = isOnline ? 'common.pendingChanges.retrying' : 'common.pendingChanges.offline';
  return (
    <Banner
      tone="warning"
      icon={CloudUpload}
      message={t(messageKey, { count: pendingMutations.length })}
      onPress={openSyncStatus}
    />
  );
}
