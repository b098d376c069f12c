import { zodResolver } from '@hookform/resolvers/zod';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DateField } from '@/components/DateField';
import { FormSheet } from '@/components/FormSheet';
import { showSuccessToast } from '@/components/toasts';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { OdometerLog, Vehicle } from '@/domain/schemas/equipment';
import { requiresConfirmation } from '@/domain/vehicles/odometer';
import { createReadingFormSchema } from '@/domain/vehicles/odometerForm';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';

import { KmField } from './KmField';

type Reading = Pick<OdometerLog, 'km' | 'date'>;

interface LogOdometerSheetProps {
  vehicle: Vehicle;
  lastReadingKm: number;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function LogOdometerSheet({ vehicle, lastReadingKm, onClose }: LogOdometerSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { system } = useServices();
  const { queue, userId } = useSession();
  const runWrite = useLocalWrite();
  const today = useToday();
  const [logId] = useState(() => system.createId());
  const [unconfirmedKm, setUnconfirmedKm] = useState<number | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createReadingFormSchema(lastReadingKm)),
    defaultValues: { km: '', date: today },
  });

  async function saveReading(reading: Reading): Promise<void> {
    const log = {
      ...reading,
      id: logId,
      vehicleId: vehicle.id,
      userId,
      updatedAt: null,
      recentMutationIds: [],
    };
    if (!(await runWrite(() => queue.save('odometerLogs', log, null)))) return;
    showSuccessToast(t('vehicles.reading.saved'));
    onClose();
  }

  async function submitReading(reading: Reading): Promise<void> {
    if (requiresConfirmation(reading.km, lastReadingKm)) setUnconfirmedKm(reading.km);
    else await saveReading(reading);
  }

  return (
    <>
      <FormSheet
        isOpen
        onClose={onClose}
        isDirty={formState.isDirty}
        title={t('vehicles.reading.title')}
        subtitle={`${vehicle.name} · ${vehicle.plate}`}
      >
        <KmField
          control={control}
          name="km"
          label={t('vehicles.reading.km')}
          lastReadingKm={lastReadingKm}
        />
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateField
              label={t('vehicles.reading.date')}
              icon={CalendarDays}
              value={field.value}
              maximumDate={today}
              onChange={field.onChange}
            />
          )}
        />
        <Button
          label={t('vehicles.reading.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(submitReading)}
        />
      </FormSheet>
      {unconfirmedKm !== null && (
        <ConfirmSheet
          isOpen
          onClose={() => setUnconfirmedKm(null)}
          title={t('vehicles.reading.confirmTitle', { km: formatNumber(unconfirmedKm) })}
          message={t('vehicles.reading.confirmMessage', {
            increase: formatNumber(unconfirmedKm - lastReadingKm),
          })}
          confirmLabel={t('vehicles.reading.confirm')}
          cancelLabel={t('vehicles.reading.cancel')}
          onConfirm={handleSubmit(saveReading)}
        />
      )}
    </>
  );
}
