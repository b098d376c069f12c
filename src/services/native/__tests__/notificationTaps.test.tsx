import './mockNotifeeNativeModule';

import notifee, { EventType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

import { createLocalNotification } from '../notificationContent';
import { observeNotificationTaps } from '../notificationTaps';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const MESSAGE = { title: 'New shift', body: 'Friday', link: 'showday://shifts/a', userId: 'anna' };
const notifications = jest.mocked(Notifications);
const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const getInitialNotification = jest.spyOn(notifee, 'getInitialNotification');
const listener = jest.fn();

function createResponse({ date = 1, title = MESSAGE.title, body = MESSAGE.body } = {}) {
  const content = { title, body, data: { link: MESSAGE.link, userId: MESSAGE.userId } };
  return { notification: { date, request: { identifier: 'collapse-id', content } } };
}

function emitRemoteTap(response) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

function createLocalEvent(type = EventType.PRESS) {
  return { type, detail: { notification: createLocalNotification('update', 'updates', MESSAGE) } };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getLastNotificationResponse.mockReturnValue(null);
  getInitialNotification.mockResolvedValue(null);
});

describe('remote notification', () => {
  test('reports the launch tap', () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse());

    observeNotificationTaps()(listener);

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  test('reports the launch tap once when it also arrives as an event', () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse());
    observeNotificationTaps()(listener);

    emitRemoteTap(createResponse());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports taps on two pushes with the same collapse id', () => {
    observeNotificationTaps()(listener);

    emitRemoteTap(createResponse({ date: 1 }));
    emitRemoteTap(createResponse({ date: 2 }));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports a tap without title and body', () => {
    observeNotificationTaps()(listener);

    emitRemoteTap(createResponse({ title: null, body: null }));

    expect(listener).toHaveBeenCalledWith({ ...MESSAGE, title: '', body: '' });
  });
});

describe('local notification', () => {
  test('reports the launch tap', async () => {
    getInitialNotification.mockResolvedValue(createLocalEvent().detail);

    const message = await new Promise((resolve) => observeNotificationTaps()(resolve));

    expect(message).toEqual(MESSAGE);
  });

  test('reports the launch tap once when it also arrives as an event', async () => {
    const event = createLocalEvent();
    getInitialNotification.mockResolvedValue(event.detail);
    const onTap = observeNotificationTaps();
    onTap(listener);
    await new Promise((resolve) => onTap(resolve));

    await onBackgroundEvent.mock.lastCall[0](event);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports taps on two notifications with the same id', () => {
    observeNotificationTaps()(listener);

    onForegroundEvent.mock.lastCall[0](createLocalEvent());
    onForegroundEvent.mock.lastCall[0](createLocalEvent());

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('ignores a dismissal', () => {
    observeNotificationTaps()(listener);

    onForegroundEvent.mock.lastCall[0](createLocalEvent(EventType.DISMISSED));

    expect(listener).not.toHaveBeenCalled();
  });
});

test('buffers a tap until a listener is attached', async () => {
  const onTap = observeNotificationTaps();
  await onBackgroundEvent.mock.lastCall[0](createLocalEvent());

  onTap(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('does not repeat a buffered tap to a later listener', () => {
  const onTap = observeNotificationTaps();
  emitRemoteTap(createResponse());
  onTap(jest.fn())();

  onTap(listener);

  expect(listener).not.toHaveBeenCalled();
});
