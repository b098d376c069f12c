import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { convertAmountsToCents } from '@/domain/receipts/receiptAmounts';
import type { Receipt } from '@/domain/schemas/receipt';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { ReceiptStatusBadge } from './ReceiptStatusBadge';

export function ReceiptSummaryCard({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatDate, formatEuros } = useFormatters();
  const amounts = convertAmountsToCents(receipt);
  const parts = [
    ...([21, 9] as const).flatMap((rate) => [
      { label: t('receipts.fields.netAtRate', { rate }), cents: amounts[`net${rate}Cents`] },
      { label: t('receipts.fields.vatAtRate', { rate }), cents: amounts[`vat${rate}Cents`] },
    ]),
    { label: t('receipts.fields.nonVatAmount'), cents: amounts.nonVatCents },
  ].filter(({ cents }) => cents !== 0);

  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          {receipt.supplier}
        </Text>
        <Text variant="caption" color="secondary">
          {formatDate(receipt.date, 'medium')}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="figure" isTabular>
          {formatEuros(amounts.totalCents)}
        </Text>
        <ReceiptStatusBadge id={receipt.id} status={receipt.status} />
      </View>
      {parts.length > 0 && <Divider />}
      {parts.map(({ label, cents }) => (
        <View key={label} accessible style={styles.line}>
          <Text color="secondary">{label}</Text>
          <Text variant="label" isTabular>
            {formatEuros(cents)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
