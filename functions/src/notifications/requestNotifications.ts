import type { ServerContext } from '../core/serverContext';
import type { NotificationContent } from './deliverNotifications';
import { type DocumentEvent, parseValidSnapshot, readValidDocument } from './documentEvents';

/** Lists the notification for a write that decided a request, unless a later write undid it. */
export async function listRequestNotifications(
  context: ServerContext,
  collection: 'availability' | 'leaveRequests',
  event: DocumentEvent,
): Promise<NotificationContent[]> {
  const after = parseValidSnapshot(collection, event.after);
  if (after === null || after.status === 'pending') return [];
  if (after.status === event.before.get('status')) return [];

  const request = await readValidDocument(context, collection, after.id);
  if (request?.status !== after.status) return [];

  const [from, to] = 'date' in request ? [request.date, request.date] : [request.from, request.to];
  const payload = {
    collection,
    requestId: request.id,
    from,
    to,
    decision: after.status,
    comment: request.decisionComment,
  };
  return [{ userId: request.userId, kind: 'requestDecided', payload }];
}
