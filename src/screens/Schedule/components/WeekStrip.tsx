import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarDot } from '@/components/CalendarDot';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { WeekSwitcher } from '@/components/WeekSwitcher';
import { addDays, getWeekdayIndex, getWeekStartDate } from '@/domain/dates';
import type { ScheduleDay } from '@/domain/schedule/scheduleDays';
import type { WarningsById } from '@/domain/schedule/warnings';
import type { Shift } from '@/domain/schemas/shift';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useFormatShiftTotals } from '../hooks/useFormatShiftTotals';

/** Seven columns must fit the narrowest phone. */
const MAX_DAY_FONT_SCALE = 1.2;

interface WeekStripProps {
  days: readonly ScheduleDay[];
  warnings: WarningsById;
  isLoaded: boolean;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({ days, warnings, isLoaded, selectedDate, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const formatShiftTotals = useFormatShiftTotals();
  const today = useToday();

  function countWarnings(shifts: readonly Shift[]): number {
    return shifts.filter(({ id }) => warnings.get(id)?.length).length;
  }

  function describeShifts(shifts: readonly Shift[]): string {
    if (!isLoaded) return '';
    const count = countWarnings(shifts);
    const totals = formatShiftTotals(shifts);
    return count === 0 ? totals : `${totals} · ${t('schedule.warningCount', { count })}`;
  }

  return (
    <Card style={styles.card}>
      <WeekSwitcher
        weekStartDate={getWeekStartDate(selectedDate)}
        onChange={(weekStartDate) =>
          onSelect(addDays(weekStartDate, getWeekdayIndex(selectedDate)))
        }
      />
      <Text
        variant="caption"
        color="secondary"
        align="center"
        isTabular
        maxFontSizeMultiplier={1.4}
        style={styles.totals}
      >
        {describeShifts(days.flatMap(({ shifts }) => shifts))}
      </Text>
      <View role="tablist" style={styles.days}>
        {days.map(({ date, shifts }) => (
          <DayTab
            key={date}
            date={date}
            description={describeShifts(shifts)}
            hasShifts={shifts.length > 0}
            hasWarnings={countWarnings(shifts) > 0}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </Card>
  );
}

interface DayTabProps {
  date: string;
  description: string;
  hasShifts: boolean;
  hasWarnings: boolean;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayTab({
  date,
  description,
  hasShifts,
  hasWarnings,
  isToday,
  isSelected,
  onPress,
}: DayTabProps) {
  const { colors, tones } = useTheme();
  const { formatDate } = useFormatters();
  const todayColor = isToday ? 'primary' : undefined;
  const textColor = isSelected ? 'onTone' : todayColor;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${formatDate(date, 'long')}, ${description}`}
      onPress={onPress}
      style={[
        styles.day,
        isToday && { backgroundColor: tones.primary.tint },
        isSelected && { backgroundColor: tones.primary.color },
      ]}
    >
      <Text
        variant="small"
        color={textColor ?? 'secondary'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text
        variant="rowTitle"
        color={textColor}
        isTabular
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </Text>
      <View style={styles.marker}>
        {hasWarnings ? (
          <TriangleAlert
            size={11}
            strokeWidth={2.75}
            color={isSelected ? colors.onTone : tones.warning.color}
          />
        ) : (
          hasShifts && <CalendarDot color={isSelected ? colors.onTone : tones.primary.color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm, paddingTop: 0 },
  totals: {
    minHeight: 18,
    marginTop: -spacing.sm,
    marginBottom: spacing.sm,
    pointerEvents: 'none',
  },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radius.input },
  marker: { justifyContent: 'center', height: 12 },
});
