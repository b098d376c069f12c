import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MonthCalendar } from '@/components/MonthCalendar';
import { PendingChangesBanner } from '@/components/PendingChangesBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useRefreshControl } from '@/components/useRefreshControl';
import { isDateInRange } from '@/domain/availability/selection';
import { getMonth, toLocalDate } from '@/domain/dates';
import { findOverlappingLeave } from '@/domain/leave/leaveRequests';
import { isAvailabilityDecision } from '@/domain/notifications/unread';
import { useMarkReadOnFocus } from '@/hooks/useMarkReadOnFocus';
import { useMonthShifts } from '@/hooks/useMonthShifts';
import { useSessionQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { AvailabilityDay } from './components/AvailabilityDay';
import { AvailabilitySheet } from './components/AvailabilitySheet';
import { LeaveLink } from './components/LeaveLink';
import { MonthRequests } from './components/MonthRequests';
import { PastDaySheet } from './components/PastDaySheet';
import { StatusLegend } from './components/StatusLegend';
import { useAvailability } from './hooks/useAvailability';
import { useDateSelection } from './hooks/useDateSelection';
import { useRevealDate } from './hooks/useRevealDate';

export function AvailabilityScreen({ route }: ScreenProps<'Availability'>) {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const refreshControl = useRefreshControl(refresh);
  const today = useToday();
  const { month, selection, showMonth, pressDate, setSelection } = useDateSelection(
    route.params,
    today,
  );
  useMarkReadOnFocus((notification) => isAvailabilityDecision(notification, selection?.from));
  const { availabilityByDate, monthDays, status } = useAvailability(month);
  const leaveRequests = useSessionQuery('leaveRequests').documents;
  const shiftDates = new Set(
    useMonthShifts(month).documents.map(({ start }) => toLocalDate(start)),
  );

  const [sheetHeight, setSheetHeight] = useState(0);
  const scrollRef = useRevealDate(
    selection && getMonth(selection.to) === month ? selection.to : null,
    sheetHeight,
  );
  const sheetProps = { onClose: () => setSelection(null), onContentHeightChange: setSheetHeight };

  return (
    <Screen title={t('availability.title')} body="fixed">
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, selection && { paddingBottom: sheetHeight }]}
      >
        <MonthCalendar
          month={month}
          onMonthChange={showMonth}
          footer={<StatusLegend />}
          renderDay={(date) => (
            <AvailabilityDay
              date={date}
              today={today}
              availability={availabilityByDate.get(date)}
              leave={findOverlappingLeave(leaveRequests, { from: date, to: date })}
              hasShift={shiftDates.has(date)}
              isSelected={selection !== null && isDateInRange(date, selection)}
              onPress={() => pressDate(date)}
            />
          )}
        />
        <PendingChangesBanner />
        <LeaveLink />
        <QueryState isCompact status={status} onRetry={refresh}>
          <MonthRequests days={monthDays} today={today} onSelect={setSelection} />
        </QueryState>
      </ScrollView>
      {selection && selection.from >= today && (
        <AvailabilitySheet
          {...sheetProps}
          range={selection}
          availabilityByDate={availabilityByDate}
        />
      )}
      {selection && selection.from < today && status === 'ready' && (
        <PastDaySheet
          {...sheetProps}
          date={selection.from}
          day={availabilityByDate.get(selection.from)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
