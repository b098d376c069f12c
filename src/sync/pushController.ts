import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Locale } from '@/domain/schemas/user';
import { calculateRetryDelayMs } from '@/domain/sync/backoff';
import { isNetworkError } from '@/repositories/errorCodes';
import { loadPublishedToken, publishToken, withdrawToken } from '@/repositories/pushTokens';
import type { AppServices } from '@/services/appServices';
import type { NotificationPermission } from '@/services/notificationServices';
import type { Unsubscribe } from '@/services/systemServices';
import { selectLocale, type PreferencesStore } from '@/store/preferencesStore';
import { selectIsOnline } from '@/store/sessionStore';

import { createDeviceTexts } from './deviceTexts';
import { createSerialExecutor } from './serialExecutor';
import type { UserSession } from './userSession';

export interface PushStatus {
  /** Null until the phone has answered. */
  permission: NotificationPermission | null;
  isGatewayAvailable: boolean;
}

export interface PushController {
  store: StoreApi<PushStatus>;
  /** Keeps this phone's token in the user's document and shows the pushes that arrive. */
  start(): Unsubscribe;
  /** Shows the system prompt unless the user has answered it. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
}

export function createPushController(
  services: AppServices,
  session: UserSession,
  preferences: PreferencesStore,
): PushController {
  const { push, connectivity, reportError } = services;
  const { userId } = session;
  const store = createStore<PushStatus>(() => ({ permission: null, isGatewayAvailable: true }));
  const runExclusively = createSerialExecutor();
  let isStarted = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getLocale = (): Locale =>
    selectLocale(preferences.getState(), services.system.getLanguageCodes());
  const isPushEnabled = (): boolean => !preferences.getState().pushDisabledUserIds.includes(userId);
  const canWrite = (): boolean => isStarted && selectIsOnline(session.store.getState());

  async function registerToken(): Promise<void> {
    const locale = getLocale();
    const registration = await push.register(createDeviceTexts(locale).channelNames);
    store.setState({ isGatewayAvailable: registration.status !== 'unavailable' });
    if (registration.status !== 'registered') return;

    // The locale is compared with this phone's last write, not with the document: two phones in
    // different languages would otherwise overwrite each other at every launch.
    const { token } = registration;
    const published = await loadPublishedToken(services, userId);
    const isPublished =
      published?.token === token &&
      published.locale === locale &&
      session.store.getState().user.pushTokens.includes(token);
    if (!isPublished && canWrite()) await publishToken(services, userId, { token, locale });
  }

  async function unregisterToken(): Promise<void> {
    if ((await loadPublishedToken(services, userId)) === null) return;
    await push.unregister().catch(reportError);
    if (canWrite()) await withdrawToken(services, userId);
  }

  async function reconcileToken(): Promise<void> {
    if (!isStarted) return;
    if (!isPushEnabled()) await unregisterToken();
    else if (store.getState().permission === 'granted') await registerToken();
  }

  async function refreshRegistration(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      store.setState({ permission: await push.getPermission() });
      await runExclusively(reconcileToken);
      failureCount = 0;
    } catch (error) {
      if (!isStarted) return;
      if (!isNetworkError(error)) reportError(error);
      failureCount += 1;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(
        () => void refreshRegistration(),
        calculateRetryDelayMs(failureCount),
      );
    }
  }

  return {
    store,

    start() {
      isStarted = true;
      const unsubscribeFunctions = [
        connectivity.onForegroundChange((isForeground) => {
          if (isForeground) void refreshRegistration();
        }),
        session.store.subscribe((state, previous) => {
          if (selectIsOnline(state) && !selectIsOnline(previous)) void refreshRegistration();
        }),
        preferences.subscribe(() => void refreshRegistration()),
        push.onMessage((message) => {
          if (message.userId === userId && isPushEnabled())
            push.display(message).catch(reportError);
        }),
      ];
      void refreshRegistration();

      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },

    async requestPermission() {
      if (store.getState().permission === 'granted') return true;
      const { status } = await push.register(createDeviceTexts(getLocale()).channelNames);
      void refreshRegistration();
      return status !== 'denied';
    },
  };
}
