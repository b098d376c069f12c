import { useEffect, useState } from 'react';

import type { BiometricKind } from '@/services/systemServices';

import { useServices } from './useServices';

/** Returns how the phone identifies its owner: undefined while loading, null without a passcode. */
export function useBiometricKind(): BiometricKind | null | undefined {
  const { biometrics, connectivity, reportError } = useServices();
  const [kind, setKind] = useState<BiometricKind | null>();

  useEffect(() => {
    function loadKind(): void {
      biometrics.getKind().then(setKind, reportError);
    }
    loadKind();
    return connectivity.onForegroundChange(loadKind);
  }, [biometrics, connectivity, reportError]);

  return kind;
}
