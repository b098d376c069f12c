import CheckCheck from 'lucide-react-native/icons/check-check';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PlannerOfflineBanner } from '@/components/PlannerOfflineBanner';
import { QueryState } from '@/components/QueryState';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ShiftsWithoutHours } from '@/components/ShiftsWithoutHours';
import { selectUnreviewedEntries } from '@/domain/review/personWeeks';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { usePersonName } from '@/hooks/usePersonName';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

import { ReviewEntryRow } from './components/ReviewEntryRow';
import { ReviewSheet } from './components/ReviewSheet';
import { WeekTotalsCard } from './components/WeekTotalsCard';
import { usePersonWeeks } from './hooks/usePersonWeeks';
import { useReviewEntries } from './hooks/useReviewEntries';

export function PersonHoursReviewScreen({ route, navigation }: ScreenProps<'PersonHoursReview'>) {
  const { userId, weekStartDate } = route.params;
  const { t } = useTranslation();
  const { refresh } = useSession();
  const name = usePersonName(userId);
  const { personWeeks, status } = usePersonWeeks(weekStartDate);
  const { isRunning, reviewEntries } = useReviewEntries();
  // Holds the entry as the planner saw it, whatever arrives while the sheet is open.
  const [openEntry, setOpenEntry] = useState<TimeEntry | null>(null);

  const personWeek = personWeeks.find(({ id }) => id === userId);
  const entries = personWeek?.entries ?? [];
  const unreviewedEntries = selectUnreviewedEntries(entries);

  return (
    <Screen
      title={name}
      onRefresh={refresh}
      footer={
        unreviewedEntries.length > 0 && (
          <Button
            label={t('review.markWeek', { count: unreviewedEntries.length })}
            icon={CheckCheck}
            isLoading={isRunning}
            onPress={() => void reviewEntries(unreviewedEntries, 'reviewed')}
          />
        )
      }
    >
      <WeekTotalsCard
        weekStartDate={weekStartDate}
        personWeek={personWeek}
        onWeekChange={(date) => navigation.setParams({ weekStartDate: date })}
      />
      <QueryState isCompact status={status} onRetry={refresh}>
        <PlannerOfflineBanner />
        {entries.length === 0 ? (
          <EmptyState
            isCompact
            icon={ClockCheck}
            title={t('review.empty.title')}
            message={t('review.noEntries')}
          />
        ) : (
          <Section title={t('hours.entries')}>
            <RowCard>
              {entries.map((entry) => (
                <ReviewEntryRow key={entry.id} entry={entry} onPress={() => setOpenEntry(entry)} />
              ))}
            </RowCard>
          </Section>
        )}
        <ShiftsWithoutHours
          shifts={personWeek?.shiftsWithoutHours ?? []}
          onShiftPress={(shiftId) => navigation.navigate('ShiftDetail', { shiftId })}
        />
      </QueryState>
      {openEntry && <ReviewSheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </Screen>
  );
}
