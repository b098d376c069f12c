import { type ApnsClient, ApnsError, Errors, Notification } from 'apns2';

import type { PushSender } from './pushSender';

const HTTP_GONE = 410;

function isInvalidTokenError(error: unknown): boolean {
  return (
    error instanceof ApnsError &&
    (error.statusCode === HTTP_GONE || error.reason === Errors.badDeviceToken)
  );
}

export function createApnsSender(client: ApnsClient): PushSender {
  return {
    async send(deviceToken, { title, body, data, collapseId }) {
      const notification = new Notification(deviceToken, {
        alert: { title, body },
        sound: 'default',
        collapseId,
        // expo-notifications exposes only the payload's `body` key as the notification's data.
        data: { body: data },
      });
      try {
        await client.send(notification);
        return 'sent';
      } catch (error) {
        if (isInvalidTokenError(error)) return 'invalidToken';
        throw error;
      }
    },
  };
}
