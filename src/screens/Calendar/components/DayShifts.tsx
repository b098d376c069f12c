import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { ShiftRow } from '@/components/ShiftRow';
import type { Shift } from '@/domain/schemas/shift';
import { useDocument } from '@/hooks/useDocument';
import { useFormatters } from '@/i18n/useFormatters';

interface DayShiftsProps {
  date: string;
  today: string;
  shifts: readonly Shift[];
}

export function DayShifts({ date, today, shifts }: DayShiftsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isPast = date < today;

  return (
    <Section
      title={formatDate(date, 'long')}
      detail={shifts.length > 0 ? t('calendar.shiftCount', { count: shifts.length }) : undefined}
    >
      <RowCard>
        {shifts.map((shift) => (
          <DayShiftRow key={shift.id} shift={shift} />
        ))}
        {shifts.length === 0 && (
          <ListRow
            title={t('calendar.noShifts')}
            subtitle={isPast ? undefined : t('calendar.setAvailability')}
            leading={<IconSquare icon={CalendarOff} tone="neutral" />}
            onPress={isPast ? undefined : () => navigation.navigate('Availability', { date })}
          />
        )}
      </RowCard>
    </Section>
  );
}

function DayShiftRow({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const project = useDocument('projects', shift.projectId).document;

  return (
    <ShiftRow
      shift={shift}
      projectName={project?.name}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
