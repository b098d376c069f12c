import { noop } from 'es-toolkit/function';

import type { ColorScheme, SystemService } from '@/services/systemServices';

export interface FakeSystem extends SystemService {
  languageCodes: string[];
  colorScheme: ColorScheme | null;
  isSplashScreenVisible: boolean;
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    appVersion: '1.0.0',
    languageCodes: ['en'],
    colorScheme: null,
    isSplashScreenVisible: true,
    createId: () => crypto.randomUUID(),
    getLanguageCodes: () => system.languageCodes,
    setColorScheme(colorScheme) {
      system.colorScheme = colorScheme;
    },
    playHaptic: noop,
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
  };
  return system;
}
