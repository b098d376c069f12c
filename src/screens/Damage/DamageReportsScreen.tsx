import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { DamageReportRow } from '@/components/DamageReportRow';
import { EmptyState } from '@/components/EmptyState';
import { PlannerOfflineBanner } from '@/components/PlannerOfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { sortOpenReports, sortResolvedReports } from '@/domain/damage/damageReports';
import { addDays } from '@/domain/dates';
import type { DamageReport } from '@/domain/schemas/equipment';
import { useQuery, useSessionQuery } from '@/hooks/useQuery';
import { useIsOnline, useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { plannerQueries } from '@/sync/queries';

import { useSubjectLabels } from './hooks/useSubjectLabels';

const RESOLVED_DAY_COUNT = 90;

export function DamageReportsScreen() {
  const { t } = useTranslation();
  const { refresh } = useSession();
  const isOnline = useIsOnline();
  const today = useToday();
  const [filter, setFilter] = useState<'open' | 'resolved'>('open');
  const openReports = useSessionQuery('damageReports');
  const resolvedReports = useQuery(
    plannerQueries.resolvedDamageReportsSince(addDays(today, -RESOLVED_DAY_COUNT)),
  );
  const { documents, status } = filter === 'open' ? openReports : resolvedReports;

  const sections = useMemo(
    () => [
      filter === 'open'
        ? { key: filter, items: sortOpenReports(documents) }
        : {
            key: filter,
            title: t('damage.list.recentDays', { count: RESOLVED_DAY_COUNT }),
            items: sortResolvedReports(documents),
          },
    ],
    [filter, documents, t],
  );

  return (
    <Screen
      title={t('damage.list.title')}
      body="fixed"
      toolbar={
        <SegmentedControl
          label={t('damage.list.filter')}
          options={[
            {
              value: 'open',
              label: t('damage.list.openCount', { count: openReports.documents.length }),
            },
            { value: 'resolved', label: t('damage.resolved') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <CardList
        sections={sections}
        renderItem={renderReport}
        onRefresh={refresh}
        scrollResetKey={filter}
        header={status === 'ready' && !isOnline && <PlannerOfflineBanner />}
        empty={
          <QueryState status={status} onRetry={refresh}>
            <EmptyState
              icon={filter === 'open' ? CircleCheck : Wrench}
              tone={filter === 'open' ? 'success' : 'neutral'}
              title={t(`damage.list.empty.${filter}.title`)}
              message={t(`damage.list.empty.${filter}.message`, { count: RESOLVED_DAY_COUNT })}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}

function renderReport(report: DamageReport): ReactElement {
  return <CompanyReportRow report={report} />;
}

function CompanyReportRow({ report }: { report: DamageReport }) {
  return <DamageReportRow report={report} subjectName={useSubjectLabels(report).name} />;
}
