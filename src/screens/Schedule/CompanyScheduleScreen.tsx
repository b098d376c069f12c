import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { CardList } from '@/components/CardList';
import type { CardListSection } from '@/components/useCardListCells';
import { EmptyState } from '@/components/EmptyState';
import { FilterChip } from '@/components/FilterChip';
import { IconButton } from '@/components/IconButton';
import { PersonFilter } from '@/components/PersonFilter';
import { PlannerOfflineBanner } from '@/components/PlannerOfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { WORKING_TIME_LIMITS } from '@/config/workingTimeLimits';
import { getWeekStartDate } from '@/domain/dates';
import {
  filterShifts,
  groupShiftsByProject,
  listScheduleDays,
  type ScheduleFilter,
} from '@/domain/schedule/scheduleDays';
import {
  findShiftWarnings,
  type ShiftWarning,
  type WarningsById,
} from '@/domain/schedule/warnings';
import type { Shift } from '@/domain/schemas/shift';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { ProjectFilter } from './components/ProjectFilter';
import { ProjectHeading } from './components/ProjectHeading';
import { ScheduleRow } from './components/ScheduleRow';
import { WeekStrip } from './components/WeekStrip';
import { useFormatShiftTotals } from './hooks/useFormatShiftTotals';
import { useScheduleWeek } from './hooks/useScheduleWeek';

type ScheduleItem =
  | { id: string; projectId: string; locationName: string }
  | { id: string; shift: Shift; warnings?: ShiftWarning[] };

const NO_FILTER: ScheduleFilter = { projectId: null, userId: null };

export function CompanyScheduleScreen({ navigation }: ScreenProps<'CompanySchedule'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatShiftTotals = useFormatShiftTotals();
  const { refresh } = useSession();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [filter, setFilter] = useState(NO_FILTER);

  const { week, shiftsStatus, warningsStatus } = useScheduleWeek(getWeekStartDate(date));
  const warnings = useMemo(() => findShiftWarnings(week, WORKING_TIME_LIMITS), [week]);
  const days = useMemo(
    () => listScheduleDays(filterShifts(week.shifts, filter), week.weekStartDate),
    [week, filter],
  );
  const dayShifts = useMemo(
    () => days.find((day) => day.date === date)?.shifts ?? [],
    [days, date],
  );
  const sections = useMemo(() => listSections(dayShifts, warnings), [dayShifts, warnings]);
  const isLoaded = shiftsStatus === 'ready';
  const isFiltered = filter.projectId !== null || filter.userId !== null;
  const addShift = (): void => navigation.navigate('ShiftEditor', { date });

  return (
    <Screen
      title={t('schedule.title')}
      body="fixed"
      action={<IconButton icon={Plus} label={t('schedule.addShift')} onPress={addShift} />}
    >
      <CardList
        sections={sections}
        renderItem={renderItem}
        onRefresh={refresh}
        header={
          <>
            <WeekStrip
              days={days}
              warnings={warnings}
              isLoaded={isLoaded}
              selectedDate={date}
              onSelect={setDate}
            />
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.chips}
              contentContainerStyle={styles.chipsContent}
            >
              <ProjectFilter
                shifts={week.shifts}
                projectId={filter.projectId}
                onChange={(projectId) => setFilter({ ...filter, projectId })}
              />
              <PersonFilter
                userId={filter.userId}
                onChange={(userId) => setFilter({ ...filter, userId })}
              />
              {date !== today && (
                <FilterChip label={t('common.today')} onPress={() => setDate(today)} />
              )}
            </ScrollView>
            {isLoaded && <PlannerOfflineBanner />}
            {isLoaded && (warningsStatus === 'offline' || warningsStatus === 'error') && (
              <Banner tone="warning" message={t('schedule.warnings.missing')} />
            )}
            {isLoaded && (
              <SectionHeader
                title={formatDate(date, 'long')}
                detail={dayShifts.length > 0 ? formatShiftTotals(dayShifts) : undefined}
              />
            )}
          </>
        }
        empty={
          <QueryState isCompact status={shiftsStatus} onRetry={refresh}>
            {isFiltered ? (
              <EmptyState
                isCompact
                icon={SearchX}
                title={t('schedule.noMatches.title')}
                message={t('schedule.noMatches.message')}
                action={{
                  label: t('schedule.noMatches.action'),
                  variant: 'tinted',
                  onPress: () => setFilter(NO_FILTER),
                }}
              />
            ) : (
              <EmptyState
                isCompact
                icon={CalendarDays}
                title={t('schedule.empty.title')}
                message={t('schedule.empty.message')}
                action={{ label: t('schedule.editor.createTitle'), onPress: addShift }}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}

function listSections(
  shifts: readonly Shift[],
  warnings: WarningsById,
): CardListSection<ScheduleItem>[] {
  return groupShiftsByProject(shifts).map(
    ({ key, projectId, locationName, shifts: groupShifts }) => ({
      key,
      items: [
        { id: key, projectId, locationName },
        ...groupShifts.map((shift) => ({ id: shift.id, shift, warnings: warnings.get(shift.id) })),
      ],
    }),
  );
}

function renderItem(item: ScheduleItem): ReactElement {
  return 'shift' in item ? (
    <ScheduleRow shift={item.shift} warnings={item.warnings} />
  ) : (
    <ProjectHeading projectId={item.projectId} locationName={item.locationName} />
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.lg },
  chipsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
