import { notifeeNativeModule } from './mockNotifeeNativeModule';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from '../push';
import { describePlatform } from './platformTests';

jest.mock('../reportError');
jest.mock('../notificationTaps', () => ({ observeNotificationTaps: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-application', () => ({ getIosPushNotificationServiceEnvironmentAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const CHANNEL_NAMES = { updates: 'Updates', reminders: 'Reminders' };
const MESSAGE = { title: 'New shift', body: 'Friday', link: 'showday://shifts/a', userId: 'anna' };
const PERMISSIONS = {
  granted: { status: 'granted', canAskAgain: true },
  initial: { status: Platform.OS === 'ios' ? 'undetermined' : 'denied', canAskAgain: true },
  refused: { status: 'denied', canAskAgain: Platform.OS === 'android' },
};
let push;

function mockPromptAnswer(permission) {
  notifications.getPermissionsAsync.mockResolvedValue(PERMISSIONS.initial);
  notifications.requestPermissionsAsync.mockImplementation(async () => {
    notifications.getPermissionsAsync.mockResolvedValue(permission);
    return permission;
  });
}

function emitPush(content) {
  notifications.addNotificationReceivedListener.mock.lastCall[0]({ request: { content } });
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  mockPromptAnswer(PERMISSIONS.granted);
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
  notifications.unregisterForNotificationsAsync.mockResolvedValue();
  push = createPushService();
});

describe('permission', () => {
  test('is undetermined before the first prompt', async () => {
    expect(await push.getPermission()).toBe('undetermined');
  });

  test('is denied after a refusal', async () => {
    mockPromptAnswer(PERMISSIONS.refused);

    expect(await push.register(CHANNEL_NAMES)).toEqual({ status: 'denied' });
    expect(await push.getPermission()).toBe('denied');
  });

  test('is requested only once', async () => {
    mockPromptAnswer(PERMISSIONS.refused);

    await push.register(CHANNEL_NAMES);
    await push.register(CHANNEL_NAMES);

    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('register', () => {
  test('returns unavailable when the token request rejects', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

    expect(await push.register(CHANNEL_NAMES)).toEqual({ status: 'unavailable' });
  });

  test('returns unavailable when the token request times out', async () => {
    notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

    const registration = push.register(CHANNEL_NAMES);
    await jest.runAllTimersAsync();

    expect(await registration).toEqual({ status: 'unavailable' });
  });

  describePlatform('ios', () => {
    test.each([
      ['development', 'apns-sandbox:abc'],
      ['production', 'apns:abc'],
      [null, 'apns:abc'],
    ])('returns for APNs environment %s the token %s', async (environment, token) => {
      jest.mocked(getIosPushNotificationServiceEnvironmentAsync).mockResolvedValue(environment);

      expect(await push.register(CHANNEL_NAMES)).toEqual({ status: 'registered', token });
    });
  });

  describePlatform('android', () => {
    test('returns an FCM token', async () => {
      expect(await push.register(CHANNEL_NAMES)).toEqual({
        status: 'registered',
        token: 'fcm:abc',
      });
    });

    test('creates both channels before the prompt', async () => {
      await push.register(CHANNEL_NAMES);

      const { lastCall, invocationCallOrder } = notifeeNativeModule.createChannels.mock;
      expect(lastCall[0]).toMatchObject([
        { id: 'updates', name: 'Updates' },
        { id: 'reminders', name: 'Reminders' },
      ]);
      expect(invocationCallOrder[0]).toBeLessThan(
        notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
      );
    });
  });
});

describe('unregister', () => {
  test('invalidates the token', async () => {
    await push.unregister();

    expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  test('removes the delivered notifications also when the gateway is unreachable', async () => {
    notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

    await expect(push.unregister()).rejects.toThrow('offline');
    expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('foreground push', () => {
  test('is reported to the listener', () => {
    const listener = jest.fn();
    push.onMessage(listener);

    emitPush({
      title: MESSAGE.title,
      body: MESSAGE.body,
      data: { link: MESSAGE.link, userId: 'anna' },
    });

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  test('is ignored without a recipient', () => {
    const listener = jest.fn();
    push.onMessage(listener);

    emitPush({ title: 'Other', body: null, data: null });

    expect(listener).not.toHaveBeenCalled();
  });

  test('gets no banner from expo-notifications', async () => {
    const [handler] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
    });
  });
});

describe('display', () => {
  test('reuses the notification id, so that a message replaces the previous one', async () => {
    await push.display(MESSAGE);
    await push.display({ ...MESSAGE, title: 'Changed shift' });

    const [[first], [second]] = notifeeNativeModule.displayNotification.mock.calls;
    expect(second).toMatchObject({ id: first.id, title: 'Changed shift' });
  });

  test('escapes the text only where Notifee renders HTML', async () => {
    await push.display({ ...MESSAGE, body: 'R&B <live>' });

    expect(notifeeNativeModule.displayNotification.mock.lastCall[0].body).toBe(
      Platform.select({ ios: 'R&B <live>', android: 'R&amp;B &lt;live&gt;' }),
    );
  });
});
