import { chunk } from 'es-toolkit/array';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';

import {
  DOCUMENT_SCHEMAS,
  encodeFields,
  type CollectionName,
  type DocumentOf,
} from '@/domain/collections';
import { profileSchema, type User } from '@/domain/schemas/user';

import { LOOPBACK_HOST, type EmulatorSet } from './emulatorSets';

/** The emulators give this bearer token the rights of the Admin SDK. */
const ADMIN_TOKEN = 'owner';
const MAX_BATCH_SIZE = 500;

/** Privileged access over REST, which loads much faster under Jest than the Admin SDK. */
export interface EmulatorAdmin {
  firestore: Firestore;
  /** Creates the Auth account, the role claim, and the `users` and `profiles` documents. */
  createAccount(user: User, password: string): Promise<void>;
  updateAuthAccount(userId: string, changes: { role?: string; disabled?: boolean }): Promise<void>;
  /** Validates each document against its schema, then creates or replaces it. */
  writeDocuments<Name extends CollectionName>(
    collection: Name,
    documents: DocumentOf<Name>[],
  ): Promise<void>;
}

export async function requestEmulator(
  method: 'POST' | 'PUT' | 'DELETE',
  port: number,
  path: string,
  body?: object,
): Promise<void> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}${path}`, {
    method,
    headers: { authorization: `Bearer ${ADMIN_TOKEN}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${responseText}`);
}

export function createEmulatorAdmin({ projectId, ports }: EmulatorSet): EmulatorAdmin {
  const firestore = getFirestore(initializeApp({ projectId }, `admin-${projectId}`));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore, {
    mockUserToken: ADMIN_TOKEN,
  });
  const accountsPath = `/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts`;

  const admin: EmulatorAdmin = {
    firestore,

    async createAccount(user, password) {
      const account = { localId: user.id, email: user.email, displayName: user.name, password };
      await requestEmulator('POST', ports.auth, accountsPath, account);
      await admin.updateAuthAccount(user.id, { role: user.role, disabled: !user.active });
      await admin.writeDocuments('profiles', [profileSchema.parse(user)]);
      await admin.writeDocuments('users', [user]);
    },

    updateAuthAccount: (userId, { role, disabled }) =>
      requestEmulator('POST', ports.auth, `${accountsPath}:update`, {
        localId: userId,
        customAttributes: role && JSON.stringify({ role }),
        disableUser: disabled,
      }),

    async writeDocuments(collection, documents) {
      for (const batchDocuments of chunk(documents, MAX_BATCH_SIZE)) {
        const batch = writeBatch(firestore);
        for (const document of batchDocuments) {
          DOCUMENT_SCHEMAS[collection].parse(document);
          batch.set(doc(firestore, collection, document.id), encodeFields(document));
        }
        await batch.commit();
      }
    },
  };
  return admin;
}
