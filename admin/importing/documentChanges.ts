import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';

import { hasFieldValues } from '../../functions/src/core/documents';
import type { Fields } from '../../src/domain/collections';
import { convertRows, type NumberedRow, ValueError } from '../parsing/problems';
import { checkUniqueRows, type RowIdentity } from '../parsing/rowKeys';
import { groupByKey } from '../references';

type StoredDocument = Fields & { id: string };

/** A row with its references resolved. An undefined field keeps its stored value. */
type ResolvedRow = Fields & { id?: string };

export interface DocumentChange<Row, Document> {
  row: Row;
  stored: Document | undefined;
}

export function omitUndefined<Values extends Fields>(values: Values): Values {
  return omitBy(values, isUndefined) as Values;
}

function hasRowValues(document: StoredDocument, row: ResolvedRow): boolean {
  return hasFieldValues(document, omitUndefined({ ...row, id: undefined }));
}

export function isChanged({ row, stored }: DocumentChange<ResolvedRow, StoredDocument>): boolean {
  return stored === undefined || !hasRowValues(stored, row);
}

/**
 * Pairs each row with its stored document: by id or, for a row without one, by key. A document that
 * a row names by id is not matched by key.
 *
 * @throws InvalidFileError when a row's identity is ambiguous.
 */
export function matchDocuments<
  KeyFields,
  Row extends ResolvedRow & KeyFields,
  Document extends StoredDocument & KeyFields,
>(
  rows: NumberedRow<Row>[],
  documents: Document[],
  { keyColumns, getKey }: Omit<RowIdentity<KeyFields>, 'getId'>,
): NumberedRow<DocumentChange<Row, Document>>[] {
  // Two spellings of one reference, such as a project's id and its name, only show once resolved.
  checkUniqueRows(rows, { keyColumns, getKey, getId: ({ id }) => id });

  const rowIds = new Set(rows.map(({ row }) => row.id));
  const documentById = new Map(documents.map((document) => [document.id, document]));
  const unnamedDocuments = [...documentById.values()].filter(({ id }) => !rowIds.has(id));
  const documentsByKey = groupByKey(unnamedDocuments, getKey);

  return convertRows(rows, (row) => {
    const candidates = documentsByKey.get(getKey(row)) ?? [];
    if (row.id === undefined) {
      if (candidates.length <= 1) return { row, stored: candidates[0] };
      const ids = candidates.map(({ id }) => id).join(', ');
      const cause = `the stored documents ${ids} have this row's ${keyColumns.join(', ')}`;
      throw new ValueError(`${cause}; give the row one of those ids`, 'id');
    }
    const stored = documentById.get(row.id);
    const duplicate = stored ? undefined : candidates.find((other) => hasRowValues(other, row));
    if (duplicate !== undefined) {
      throw new ValueError(`this row is already stored with the id ${duplicate.id}; use it`, 'id');
    }
    return { row, stored };
  });
}
