import { uniqBy } from 'es-toolkit/array';

import type { OdometerLog } from '@/domain/schemas/equipment';
import { listVehicleLogs } from '@/domain/vehicles/odometer';
import { useMutations } from '@/hooks/useMutations';
import { useSessionQuery, type QueryStatus } from '@/hooks/useQuery';

/** Returns a vehicle's recent logs and this phone's pending ones, highest reading first. */
export function useOdometerLogs(vehicleId: string): { logs: OdometerLog[]; status: QueryStatus } {
  const { documents, status } = useSessionQuery('odometerLogs');
  // The query omits a pending log whose date is before its range.
  const pendingLogs = useMutations('pending').flatMap((mutation) =>
    mutation.collection === 'odometerLogs' && mutation.document ? [mutation.document] : [],
  );
  const logs = listVehicleLogs([...documents, ...pendingLogs], vehicleId);
  return { logs: uniqBy(logs, ({ id }) => id), status };
}
