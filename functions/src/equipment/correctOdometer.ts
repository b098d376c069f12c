import type { CallableInput } from '../../../src/domain/api/callables';
import { encodeNewVersion, getDocumentRef, parseRequiredSnapshot } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

export async function correctOdometer(
  context: ServerContext,
  { vehicleId, km }: CallableInput<'correctOdometer'>,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(context, 'vehicles', vehicleId));
    const vehicle = parseRequiredSnapshot('vehicles', snapshot);
    const logs = await transaction.get(
      context.firestore.collection('odometerLogs').where('vehicleId', '==', vehicleId),
    );

    for (const log of logs.docs.filter((candidate) => candidate.get('km') > km)) {
      // A correction can itself be mistyped, so the reading as it was entered is kept.
      const originalKm: unknown = log.get('originalKm') ?? log.get('km');
      transaction.update(log.ref, encodeNewVersion({ km, originalKm }));
    }
    if (vehicle.lastOdometerKm !== km) transaction.update(snapshot.ref, { lastOdometerKm: km });
  });
}
