import { waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { reportError } from '../reportError';
import { createSystemService } from '../system';

jest.mock('../reportError');
jest.mock('expo-application', () => ({
  nativeApplicationVersion: '1.2.0',
  nativeBuildVersion: '7',
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'nl' }, { languageCode: null }, { languageCode: 'en' }],
}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(async () => undefined),
}));

const system = createSystemService();

test('holds the splash screen until hideSplashScreen is called', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  system.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('includes the build number in the version', () => {
  expect(system.appVersion).toBe('1.2.0 (7)');
});

test('omits a locale without a language code', () => {
  expect(system.getLanguageCodes()).toEqual(['nl', 'en']);
});

test.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
])('applies colour scheme %s as %s', (colorScheme, nativeColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  system.setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(nativeColorScheme);
});

test.each(['success', 'warning'])('plays the %s haptic', (kind) => {
  system.playHaptic(kind);

  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(kind);
});

test('reports a failed haptic', async () => {
  const error = new Error('No vibrator');
  jest.mocked(Haptics.selectionAsync).mockRejectedValue(error);

  system.playHaptic('selection');

  await waitFor(() => expect(reportError).toHaveBeenCalledWith(error));
});
