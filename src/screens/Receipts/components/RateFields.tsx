import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { TextField, type TextFieldProps } from '@/components/TextField';
import {
  calculateNetText,
  calculateVatText,
  type AmountField,
  type AmountTexts,
} from '@/domain/receipts/amountTexts';
import type { VatRate } from '@/domain/receipts/vat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

interface RateFieldsProps {
  rate: VatRate;
  getFieldProps: (field: AmountField) => Partial<TextFieldProps>;
  onChange: (texts: Partial<AmountTexts>) => void;
}

/** The net and the VAT amount at `rate`, which calculate each other. */
export function RateFields({ rate, getFieldProps, onChange }: RateFieldsProps) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  const isLargeText = useIsLargeText();
  const fieldStyle = !isLargeText && styles.field;
  const netProps = getFieldProps(`net${rate}`);

  function changeAmounts(netText: string, vatText: string): void {
    onChange({ [`net${rate}`]: netText, [`vat${rate}`]: vatText });
  }

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Badge
        label={`${rate}%`}
        tone={netProps.value ? 'primary' : 'neutral'}
        style={!isLargeText && styles.rate}
      />
      <TextField
        {...netProps}
        label={t('receipts.fields.net')}
        aria-label={t('receipts.fields.netAtRate', { rate })}
        onChangeText={(text) => changeAmounts(text, calculateVatText(text, rate, languageTag))}
        style={fieldStyle}
      />
      <TextField
        {...getFieldProps(`vat${rate}`)}
        label={t('receipts.fields.vat')}
        aria-label={t('receipts.fields.vatAtRate', { rate })}
        onChangeText={(text) => changeAmounts(calculateNetText(text, rate, languageTag), text)}
        style={fieldStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  column: { gap: spacing.sm },
  rate: { justifyContent: 'center', minWidth: 46, marginTop: spacing.lg },
  field: { flex: 1 },
});
