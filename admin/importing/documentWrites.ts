import { chunk } from 'es-toolkit/array';
import type { DocumentReference } from 'firebase-admin/firestore';

import { encodeNewVersion, getDocumentRef } from '../../functions/src/core/documents';
import type { ServerContext } from '../../functions/src/core/serverContext';
import { MAX_DOCUMENTS_PER_CALL } from '../../src/domain/api/callables';
import { type CollectionName, encodeFields, type Fields } from '../../src/domain/collections';
import type { NumberedRow } from '../parsing/problems';
import { type DocumentChange, isChanged, omitUndefined } from './documentChanges';
import type { ImportPlan } from './importPlan';

const COLLECTIONS_WITH_UPDATED_AT = new Set<CollectionName>(['items', 'tasks']);

type Change = DocumentChange<Fields & { id?: string }, Fields & { id: string }>;

/** Returns the reference of the stored document, or of a new one with the row's or a random id. */
export function getChangeRef(
  context: ServerContext,
  collection: CollectionName,
  { row, stored }: Change,
): DocumentReference {
  const id = stored?.id ?? row.id;
  return id === undefined
    ? context.firestore.collection(collection).doc()
    : getDocumentRef(context, collection, id);
}

/** Plans one call of `writeChanges` for each batch of the rows that differ from their document. */
export function planChanges<RowChange extends Change>(
  matches: NumberedRow<RowChange>[],
  writeChanges: (changes: RowChange[]) => Promise<unknown>,
): ImportPlan {
  const changes = matches.map(({ row }) => row).filter(isChanged);
  return {
    unchangedCount: matches.length - changes.length,
    batches: chunk(changes, MAX_DOCUMENTS_PER_CALL).map((batchChanges) => ({
      rowCount: batchChanges.length,
      async write() {
        await writeChanges(batchChanges);
        return batchChanges.map(({ stored }) => (stored === undefined ? 'created' : 'updated'));
      },
    })),
  };
}

/** Plans writes of the rows' own fields. `initialFields` completes a new document. */
export function planDocumentWrites(
  context: ServerContext,
  collection: CollectionName,
  matches: NumberedRow<Change>[],
  initialFields: Fields,
): ImportPlan {
  const encode = COLLECTIONS_WITH_UPDATED_AT.has(collection) ? encodeNewVersion : encodeFields;
  return planChanges(matches, (changes) => {
    const batch = context.firestore.batch();
    for (const change of changes) {
      const ref = getChangeRef(context, collection, change);
      const fields = omitUndefined(change.row);
      if (change.stored === undefined) batch.create(ref, encode({ ...initialFields, ...fields }));
      else batch.update(ref, encode(fields));
    }
    return batch.commit();
  });
}
