import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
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

interface MismatchBannerProps extends Pick<ComponentProps<typeof Banner>, 'tone' | 'action'> {
  amounts: ReceiptAmounts;
}

export function MismatchBanner({ amounts, ...bannerProps }: MismatchBannerProps) {
  const { t } = useTranslation();
  const { formatEuros } = useFormatters();
  const differenceCents = calculateDifferenceCents(amounts);

  return (
    <Banner
      {...bannerProps}
      message={t(differenceCents > 0 ? 'receipts.form.tooLow' : 'receipts.form.tooHigh', {
        difference: formatEuros(Math.abs(differenceCents)),
      })}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: spacing.xs },
  text: { flexShrink: 1, fontWeight: '600' },
});
