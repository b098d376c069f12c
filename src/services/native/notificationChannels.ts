import notifee, { AndroidImportance } from '@notifee/react-native';

import type { ChannelNames } from '../notificationServices';

/** Creates or renames Android's channels. Android drops a notification whose channel is missing. */
export function createChannels(channelNames: ChannelNames): Promise<void> {
  return notifee.createChannels(
    Object.entries(channelNames).map(([id, name]) => ({
      id,
      name,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
}
