import { zip } from 'es-toolkit/array';

import { parseSnapshot } from '../../functions/src/core/documents';
import type { ServerContext } from '../../functions/src/core/serverContext';
import type { Vehicle } from '../../src/domain/schemas/equipment';
import { convertRows, type NumberedRow } from '../parsing/problems';
import { getItemKey, getVehicleKey, type ItemRow, type VehicleRow } from '../parsing/warehouseRows';
import { readDocuments } from '../storedDocuments';
import { type DocumentChange, matchDocuments } from './documentChanges';
import { getChangeRef, planChanges, planDocumentWrites } from './documentWrites';
import type { ImportPlan } from './importPlan';

export async function planItemImport(
  context: ServerContext,
  rows: NumberedRow<ItemRow>[],
): Promise<ImportPlan> {
  const items = await readDocuments(context, 'items');
  const matches = matchDocuments(rows, items, { keyColumns: ['code'], getKey: getItemKey });
  return planDocumentWrites(context, 'items', matches, { location: '' });
}

function keepHighestOdometer(row: VehicleRow, stored: Vehicle | null | undefined): VehicleRow {
  return { ...row, lastOdometerKm: Math.max(row.lastOdometerKm ?? 0, stored?.lastOdometerKm ?? 0) };
}

/** Uses a transaction, because a driver can log a reading during the import. */
function writeVehicles(
  context: ServerContext,
  changes: DocumentChange<VehicleRow, Vehicle>[],
): Promise<void> {
  const refs = changes.map((change) => getChangeRef(context, 'vehicles', change));
  return context.firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...refs);
    for (const [{ row }, snapshot] of zip(changes, snapshots)) {
      const fields = keepHighestOdometer(row, parseSnapshot('vehicles', snapshot));
      transaction.set(snapshot.ref, fields, { merge: true });
    }
  });
}

export async function planVehicleImport(
  context: ServerContext,
  rows: NumberedRow<VehicleRow>[],
): Promise<ImportPlan> {
  const vehicles = await readDocuments(context, 'vehicles');
  const matches = convertRows(
    matchDocuments(rows, vehicles, { keyColumns: ['plate'], getKey: getVehicleKey }),
    ({ row, stored }) => ({ row: keepHighestOdometer(row, stored), stored }),
  );
  return planChanges(matches, (changes) => writeVehicles(context, changes));
}
