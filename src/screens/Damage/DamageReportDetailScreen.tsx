import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DamageReportBadges } from '@/components/DamageReportBadges';
import { MissingDocumentScreen } from '@/components/MissingDocumentScreen';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { Text } from '@/components/Text';
import { useDocument } from '@/hooks/useDocument';
import { useIsPending } from '@/hooks/useMutations';
import { useIsOnline, useIsPlanner, useSession } from '@/hooks/useSession';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';

import { ReportFacts } from './components/ReportFacts';
import { ReportPhoto } from './components/ReportPhoto';
import { ResolveButton } from './components/ResolveButton';
import { SubjectRow } from './components/SubjectRow';

export function DamageReportDetailScreen({ route, navigation }: ScreenProps<'DamageReportDetail'>) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { refresh } = useSession();
  const isOnline = useIsOnline();
  const isPlanner = useIsPlanner();
  const isPending = useIsPending('damageReports', reportId);
  const { document: report, status } = useDocument('damageReports', reportId);

  if (report === null) {
    return <MissingDocumentScreen title={t('damage.detail.damageTitle')} status={status} />;
  }

  const { itemId, vehicleId } = report;
  const canResolve = isPlanner && !isPending && report.resolvedAt === null;

  function openSubject(): void {
    if (itemId !== null) navigation.navigate('ItemDetail', { itemId });
    else if (vehicleId !== null) navigation.navigate('VehicleDetail', { vehicleId });
  }

  return (
    <Screen
      title={t(vehicleId === null ? 'damage.detail.damageTitle' : 'damage.detail.defectTitle')}
      toolbar={!isOnline && <SyncStatusLine />}
      onRefresh={refresh}
      footer={canResolve && <ResolveButton reportId={reportId} />}
    >
      <RowCard>
        <SubjectRow subject={report} onPress={openSubject} />
        <View style={styles.description}>
          <Text selectable>{report.description}</Text>
          <DamageReportBadges report={report} />
        </View>
      </RowCard>
      {report.photoPath !== null && <ReportPhoto mediaKey={report.photoPath} />}
      <ReportFacts report={report} />
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { gap: spacing.xs, padding: spacing.lg } });
