import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';

/** Marks a change that has not reached the server. */
export function PendingBadge() {
  const { t } = useTranslation();
  return <Badge label={t('common.pending')} tone="warning" icon={Clock} />;
}
