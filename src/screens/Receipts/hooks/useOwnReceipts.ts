import { unionBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import type { Receipt } from '@/domain/schemas/receipt';
import { useQuery, useSessionQuery, type QueryStatus } from '@/hooks/useQuery';
import { useSession } from '@/hooks/useSession';
import { crewQueries } from '@/sync/queries';

interface OwnReceipts {
  receipts: readonly Receipt[];
  status: QueryStatus;
  olderStatus: QueryStatus;
}

/** Returns the recent and the unprocessed receipts, and with `includesOlder` all others too. */
export function useOwnReceipts(includesOlder: boolean): OwnReceipts {
  const { userId, startDate } = useSession();
  const recent = useSessionQuery('receipts');
  const older = useQuery(includesOlder ? crewQueries.receiptsBefore(userId, startDate) : null);
  const receipts = useMemo(
    () => unionBy(recent.documents, older.documents, ({ id }) => id),
    [recent.documents, older.documents],
  );
  return { receipts, status: recent.status, olderStatus: older.status };
}
