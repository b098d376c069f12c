import '@/services/native/__tests__/mockNotifeeNativeModule';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppRegistry, Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-mlkit-ocr', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  dismissAllNotificationsAsync: async () => undefined,
  unregisterForNotificationsAsync: async () => undefined,
}));
// Jest cannot run a dynamic import.
jest.mock('@/services/native/lazyModules', () => ({
  importIosWidget: async () => jest.requireActual('@/widgets/iosWidget'),
}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ getTimeline: async () => [], updateTimeline: jest.fn() }),
}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: async () => undefined,
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

beforeAll(() => {
  // A signed-out launch sends no request, so these values reach no server.
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry',
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  });
  jest.requireActual('../../../index');
});

test('mounts the app with the native services and shows the sign-in screen', async () => {
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('registers the widget task at start on Android only', () => {
  const taskNames = registerHeadlessTask.mock.calls.map(([name]) => name);

  expect(taskNames.includes('RNWidgetBackgroundTask')).toBe(Platform.OS === 'android');
});
