import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { RowCard } from '@/components/RowCard';
import { showSuccessToast } from '@/components/toasts';
import {
  damageFormSchema,
  MIN_DESCRIPTION_LENGTH,
  type DamageFormValues,
  type DescriptionError,
} from '@/domain/damage/damageForm';
import type { DamageSubject } from '@/domain/damage/damageReports';
import { MAX_TEXT_LENGTH } from '@/domain/schemas/fields';
import type { ScreenProps } from '@/types/navigation';

import { PhotoField } from './components/PhotoField';
import { SeverityField } from './components/SeverityField';
import { SubjectRow } from './components/SubjectRow';
import { useDraftPhoto } from './hooks/useDraftPhoto';
import { useSaveReport } from './hooks/useSaveReport';

const DESCRIPTION_LIMITS = { min: MIN_DESCRIPTION_LENGTH, max: MAX_TEXT_LENGTH };

export function DamageReportFormScreen({ route }: ScreenProps<'DamageReportForm'>) {
  const subject: DamageSubject = { itemId: null, vehicleId: null, ...route.params };
  const isVehicle = subject.vehicleId !== null;
  const { t } = useTranslation();
  const draftPhoto = useDraftPhoto();
  const saveReport = useSaveReport(subject, draftPhoto.photo);
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, handleSubmit } = useForm<DamageFormValues>({
    resolver: zodResolver(damageFormSchema),
    defaultValues: { description: '', severity: 'medium' },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const descriptionError = errors.description?.message as DescriptionError | undefined;

  async function submitReport(values: DamageFormValues): Promise<void> {
    if (!(await saveReport(values))) return;
    showSuccessToast(t('damage.form.saved'));
    setIsFinished(true);
  }

  return (
    <FormScreen
      title={t(isVehicle ? 'damage.reportDefect' : 'damage.reportDamage')}
      submitLabel={t('damage.form.submit')}
      onSubmit={handleSubmit(submitReport)}
      isSubmitting={isSubmitting || draftPhoto.isProcessing}
      isDirty={isDirty || draftPhoto.photo !== null}
      isFinished={isFinished}
    >
      <RowCard>
        <SubjectRow subject={subject} />
      </RowCard>
      <PhotoField
        draft={draftPhoto}
        hint={t(isVehicle ? 'damage.photo.vehicleHint' : 'damage.photo.itemHint')}
      />
      <Card>
        <FormTextField
          control={control}
          name="description"
          variant="multiline"
          label={t('damage.form.description')}
          placeholder={t('damage.form.placeholder')}
          error={
            descriptionError && t(`damage.form.errors.${descriptionError}`, DESCRIPTION_LIMITS)
          }
        />
      </Card>
      <SeverityField control={control} />
    </FormScreen>
  );
}
