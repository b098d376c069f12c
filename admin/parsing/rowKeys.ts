import { convertRows, type NumberedRow, ValueError } from './problems';
import { toLookupKey } from './textValues';

export function joinKey(...parts: string[]): string {
  return parts.map(toLookupKey).join('\n');
}

export interface RowIdentity<Row> {
  /** The columns that identify a row without an id. */
  keyColumns: string[];
  getKey(row: Row): string;
  /** Absent for a kind without an id column. */
  getId?(row: Row): string | undefined;
}

/** @throws InvalidFileError when two rows have the same id or, without ids, the same key. */
export function checkUniqueRows<Row>(
  rows: NumberedRow<Row>[],
  { keyColumns, getKey, getId }: RowIdentity<NoInfer<Row>>,
): NumberedRow<Row>[] {
  const rowNumberByIdentity = new Map<string, number>();
  return convertRows(rows, (row, rowNumber) => {
    const id = getId?.(row);
    const identity = id === undefined ? `key:${getKey(row)}` : `id:${id}`;
    const firstRowNumber = rowNumberByIdentity.get(identity);
    if (firstRowNumber === undefined) {
      rowNumberByIdentity.set(identity, rowNumber);
      return row;
    }
    if (id !== undefined) throw new ValueError(`row ${firstRowNumber} has the same id`, 'id');
    const advice = getId ? 'give both rows an id, or remove one' : 'remove one';
    throw new ValueError(
      `row ${firstRowNumber} has the same ${keyColumns.join(', ')}; ${advice}`,
      getId ? 'id' : keyColumns[0],
    );
  });
}
