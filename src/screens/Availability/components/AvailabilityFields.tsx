import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { FormTextField } from '@/components/FormTextField';
import { TimeField } from '@/components/TimeField';
import type {
  AvailabilityDetails,
  AvailabilityFormValues,
} from '@/domain/availability/availabilityForm';
import { MAX_TEXT_LENGTH } from '@/domain/schemas/fields';
import { spacing } from '@/theme/tokens';

import { KindOptions } from './KindOptions';

interface AvailabilityFieldsProps {
  control: Control<AvailabilityFormValues, unknown, AvailabilityDetails>;
}

export function AvailabilityFields({ control }: AvailabilityFieldsProps) {
  const { t } = useTranslation();
  const kind = useController({ control, name: 'kind', rules: { deps: 'to' } });
  const from = useController({ control, name: 'from', rules: { deps: 'to' } });
  const to = useController({ control, name: 'to' });

  return (
    <>
      <KindOptions value={kind.field.value} onChange={kind.field.onChange} />
      <FieldError message={kind.fieldState.error && t('availability.errors.kindRequired')} />
      {kind.field.value === 'partial' && (
        <View style={styles.times}>
          <TimeField
            label={t('availability.from')}
            value={from.field.value}
            onChange={from.field.onChange}
            style={styles.time}
          />
          <TimeField
            label={t('availability.to')}
            value={to.field.value}
            onChange={to.field.onChange}
            hint={to.field.value < from.field.value ? t('availability.nextDay') : undefined}
            error={to.fieldState.error && t('availability.errors.sameTimes')}
            style={styles.time}
          />
        </View>
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('availability.reason')}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.sm },
  time: { flex: 1 },
});
