import { useTranslation } from 'react-i18next';

import type { DamageSubject } from '@/domain/damage/damageReports';
import { useDocument } from '@/hooks/useDocument';

interface SubjectLabels {
  name: string;
  /** The item's code or the vehicle's plate. */
  identifier: string | undefined;
}

export function useSubjectLabels({ itemId, vehicleId }: DamageSubject): SubjectLabels {
  const { t } = useTranslation();
  const item = useDocument('items', itemId).document;
  const vehicle = useDocument('vehicles', vehicleId).document;

  return vehicleId === null
    ? { name: item?.name ?? t('damage.unknownItem'), identifier: item?.code }
    : { name: vehicle?.name ?? t('damage.unknownVehicle'), identifier: vehicle?.plate };
}
