import { useTranslation } from 'react-i18next';

import { selectShiftsInRange } from '@/domain/availability/plannedShifts';
import type { DateRange } from '@/domain/availability/selection';
import { toLocalDate } from '@/domain/dates';
import { useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';

import { Banner } from './Banner';

const NO_BREAK_SPACE = '\u00a0';

/** Warns when the user has a shift in `range`. */
export function PlannedShiftsBanner({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const shifts = selectShiftsInRange(useSessionQuery('shifts').documents, range);
  const [firstShift] = shifts;
  if (firstShift === undefined) return null;

  const message = t('availability.plannedShifts', {
    count: shifts.length,
    date: formatDate(toLocalDate(firstShift.start)).replaceAll(' ', NO_BREAK_SPACE),
    times: formatTimeRange(firstShift.start, firstShift.end).replaceAll(' ', NO_BREAK_SPACE),
  });
  return <Banner tone="warning" message={message} />;
}
