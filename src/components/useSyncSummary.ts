import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useMutations } from '@/hooks/useMutations';
import { useIsOnline, useLastSyncedAt } from '@/hooks/useSession';
import type { ToneName } from '@/theme/themes';

/** Returns the fact about syncing that matters most to the user now. */
export function useSyncSummary(): { text: string; icon: LucideIcon; tone: ToneName } {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lastSyncedAt = useLastSyncedAt();
  const pendingCount = useMutations('pending').length;
  const rejectedCount = useMutations('rejected').length;

  if (rejectedCount > 0) {
    return {
      text: t('common.pendingChanges.rejected', { count: rejectedCount }),
      icon: CloudAlert,
      tone: 'danger',
    };
  }
  if (pendingCount > 0) {
    return {
      text: t('common.pendingChanges.retrying', { count: pendingCount }),
      icon: CloudUpload,
      tone: 'warning',
    };
  }
  if (!isOnline) return { text: t('common.offline.title'), icon: CloudOff, tone: 'warning' };
  if (lastSyncedAt === null)
    return { text: t('common.syncLine.syncing'), icon: CloudUpload, tone: 'primary' };
  return { text: t('sync.upToDate'), icon: CloudCheck, tone: 'success' };
}
