import { useNavigation } from '@react-navigation/native';

import { ShiftChangeBadge } from '@/components/ShiftChangeBadge';
import { ShiftRow } from '@/components/ShiftRow';
import type { Shift } from '@/domain/schemas/shift';
import { useDocument } from '@/hooks/useDocument';

export function PlanningRow({ shift }: { shift: Shift }) {
  const navigation = useNavigation();
  const project = useDocument('projects', shift.projectId).document;

  return (
    <ShiftRow
      shift={shift}
      projectName={project?.name}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    >
      <ShiftChangeBadge shiftId={shift.id} />
    </ShiftRow>
  );
}
