import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonth,
  getMonthStartDate,
  getWeekEndDate,
  getWeekStartDate,
  listDates,
} from '@/domain/dates';
import { useFormatters } from '@/i18n/useFormatters';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { DAY_ROW_HEIGHT } from './CalendarDay';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MONDAY = 1;
const SWIPE_DISTANCE = 30;
const WEEKDAY_ROW_HEIGHT = 24;
/** The library reads its theme only when it mounts, so the theme holds no colour of a scheme. */
const LIBRARY_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library passes only its own props to `dayComponent`. */
const RenderDayContext = createContext<(date: string) => ReactNode>(() => null);

interface MonthCalendarProps {
  month: string;
  onMonthChange: (month: string) => void;
  /** Returns a CalendarDay. */
  renderDay: (date: string) => ReactNode;
  footer?: ReactNode;
}

/** Returns the distance from the top of the calendar to the bottom of the week of `date`. */
export function getWeekBottomOffset(date: string): number {
  const gridStartDate = getWeekStartDate(getMonthStartDate(getMonth(date)));
  const weekCount = Math.floor(countDaysBetween(gridStartDate, date) / DAYS_PER_WEEK) + 1;
  return spacing.xs + MIN_TOUCH_SIZE + WEEKDAY_ROW_HEIGHT + weekCount * DAY_ROW_HEIGHT;
}

export function MonthCalendar({ month, onMonthChange, renderDay, footer }: MonthCalendarProps) {
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) onMonthChange(addMonths(month, translationX < 0 ? 1 : -1));
    });

  return (
    <Card style={styles.card}>
      <MonthHeader month={month} onMonthChange={onMonthChange} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <RenderDayContext value={renderDay}>
            {/* Without the key, the library announces each new month in its own global locale. */}
            <Calendar
              key={month}
              current={getMonthStartDate(month)}
              firstDay={MONDAY}
              hideExtraDays
              customHeader={WeekdayRow}
              dayComponent={DayCell}
              theme={LIBRARY_THEME}
              style={styles.calendar}
            />
          </RenderDayContext>
        </View>
      </GestureDetector>
      {footer}
    </Card>
  );
}

function MonthHeader({
  month,
  onMonthChange,
}: Pick<MonthCalendarProps, 'month' | 'onMonthChange'>) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        variant="plain"
        onPress={() => onMonthChange(addMonths(month, -1))}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="rowTitle"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.fill}
      >
        {formatMonth(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextMonth')}
        variant="plain"
        onPress={() => onMonthChange(addMonths(month, 1))}
      />
    </View>
  );
}

function WeekdayRow({ current }: { current: string }) {
  const { formatDate } = useFormatters();

  return (
    <View aria-hidden style={styles.weekdays}>
      {listDates(getWeekStartDate(current), getWeekEndDate(current)).map((date) => (
        <Text
          key={date}
          variant="caption"
          color="secondary"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
    </View>
  );
}

function DayCell({ date }: { date?: DateData }) {
  const renderDay = use(RenderDayContext);
  return date ? renderDay(date.dateString) : null;
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { flexDirection: 'row', height: WEEKDAY_ROW_HEIGHT },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  fill: { flex: 1 },
});
