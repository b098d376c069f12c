import TrendingUp from 'lucide-react-native/icons/trending-up';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { getIsoWeekYear } from '@/domain/dates';
import { listContracts, listOvertimeWeeks, type OvertimeWeek } from '@/domain/hours/totals';
import { useSessionQuery } from '@/hooks/useQuery';
import { useSession, useUser } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/tokens';

export function OvertimeScreen() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const user = useUser();
  const { documents: entries, status } = useSessionQuery('timeEntries');
  const weeks = useMemo(() => listOvertimeWeeks(entries, listContracts(user)), [entries, user]);
  const sections = useMemo(() => {
    const items = weeks.map((week) => ({ ...week, id: week.weekStartDate }));
    return Object.entries(groupBy(items, (week) => getIsoWeekYear(week.weekStartDate)))
      .map(([year, yearItems]) => ({ key: year, title: year, items: yearItems }))
      .sort((first, second) => Number(second.key) - Number(first.key));
  }, [weeks]);
  const hasContract = user.contractHoursPerWeek > 0;

  return (
    <Screen title={t('hours.overtime.title')} body="fixed">
      <CardList
        sections={sections}
        renderItem={renderWeek}
        onRefresh={refresh}
        header={weeks.length > 0 && <OvertimeTotal weeks={weeks} />}
        empty={
          <QueryState status={status} onRetry={refresh}>
            <EmptyState
              icon={TrendingUp}
              tone="success"
              title={t('hours.overtime.emptyTitle')}
              message={t(`hours.overtime.${hasContract ? 'emptyMessage' : 'noContractMessage'}`)}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}

function renderWeek(week: OvertimeWeek): ReactNode {
  return <OvertimeWeekRow week={week} />;
}

function OvertimeTotal({ weeks }: { weeks: readonly OvertimeWeek[] }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  return (
    <Card>
      <View style={styles.total}>
        <IconSquare icon={TrendingUp} tone="success" />
        <View style={styles.texts}>
          <Text variant="caption" color="secondary">
            {t('hours.overtime.balance')}
          </Text>
          <Text variant="figure">
            {formatDuration(sumBy(weeks, (week) => week.overtimeMinutes))}
          </Text>
        </View>
      </View>
      <Text color="secondary">{t('hours.overtime.explanation')}</Text>
    </Card>
  );
}

function OvertimeWeekRow({ week }: { week: OvertimeWeek }) {
  const { t } = useTranslation();
  const { formatDuration, formatWeek } = useFormatters();

  return (
    <ListRow
      accessible
      title={formatWeek(week.weekStartDate)}
      subtitle={t('hours.overtime.weekDetail', {
        total: formatDuration(week.totalMinutes),
        contract: formatDuration(week.contractMinutes),
      })}
      detail={
        <Text variant="rowTitle" color="success" isTabular>
          {`+${formatDuration(week.overtimeMinutes)}`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
