import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { assignTotal } from '@/domain/receipts/amountCorrections';
import { parseAmountText, type AmountTexts } from '@/domain/receipts/amountTexts';
import type { ReceiptAmounts } from '@/domain/receipts/vat';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

const RATES = [21, 9, null] as const;

interface AssignTotalButtonsProps {
  texts: AmountTexts;
  onAssign: (amounts: ReceiptAmounts) => void;
}

export function AssignTotalButtons({ texts, onAssign }: AssignTotalButtonsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const totalCents = parseAmountText(texts.total) ?? 0;
  const nonVatCents = parseAmountText(texts.nonVatAmount) ?? 0;

  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {RATES.map((rate) => (
        <Button
          key={rate ?? 0}
          label={rate ? t('receipts.form.allAtRate', { rate }) : t('receipts.form.noVat')}
          variant="tinted"
          size="small"
          isDisabled={totalCents === 0}
          onPress={() => onAssign(assignTotal(totalCents, nonVatCents, rate))}
          style={isLargeText ? styles.wrappingButton : styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingButton: { flexGrow: 1 },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
