import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { SystemService } from '../systemServices';
import { reportError } from './reportError';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createSystemService(): SystemService {
  SplashScreen.preventAutoHideAsync().catch(reportError);

  return {
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    createId: () => randomUUID(),
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
    hideSplashScreen: () => SplashScreen.hide(),
    playHaptic(kind) {
      HAPTIC_PLAYERS[kind]().catch(reportError);
    },
  };
}
