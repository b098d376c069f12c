import Clock from 'lucide-react-native/icons/clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { MINUTE_MS, toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { useDocument } from '@/hooks/useDocument';
import { useFormatters } from '@/i18n/useFormatters';

import { IconLine } from './IconLine';
import { ShiftSummary } from './ShiftSummary';

interface ShiftOverviewCardProps {
  shift: Shift;
  isOwn: boolean;
  now: number;
}

export function ShiftOverviewCard({ shift, isOwn, now }: ShiftOverviewCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const colleague = useDocument('profiles', isOwn ? null : shift.userId).document;

  return (
    <Card>
      <ShiftSummary shift={shift} now={now} caption={formatDate(toLocalDate(shift.start), 'long')}>
        {!isOwn && <IconLine icon={User} text={colleague?.name ?? t('common.unknownPerson')} />}
        <IconLine icon={HardHat} text={shift.role} />
        <IconLine icon={Clock} text={formatDuration((shift.end - shift.start) / MINUTE_MS)} />
      </ShiftSummary>
    </Card>
  );
}
