import { useTranslation } from 'react-i18next';

import { KIND_APPEARANCES } from '@/components/availabilityAppearances';
import { CalendarDay } from '@/components/CalendarDay';
import { CalendarDot } from '@/components/CalendarDot';
import type { Availability, LeaveRequest } from '@/domain/schemas/request';
import { useTheme } from '@/theme/useTheme';

import { getDayStyles } from './dayStyles';

interface AvailabilityDayProps {
  date: string;
  today: string;
  availability: Availability | undefined;
  leave: LeaveRequest | undefined;
  hasShift: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function AvailabilityDay({
  availability,
  leave,
  hasShift,
  ...dayProps
}: AvailabilityDayProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { onTone, textSecondary } = theme.colors;
  const request = leave ? ({ kind: 'leave', status: leave.status } as const) : availability;
  const Icon = request && KIND_APPEARANCES[request.kind].icon;
  const dayStyles =
    request && getDayStyles(theme, KIND_APPEARANCES[request.kind].tone, request.status);

  const descriptions = [
    ...(leave ? [t('leave.title'), t(`availability.status.${leave.status}`)] : []),
    ...(availability
      ? [
          t(`availability.kinds.${availability.kind}`),
          t(`availability.status.${availability.status}`),
        ]
      : []),
    ...(hasShift ? [t('availability.shift')] : []),
  ];

  return (
    <CalendarDay
      {...dayProps}
      descriptions={descriptions}
      style={dayStyles?.box}
      numberStyle={dayStyles?.number}
    >
      {Icon && (
        <Icon size={12} strokeWidth={2.5} color={dayProps.isSelected ? onTone : dayStyles?.color} />
      )}
      {hasShift && <CalendarDot color={dayProps.isSelected ? onTone : textSecondary} />}
    </CalendarDay>
  );
}
