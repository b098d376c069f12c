import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useSession';

import { Banner } from './Banner';

export function PlannerOfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon={CloudOff} message={t('actions.offline')} />;
}
