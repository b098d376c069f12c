import { useTranslation } from 'react-i18next';

import { calculatePlannedMinutes } from '@/domain/schedule/scheduleDays';
import type { Shift } from '@/domain/schemas/shift';
import { useFormatters } from '@/i18n/useFormatters';

/** Returns a function that gives, for example, "5 shifts · 34h". */
export function useFormatShiftTotals(): (shifts: readonly Shift[]) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  return (shifts) => {
    const countText = t('schedule.shiftCount', { count: shifts.length });
    if (shifts.length === 0) return countText;
    return `${countText} · ${formatDuration(calculatePlannedMinutes(shifts))}`;
  };
}
