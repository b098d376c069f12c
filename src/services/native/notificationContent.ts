import type { Notification as LocalNotification } from '@notifee/react-native';
import { escape } from 'es-toolkit/string';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { ChannelNames, PushMessage } from '../notificationServices';

interface NotificationContent {
  title?: string | null;
  body?: string | null;
  data?: Record<string, unknown> | null;
}

/** Returns null for a notification without the `link` and `userId` that Showday's own carry. */
export function parsePushMessage({ title, body, data }: NotificationContent): PushMessage | null {
  if (typeof data?.link !== 'string' || typeof data.userId !== 'string') return null;
  // Android omits the title and body when the user taps a push that the system displayed.
  return { title: title ?? '', body: body ?? '', link: data.link, userId: data.userId };
}

/** Notifee renders the title and body as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escape(text).replaceAll('\n', '<br>') : text;
}

export function createLocalNotification(
  id: string,
  channelId: keyof ChannelNames,
  { title, body, link, userId }: PushMessage,
): LocalNotification {
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    // `id` is reused to replace a notification, so taps are deduplicated by `deliveryId`.
    data: { link, userId, deliveryId: randomUUID() },
    android: {
      channelId,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default' },
  };
}
