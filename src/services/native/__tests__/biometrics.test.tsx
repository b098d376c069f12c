import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { biometrics } from '../biometrics';
import { mockAppState } from './mockAppState';
import { describePlatform } from './platformTests';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

let setAppState;

/** Answers the prompt with `result`, after the app has passed through `appStates`. */
async function runPrompt(result, appStates = []) {
  jest.mocked(authenticateAsync).mockImplementation(async () => {
    appStates.forEach(setAppState);
    return result;
  });
  const unlockResult = biometrics.authenticate({ prompt: 'Unlock', cancel: 'Sign out' });
  await jest.runAllTimersAsync();
  return unlockResult;
}

const USER_CANCEL = { success: false, error: 'user_cancel' };

beforeEach(() => {
  jest.useFakeTimers();
  setAppState = mockAppState();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue([]);
});

describe('getKind', () => {
  test.each([
    [AuthenticationType.FACIAL_RECOGNITION, Platform.select({ ios: 'faceId', android: 'face' })],
    [AuthenticationType.FINGERPRINT, Platform.select({ ios: 'touchId', android: 'fingerprint' })],
  ])('maps authentication type %i to %s', async (type, expectedKind) => {
    jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue([type]);

    expect(await biometrics.getKind()).toBe(expectedKind);
  });

  test.each([
    [SecurityLevel.SECRET, 'passcode'],
    [SecurityLevel.NONE, null],
  ])('maps security level %i to %s', async (level, expectedKind) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

    expect(await biometrics.getKind()).toBe(expectedKind);
  });
});

describe('authenticate', () => {
  test('returns unlocked on success', async () => {
    expect(await runPrompt({ success: true })).toBe('unlocked');
  });

  test('passes the labels and allows the passcode fallback', async () => {
    await runPrompt({ success: true });

    expect(authenticateAsync).toHaveBeenLastCalledWith({
      promptMessage: 'Unlock',
      cancelLabel: 'Sign out',
      disableDeviceFallback: false,
    });
  });

  test('returns cancelled when the app was only inactive during the prompt', async () => {
    expect(await runPrompt(USER_CANCEL, ['inactive', 'active'])).toBe('cancelled');
  });

  test('returns interrupted when the app entered the background during the prompt', async () => {
    expect(await runPrompt(USER_CANCEL, ['background', 'active'])).toBe('interrupted');
  });

  test.each(['system_cancel', 'app_cancel', 'lockout', 'not_enrolled', 'unknown: -1000'])(
    'returns interrupted for %s on a phone with a passcode',
    async (error) => {
      expect(await runPrompt({ success: false, error })).toBe('interrupted');
    },
  );

  test('returns unavailable on a phone without a passcode', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
    const error = Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' });

    expect(await runPrompt({ success: false, error })).toBe('unavailable');
  });

  describePlatform('android', () => {
    test('returns interrupted when the background event follows the result', async () => {
      setTimeout(() => setAppState('background'), 100);

      expect(await runPrompt(USER_CANCEL)).toBe('interrupted');
    });
  });
});
