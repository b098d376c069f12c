import type { CallableInput } from '../../../src/domain/api/callables';
import { assertVersion, getDocumentRef, parseSnapshot } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

export async function cancelShift(
  context: ServerContext,
  { id, expectedUpdatedAt }: CallableInput<'cancelShift'>,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(context, 'shifts', id));
    const shift = parseSnapshot('shifts', snapshot);
    if (shift === null) return;

    assertVersion(shift, expectedUpdatedAt);
    transaction.delete(snapshot.ref);
  });
}
