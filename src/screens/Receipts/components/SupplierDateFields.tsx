import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/DateField';
import { FormTextField } from '@/components/FormTextField';
import { isImplausiblyOld } from '@/domain/receipts/receiptForm';
import { MAX_NAME_LENGTH } from '@/domain/schemas/fields';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import type { ReceiptControl } from '../receiptControl';

export function SupplierDateFields({ control, today }: { control: ReceiptControl; today: string }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field, fieldState } = useController({ control, name: 'date' });
  const date = field.value;
  // A misread year shows before the user submits.
  const futureError = date && date > today ? t('receipts.errors.dateInFuture') : undefined;

  return (
    <View style={styles.row}>
      <FormTextField
        control={control}
        name="supplier"
        label={t('receipts.fields.supplier')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        style={[styles.supplier, isLargeText && styles.fullWidth]}
      />
      <DateField
        label={t('receipts.fields.date')}
        value={date}
        onChange={field.onChange}
        maximumDate={today}
        error={fieldState.error?.message ?? futureError}
        hint={date && isImplausiblyOld(date, today) ? t('receipts.form.oldDate') : undefined}
        style={styles.date}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  supplier: { flexGrow: 20, flexBasis: 180 },
  fullWidth: { flexBasis: '100%' },
  date: { flexGrow: 1, flexBasis: 126 },
});
