import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { getWeekStartDate } from '@/domain/dates';
import { getContractHoursPerWeek } from '@/domain/hours/totals';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUser } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import { typography } from '@/theme/tokens';

export function AccountCard() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const user = useUser();
  const isLargeText = useIsLargeText();
  const hoursPerWeek = getContractHoursPerWeek(user, getWeekStartDate(useToday()));

  return (
    <RowCard>
      <ListRow
        title={user.name}
        titleStyle={typography.heading}
        subtitle={user.email}
        leading={!isLargeText && <Avatar userId={user.id} name={user.name} size={56} isFilled />}
      />
      <ListRow
        title={`${t(`settings.account.roles.${user.role}`)} · ${t(`settings.account.employment.${user.employment}`)}`}
        subtitle={
          hoursPerWeek > 0
            ? t('settings.account.contract', { hours: formatNumber(hoursPerWeek) })
            : t('settings.account.noContract')
        }
        leading={<IconSquare icon={BriefcaseBusiness} tone="teal" />}
      />
    </RowCard>
  );
}
