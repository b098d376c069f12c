import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/domain/dates';
import type { Shift } from '@/domain/schemas/shift';
import { useProjectName } from '@/hooks/useProjectName';
import { useFormatters } from '@/i18n/useFormatters';
import { useTheme } from '@/theme/useTheme';

import { DateColumn } from './DateColumn';
import { ListRow } from './ListRow';
import { RowCard } from './RowCard';
import { Section } from './Section';
import { Text } from './Text';

interface RowProps {
  /** Whether `onShiftPress` opens the form for a time entry. */
  canAddHours?: boolean;
  onShiftPress: (shiftId: string) => void;
}

export function ShiftsWithoutHours({
  shifts,
  ...rowProps
}: RowProps & { shifts: readonly Shift[] }) {
  const { t } = useTranslation();
  if (shifts.length === 0) return null;

  return (
    <Section title={t('hours.shiftsWithoutHours.title')}>
      <RowCard>
        {shifts.map((shift) => (
          <ShiftWithoutHoursRow key={shift.id} shift={shift} {...rowProps} />
        ))}
      </RowCard>
    </Section>
  );
}

function ShiftWithoutHoursRow({
  shift,
  canAddHours = false,
  onShiftPress,
}: RowProps & { shift: Shift }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { formatTimeRange } = useFormatters();
  const projectName = useProjectName(shift.projectId);

  return (
    <ListRow
      title={projectName}
      subtitle={formatTimeRange(shift.start, shift.end)}
      leading={<DateColumn date={toLocalDate(shift.start)} />}
      trailing={canAddHours && <CirclePlus size={24} color={tones.primary.color} />}
      hasChevron={!canAddHours}
      onPress={() => onShiftPress(shift.id)}
    >
      {canAddHours && (
        <Text variant="caption" color="primary">
          {t('hours.shiftsWithoutHours.add')}
        </Text>
      )}
    </ListRow>
  );
}
