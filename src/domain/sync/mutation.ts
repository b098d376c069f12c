import { z } from 'zod';

import { DOCUMENT_SCHEMAS, type DocumentOf } from '../collections';

export type WritableCollection =
  | 'timeEntries'
  | 'availability'
  | 'leaveRequests'
  | 'tasks'
  | 'receipts'
  | 'damageReports'
  | 'odometerLogs'
  | 'notifications';

export type WritableDocument = DocumentOf<WritableCollection>;

/**
 * - `conflict`: the document changed on the server since the user saw it.
 * - `timerRunning`: another device started a timer first.
 * - `refused`: the rules or a function refused the write.
 */
const rejectionReasonSchema = z.enum(['conflict', 'timerRunning', 'refused']);

function createMutationSchema<Name extends WritableCollection>(collection: Name) {
  const versionSchema = DOCUMENT_SCHEMAS[collection].nullable();
  return z.object({
    id: z.string(),
    sequence: z.number(),
    createdAt: z.number(),
    collection: z.literal(collection),
    documentId: z.string(),
    /** The document after the user's latest edit; null deletes it. */
    document: versionSchema,
    /** The version that the user started from (null for none), then each earlier unconfirmed edit. */
    expectedVersions: z.array(versionSchema),
    state: z.discriminatedUnion('status', [
      z.object({ status: z.literal('pending') }),
      // Committed, and still shown on top of the cache until a snapshot contains it. `sentAt` is a
      // `performance.now()`, which the user cannot set back, or 0 in an earlier process.
      z.object({ status: z.literal('sent'), sentAt: z.number() }),
      z.object({
        status: z.literal('rejected'),
        reason: rejectionReasonSchema,
        /** The version that won a conflict. */
        serverDocument: versionSchema,
      }),
    ]),
  });
}

export const mutationSchema = z.discriminatedUnion('collection', [
  createMutationSchema('timeEntries'),
  createMutationSchema('availability'),
  createMutationSchema('leaveRequests'),
  createMutationSchema('tasks'),
  createMutationSchema('receipts'),
  createMutationSchema('damageReports'),
  createMutationSchema('odometerLogs'),
  createMutationSchema('notifications'),
]);

/**
 * All of a user's unconfirmed edits to one document. A later edit joins the same mutation, so
 * consecutive edits never conflict, and an unsent clock-in and its clock-out go as one entry.
 */
export type Mutation = z.infer<typeof mutationSchema>;
export type MutationState = Mutation['state'];
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export function isMutationOf(mutation: Mutation, collection: string, documentId: string): boolean {
  return mutation.collection === collection && mutation.documentId === documentId;
}

/** Returns the key of the file that must be on the server before the document is written. */
export function getMediaKey(mutation: Mutation): string | null {
  if (mutation.collection === 'receipts') return mutation.document?.pdfPath ?? null;
  if (mutation.collection === 'damageReports') return mutation.document?.photoPath ?? null;
  return null;
}

/** Read marks go through the queue too, but the user does not think of them as changes. */
export function isUserChange(mutation: Mutation): boolean {
  return mutation.collection !== 'notifications';
}
