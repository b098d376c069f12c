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

export function ReportFacts({ report }: { report: DamageReport }) {
  const { userId, createdAt, resolvedAt } = report;
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const today = useToday();
  const reporterName = usePersonName(userId);

  return (
    <RowCard>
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
