import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { LongTimerBanner } from '@/components/LongTimerBanner';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ShiftsWithoutHours } from '@/components/ShiftsWithoutHours';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { getMonth, getWeekEndDate, getWeekStartDate, toLocalDate } from '@/domain/dates';
import { selectFinishedEntries } from '@/domain/hours/totals';
import type { Shift } from '@/domain/schemas/shift';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useNow } from '@/hooks/useNow';
import { useSessionQuery, type QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { useStableList } from '@/hooks/useStableList';

import { AddEntryButton } from './components/AddEntryButton';
import { BalanceCard } from './components/BalanceCard';
import { DeleteEntrySheet } from './components/DeleteEntrySheet';
import { EntryRow } from './components/EntryRow';
import { TimerCard } from './components/TimerCard';
import { TimesheetCard } from './components/TimesheetCard';
import { WeekCard } from './components/WeekCard';
import { useShiftsWithoutHours } from './hooks/useShiftsWithoutHours';

export function HoursScreen() {
  const now = useNow();
  // Null follows the current week, also when the app stays open past Sunday.
  const [otherWeekStartDate, setOtherWeekStartDate] = useState<string | null>(null);
  const weekStartDate = otherWeekStartDate ?? getWeekStartDate(toLocalDate(now));

  const { documents: entries, status } = useSessionQuery('timeEntries');
  const shiftsWithoutHours = useShiftsWithoutHours(weekStartDate, now);
  const weekEntries = useMemo(
    () => selectFinishedEntries(entries, weekStartDate, getWeekEndDate(weekStartDate)).reverse(),
    [entries, weekStartDate],
  );

  return (
    <HoursContent
      now={now}
      weekStartDate={weekStartDate}
      weekEntries={useStableList(weekEntries)}
      shiftsWithoutHours={useStableList(shiftsWithoutHours)}
      status={status}
      onChangeWeek={setOtherWeekStartDate}
    />
  );
}

interface HoursContentProps {
  now: number;
  weekStartDate: string;
  weekEntries: TimeEntry[];
  shiftsWithoutHours: Shift[];
  status: QueryStatus;
  onChangeWeek: (otherWeekStartDate: string | null) => void;
}

/** A change of the running entry leaves these props equal, so only the timer renders again. */
const HoursContent = memo(function HoursContent({
  now,
  weekStartDate,
  weekEntries,
  shiftsWithoutHours,
  status,
  onChangeWeek,
}: HoursContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refresh } = useSession();
  const today = toLocalDate(now);
  const currentWeekStartDate = getWeekStartDate(today);
  const defaultDate = weekStartDate === currentWeekStartDate ? today : weekStartDate;
  const [deletion, setDeletion] = useState<{ entry: TimeEntry; isOpen: boolean } | null>(null);
  const sections = useMemo(
    () => [{ key: 'entries', title: t('hours.entries'), items: weekEntries }],
    [weekEntries, t],
  );
  const renderEntry = useCallback(
    (entry: TimeEntry) => (
      <EntryRow entry={entry} onDelete={() => setDeletion({ entry, isOpen: true })} />
    ),
    [],
  );

  return (
    <Screen
      variant="tab"
      title={t('common.tabs.hours')}
      subtitle={<SyncStatusLine />}
      body="fixed"
      action={<AddEntryButton date={defaultDate} />}
    >
      <CardList
        sections={sections}
        renderItem={renderEntry}
        onRefresh={refresh}
        header={
          <>
            <LongTimerBanner now={now} />
            <BalanceCard />
            {status === 'ready' && (
              <WeekCard
                weekStartDate={weekStartDate}
                weekEntries={weekEntries}
                today={today}
                onChangeWeek={(date) => onChangeWeek(date === currentWeekStartDate ? null : date)}
              />
            )}
            <TimerCard now={now} />
            {/* Above the timer, this would move Clock out under a finger that pressed Start break. */}
            <PendingChangesBanner />
          </>
        }
        empty={
          shiftsWithoutHours.length === 0 && (
            <QueryState isCompact status={status} onRetry={refresh}>
              <EmptyState
                icon={Clock}
                title={t('hours.week.emptyTitle')}
                message={t('hours.week.emptyMessage')}
                isCompact
              />
            </QueryState>
          )
        }
        footer={
          status === 'ready' && (
            <>
              <ShiftsWithoutHours
                shifts={shiftsWithoutHours}
                canAddHours
                onShiftPress={(shiftId) => navigation.navigate('TimeEntryForm', { shiftId })}
              />
              <TimesheetCard initialMonth={getMonth(defaultDate)} />
            </>
          )
        }
      />
      {deletion && (
        <DeleteEntrySheet
          {...deletion}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </Screen>
  );
});
