import { MAX_ODOMETER_KM } from '../../src/domain/vehicles/odometerForm';
import { allowColumn, parseCsvTable, requireColumn, type RowOf } from './csvTable';
import { parseCount } from './numberValues';
import { type NumberedRow, ValueError } from './problems';
import { checkUniqueRows, joinKey } from './rowKeys';
import { parseCode, parseName } from './textValues';

const ITEM_COLUMNS = {
  code: requireColumn(parseCode),
  name: requireColumn(parseName),
  stockTotal: requireColumn(parseCount),
  stockAvailable: requireColumn(parseCount),
  location: allowColumn(parseName, ''),
};

const VEHICLE_COLUMNS = {
  plate: requireColumn((text) => parseName(text).toUpperCase()),
  name: requireColumn(parseName),
  lastOdometerKm: allowColumn(parseCount),
};

export type ItemRow = RowOf<typeof ITEM_COLUMNS>;
export type VehicleRow = RowOf<typeof VEHICLE_COLUMNS>;

function checkStock(row: ItemRow): ItemRow {
  if (row.stockAvailable > row.stockTotal) {
    const cause = `${row.stockAvailable} is more than stockTotal (${row.stockTotal})`;
    throw new ValueError(cause, 'stockAvailable');
  }
  return row;
}

/** Above this limit the rules would refuse every reading, and no import lowers the value. */
function checkOdometer(row: VehicleRow): VehicleRow {
  if ((row.lastOdometerKm ?? 0) > MAX_ODOMETER_KM) {
    const cause = `${row.lastOdometerKm} is more than the highest reading (${MAX_ODOMETER_KM})`;
    throw new ValueError(cause, 'lastOdometerKm');
  }
  return row;
}

export function getItemKey({ code }: { code: string }): string {
  return joinKey(code);
}

/** VX-482-K and VX482K are the same plate. */
export function getVehicleKey({ plate }: { plate: string }): string {
  return joinKey(plate.replace(/[\s.-]/g, ''));
}

export function parseItemRows(text: string): NumberedRow<ItemRow>[] {
  const rows = parseCsvTable(text, ITEM_COLUMNS, checkStock);
  return checkUniqueRows(rows, { keyColumns: ['code'], getKey: getItemKey });
}

export function parseVehicleRows(text: string): NumberedRow<VehicleRow>[] {
  const rows = parseCsvTable(text, VEHICLE_COLUMNS, checkOdometer);
  return checkUniqueRows(rows, { keyColumns: ['plate'], getKey: getVehicleKey });
}
