import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import type { ShiftWarning } from '@/domain/schedule/warnings';
import type { Shift } from '@/domain/schemas/shift';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { usePersonName } from '@/hooks/usePersonName';
import { useFormatters } from '@/i18n/useFormatters';

import { WarningBadges } from './WarningBadges';

// Any change in the week creates new warning lists, so the props are compared by value.
export const ScheduleRow = memo(function ScheduleRow({
  shift,
  warnings,
}: {
  shift: Shift;
  warnings?: ShiftWarning[];
}) {
  const { formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const name = usePersonName(shift.userId);
  const separator = useIsNarrowWindow() ? '\n' : ' · ';

  return (
    <ListRow
      title={name}
      subtitle={[formatTimeRange(shift.start, shift.end), shift.role]
        .filter(Boolean)
        .join(separator)}
      leading={<Avatar userId={shift.userId} name={name} />}
      onPress={() => navigation.navigate('ShiftEditor', { shiftId: shift.id })}
    >
      <WarningBadges warnings={warnings} />
    </ListRow>
  );
}, isEqual);
