import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import {
  type CollectionName,
  type DocumentOf,
  InvalidDocumentError,
} from '../../../src/domain/collections';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

/** One write to a document. Events arrive at least once and in any order. */
export interface DocumentEvent {
  id: string;
  before: DocumentSnapshot;
  after: DocumentSnapshot;
}

/** Returns null for a missing document, and logs an invalid one, which no retry would repair. */
export function parseValidSnapshot<Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): DocumentOf<Name> | null {
  try {
    return parseSnapshot(collection, snapshot);
  } catch (error) {
    if (!(error instanceof InvalidDocumentError)) throw error;
    logger.warn(error.message);
    return null;
  }
}

export async function readValidDocument<Name extends CollectionName>(
  context: ServerContext,
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | null> {
  return parseValidSnapshot(collection, await getDocumentRef(context, collection, id).get());
}
