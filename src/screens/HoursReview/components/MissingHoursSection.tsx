import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { useFormatters } from '@/i18n/useFormatters';

import { DateColumn } from '../../Hours/components/DateColumn';
import { useProjectName } from '../../Hours/hooks/useProjectName';

export function MissingHoursSection({ shifts }: { shifts: readonly Shift[] }) {
  const { t } = useTranslation();
  if (shifts.length === 0) return null;

  return (
    <Section title={t('hours.shiftsWithoutHours.title')}>
      <RowCard>
        {shifts.map((shift) => (
          <MissingHoursRow key={shift.id} shift={shift} />
        ))}
      </RowCard>
    </Section>
  );
}

function MissingHoursRow({ shift }: { shift: Shift }) {
  const { formatTimeRange } = useFormatters();
  const navigation = useNavigation();

  return (
    <ListRow
      title={useProjectName(shift.projectId)}
      subtitle={[formatTimeRange(shift.start, shift.end), shift.role].filter(Boolean).join(' · ')}
      leading={<DateColumn date={toLocalDate(shift.start)} />}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}
