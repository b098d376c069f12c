import type { BiometricKind, BiometricService, UnlockResult } from '@/services/systemServices';

export interface FakeBiometrics extends BiometricService {
  kind: BiometricKind | null;
  /** The results of the next prompts; a promise keeps a prompt open. Later prompts unlock. */
  nextResults: (UnlockResult | Promise<UnlockResult>)[];
  promptCount: number;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    kind: 'faceId',
    nextResults: [],
    promptCount: 0,
    getKind: async () => biometrics.kind,
    async authenticate() {
      biometrics.promptCount += 1;
      if (biometrics.kind === null) return 'unavailable';
      return biometrics.nextResults.shift() ?? 'unlocked';
    },
  };
  return biometrics;
}
