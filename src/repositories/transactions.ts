import { withTimeout } from 'es-toolkit/promise';
import { doc, runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

import { parseDocument, type CollectionName, type DocumentOf } from '@/domain/collections';

import { REQUEST_TIMEOUT_MS } from './callables';

/**
 * Makes one attempt. Unlike `setDoc` and `getDoc`, a transaction bypasses the SDK's in-memory queue
 * and cache, so it either reaches the server now or fails. After a timeout the outcome is unknown.
 */
export async function runSingleTransaction<Result>(
  firestore: Firestore,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  let isAbandoned = false;

  // A read that answers after the timeout would otherwise commit values that are outdated by then.
  async function updateUnlessAbandoned(transaction: Transaction): Promise<Result> {
    const result = await update(transaction);
    if (isAbandoned) throw new Error(`The reads took longer than ${REQUEST_TIMEOUT_MS} ms`);
    return result;
  }

  try {
    return await withTimeout(
      () => runTransaction(firestore, updateUnlessAbandoned, { maxAttempts: 1 }),
      REQUEST_TIMEOUT_MS,
    );
  } finally {
    isAbandoned = true;
  }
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
