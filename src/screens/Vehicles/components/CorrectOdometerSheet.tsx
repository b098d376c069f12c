import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormSheet } from '@/components/FormSheet';
import { showSuccessToast } from '@/components/toasts';
import { usePlannerAction } from '@/components/usePlannerAction';
import type { Vehicle } from '@/domain/schemas/equipment';
import { correctionFormSchema } from '@/domain/vehicles/odometerForm';
import { useFormatters } from '@/i18n/useFormatters';

import { KmField } from './KmField';

interface CorrectOdometerSheetProps {
  vehicle: Vehicle;
  lastReadingKm: number;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function CorrectOdometerSheet({
  vehicle,
  lastReadingKm,
  onClose,
}: CorrectOdometerSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isRunning, run } = usePlannerAction('correctOdometer');
  const [unconfirmedKm, setUnconfirmedKm] = useState<number | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: { km: '' },
  });

  async function saveCorrection(km: number): Promise<void> {
    if ((await run({ vehicleId: vehicle.id, km })) !== null) return;
    showSuccessToast(t('vehicles.correction.saved'));
    onClose();
  }

  return (
    <>
      <FormSheet
        isOpen
        onClose={onClose}
        isDirty={formState.isDirty}
        title={t('vehicles.correction.title')}
        subtitle={`${vehicle.name} · ${vehicle.plate}`}
      >
        <KmField
          control={control}
          name="km"
          label={t('vehicles.correction.km')}
          lastReadingKm={lastReadingKm}
        />
        <Button
          label={t('vehicles.correction.save')}
          isLoading={isRunning}
          onPress={handleSubmit(({ km }) => setUnconfirmedKm(km))}
        />
      </FormSheet>
      {unconfirmedKm !== null && (
        <ConfirmSheet
          isOpen
          onClose={() => setUnconfirmedKm(null)}
          title={t('vehicles.correction.confirmTitle', { km: formatNumber(unconfirmedKm) })}
          message={t('vehicles.correction.confirmMessage', { km: formatNumber(unconfirmedKm) })}
          confirmLabel={t('vehicles.correction.confirm')}
          cancelLabel={t('vehicles.reading.cancel')}
          onConfirm={() => saveCorrection(unconfirmedKm)}
        />
      )}
    </>
  );
}
