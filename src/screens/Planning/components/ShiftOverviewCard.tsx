import Clock from 'lucide-react-native/icons/clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import User from 'lucide-react-native/icons/user';

import { Card } from '@/components/Card';
import { MINUTE_MS, toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { usePersonName } from '@/hooks/usePersonName';
import { useFormatters } from '@/i18n/useFormatters';

import { IconLine } from './IconLine';
import { ShiftSummary } from './ShiftSummary';

interface ShiftOverviewCardProps {
  shift: Shift;
  isOwn: boolean;
  now: number;
}

export function ShiftOverviewCard({ shift, isOwn, now }: ShiftOverviewCardProps) {
  const { formatDate, formatDuration } = useFormatters();

  return (
    <Card>
      <ShiftSummary shift={shift} now={now} caption={formatDate(toLocalDate(shift.start), 'long')}>
        {!isOwn && <ColleagueLine userId={shift.userId} />}
        <IconLine icon={HardHat} text={shift.role} />
        <IconLine icon={Clock} text={formatDuration((shift.end - shift.start) / MINUTE_MS)} />
      </ShiftSummary>
    </Card>
  );
}

function ColleagueLine({ userId }: { userId: string }) {
  return <IconLine icon={User} text={usePersonName(userId)} />;
}
