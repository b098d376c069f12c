import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService, Unsubscribe } from '../systemServices';
import { reportError } from './reportError';

function onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = AppState.currentState !== 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` for system prompts and the app switcher, which is not a transition.
    if (state !== 'active' && state !== 'background') return;
    const isForeground = state === 'active';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

export function createConnectivityService(): ConnectivityService {
  // By default NetInfo polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onForegroundChange,

    onConnectionChange(listener) {
      let wasConnected: boolean | null = null;
      const unsubscribeNetwork = NetInfo.addEventListener((state) => {
        const isConnected = state.type === 'unknown' || state.isConnected;
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
      // A suspended app receives no network events, so NetInfo's state can be stale.
      const unsubscribeForeground = onForegroundChange((isForeground) => {
        if (isForeground) NetInfo.refresh().catch(reportError);
      });
      return () => {
        unsubscribeNetwork();
        unsubscribeForeground();
      };
    },
  };
}
