import { withTimeout } from 'es-toolkit/promise';
import { doc, runTransaction, type Firestore, type Transaction } from 'firebase/firestore/lite';

import { parseDocument, type CollectionName, type DocumentOf } from '@/domain/collections';

import { REQUEST_TIMEOUT_MS } from './callables';

/** Makes one attempt, because the caller decides when to retry. After a timeout the outcome is unknown. */
export function runSingleTransaction<Result>(
  firestore: Firestore,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return withTimeout(
    () => runTransaction(firestore, update, { maxAttempts: 1 }),
    REQUEST_TIMEOUT_MS,
  );
}

export async function readDocument<Name extends CollectionName>(
  firestore: Firestore,
  transaction: Transaction,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const snapshot = await transaction.get(doc(firestore, collection, id));
  return snapshot.exists() ? parseDocument(collection, id, snapshot.data()) : null;
}
