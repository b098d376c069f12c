import type { ConnectivityService } from '@/services/systemServices';

import { createEmitter } from './emitter';

/** Changes only what the phone reports. It does not interrupt any request. */
export interface FakeConnectivity extends ConnectivityService {
  setConnected(isConnected: boolean): void;
  setForeground(isForeground: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const connectionChanges = createEmitter<boolean>();
  const foregroundChanges = createEmitter<boolean>();
  let isCurrentlyConnected = true;

  return {
    onConnectionChange(listener) {
      listener(isCurrentlyConnected);
      return connectionChanges.subscribe(listener);
    },
    onForegroundChange: foregroundChanges.subscribe,
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      connectionChanges.emit(isConnected);
    },
    setForeground: foregroundChanges.emit,
  };
}
