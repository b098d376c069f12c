import { getDocumentRef, parseSnapshot } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { type DocumentWrite, hasChangedField } from '../core/trigger';

/** Raises a vehicle's last reading to that of a log. Only `correctOdometer` lowers it. */
export async function syncOdometer(context: ServerContext, write: DocumentWrite): Promise<void> {
  if (write.after === undefined || !hasChangedField(write, ['km', 'vehicleId'])) return;

  await context.firestore.runTransaction(async (transaction) => {
    // A planner may have corrected the log since this event.
    const logSnapshot = await transaction.get(getDocumentRef(context, 'odometerLogs', write.id));
    const log = parseSnapshot('odometerLogs', logSnapshot);
    if (log === null) return;

    const snapshot = await transaction.get(getDocumentRef(context, 'vehicles', log.vehicleId));
    const vehicle = parseSnapshot('vehicles', snapshot);
    if (vehicle !== null && log.km > vehicle.lastOdometerKm) {
      transaction.update(snapshot.ref, { lastOdometerKm: log.km });
    }
  });
}
