import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { HOUR_MS, MINUTE_MS } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { useFormatters } from '@/i18n/useFormatters';

const MAX_COUNTDOWN_MS = 12 * HOUR_MS;

export function CountdownBadge({ shift, now }: { shift: Shift; now: number }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (shift.end <= now || shift.start - now > MAX_COUNTDOWN_MS) return null;

  const hasStarted = shift.start <= now;
  const duration = formatDuration(
    Math.ceil(((hasStarted ? shift.end : shift.start) - now) / MINUTE_MS),
  );

  return (
    <Badge
      icon={Timer}
      tone={hasStarted ? 'success' : 'primary'}
      label={t(hasStarted ? 'planning.endsIn' : 'planning.startsIn', { duration })}
    />
  );
}
