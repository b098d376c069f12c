import notifee from '@notifee/react-native';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import type { ChannelNames, NotificationPermission, PushService } from '../notificationServices';
import { createChannels } from './notificationChannels';
import { createLocalNotification, parsePushMessage } from './notificationContent';
import { observeNotificationTaps } from './notificationTaps';
import { reportError } from './reportError';
import { storage } from './storage';

const PERMISSION_REQUESTED_KEY = 'push.permissionRequested';
const FOREGROUND_NOTIFICATION_ID = 'update';
// Without a network connection, iOS does not answer a token request.
const GATEWAY_TIMEOUT_MS = 15_000;

async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied') return status;
  // Android 13 reports `denied` with `canAskAgain` both before the first prompt and after a refusal.
  const wasRequested = (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

/** Shows the system prompt unless the user has answered it. Resolves with whether it is granted. */
export async function requestNotificationPermission(channelNames: ChannelNames): Promise<boolean> {
  // Android 13 shows its permission prompt only when a channel exists.
  await createChannels(channelNames);
  if ((await getPermission()) === 'undetermined') {
    await Notifications.requestPermissionsAsync();
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  }
  return (await getPermission()) === 'granted';
}

async function getGatewayName(): Promise<string> {
  if (Platform.OS === 'android') return 'fcm';
  // An App Store build has no provisioning profile, so its environment is null.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return environment === 'development' ? 'apns-sandbox' : 'apns';
}

export function createPushService(): PushService {
  // The app shows a foreground push through `display`, after it has checked the recipient.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    onTap: observeNotificationTaps(),

    async register(channelNames) {
      if (!(await requestNotificationPermission(channelNames))) return { status: 'denied' };

      try {
        const { data } = await pTimeout(Notifications.getDevicePushTokenAsync(), {
          milliseconds: GATEWAY_TIMEOUT_MS,
        });
        return { status: 'registered', token: `${await getGatewayName()}:${data}` };
      } catch (error) {
        reportError(error);
        return { status: 'unavailable' };
      }
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await pTimeout(Notifications.unregisterForNotificationsAsync(), {
        milliseconds: GATEWAY_TIMEOUT_MS,
      });
    },

    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const message = parsePushMessage(request.content);
        if (message !== null) listener(message);
      });
      return () => subscription.remove();
    },

    async display(message) {
      await notifee.displayNotification(
        createLocalNotification(FOREGROUND_NOTIFICATION_ID, 'updates', message),
      );
    },
  };
}
