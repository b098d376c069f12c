import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Text } from '@/components/Text';
import { sumTotalCents } from '@/domain/receipts/receiptLists';
import type { Receipt } from '@/domain/schemas/receipt';
import { useFormatters } from '@/i18n/useFormatters';
import type { ToneName } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

interface TotalCardProps {
  label: string;
  icon: LucideIcon;
  tone: ToneName;
  receipts: readonly Receipt[];
}

/** Shows the sum and the number of `receipts`, and nothing when there are none. */
export function TotalCard({ label, icon, tone, receipts }: TotalCardProps) {
  const { t } = useTranslation();
  const { formatEuros } = useFormatters();
  if (receipts.length === 0) return null;

  return (
    <Card accessible style={styles.card}>
      <IconSquare icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <View style={styles.figures}>
          <Text variant="figure" isTabular>
            {formatEuros(sumTotalCents(receipts))}
          </Text>
          <Badge label={t('receipts.count', { count: receipts.length })} tone="neutral" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
