import type { CallableInput } from '../../../src/domain/api/callables';
import { encodeNewVersion, getDocumentRef, parseRequiredSnapshot } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

export async function resolveDamageReport(
  context: ServerContext,
  { id }: CallableInput<'resolveDamageReport'>,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(context, 'damageReports', id));
    if (parseRequiredSnapshot('damageReports', snapshot).resolvedAt === null) {
      transaction.update(snapshot.ref, encodeNewVersion({ resolvedAt: context.getNow() }));
    }
  });
}
