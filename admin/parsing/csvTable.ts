import { readCsvRecords, toColumnKey } from './csvRecords';
import { isDayFirstDate } from './dateValues';
import {
  convertRows,
  InvalidFileError,
  type NumberedRow,
  quoteValue,
  ValueError,
} from './problems';
import type { FileConventions, ValueParser } from './textValues';

const EXCEL_ERROR_PATTERN =
  /^#(N\/[AB]|(REF|VERW|VALUE|WAARDE|DIV\/0|DEEL\/0)!|(NAME|NAAM)\?|#{2,})$/;

interface Column<Value> {
  isRequired: boolean;
  parseCell: ValueParser<Value>;
}

type Columns = Record<string, Column<unknown>>;

export type RowOf<TableColumns extends Columns> = {
  [Name in keyof TableColumns]: ReturnType<TableColumns[Name]['parseCell']>;
};

export function requireColumn<Value>(parseValue: ValueParser<Value>): Column<Value> {
  return {
    isRequired: true,
    parseCell(text, conventions) {
      if (text === '') throw new ValueError('a value is required');
      return parseValue(text, conventions);
    },
  };
}

/**
 * An empty cell gives `emptyValue`. A column that the file lacks gives undefined, for which an
 * import keeps the stored value.
 */
export function allowColumn<Value, Empty = undefined>(
  parseValue: ValueParser<Value>,
  emptyValue?: Empty,
): Column<Value | Empty | undefined> {
  return {
    isRequired: false,
    parseCell: (text, conventions) => (text === '' ? emptyValue : parseValue(text, conventions)),
  };
}

interface LocatedColumn {
  name: string;
  index: number;
  parseCell: ValueParser<unknown>;
}

function locateColumns(columns: Columns, header: NumberedRow<string[]>): LocatedColumn[] {
  const headingKeys = header.row.map(toColumnKey);
  const allColumns = Object.entries(columns).map(([name, column]) => ({
    ...column,
    name,
    index: headingKeys.indexOf(toColumnKey(name)),
  }));
  const presentColumns = allColumns.filter(({ index }) => index >= 0);
  const absentColumns = allColumns.filter(({ name, index }) => index < 0 && name !== 'id');
  const columnKeys = new Set(Object.keys(columns).map(toColumnKey));
  // An extra column is ignored, unless it can be a misspelling of a column that is absent.
  const rejectedHeadings = header.row.filter(
    (heading) => absentColumns.length > 0 && heading && !columnKeys.has(toColumnKey(heading)),
  );
  const absentNames = absentColumns.map(({ name }) => name).join(', ');

  const problems = [
    ...absentColumns
      .filter(({ isRequired }) => isRequired)
      .map(({ name }) => ({ column: name, cause: 'the header lacks this column' })),
    ...presentColumns
      .filter(({ name, index }) => headingKeys.lastIndexOf(toColumnKey(name)) !== index)
      .map(({ name }) => ({ column: name, cause: 'the header has this column twice' })),
    ...rejectedHeadings.map((heading) => ({
      column: quoteValue(heading),
      cause: `unknown column; remove it or rename it to one of ${absentNames}`,
    })),
  ];
  if (problems.length > 0) {
    throw new InvalidFileError(
      problems.map((problem) => ({ rowNumber: header.rowNumber, ...problem })),
    );
  }
  return presentColumns;
}

function checkCellsHaveHeadings(cells: string[], headings: string[], delimiter: string): void {
  // Columns left of the first heading hold row numbers or nothing.
  const firstIndex = headings.findIndex(Boolean);
  const index = cells.findIndex(
    (cell, cellIndex) => cellIndex > firstIndex && cell !== '' && !headings[cellIndex],
  );
  if (index < 0) return;
  throw new ValueError(
    `${quoteValue(cells[index] ?? '')} has no heading; ` +
      `put a value that contains ${quoteValue(delimiter)} between double quotes`,
    String(index + 1),
  );
}

function parseCells(
  cells: string[],
  columns: LocatedColumn[],
  conventions: FileConventions,
): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  const errors: ValueError[] = [];
  for (const { name, index, parseCell } of columns) {
    const text = cells[index] ?? '';
    try {
      if (EXCEL_ERROR_PATTERN.test(text)) throw new ValueError(`${text} is an Excel error value`);
      row[name] = parseCell(text, conventions);
    } catch (error) {
      if (!(error instanceof ValueError)) throw error;
      errors.push(new ValueError(error.message, name));
    }
  }
  if (errors.length > 0) throw new AggregateError(errors);
  return row;
}

/**
 * Parses CSV text. `finishRow` applies the rules that involve several columns.
 *
 * @throws InvalidFileError
 */
export function parseCsvTable<TableColumns extends Columns, Row>(
  text: string,
  columns: TableColumns,
  finishRow: (row: RowOf<TableColumns>) => Row,
): NumberedRow<Row>[] {
  const { delimiter, header, records } = readCsvRecords(text, Object.keys(columns));
  const locatedColumns = locateColumns(columns, header);
  const dateColumns = locatedColumns.filter(({ name }) => /date/i.test(name));
  const conventions: FileConventions = {
    hasDecimalComma: delimiter === ';',
    hasDayFirstDates:
      delimiter === ';' ||
      records.some(({ row }) => dateColumns.some(({ index }) => isDayFirstDate(row[index] ?? ''))),
  };
  return convertRows(records, (cells) => {
    checkCellsHaveHeadings(cells, header.row, delimiter);
    return finishRow(parseCells(cells, locatedColumns, conventions) as RowOf<TableColumns>);
  });
}
