import type { WidgetState } from '@/domain/widget/widgetState';

import type { Unsubscribe } from './systemServices';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `token` starts with its gateway: `apns:`, `apns-sandbox:` or `fcm:`. */
export type PushRegistration =
  { status: 'registered'; token: string } | { status: 'denied' } | { status: 'unavailable' };

export interface PushMessage {
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  link: string;
  /** The recipient. The app ignores a message for anyone but the signed-in user. */
  userId: string;
}

/** The names that Android shows for the app's notification channels. */
export interface ChannelNames {
  updates: string;
  reminders: string;
}

export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt when the user has not answered it yet, then gets the device token. */
  register(channelNames: ChannelNames): Promise<PushRegistration>;
  /** Invalidates the device token and removes the delivered notifications. */
  unregister(): Promise<void>;
  /** Reports each push that arrives while the app is in the foreground. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Shows `message` as a system notification, in place of the previous one. */
  display(message: PushMessage): Promise<void>;
  /** Reports each tap on a push or a reminder once, including the tap that launched the app. */
  onTap(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface Reminder extends PushMessage {
  id: string;
  triggerAt: number;
}

export interface ReminderService {
  /** Makes `reminders` the only scheduled local notifications. */
  replaceAll(reminders: Reminder[], channelNames: ChannelNames): Promise<void>;
}

export interface WidgetService {
  update(state: WidgetState): Promise<void>;
}
