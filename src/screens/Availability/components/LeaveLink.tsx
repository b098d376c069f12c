import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCES } from '@/components/availabilityAppearances';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { calculateRemainingLeaveHours } from '@/domain/leave/balance';
import { useSessionQuery } from '@/hooks/useQuery';
import { useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';

export function LeaveLink() {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const navigation = useNavigation();
  const { documents, status } = useSessionQuery('leaveRequests');
  const hours = formatHours(calculateRemainingLeaveHours(useUser(), documents));

  return (
    <RowCard>
      <ListRow
        title={t('leave.title')}
        subtitle={status === 'ready' ? t('leave.remainingHint', { hours }) : undefined}
        leading={<IconSquare {...KIND_APPEARANCES.leave} />}
        onPress={() => navigation.navigate('LeaveRequests')}
      />
    </RowCard>
  );
}
