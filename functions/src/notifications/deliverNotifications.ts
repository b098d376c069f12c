import { difference, uniq } from 'es-toolkit/array';
import { FieldValue } from 'firebase-admin/firestore';

import {
  MAX_NOTIFICATION_AGE_MS,
  type UserNotification,
} from '../../../src/domain/schemas/notification';
import { getDocumentRef } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { waitForAll } from '../core/waitForAll';
import type { PushMessage, PushSender } from '../push/pushSender';
import { readValidDocument } from './documentEvents';
import { createPushMessage } from './pushMessage';

type PickContent<Variant> = Variant extends UserNotification
  ? Pick<Variant, 'userId' | 'kind' | 'payload'>
  : never;

export type NotificationContent = PickContent<UserNotification>;

/** Creates the document unless an earlier attempt did, and returns the tokens that have its push. */
function storeNotification(
  context: ServerContext,
  { id, ...fields }: UserNotification,
): Promise<string[]> {
  const notificationRef = getDocumentRef(context, 'notifications', id);
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(notificationRef);
    if (!snapshot.exists) {
      const serverTime = FieldValue.serverTimestamp();
      transaction.create(notificationRef, {
        ...fields,
        createdAt: serverTime,
        updatedAt: serverTime,
      });
    }
    return snapshot.get('pushedTokens') ?? [];
  });
}

async function hasOtherUnreadNotification(
  { firestore, getNow }: ServerContext,
  { id, userId }: UserNotification,
): Promise<boolean> {
  const unread = await firestore
    .collection('notifications')
    .where('userId', '==', userId)
    .where('readAt', '==', null)
    .where('createdAt', '>=', new Date(getNow() - MAX_NOTIFICATION_AGE_MS))
    .limit(2)
    .get();
  return unread.docs.some((snapshot) => snapshot.id !== id);
}

async function pushToDevice(
  context: ServerContext,
  sender: PushSender,
  { id, userId }: UserNotification,
  token: string,
  message: PushMessage,
): Promise<void> {
  const result = await sender.send(token, message);
  if (result === 'sent') {
    const pushedTokens = FieldValue.arrayUnion(token);
    await getDocumentRef(context, 'notifications', id).update({ pushedTokens });
  } else if (result === 'invalidToken') {
    const pushTokens = FieldValue.arrayRemove(token);
    await getDocumentRef(context, 'users', userId).update({ pushTokens });
  }
}

async function deliverNotification(
  context: ServerContext,
  sender: PushSender,
  notification: UserNotification,
): Promise<void> {
  const user = await readValidDocument(context, 'users', notification.userId);
  if (!user?.active) return;

  const pushedTokens = await storeNotification(context, notification);
  const tokens = difference(uniq(user.pushTokens), pushedTokens);
  if (tokens.length === 0) return;

  const message = createPushMessage(notification, {
    locale: user.locale,
    timeZone: context.timeZone,
    hasOtherUnread: await hasOtherUnreadNotification(context, notification),
  });
  await waitForAll(
    tokens.map((token) => pushToDevice(context, sender, notification, token, message)),
  );
}

/**
 * Stores each notification once and pushes it once to each of the recipient's devices. Rejects when
 * a push failed; a call with the same `eventId` then completes the remaining work.
 */
export async function deliverNotifications(
  context: ServerContext,
  sender: PushSender,
  eventId: string,
  contents: NotificationContent[],
): Promise<void> {
  await waitForAll(
    contents.map((content) =>
      deliverNotification(context, sender, {
        ...content,
        id: `${eventId}_${content.userId}`,
        createdAt: context.getNow(),
        updatedAt: null,
        readAt: null,
        recentMutationIds: [],
      }),
    ),
  );
}
