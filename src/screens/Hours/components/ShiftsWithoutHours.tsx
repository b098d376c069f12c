import { useNavigation } from '@react-navigation/native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { useFormatters } from '@/i18n/useFormatters';
import { useTheme } from '@/theme/useTheme';

import { useProjectName } from '../hooks/useProjectName';
import { DateColumn } from './DateColumn';

export function ShiftsWithoutHours({ shifts }: { shifts: readonly Shift[] }) {
  const { t } = useTranslation();
  if (shifts.length === 0) return null;

  return (
    <Section title={t('hours.shiftsWithoutHours.title')}>
      <RowCard>
        {shifts.map((shift) => (
          <AddHoursRow key={shift.id} shift={shift} />
        ))}
      </RowCard>
    </Section>
  );
}

function AddHoursRow({ shift }: { shift: Shift }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const projectName = useProjectName(shift.projectId);

  return (
    <ListRow
      title={projectName}
      subtitle={formatTimeRange(shift.start, shift.end)}
      leading={<DateColumn date={toLocalDate(shift.start)} />}
      trailing={<CirclePlus size={24} color={tones.primary.color} />}
      hasChevron={false}
      onPress={() => navigation.navigate('TimeEntryForm', { shiftId: shift.id })}
    >
      <Text variant="caption" color="primary">
        {t('hours.shiftsWithoutHours.add')}
      </Text>
    </ListRow>
  );
}
