import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import type { ServerContext } from '../core/serverContext';
import { claimPushTokens } from '../push/claimPushTokens';
import type { PushSender } from '../push/pushSender';
import { deliverNotifications, type NotificationContent } from './deliverNotifications';
import type { DocumentEvent } from './documentEvents';
import { listRequestNotifications } from './requestNotifications';
import { listShiftNotifications } from './shiftNotifications';

type EventHandler = (event: { id: string; data?: Omit<DocumentEvent, 'id'> }) => Promise<void>;

export function createNotificationFunctions(
  context: ServerContext,
  sender: PushSender,
): Record<string, unknown> {
  const options = { retry: true, secrets: sender.secrets ?? [] };

  function createHandler(
    listNotifications: (event: DocumentEvent) => Promise<NotificationContent[]>,
  ): EventHandler {
    return async ({ id, data }) => {
      if (data === undefined) return;
      const contents = await listNotifications({ id, before: data.before, after: data.after });
      await deliverNotifications(context, sender, id, contents);
    };
  }

  return {
    notifyShiftChange: onDocumentWritten(
      { ...options, document: 'shifts/{shiftId}' },
      createHandler((event) => listShiftNotifications(context, event)),
    ),
    notifyAvailabilityDecision: onDocumentUpdated(
      { ...options, document: 'availability/{requestId}' },
      createHandler((event) => listRequestNotifications(context, 'availability', event)),
    ),
    notifyLeaveDecision: onDocumentUpdated(
      { ...options, document: 'leaveRequests/{requestId}' },
      createHandler((event) => listRequestNotifications(context, 'leaveRequests', event)),
    ),
    claimPushTokens: onDocumentWritten(
      { retry: true, document: 'users/{userId}' },
      async ({ data }) => {
        if (data !== undefined) await claimPushTokens(context, data);
      },
    ),
  };
}
