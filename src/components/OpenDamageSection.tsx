import CircleCheck from 'lucide-react-native/icons/circle-check';

import { listSubjectReports, type DamageSubject } from '@/domain/damage/damageReports';
import { useSessionQuery } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';

import { DamageReportRow } from './DamageReportRow';
import { IconSquare } from './IconSquare';
import { ListRow } from './ListRow';
import { QueryState } from './QueryState';
import { RowCard } from './RowCard';
import { Section } from './Section';

interface OpenDamageSectionProps {
  subject: DamageSubject;
  title: string;
  emptyMessage: string;
}

/** The open reports about one item or vehicle. */
export function OpenDamageSection({ subject, title, emptyMessage }: OpenDamageSectionProps) {
  const { refresh } = useSession();
  const { documents, status } = useSessionQuery('damageReports');
  const reports = listSubjectReports(documents, subject);

  return (
    <Section title={title}>
      <QueryState isCompact status={reports.length > 0 ? 'ready' : status} onRetry={refresh}>
        <RowCard>
          {reports.map((report) => (
            <DamageReportRow key={report.id} report={report} />
          ))}
          {reports.length === 0 && (
            <ListRow
              title={emptyMessage}
              leading={<IconSquare icon={CircleCheck} tone="success" />}
            />
          )}
        </RowCard>
      </QueryState>
    </Section>
  );
}
