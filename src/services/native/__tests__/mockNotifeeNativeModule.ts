import { NativeModules } from 'react-native';

/** Import this before Notifee. Notifee's own JavaScript, with its validation, then runs unchanged. */
export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  createTriggerNotification: jest.fn(async () => undefined),
  cancelTriggerNotifications: jest.fn(async () => undefined),
  getInitialNotification: jest.fn(async () => null),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;
