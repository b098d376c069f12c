import type { ColorScheme, SystemService } from '@/services/systemServices';

export interface FakeSystem extends SystemService {
  languageCodes: string[];
  colorScheme: ColorScheme | null;
  playedHaptics: string[];
  isSplashScreenVisible: boolean;
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    appVersion: '1.0.0',
    languageCodes: ['en'],
    colorScheme: null,
    playedHaptics: [],
    isSplashScreenVisible: true,
    createId: () => crypto.randomUUID(),
    getLanguageCodes: () => system.languageCodes,
    setColorScheme(colorScheme) {
      system.colorScheme = colorScheme;
    },
    playHaptic: (kind) => void system.playedHaptics.push(kind),
    hideSplashScreen() {
      system.isSplashScreenVisible = false;
    },
  };
  return system;
}
