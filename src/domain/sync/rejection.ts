import type { Mutation, RejectionReason, WritableDocument } from './mutation';

/** Causes for which the server would reject the same values again. */
const FINAL_CAUSES = [
  'receiptProcessed',
  'leaveDecided',
  'odometerRefused',
  'taskRefused',
] as const;

export type RejectionCause = RejectionReason | 'removed' | (typeof FINAL_CAUSES)[number];

/** Narrows a rejection's `reason` with `serverDocument`, the latest known version on the server. */
export function getRejectionCause(
  collection: Mutation['collection'],
  reason: RejectionReason,
  serverDocument: WritableDocument | null,
): RejectionCause {
  const status =
    serverDocument !== null && 'status' in serverDocument ? serverDocument.status : null;
  if (collection === 'receipts' && status === 'processed') return 'receiptProcessed';
  if (collection === 'leaveRequests' && status !== null && status !== 'pending')
    return 'leaveDecided';
  if (collection === 'odometerLogs') return 'odometerRefused';
  if (collection === 'tasks') return 'taskRefused';
  return reason === 'conflict' && serverDocument === null ? 'removed' : reason;
}

export function canApplyAgain(cause: RejectionCause): boolean {
  return !FINAL_CAUSES.some((finalCause) => finalCause === cause);
}
