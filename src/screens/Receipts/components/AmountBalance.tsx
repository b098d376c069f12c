import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { findAmountCorrection } from '@/domain/receipts/amountCorrections';
import { calculateDifferenceCents, type ReceiptAmounts } from '@/domain/receipts/vat';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function BalancedLine({ totalCents }: { totalCents: number }) {
  const { t } = useTranslation();
  const { formatEuros } = useFormatters();
  const { tones } = useTheme();

  return (
    <View style={styles.line}>
      <CircleCheck size={16} color={tones.success.color} />
      <Text variant="caption" color="success" isTabular style={styles.text}>
        {t('receipts.form.addsUp', { amount: formatEuros(totalCents) })}
      </Text>
    </View>
  );
}

interface MismatchBannerProps {
  amounts: ReceiptAmounts;
  tone: 'warning' | 'danger';
  onCorrect: (amounts: ReceiptAmounts) => void;
}

export function MismatchBanner({ amounts, tone, onCorrect }: MismatchBannerProps) {
  const { t } = useTranslation();
  const { formatEuros } = useFormatters();
  const differenceCents = calculateDifferenceCents(amounts);
  const correction = findAmountCorrection(amounts);
  const action = correction && {
    label: t(`receipts.form.correction.${correction.kind}`, {
      rate: correction.rate,
      amount: formatEuros(correction.amounts[`net${correction.rate}Cents`]),
    }),
    onPress: () => onCorrect(correction.amounts),
  };

  return (
    <Banner
      tone={tone}
      message={t(differenceCents > 0 ? 'receipts.form.tooLow' : 'receipts.form.tooHigh', {
        difference: formatEuros(Math.abs(differenceCents)),
      })}
      action={action ?? undefined}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.xs },
  text: { flexShrink: 1, fontWeight: '600' },
});
