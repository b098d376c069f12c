import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { addDays, toLocalDate } from '@/domain/dates';
import { listCollidingShifts } from '@/domain/requests/collisions';
import type { PendingRequest } from '@/domain/requests/pendingRequests';
import type { Shift } from '@/domain/schemas/shift';
import { useQuery, useSessionQuery } from '@/hooks/useQuery';
import { useFormatters } from '@/i18n/useFormatters';
import { indexDocuments } from '@/store/documentSelectors';
import { plannerQueries } from '@/sync/queries';

const MAX_LISTED_SHIFT_COUNT = 3;

export function CollidingShifts({ request }: { request: PendingRequest }) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const projectsById = indexDocuments(useSessionQuery('projects').documents);
  // A shift of the evening before can run into the first day.
  const { documents, status } = useQuery(
    plannerQueries.shiftsOfUser(request.userId, addDays(request.from, -1), request.to),
  );

  if (status === 'offline' || status === 'error') {
    return <Badge label={t('requests.shiftsUnknown')} tone="neutral" icon={CloudOff} />;
  }
  const shifts = listCollidingShifts(request, documents);
  if (shifts.length === 0) return null;

  function describeShift({ projectId, start, end }: Shift): string {
    const when = `${formatDate(toLocalDate(start), 'short')} ${formatTimeRange(start, end)}`;
    return [when, projectsById.get(projectId)?.name].filter(Boolean).join(' · ');
  }

  const lines = shifts.slice(0, MAX_LISTED_SHIFT_COUNT).map(describeShift);
  const unlistedCount = shifts.length - lines.length;
  if (unlistedCount > 0) lines.push(t('requests.moreCollisions', { count: unlistedCount }));

  return (
    <Banner
      tone="warning"
      title={t('requests.collisions', { count: shifts.length })}
      message={lines.join('\n')}
    />
  );
}
