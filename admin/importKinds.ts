import type { ServerContext } from '../functions/src/core/serverContext';
import { type CompanyTime, createCompanyTime } from './companyTime';
import { planEquipmentImport } from './importing/importEquipment';
import {
  executeImportPlan,
  type ImportCounts,
  type ImportPlan,
  type ProgressListener,
} from './importing/importPlan';
import { planCallsheetImport, planProjectImport, planTaskImport } from './importing/importProjects';
import { planShiftImport } from './importing/importShifts';
import { planUserImport } from './importing/importUsers';
import { planItemImport, planVehicleImport } from './importing/importWarehouse';
import { parseCallsheetRows } from './parsing/callsheetRows';
import type { NumberedRow } from './parsing/problems';
import { parseEquipmentRows, parseProjectRows, parseTaskRows } from './parsing/projectRows';
import { parseShiftRows } from './parsing/shiftRows';
import { parseUserRows } from './parsing/userRows';
import { parseItemRows, parseVehicleRows } from './parsing/warehouseRows';

type RowParser<Row> = (text: string, companyTime: CompanyTime) => NumberedRow<Row>[];

interface KindDefinition {
  parseRows: RowParser<object>;
  planImport(context: ServerContext, text: string): Promise<ImportPlan>;
}

function defineKind<Row extends object>(
  parseRows: RowParser<Row>,
  planRows: (context: ServerContext, rows: NumberedRow<Row>[]) => Promise<ImportPlan>,
): KindDefinition {
  return {
    parseRows,
    planImport: (context, text) =>
      planRows(context, parseRows(text, createCompanyTime(context.timeZone))),
  };
}

/** A kind refers only to the kinds before it. */
const KINDS = {
  users: defineKind(parseUserRows, planUserImport),
  projects: defineKind(parseProjectRows, planProjectImport),
  items: defineKind(parseItemRows, planItemImport),
  vehicles: defineKind(parseVehicleRows, planVehicleImport),
  equipment: defineKind(parseEquipmentRows, planEquipmentImport),
  shifts: defineKind(parseShiftRows, planShiftImport),
  tasks: defineKind(parseTaskRows, planTaskImport),
  callsheets: defineKind(parseCallsheetRows, planCallsheetImport),
};

export type ImportKind = keyof typeof KINDS;
export const IMPORT_KINDS = Object.keys(KINDS) as ImportKind[];

/** Returns the normalized rows of a file's text. @throws AdminError */
export function parseRows(kind: ImportKind, text: string, timeZone: string): object[] {
  return KINDS[kind].parseRows(text, createCompanyTime(timeZone)).map(({ row }) => row);
}

/** Checks all rows and their references, and then writes the rows that differ. @throws AdminError */
export async function importRows(
  context: ServerContext,
  kind: ImportKind,
  text: string,
  onProgress?: ProgressListener,
): Promise<ImportCounts> {
  return executeImportPlan(await KINDS[kind].planImport(context, text), onProgress);
}
