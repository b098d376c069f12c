import Package from 'lucide-react-native/icons/package';
import Truck from 'lucide-react-native/icons/truck';

import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import type { DamageSubject } from '@/domain/damage/damageReports';

import { useSubjectLabels } from '../hooks/useSubjectLabels';

export function SubjectRow({ subject, onPress }: { subject: DamageSubject; onPress?: () => void }) {
  const { name, identifier } = useSubjectLabels(subject);

  return (
    <ListRow
      title={name}
      subtitle={identifier}
      leading={
        subject.vehicleId === null ? (
          <IconSquare icon={Package} tone="warning" />
        ) : (
          <IconSquare icon={Truck} tone="violet" />
        )
      }
      onPress={onPress}
    />
  );
}
