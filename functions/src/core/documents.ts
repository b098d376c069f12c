import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  type CollectionName,
  type DocumentOf,
  encodeFields,
  type Fields,
  parseDocument,
} from '../../../src/domain/collections';
import type { ServerContext } from './serverContext';

export function getDocumentRef(
  context: ServerContext,
  collection: CollectionName,
  id: string,
): DocumentReference {
  return context.firestore.collection(collection).doc(id);
}

/** Returns null when the document does not exist. */
export function parseSnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): DocumentOf<Name> | null {
  const storedFields = snapshot.data();
  return storedFields === undefined ? null : parseDocument(collection, snapshot.id, storedFields);
}

/** @throws HttpsError `not-found` when the document does not exist. */
export function parseRequiredSnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): DocumentOf<Name> {
  const document = parseSnapshot(collection, snapshot);
  if (document === null) {
    throw new HttpsError('not-found', `Document ${snapshot.ref.path} does not exist`);
  }
  return document;
}

/** Returns whether `document` already has every value in `fields`. */
export function hasFieldValues(document: Fields, fields: Fields): boolean {
  return Object.entries(fields).every(([field, value]) => isEqual(document[field], value));
}

/** Converts domain fields to the fields to store, with the server time as the new version. */
export function encodeNewVersion(fields: Fields): Fields {
  return { ...encodeFields(fields), updatedAt: FieldValue.serverTimestamp() };
}

/** @throws HttpsError `aborted` when `document` changed after the caller read it. */
export function assertVersion(
  document: { id: string; updatedAt: number | null },
  expectedUpdatedAt: number | null,
): void {
  if (document.updatedAt !== expectedUpdatedAt) {
    throw new HttpsError(
      'aborted',
      `updatedAt (${document.updatedAt}) of document ${document.id} differs from expectedUpdatedAt (${expectedUpdatedAt})`,
    );
  }
}

/** Reads the documents with `ids` in one request. A repeated id is read once. */
export async function getSnapshots(
  context: ServerContext,
  transaction: Transaction,
  collection: CollectionName,
  ids: string[],
): Promise<DocumentSnapshot[]> {
  if (ids.length === 0) return [];
  return transaction.getAll(...uniq(ids).map((id) => getDocumentRef(context, collection, id)));
}
