import { isEqual } from 'es-toolkit/predicate';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { error as logError } from 'firebase-functions/logger';

import {
  type CollectionName,
  type Fields,
  InvalidDocumentError,
} from '../../../src/domain/collections';
import type { ServerContext } from './serverContext';

/** The stored fields of one document around a write; undefined where it did not exist. */
export interface DocumentWrite {
  collection: CollectionName;
  id: string;
  before: Fields | undefined;
  after: Fields | undefined;
}

export function hasChangedField({ before, after }: DocumentWrite, fields: string[]): boolean {
  return fields.some((field) => !isEqual(before?.[field], after?.[field]));
}

/**
 * Creates a trigger that is retried when it fails. Events repeat and arrive in any order, so
 * `handler` must derive its result from the current documents.
 */
export function createTrigger(
  context: ServerContext,
  collection: CollectionName,
  handler: (context: ServerContext, write: DocumentWrite) => Promise<void>,
): unknown {
  return onDocumentWritten({ document: `${collection}/{id}`, retry: true }, async (event) => {
    const before = event.data?.before.data();
    const after = event.data?.after.data();
    try {
      await handler(context, { collection, id: event.params.id, before, after });
    } catch (error) {
      if (!(error instanceof InvalidDocumentError)) throw error;
      // A retry would fail in the same way until the document is corrected.
      logError(error);
    }
  });
}
