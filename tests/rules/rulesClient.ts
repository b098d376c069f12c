import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit/function';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  type Firestore,
  getDocs,
  getFirestore,
  query,
  runTransaction,
  serverTimestamp,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';

import type { Fields } from '@/domain/collections';

import { LOOPBACK_HOST, TEST_EMULATORS } from '../../dev/emulators/emulatorSets';
import { registerCleanup } from '../support/cleanup';
import { createStoredFields } from '../support/server/storedFields';
import {
  getTokenClaims,
  setUpIsolatedDatabase,
  type TestUserId,
} from '../support/server/testDatabase';

// Firestore logs each denied request, which is the expected result of most of these tests.
setLogLevel('silent');

type Write =
  { type: 'create' | 'update'; path: string; fields?: Fields } | { type: 'delete'; path: string };

/** Reads and writes as the app does: in a transaction, with a new version on each write. */
function createClient(firestore: Firestore, userId: string | null) {
  function commitWrites(...writes: Write[]) {
    return runTransaction(firestore, async (transaction) => {
      for (const write of writes) {
        const ref = doc(firestore, write.path);
        const version = write.path.startsWith('users/')
          ? {}
          : { updatedAt: serverTimestamp(), recentMutationIds: ['mutation-1'] };
        if (write.type === 'delete') transaction.delete(ref);
        else if (write.type === 'update') transaction.update(ref, { ...version, ...write.fields });
        else
          transaction.set(
            ref,
            createStoredFields(write.path, { userId, ...version, ...write.fields }),
          );
      }
    });
  }

  return {
    commitWrites,
    createDocument: (path: string, fields?: Fields) =>
      commitWrites({ type: 'create', path, fields }),
    updateDocument: (path: string, fields?: Fields) =>
      commitWrites({ type: 'update', path, fields }),
    deleteDocument: (path: string) => commitWrites({ type: 'delete', path }),
    getDocument: (path: string) =>
      runTransaction(firestore, (transaction) => transaction.get(doc(firestore, path))),
    listDocuments: (name: string, ownerId?: string) =>
      getDocs(
        query(collection(firestore, name), ...(ownerId ? [where('userId', '==', ownerId)] : [])),
      ),
  };
}

export function setUpRulesTest(name: string) {
  const projectId = `demo-rules-${name}`;
  const { seedDocument } = setUpIsolatedDatabase(projectId);

  beforeAll(async () => {
    const rules = readFileSync('firestore.rules', 'utf8');
    const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    registerCleanup(() => environment.cleanup());
  });

  /** Returns the client of a test user, or a signed-out client for null. */
  const getClient = memoize((userId: TestUserId | null) => {
    const firestore = getFirestore(initializeApp({ projectId }, String(userId)));
    const options = userId ? { mockUserToken: { sub: userId, ...getTokenClaims(userId) } } : {};
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, TEST_EMULATORS.ports.firestore, options);
    return createClient(firestore, userId);
  });

  return { seedDocument, getClient };
}

export async function expectAllowed(operation: Promise<unknown>) {
  await expect(operation.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(operation: Promise<unknown>) {
  await expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}
