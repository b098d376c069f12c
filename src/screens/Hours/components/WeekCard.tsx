import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { WeekSwitcher } from '@/components/WeekSwitcher';
import { getWeekStartDate } from '@/domain/dates';
import {
  calculateWeekTotalMinutes,
  getContractHoursPerWeek,
  MINUTES_PER_HOUR,
} from '@/domain/hours/totals';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import { useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

import { DayBars } from './DayBars';

interface WeekCardProps {
  weekStartDate: string;
  weekEntries: readonly TimeEntry[];
  today: string;
  onChangeWeek: (weekStartDate: string) => void;
}

export function WeekCard({ weekStartDate, weekEntries, today, onChangeWeek }: WeekCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const totalMinutes = calculateWeekTotalMinutes(weekEntries, weekStartDate);
  const contractMinutes = getContractHoursPerWeek(useUser(), weekStartDate) * MINUTES_PER_HOUR;
  const progress = contractMinutes > 0 ? totalMinutes / contractMinutes : null;
  const currentWeekStartDate = getWeekStartDate(today);

  return (
    <Card style={styles.card}>
      <WeekSwitcher weekStartDate={weekStartDate} onChange={onChangeWeek} style={styles.switcher} />
      <View style={styles.figures}>
        <Text variant="figure" testID="week-total">
          {formatDuration(totalMinutes)}
        </Text>
        {progress !== null && (
          <>
            <Text color="secondary" style={styles.contract}>
              {t('hours.week.ofContract', { duration: formatDuration(contractMinutes) })}
            </Text>
            <Text variant="caption" color="secondary" isTabular>
              {`${Math.round(progress * 100)}%`}
            </Text>
          </>
        )}
      </View>
      {progress !== null && (
        <ProgressBar
          label={t('hours.week.progress')}
          progress={progress}
          tone={progress >= 1 ? 'success' : 'primary'}
        />
      )}
      <DayBars weekStartDate={weekStartDate} weekEntries={weekEntries} today={today} />
      {weekStartDate !== currentWeekStartDate && (
        <Button
          label={t('hours.week.backToCurrent')}
          variant="tinted"
          size="small"
          onPress={() => onChangeWeek(currentWeekStartDate)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  switcher: { marginHorizontal: -spacing.md, marginBottom: -spacing.lg },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    marginBottom: -spacing.xs,
  },
  contract: { flexGrow: 1 },
});
