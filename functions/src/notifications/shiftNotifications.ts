import { isEqual } from 'es-toolkit/predicate';

import { type ShiftSummary, shiftSummarySchema } from '../../../src/domain/schemas/notification';
import type { Shift } from '../../../src/domain/schemas/shift';
import { getDocumentRef } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import type { NotificationContent } from './deliverNotifications';
import { type DocumentEvent, parseValidSnapshot, readValidDocument } from './documentEvents';

async function summarizeShift(context: ServerContext, shift: Shift): Promise<ShiftSummary> {
  const project = await getDocumentRef(context, 'projects', shift.projectId).get();
  const name: unknown = project.get('name');
  return shiftSummarySchema.parse({ ...shift, projectName: typeof name === 'string' ? name : '' });
}

async function listAssignmentNotifications(
  context: ServerContext,
  kind: 'shiftCreated' | 'shiftCancelled',
  shift: Shift | null,
): Promise<NotificationContent[]> {
  if (shift === null || shift.end <= context.getNow()) return [];
  const payload = { shiftId: shift.id, shift: await summarizeShift(context, shift) };
  return [{ userId: shift.userId, kind, payload }];
}

async function listChangeNotifications(
  context: ServerContext,
  before: Shift,
  after: Shift,
  current: Shift,
): Promise<NotificationContent[]> {
  if (Math.max(before.end, current.end) <= context.getNow()) return [];

  const [previous, written, shift] = await Promise.all([
    summarizeShift(context, before),
    summarizeShift(context, after),
    summarizeShift(context, current),
  ]);
  if (isEqual(previous, written) || isEqual(previous, shift)) return [];
  const payload = { shiftId: current.id, shift, previous };
  return [{ userId: current.userId, kind: 'shiftChanged', payload }];
}

/**
 * Lists the notifications for a write to a shift. The event may be older than the document,
 * so a notification states the current values, and is omitted when a later write undid its cause.
 */
export async function listShiftNotifications(
  context: ServerContext,
  event: DocumentEvent,
): Promise<NotificationContent[]> {
  const before = parseValidSnapshot('shifts', event.before);
  const after = parseValidSnapshot('shifts', event.after);
  // An invalid write is not a cancellation.
  if (after === null && event.after.exists) return [];

  const current = await readValidDocument(context, 'shifts', event.after.id);
  const assigned = current?.userId === after?.userId ? current : null;
  if (before !== null && before.userId === after?.userId) {
    return assigned === null ? [] : listChangeNotifications(context, before, after, assigned);
  }

  const unassigned = current?.userId === before?.userId ? null : before;
  return [
    ...(await listAssignmentNotifications(context, 'shiftCancelled', unassigned)),
    ...(await listAssignmentNotifications(context, 'shiftCreated', assigned)),
  ];
}
