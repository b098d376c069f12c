import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DamageReportBadges } from '@/components/DamageReportBadges';
import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDocument } from '@/hooks/useDocument';
import { useIsPending } from '@/hooks/useMutations';
import { useIsPlanner, useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

import { ReportFacts } from './components/ReportFacts';
import { ReportPhoto } from './components/ReportPhoto';
import { ResolveButton } from './components/ResolveButton';

export function DamageReportDetailScreen({ route }: ScreenProps<'DamageReportDetail'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { refresh } = useSession();
  const isPlanner = useIsPlanner();
  const isPending = useIsPending('damageReports', reportId);
  const { document: report, status } = useDocument('damageReports', reportId);

  if (report === null) {
    return <MissingDocumentScreen title={t('damage.detail.damageTitle')} status={status} />;
  }

  const canResolve = isPlanner && !isPending && report.resolvedAt === null;

  return (
    <Screen
      title={t(
        report.vehicleId === null ? 'damage.detail.damageTitle' : 'damage.detail.defectTitle',
      )}
      onRefresh={refresh}
      footer={canResolve && <ResolveButton reportId={reportId} />}
    >
      {report.photoPath !== null && <ReportPhoto mediaKey={report.photoPath} />}
      <Card>
        <DamageReportBadges report={report} />
        <Text selectable>{report.description}</Text>
      </Card>
      <ReportFacts report={report} />
    </Screen>
  );
}
