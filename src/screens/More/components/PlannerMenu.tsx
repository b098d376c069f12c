import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import Inbox from 'lucide-react-native/icons/inbox';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { usePendingRequests } from '@/hooks/usePendingRequests';

const ROWS = [
  { screen: 'Requests', titleKey: 'more.planner.requests', icon: Inbox, tone: 'warning' },
  {
    screen: 'CompanySchedule',
    titleKey: 'more.planner.schedule',
    icon: CalendarRange,
    tone: 'primary',
  },
  {
    screen: 'HoursReview',
    titleKey: 'more.planner.hoursReview',
    icon: ClockCheck,
    tone: 'success',
  },
  {
    screen: 'CompanyReceipts',
    titleKey: 'more.planner.receipts',
    icon: ReceiptText,
    tone: 'violet',
  },
  {
    screen: 'DamageReports',
    titleKey: 'more.planner.damageReports',
    icon: TriangleAlert,
    tone: 'danger',
  },
] as const;

export function PlannerMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingRequestCount = usePendingRequests().requests.length;

  return (
    <Section title={t('more.planner.title')}>
      <RowCard>
        {ROWS.map(({ screen, titleKey, icon, tone }) => (
          <ListRow
            key={screen}
            title={t(titleKey)}
            leading={<IconSquare icon={icon} tone={tone} />}
            trailing={
              screen === 'Requests' &&
              pendingRequestCount > 0 && (
                <Badge label={String(pendingRequestCount)} variant="filled" />
              )
            }
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
