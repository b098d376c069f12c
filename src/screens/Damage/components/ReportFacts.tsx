import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowCard';
import type { DamageReport } from '@/domain/schemas/equipment';
import { usePersonName } from '@/hooks/usePersonName';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';

import { SubjectRow } from './SubjectRow';

export function ReportFacts({ report }: { report: DamageReport }) {
  const { itemId, vehicleId, userId, createdAt, resolvedAt } = report;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const today = useToday();
  const reporterName = usePersonName(userId);

  function openSubject(): void {
    if (itemId !== null) navigation.navigate('ItemDetail', { itemId });
    else if (vehicleId !== null) navigation.navigate('VehicleDetail', { vehicleId });
  }

  return (
    <RowCard>
      <SubjectRow subject={report} onPress={openSubject} />
      <ListRow
        title={reporterName}
        subtitle={t('damage.detail.reportedAt', { time: formatTimestamp(createdAt, today) })}
        leading={<Avatar userId={userId} name={reporterName} />}
      />
      {resolvedAt !== null && (
        <ListRow
          title={t('damage.detail.resolvedAt', { time: formatTimestamp(resolvedAt, today) })}
          leading={<IconSquare icon={Check} tone="success" />}
        />
      )}
    </RowCard>
  );
}
