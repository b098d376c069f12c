import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';
import {
  formatAmountTexts,
  formatDecimal,
  parseAmountTexts,
  toggleAllSigns,
  toggleSign,
  type AmountField,
  type AmountTexts,
} from '@/domain/receipts/amountTexts';
import { hasTotalMismatch, type ReceiptAmounts } from '@/domain/receipts/vat';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { useCorrectionAction } from '../hooks/useCorrectionAction';
import type { ReceiptControl } from '../receiptControl';
import { BalancedLine, MismatchBanner } from './AmountBalance';
import { AssignTotalButtons } from './AssignTotalButtons';
import { RateFields } from './RateFields';

export function AmountFields({ control }: { control: ReceiptControl }) {
  const { t } = useTranslation();
  const { languageTag } = useFormatters();
  // The amounts are one form value, because an edit of one changes and validates the others.
  const { field, formState } = useController({ control, name: 'amounts' });
  const { value: texts, onChange } = field;
  const [isNonVatOpen, setIsNonVatOpen] = useState(false);
  if (!isNonVatOpen && texts.nonVatAmount !== '') setIsNonVatOpen(true);

  const amounts = parseAmountTexts(texts);
  const isComparable = amounts !== null && amounts.totalCents !== 0;
  const isMismatch = isComparable && hasTotalMismatch(amounts);
  const correctionAction = useCorrectionAction(texts, onChange);

  function changeTexts(changedTexts: Partial<AmountTexts>): void {
    onChange({ ...texts, ...changedTexts });
  }

  function replaceAmounts(nextAmounts: ReceiptAmounts): void {
    onChange(formatAmountTexts(nextAmounts, languageTag));
  }

  function getFieldProps(name: AmountField): Partial<TextFieldProps> {
    return {
      variant: 'decimal',
      value: texts[name],
      placeholder: formatDecimal(0, languageTag),
      error: formState.errors.amounts?.[name]?.message,
      onChangeText: (text) => changeTexts({ [name]: text }),
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps('total')}
        label={t('receipts.fields.total')}
        size="large"
        prefix="€"
        trailing={
          <SignButton
            label={t('receipts.form.toggleRefund')}
            onPress={() => changeTexts(toggleAllSigns(texts))}
          />
        }
      />
      <AssignTotalButtons texts={texts} onAssign={replaceAmounts} />
      <RateFields rate={21} getFieldProps={getFieldProps} onChange={changeTexts} />
      <RateFields rate={9} getFieldProps={getFieldProps} onChange={changeTexts} />
      {isNonVatOpen && (
        <TextField
          {...getFieldProps('nonVatAmount')}
          label={t('receipts.fields.nonVatAmount')}
          hint={t('receipts.form.nonVatHint')}
          autoFocus={texts.nonVatAmount === ''}
          trailing={
            <SignButton
              label={t('receipts.form.toggleSign')}
              onPress={() => changeTexts({ nonVatAmount: toggleSign(texts.nonVatAmount) })}
            />
          }
        />
      )}
      {isMismatch && (
        // After a refused submit, MismatchNotice has the correction.
        <MismatchBanner
          amounts={amounts}
          tone={formState.isSubmitted ? 'danger' : 'warning'}
          action={formState.isSubmitted ? undefined : correctionAction}
        />
      )}
      <View style={styles.summary}>
        {isComparable && !isMismatch && <BalancedLine totalCents={amounts.totalCents} />}
        {!isNonVatOpen && (
          <Button
            label={t('receipts.form.addNonVat')}
            variant="plain"
            size="small"
            onPress={() => setIsNonVatOpen(true)}
            style={styles.addButton}
          />
        )}
      </View>
    </>
  );
}

/** A decimal keypad has no minus key. */
function SignButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <View style={styles.signButton}>
      <IconButton icon={Diff} label={label} variant="plain" tone="primary" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  addButton: { maxWidth: '100%', marginVertical: -spacing.xs, paddingHorizontal: spacing.xs },
  signButton: { marginRight: -spacing.sm },
});
