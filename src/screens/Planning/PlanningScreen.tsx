import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { NotificationBell } from '@/components/NotificationBell';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { selectUpcomingShifts } from '@/domain/shifts/upcomingShifts';
import { useNow } from '@/hooks/useNow';
import { useSessionQuery } from '@/hooks/useQuery';
import { useSession, useUser } from '@/hooks/useSession';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { NextShiftCard } from './components/NextShiftCard';
import { PlanningRow } from './components/PlanningRow';
import { RunningTimerBanner } from './components/RunningTimerBanner';
import { useDaySections } from './hooks/useDaySections';
import { useGreeting } from './hooks/useGreeting';

export function PlanningScreen({ navigation }: ScreenProps<'Planning'>) {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const user = useUser();
  const now = useNow();
  const greeting = useGreeting(user.name, now);
  const shifts = useSessionQuery('shifts');
  // Without this wait, a first sync would briefly show shifts with an unknown project.
  const isLoadingProjects = useSessionQuery('projects').status === 'loading';
  const upcomingShifts = useMemo(
    () => (isLoadingProjects ? [] : selectUpcomingShifts(shifts.documents, now)),
    [isLoadingProjects, shifts.documents, now],
  );
  const sections = useDaySections(upcomingShifts, toLocalDate(now));
  const [nextShift] = upcomingShifts;

  return (
    <Screen
      variant="tab"
      body="fixed"
      title={greeting}
      subtitle={<SyncStatusLine />}
      leading={<Avatar userId={user.id} name={user.name} size={MIN_TOUCH_SIZE} isFilled />}
      action={<NotificationBell />}
    >
      <CardList
        sections={sections}
        renderItem={renderShift}
        onRefresh={refresh}
        header={
          <>
            <RunningTimerBanner nextShiftId={nextShift?.id} now={now} />
            <PendingChangesBanner />
            {nextShift && <NextShiftCard shift={nextShift} now={now} />}
          </>
        }
        empty={
          <QueryState status={isLoadingProjects ? 'loading' : shifts.status} onRetry={refresh}>
            <EmptyState
              icon={CalendarDays}
              title={t('planning.empty.title')}
              message={t('planning.empty.message')}
              action={{
                label: t('planning.empty.action'),
                onPress: () => navigation.navigate('Availability'),
              }}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}

function renderShift(shift: Shift): ReactElement {
  return <PlanningRow shift={shift} />;
}
