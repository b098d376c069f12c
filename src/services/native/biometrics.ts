import { delay } from 'es-toolkit/promise';
import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';

import type { BiometricKind, BiometricService } from '../systemServices';

// Android reports a system dismissal as `user_cancel`, possibly before its AppState event.
const ANDROID_APP_STATE_DELAY_MS = 500;

async function getKind(): Promise<BiometricKind | null> {
  const securityLevel = await getEnrolledLevelAsync();
  if (securityLevel === SecurityLevel.NONE) return null;
  if (securityLevel === SecurityLevel.SECRET) return 'passcode';

  const types = await supportedAuthenticationTypesAsync();
  const hasFingerprint = types.includes(AuthenticationType.FINGERPRINT);
  if (Platform.OS === 'ios') return hasFingerprint ? 'touchId' : 'faceId';
  return hasFingerprint ? 'fingerprint' : 'face';
}

export const biometrics: BiometricService = {
  getKind,

  async authenticate(labels) {
    let hasLeftForeground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') hasLeftForeground = true;
    });
    try {
      const result = await authenticateAsync({
        promptMessage: labels.prompt,
        cancelLabel: labels.cancel,
        disableDeviceFallback: false,
      });
      if (result.success) return 'unlocked';
      if (result.error === 'user_cancel') {
        if (Platform.OS === 'android') await delay(ANDROID_APP_STATE_DELAY_MS);
        return hasLeftForeground ? 'interrupted' : 'cancelled';
      }
      // The error codes do not tell a missing passcode from unusable biometrics on every phone.
      return (await getKind()) === null ? 'unavailable' : 'interrupted';
    } finally {
      subscription.remove();
    }
  },
};
