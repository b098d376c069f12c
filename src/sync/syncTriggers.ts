import { MINUTE_MS } from '@/domain/dates';
import type { AppServices } from '@/services/appServices';
import type { Unsubscribe } from '@/services/systemServices';
import { selectIsOnline, type SessionStore } from '@/store/sessionStore';

/** A reconnect reads every query again, so a short visit to another app does not cause one. */
const MIN_BACKGROUND_MS_FOR_RECONNECT = MINUTE_MS;

export interface SyncActions {
  reconnect(): void;
  resumeQueue(): void;
  pauseQueue(): void;
}

/** Decides when the app syncs, apart from a pull to refresh and the listeners' own updates. */
export function startSyncTriggers(
  { connectivity, clock }: AppServices,
  sessionStore: SessionStore,
  actions: SyncActions,
): Unsubscribe {
  let backgroundedAt: number | null = null;

  const unsubscribeFunctions = [
    sessionStore.subscribe((state, previous) => {
      if (state.isConnected && !previous.isConnected) {
        actions.reconnect();
        actions.resumeQueue();
      } else if (!state.isConnected && previous.isConnected) {
        actions.pauseQueue();
      } else if (selectIsOnline(state) && !selectIsOnline(previous)) {
        actions.resumeQueue();
      }
    }),

    connectivity.onConnectionChange((isConnected) => sessionStore.setState({ isConnected })),

    connectivity.onForegroundChange((isForeground) => {
      if (!isForeground) {
        backgroundedAt = clock.now();
        return;
      }
      const backgroundMs = Math.abs(clock.now() - (backgroundedAt ?? clock.now()));
      backgroundedAt = null;
      const state = sessionStore.getState();
      if (!state.isConnected) return;
      if (!state.isServerReachable || backgroundMs >= MIN_BACKGROUND_MS_FOR_RECONNECT)
        actions.reconnect();
      actions.resumeQueue();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
