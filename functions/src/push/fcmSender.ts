import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';

import type { PushSender } from './pushSender';

const ANDROID_CHANNEL_ID = 'updates';

function isInvalidTokenError(error: unknown): boolean {
  if (!(error instanceof FirebaseMessagingError)) return false;
  // FCM reports a malformed token and a malformed payload with the same code.
  const isMalformedToken =
    error.code === 'messaging/invalid-argument' && error.message.includes('registration token');
  return isMalformedToken || error.code === 'messaging/registration-token-not-registered';
}

export function createFcmSender(messaging: Messaging): PushSender {
  return {
    async send(token, { title, body, data, collapseId }) {
      try {
        await messaging.send({
          token,
          notification: { title, body },
          data,
          android: {
            priority: 'high',
            notification: { channelId: ANDROID_CHANNEL_ID, tag: collapseId },
          },
        });
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) return 'invalidToken';
        throw error;
      }
    },
  };
}
