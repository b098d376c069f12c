import { projectSchema } from '../../src/domain/schemas/project';
import { allowColumn, parseCsvTable, requireColumn, type RowOf } from './csvTable';
import { parseDate } from './dateValues';
import { parseCount } from './numberValues';
import { type NumberedRow, ValueError } from './problems';
import { checkUniqueRows, joinKey } from './rowKeys';
import {
  createChoiceParser,
  parseCode,
  parseEmail,
  parseId,
  parseName,
  parseNameList,
} from './textValues';

const PROJECT_COLUMNS = {
  id: allowColumn(parseId),
  name: requireColumn(parseName),
  client: allowColumn(parseName, ''),
  startDate: requireColumn(parseDate),
  endDate: requireColumn(parseDate),
  status: allowColumn(createChoiceParser(projectSchema.shape.status.options)),
  areas: allowColumn<string[], string[]>(parseNameList, []),
};

const EQUIPMENT_COLUMNS = {
  project: requireColumn(parseName),
  code: requireColumn(parseCode),
  quantity: requireColumn(parseCount),
};

const TASK_COLUMNS = {
  id: allowColumn(parseId),
  project: requireColumn(parseName),
  title: requireColumn(parseName),
  email: allowColumn(parseEmail, null),
};

export type ProjectRow = RowOf<typeof PROJECT_COLUMNS>;
export type EquipmentRow = RowOf<typeof EQUIPMENT_COLUMNS>;
export type TaskRow = RowOf<typeof TASK_COLUMNS>;

function checkProjectDates(row: ProjectRow): ProjectRow {
  if (row.endDate < row.startDate) {
    throw new ValueError(`${row.endDate} is before startDate (${row.startDate})`, 'endDate');
  }
  return row;
}

export function parseProjectRows(text: string): NumberedRow<ProjectRow>[] {
  return checkUniqueRows(parseCsvTable(text, PROJECT_COLUMNS, checkProjectDates), {
    keyColumns: ['name'],
    getKey: ({ name }) => joinKey(name),
    getId: ({ id }) => id,
  });
}

export function parseEquipmentRows(text: string): NumberedRow<EquipmentRow>[] {
  const rows = parseCsvTable(text, EQUIPMENT_COLUMNS, (row) => row);
  return checkUniqueRows(rows, {
    keyColumns: ['code', 'project'],
    getKey: ({ project, code }) => joinKey(project, code),
  });
}

export function parseTaskRows(text: string): NumberedRow<TaskRow>[] {
  const rows = parseCsvTable(text, TASK_COLUMNS, (row) => row);
  return checkUniqueRows(rows, {
    keyColumns: ['project', 'title'],
    getKey: ({ project, title }) => joinKey(project, title),
    getId: ({ id }) => id,
  });
}
