import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';
import type { KmError } from '@/domain/vehicles/odometerForm';
import { useFormatters } from '@/i18n/useFormatters';

interface KmFieldProps<Values extends FieldValues, Output> extends Pick<
  FormTextFieldProps<Values, Output>,
  'control' | 'name' | 'label'
> {
  lastReadingKm: number;
}

export function KmField<Values extends FieldValues, Output>({
  lastReadingKm,
  ...props
}: KmFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const km = useFormatters().formatNumber(lastReadingKm);
  const error = useFormState({ control: props.control }).errors[props.name]?.message as
    KmError | undefined;

  return (
    <FormTextField
      {...props}
      variant="integer"
      size="large"
      hint={t('vehicles.lastReading', { km })}
      error={error && t(`vehicles.errors.${error}`, { km })}
    />
  );
}
