import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { MonthCalendar } from '@/components/MonthCalendar';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { getMonth, getMonthStartDate } from '@/domain/dates';
import { groupShiftsByDay } from '@/domain/shifts/upcomingShifts';
import { useMonthShifts } from '@/hooks/useMonthShifts';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';

import { DayShifts } from './components/DayShifts';
import { ShiftDay } from './components/ShiftDay';

export function CalendarScreen() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getMonth(selectedDate);
  const { documents, status } = useMonthShifts(month);
  const shiftsByDate = useMemo(
    () => new Map(groupShiftsByDay(documents).map(({ date, shifts }) => [date, shifts])),
    [documents],
  );

  function selectMonth(nextMonth: string): void {
    setSelectedDate(nextMonth === getMonth(today) ? today : getMonthStartDate(nextMonth));
  }

  return (
    <Screen
      title={t('calendar.title')}
      action={
        month !== getMonth(today) && (
          <Button
            label={t('common.today')}
            variant="surface"
            size="small"
            onPress={() => setSelectedDate(today)}
          />
        )
      }
      onRefresh={refresh}
    >
      <MonthCalendar
        month={month}
        onMonthChange={selectMonth}
        renderDay={(date) => (
          <ShiftDay
            date={date}
            today={today}
            shifts={shiftsByDate.get(date) ?? []}
            isSelected={date === selectedDate}
            onPress={() => setSelectedDate(date)}
          />
        )}
      />
      {status === 'offline' ? (
        // On a small phone QueryState's title is off screen, and the month appears to have no shifts.
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('common.offline.title')}
          message={t('common.offline.message')}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      ) : (
        <QueryState isCompact status={status} onRetry={refresh}>
          <DayShifts
            date={selectedDate}
            today={today}
            shifts={shiftsByDate.get(selectedDate) ?? []}
          />
        </QueryState>
      )}
    </Screen>
  );
}
