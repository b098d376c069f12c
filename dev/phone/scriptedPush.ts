import { requestNotificationPermission } from '@/services/native/push';
import type { PushService } from '@/services/notificationServices';

/** Takes the permission and the notifications from the phone, and the gateway from `fakePush`. */
export function createScriptedPush(nativePush: PushService, fakePush: PushService): PushService {
  return {
    ...fakePush,
    getPermission: nativePush.getPermission,
    display: nativePush.display,

    async register(channelNames) {
      const isGranted = await requestNotificationPermission(channelNames);
      return isGranted ? fakePush.register(channelNames) : { status: 'denied' };
    },

    onTap(listener) {
      const unsubscribeFunctions = [nativePush.onTap(listener), fakePush.onTap(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
