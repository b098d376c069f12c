import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

import type { PushMessage, PushService } from '../notificationServices';
import { parsePushMessage } from './notificationContent';
import { reportError } from './reportError';

/**
 * Merges the taps on remote notifications (expo-notifications) and local ones (Notifee). Both can
 * report a launch tap twice, as an event and as the initial notification. Call this at start:
 * Android delivers a background tap before any component is mounted.
 */
export function observeNotificationTaps(): PushService['onTap'] {
  const listeners = new Set<(message: PushMessage) => void>();
  const seenDeliveryIds = new Set<string>();
  const pendingTaps: PushMessage[] = [];

  function dispatchTap(deliveryId: string, message: PushMessage | null): void {
    if (message === null || seenDeliveryIds.has(deliveryId)) return;
    seenDeliveryIds.add(deliveryId);
    if (listeners.size === 0) pendingTaps.push(message);
    listeners.forEach((listener) => listener(message));
  }

  function handleRemoteTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // On iOS the identifier is the collapse id, which successive pushes share.
    const deliveryId = `${notification.request.identifier}:${notification.date}`;
    dispatchTap(deliveryId, parsePushMessage(notification.request.content));
  }

  function handleLocalTap(notification: Notification): void {
    dispatchTap(String(notification.data?.deliveryId), parsePushMessage(notification));
  }

  function handleLocalEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) handleLocalTap(detail.notification);
  }

  Notifications.addNotificationResponseReceivedListener(handleRemoteTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleRemoteTap(launchResponse);

  notifee.onForegroundEvent(handleLocalEvent);
  notifee.onBackgroundEvent(async (event) => handleLocalEvent(event));
  notifee
    .getInitialNotification()
    .then((initial) => initial && handleLocalTap(initial.notification))
    .catch(reportError);

  return (listener) => {
    listeners.add(listener);
    pendingTaps.splice(0).forEach((message) => listener(message));
    return () => {
      listeners.delete(listener);
    };
  };
}
