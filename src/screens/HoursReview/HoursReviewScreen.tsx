import ClockCheck from 'lucide-react-native/icons/clock-check';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { PersonFilter } from '@/components/PersonFilter';
import { PlannerOfflineBanner } from '@/components/PlannerOfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { WeekSwitcher } from '@/components/WeekSwitcher';
import { getWeekStartDate } from '@/domain/dates';
import type { PersonWeek } from '@/domain/review/personWeeks';
import { useIsOnline, useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/tokens';

import { PersonWeekRow } from './components/PersonWeekRow';
import { usePersonWeeks } from './hooks/usePersonWeeks';

export function HoursReviewScreen() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const isOnline = useIsOnline();
  const [weekStartDate, setWeekStartDate] = useState(getWeekStartDate(useToday()));
  const [userId, setUserId] = useState<string | null>(null);
  const { personWeeks, status } = usePersonWeeks(weekStartDate);

  const sections = useMemo(
    () => [
      { key: 'people', items: personWeeks.filter(({ id }) => userId === null || id === userId) },
    ],
    [personWeeks, userId],
  );
  const renderItem = useCallback(
    (personWeek: PersonWeek) => (
      <PersonWeekRow personWeek={personWeek} weekStartDate={weekStartDate} />
    ),
    [weekStartDate],
  );

  return (
    <Screen
      title={t('review.title')}
      body="fixed"
      toolbar={
        <>
          <Card style={styles.weekCard}>
            <WeekSwitcher weekStartDate={weekStartDate} onChange={setWeekStartDate} />
          </Card>
          <PersonFilter userId={userId} onChange={setUserId} />
        </>
      }
    >
      <CardList
        sections={sections}
        renderItem={renderItem}
        onRefresh={refresh}
        header={status === 'ready' && !isOnline && <PlannerOfflineBanner />}
        empty={
          <QueryState isCompact status={status} onRetry={refresh}>
            <EmptyState
              isCompact
              icon={ClockCheck}
              title={t('review.empty.title')}
              message={t('review.empty.message')}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ weekCard: { padding: spacing.xs } });
