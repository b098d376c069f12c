import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { WeekSwitcher } from '@/components/WeekSwitcher';
import type { PersonWeek } from '@/domain/review/personWeeks';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

interface WeekTotalsCardProps {
  weekStartDate: string;
  personWeek: PersonWeek | undefined;
  onWeekChange: (weekStartDate: string) => void;
}

export function WeekTotalsCard({ weekStartDate, personWeek, onWeekChange }: WeekTotalsCardProps) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <WeekSwitcher weekStartDate={weekStartDate} onChange={onWeekChange} />
      {personWeek && (
        <View style={styles.totals}>
          <Total label={t('review.worked')} minutes={personWeek.workedMinutes} />
          <Total label={t('review.planned')} minutes={personWeek.plannedMinutes} />
          {personWeek.contractMinutes > 0 && (
            <Total label={t('review.contract')} minutes={personWeek.contractMinutes} />
          )}
        </View>
      )}
    </Card>
  );
}

function Total({ label, minutes }: { label: string; minutes: number }) {
  const { formatDuration } = useFormatters();

  return (
    <View accessible style={styles.total}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="heading" isTabular>
        {formatDuration(minutes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
  total: { flexGrow: 1, alignItems: 'center' },
});
