import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { PendingBadge } from '@/components/PendingBadge';
import { QueryState } from '@/components/QueryState';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import type { OdometerLog } from '@/domain/schemas/equipment';
import { useIsPending } from '@/hooks/useMutations';
import { usePersonName } from '@/hooks/usePersonName';
import type { QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/useFormatters';

const MAX_ROW_COUNT = 10;

export function RecentReadings({ logs, status }: { logs: OdometerLog[]; status: QueryStatus }) {
  const { t } = useTranslation();
  const { refresh } = useSession();

  return (
    <Section title={t('vehicles.recentReadings')}>
      <QueryState isCompact status={logs.length > 0 ? 'ready' : status} onRetry={refresh}>
        <RowCard>
          {logs.slice(0, MAX_ROW_COUNT).map((log) => (
            <ReadingRow key={log.id} log={log} />
          ))}
          {logs.length === 0 && (
            <ListRow
              title={t('vehicles.noReadings')}
              leading={<IconSquare icon={Gauge} tone="neutral" />}
            />
          )}
        </RowCard>
      </QueryState>
    </Section>
  );
}

function ReadingRow({ log }: { log: OdometerLog }) {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDay } = useFormatters();
  const today = useToday();
  const name = usePersonName(log.userId);
  const isPending = useIsPending('odometerLogs', log.id);

  return (
    <ListRow
      title={t('vehicles.km', { km: formatNumber(log.km) })}
      subtitle={`${formatRelativeDay(log.date, today)} · ${name}`}
      leading={<Avatar userId={log.userId} name={name} />}
      detail={isPending && <PendingBadge />}
    />
  );
}
