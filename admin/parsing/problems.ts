import { AdminError } from '../errors';

const MAX_PROBLEM_COUNT = 50;
const MAX_QUOTED_LENGTH = 60;

/** The cause for which one value is invalid. The caller adds the row and the column. */
export class ValueError extends AdminError {
  constructor(
    message: string,
    /** Set by checks of a whole row, whose caller does not know the column. */
    readonly column?: string,
  ) {
    super(message);
  }
}

interface Problem {
  /** The row as a spreadsheet numbers it, or the 1-based index in a JSON array. */
  rowNumber: number;
  column: string;
  cause: string;
}

export class InvalidFileError extends AdminError {
  constructor(readonly problems: Problem[]) {
    const lines = problems.map(
      ({ rowNumber, column, cause }) => `Row ${rowNumber}, column ${column}: ${cause}`,
    );
    if (problems.length >= MAX_PROBLEM_COUNT) {
      lines.push(`Stopped checking after ${problems.length} problems.`);
    }
    super(['The file is invalid, so nothing was written.', ...lines].join('\n'));
  }
}

export interface NumberedRow<Row> {
  rowNumber: number;
  row: Row;
}

export function quoteValue(text: string): string {
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
  );
}

/**
 * Converts every row. `convertRow` rejects a row by throwing a ValueError, or an AggregateError of
 * them when it has several problems.
 *
 * @throws InvalidFileError with the problems of all rejected rows.
 */
export function convertRows<Input, Output>(
  rows: NumberedRow<Input>[],
  convertRow: (row: Input, rowNumber: number) => Output,
): NumberedRow<Output>[] {
  const convertedRows: NumberedRow<Output>[] = [];
  const problems: Problem[] = [];
  for (const { rowNumber, row } of rows) {
    try {
      convertedRows.push({ rowNumber, row: convertRow(row, rowNumber) });
    } catch (error) {
      const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
      for (const cause of causes) {
        if (!(cause instanceof ValueError)) throw cause;
        problems.push({ rowNumber, column: cause.column ?? '(all)', cause: cause.message });
      }
      if (problems.length >= MAX_PROBLEM_COUNT) break;
    }
  }
  if (problems.length > 0) throw new InvalidFileError(problems);
  return convertedRows;
}
