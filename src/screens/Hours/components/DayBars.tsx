import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { getWeekEndDate, listDates } from '@/domain/dates';
import { calculateTotalMinutes, MINUTES_PER_HOUR } from '@/domain/hours/totals';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';
import { createStyleHook } from '@/theme/useTheme';

/** A bar is full at this duration, or at the week's longest day when that is longer. */
const FULL_BAR_MINUTES = 10 * MINUTES_PER_HOUR;

interface DayBarsProps {
  weekStartDate: string;
  weekEntries: readonly TimeEntry[];
  today: string;
}

export function DayBars({ weekStartDate, weekEntries, today }: DayBarsProps) {
  const styles = useStyles();
  const { formatDate, formatDuration } = useFormatters();
  const days = listDates(weekStartDate, getWeekEndDate(weekStartDate)).map((date) => ({
    date,
    minutes: calculateTotalMinutes(weekEntries.filter((entry) => entry.date === date)),
  }));
  const fullMinutes = Math.max(FULL_BAR_MINUTES, ...days.map(({ minutes }) => minutes));

  return (
    <View style={styles.days}>
      {days.map(({ date, minutes }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${formatDate(date, 'weekday')}, ${formatDuration(minutes)}`}
          style={styles.day}
        >
          <View style={styles.track}>
            <View style={[styles.bar, { height: `${(minutes / fullMinutes) * 100}%` }]} />
          </View>
          <Text
            variant="small"
            color={date === today ? 'primary' : 'secondary'}
            style={date === today ? styles.todayLabel : styles.label}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) =>
  StyleSheet.create({
    days: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.xs },
    day: { alignItems: 'center', gap: spacing.xs },
    track: {
      justifyContent: 'flex-end',
      width: 28,
      height: 40,
      borderRadius: spacing.sm,
      overflow: 'hidden',
      backgroundColor: colors.input,
    },
    bar: { backgroundColor: tones.primary.color, opacity: 0.85 },
    label: { fontWeight: '500' },
    todayLabel: { fontWeight: '800' },
  }),
);
