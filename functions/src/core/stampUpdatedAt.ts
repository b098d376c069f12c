import { isEqual } from 'es-toolkit/predicate';

import { encodeNewVersion, getDocumentRef } from './documents';
import type { ServerContext } from './serverContext';
import { type DocumentWrite, hasChangedField } from './trigger';

/** Sets `updatedAt` after a write that did not set it, so that delta queries find the change. */
export async function stampUpdatedAt(context: ServerContext, write: DocumentWrite): Promise<void> {
  const { collection, id, after } = write;
  if (after === undefined) return;
  if (after.updatedAt && hasChangedField(write, ['updatedAt'])) return;

  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(context, collection, id));
    if (snapshot.exists && isEqual(snapshot.get('updatedAt'), after.updatedAt)) {
      transaction.update(snapshot.ref, encodeNewVersion({}));
    }
  });
}
