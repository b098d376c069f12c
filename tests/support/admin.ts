import { once } from 'es-toolkit/function';
import {
  collection as getCollection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
  type DocumentReference,
} from 'firebase/firestore/lite';

import {
  encodeFields,
  parseDocument,
  type CollectionName,
  type DocumentOf,
  type Fields,
} from '@/domain/collections';
import type { Role, User } from '@/domain/schemas/user';

import { createEmulatorAdmin } from '../../dev/emulators/emulatorAdmin';
import { TEST_EMULATORS } from '../../dev/emulators/emulatorSets';
import { createUser } from './builders';
import { registerCleanup } from './cleanup';
import { runWithEmulatorLock } from './emulatorLock';

// These helpers bypass the security rules, as the company's platform does. Triggers still run.

export const TEST_PASSWORD = 'test-password';

const getAdmin = once(() => createEmulatorAdmin(TEST_EMULATORS));

function getReference(collection: CollectionName, id: string): DocumentReference {
  return doc(getAdmin().firestore, collection, id);
}

function commitWrite(write: () => Promise<void>): Promise<void> {
  return runWithEmulatorLock(TEST_EMULATORS.projectId, 'commit', write);
}

/** Every app launch downloads these collections, so leftovers would slow down each later test. */
const COMPANY_WIDE_COLLECTIONS: CollectionName[] = [
  'callsheets',
  'damageReports',
  'items',
  'odometerLogs',
  'profiles',
  'projects',
  'tasks',
  'vehicles',
];

function registerDeletion(collection: CollectionName, documents: { id: string }[]): void {
  if (!COMPANY_WIDE_COLLECTIONS.includes(collection)) return;
  registerCleanup(() => {
    const batch = writeBatch(getAdmin().firestore);
    for (const { id } of documents) batch.delete(getReference(collection, id));
    return batch.commit();
  });
}

/** Creates an account that signs in with `TEST_PASSWORD`. */
export async function seedUser(overrides: Partial<User> = {}): Promise<User> {
  const user = createUser(overrides);
  await commitWrite(() => getAdmin().createAccount(user, TEST_PASSWORD));
  registerDeletion('profiles', [user]);
  return user;
}

export async function deactivateUser(userId: string): Promise<void> {
  await getAdmin().updateAuthAccount(userId, { disabled: true });
  await updateDocument('users', userId, { active: false });
}

export async function changeUserRole(userId: string, role: Role): Promise<void> {
  await getAdmin().updateAuthAccount(userId, { role });
  await updateDocument('users', userId, { role });
}

export async function seedDocuments<Name extends CollectionName>(
  collection: Name,
  documents: DocumentOf<Name>[],
): Promise<DocumentOf<Name>[]> {
  await commitWrite(() => getAdmin().writeDocuments(collection, documents));
  registerDeletion(collection, documents);
  return documents;
}

export async function seedDocument<Name extends CollectionName>(
  collection: Name,
  document: DocumentOf<Name>,
): Promise<DocumentOf<Name>> {
  await seedDocuments(collection, [document]);
  return document;
}

/** Writes `fields` without validation, for a document that is incomplete or invalid. */
export function seedRawDocument(
  collection: CollectionName,
  id: string,
  fields: Fields,
): Promise<void> {
  return commitWrite(() => setDoc(getReference(collection, id), encodeFields(fields)));
}

/** Changes only `changes`: `updatedAt` stays the same unless it is one of them. */
export function updateDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  changes: Partial<DocumentOf<Name>>,
): Promise<void> {
  return commitWrite(() => updateDoc(getReference(collection, id), encodeFields(changes)));
}

export function deleteDocument(collection: CollectionName, id: string): Promise<void> {
  return commitWrite(() => deleteDoc(getReference(collection, id)));
}

/** Returns the stored fields, including those that the schema does not know. */
export async function readRawDocument(
  collection: CollectionName,
  id: string,
): Promise<Fields | null> {
  return (await getDoc(getReference(collection, id))).data() ?? null;
}

export async function readDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  const fields = await readRawDocument(collection, id);
  return fields && parseDocument(collection, id, fields);
}

/** Returns the documents whose fields equal those of `filter`. */
export async function queryDocuments<Name extends CollectionName>(
  collection: Name,
  filter: Partial<DocumentOf<Name>>,
): Promise<DocumentOf<Name>[]> {
  const constraints = Object.entries(encodeFields(filter)).map(([field, value]) =>
    where(field, '==', value),
  );
  const snapshot = await getDocs(
    query(getCollection(getAdmin().firestore, collection), ...constraints),
  );
  return snapshot.docs.map((document) => parseDocument(collection, document.id, document.data()));
}
