import { useTranslation } from 'react-i18next';

import { CalendarDay } from '@/components/CalendarDay';
import { CalendarDot } from '@/components/CalendarDot';
import type { Shift } from '@/domain/schemas/shift';
import { getToneForId } from '@/theme/getToneForId';
import { useTheme } from '@/theme/useTheme';

const MAX_DOT_COUNT = 3;

interface ShiftDayProps {
  date: string;
  today: string;
  shifts: readonly Shift[];
  isSelected: boolean;
  onPress: () => void;
}

export function ShiftDay({ shifts, ...dayProps }: ShiftDayProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const shiftTones = shifts
    .slice(0, MAX_DOT_COUNT)
    .map(({ projectId }) => tones[getToneForId(projectId)]);
  const [firstTone] = shiftTones;

  return (
    <CalendarDay
      {...dayProps}
      descriptions={firstTone ? [t('calendar.shiftCount', { count: shifts.length })] : []}
      style={firstTone && { backgroundColor: firstTone.tint }}
      numberStyle={firstTone && { color: firstTone.color, fontWeight: '700' }}
    >
      {shiftTones.map(({ color }, index) => (
        <CalendarDot key={index} color={dayProps.isSelected ? colors.onTone : color} />
      ))}
    </CalendarDay>
  );
}
