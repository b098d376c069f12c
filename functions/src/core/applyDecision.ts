import { HttpsError } from 'firebase-functions/https';

import type { DocumentOf } from '../../../src/domain/collections';
import {
  assertVersion,
  encodeNewVersion,
  getSnapshots,
  hasFieldValues,
  parseRequiredSnapshot,
} from './documents';
import type { ServerContext } from './serverContext';

type DecidedCollection = 'availability' | 'leaveRequests' | 'timeEntries' | 'receipts';

interface Decision<Name extends DecidedCollection> {
  collection: Name;
  versions: { id: string; expectedUpdatedAt: number | null }[];
  fields: Partial<DocumentOf<Name>>;
  /** Returns why the decision cannot apply to `document`, or null when it can. */
  getRefusalReason?: (document: DocumentOf<Name>) => string | null;
}

/**
 * Sets `fields` on the document versions that a planner saw, on all of them or on none. A document
 * that already has those values is skipped, so a repeated call succeeds.
 */
export async function applyDecision<Name extends DecidedCollection>(
  context: ServerContext,
  { collection, versions, fields, getRefusalReason }: Decision<Name>,
): Promise<void> {
  const expectedVersions = new Map(versions.map((entry) => [entry.id, entry.expectedUpdatedAt]));

  await context.firestore.runTransaction(async (transaction) => {
    const ids = [...expectedVersions.keys()];
    for (const snapshot of await getSnapshots(context, transaction, collection, ids)) {
      const document = parseRequiredSnapshot(collection, snapshot);
      if (hasFieldValues(document, fields)) continue;

      assertVersion(document, expectedVersions.get(document.id) ?? null);
      const refusalReason = getRefusalReason?.(document);
      if (refusalReason) {
        throw new HttpsError(
          'failed-precondition',
          `Document ${snapshot.ref.path} ${refusalReason}`,
        );
      }
      transaction.update(snapshot.ref, encodeNewVersion(fields));
    }
  });
}
