import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';

import { AdminError } from '../errors';
import { checkRowCount } from './inputFile';
import { InvalidFileError, type NumberedRow } from './problems';
import { normalizeText } from './textValues';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
/** The size of an Excel sheet. Empty rows do not count toward the row limit, so this bounds them. */
const MAX_ROW_NUMBER = 1_048_576;

interface CsvRecords {
  delimiter: string;
  header: NumberedRow<string[]>;
  records: NumberedRow<string[]>[];
}

/** "Start date", "start_date" and "startDate" name the same column. */
export function toColumnKey(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

/** The header is the row, and the delimiter the one, that gives the most of `columnNames`. */
function findHeader(text: string, columnNames: string[]): Omit<CsvRecords, 'records'> {
  const columnKeys = new Set(columnNames.map(toColumnKey));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW_NUMBER,
      fastMode: false,
    }).data.map((cells, index) => ({
      delimiter,
      header: { rowNumber: index + 1, row: cells.map(normalizeText) },
      matchCount: cells.filter((cell) => columnKeys.has(toColumnKey(cell))).length,
    })),
  );
  const best = maxBy(candidates, ({ matchCount }) => matchCount);
  if (best === undefined || best.matchCount === 0) {
    throw new AdminError(`The file has no header row with the columns ${columnNames.join(', ')}.`);
  }
  return best;
}

/** Returns the header and the rows below it, without empty rows and repetitions of the header. */
export function readCsvRecords(fileText: string, columnNames: string[]): CsvRecords {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, header } = findHeader(text, columnNames);
  const records: NumberedRow<string[]>[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, and so before the row limit applies.
    fastMode: false,
    step({ data, errors }) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber) return;
      // A final line break adds one empty row.
      if (rowNumber > MAX_ROW_NUMBER + 1) {
        throw new AdminError(
          `The file has more than ${MAX_ROW_NUMBER} lines. Remove the empty ones.`,
        );
      }
      if (errors.length > 0) {
        const column = header.row[data.length - 1] || String(data.length);
        const cause =
          'a quoted value in this row is not closed, or has a quote that is not doubled';
        throw new InvalidFileError([{ rowNumber, column, cause }]);
      }
      const cells = data.map(normalizeText);
      if (cells.every((cell) => cell === '')) return;
      if (header.row.every((heading, index) => heading === cells[index])) return;
      records.push({ rowNumber, row: cells });
      checkRowCount(records.length);
    },
  });
  return { delimiter, header, records };
}
