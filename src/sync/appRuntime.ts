import { withTimeout } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  authenticateUser,
  endAuthSession,
  fetchUser,
  getSignInFailure,
  type SignInFailure,
} from '@/repositories/account';
import { clearCache } from '@/repositories/cacheStorage';
import { REQUEST_TIMEOUT_MS } from '@/repositories/callables';
import {
  loadSession,
  removeSession,
  saveSession,
  type SavedSession,
} from '@/repositories/savedSession';
import type { AppServices } from '@/services/appServices';
import { createPreferencesStore, type PreferencesStore } from '@/store/preferencesStore';

import type { SignOutNotice } from './accountMonitor';
import { startDeviceSync } from './deviceSync';
import { releaseDevice } from './releaseDevice';
import { openUserSession, type UserSession } from './userSession';

export type AppState =
  | { status: 'starting' }
  /** The phone's storage could not be read. */
  | { status: 'failed' }
  | { status: 'signedOut'; notice: SignOutNotice | null }
  | { status: 'locked' | 'signedIn'; session: UserSession };

/** The app without its screens. */
export interface AppRuntime {
  store: StoreApi<AppState>;
  preferences: PreferencesStore;
  /** Restores the saved session from disk. */
  start(): Promise<void>;
  /** Returns null on success. */
  signIn(email: string, password: string): Promise<SignInFailure | null>;
  unlock(): void;
  /** Clears the cache. The user's queue, drafts and their files stay for their next sign-in. */
  signOut(): Promise<void>;
  /** Stops all background work and leaves the disk as it is. */
  stop(): Promise<void>;
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const { firebase, reportError } = services;
  const store = createStore<AppState>(() => ({ status: 'starting' }));
  const preferences = createPreferencesStore(services);
  let cleanup = Promise.resolve();
  let signInAttempt: Promise<SignInFailure | null> | null = null;
  let stopDeviceSync: (() => void) | undefined;
  let isStopped = false;

  function getSession(): UserSession | null {
    const state = store.getState();
    return 'session' in state ? state.session : null;
  }

  async function openSession(
    savedSession: SavedSession,
    status: 'locked' | 'signedIn',
  ): Promise<void> {
    const session = await openUserSession(services, savedSession, (notice) => {
      if (getSession() === session && !isStopped) void endSession(notice);
    });
    if (isStopped) return session.close();
    stopDeviceSync = startDeviceSync(services, session, preferences);
    store.setState({ status, session }, true);
  }

  /** Each step runs whatever became of the one before it. */
  async function removeUserData(session: UserSession | null): Promise<void> {
    stopDeviceSync?.();
    await Promise.all([session?.close(), removeSession(services).catch(reportError)]);
    await clearCache(services).catch(reportError);
    await releaseDevice(services, session, preferences.getState());
    await endAuthSession(firebase).catch(reportError);
  }

  function endSession(notice: SignOutNotice | null): Promise<void> {
    const session = getSession();
    store.setState({ status: 'signedOut', notice }, true);
    cleanup = removeUserData(session);
    return cleanup;
  }

  async function restoreSession(): Promise<void> {
    const [savedSession] = await Promise.all([loadSession(services), preferences.load()]);
    // Cleaning up without a session completes a sign-out that a force-quit interrupted.
    if (savedSession === null) return void endSession(null);
    const isLocked = preferences.getState().lockEnabledUserIds.includes(savedSession.user.id);
    await openSession(savedSession, isLocked ? 'locked' : 'signedIn');
  }

  async function createSession(email: string, password: string): Promise<SignInFailure | null> {
    await withTimeout(() => cleanup, REQUEST_TIMEOUT_MS);
    const { userId, refreshToken } = await authenticateUser(firebase, email, password);
    const user = await fetchUser(firebase, userId);
    if (!user?.active) {
      await endAuthSession(firebase);
      return user === null ? 'noAccess' : 'deactivated';
    }
    const savedSession = { user, refreshToken, lastSyncedAt: null };
    await saveSession(services, savedSession);
    await openSession(savedSession, 'signedIn');
    return null;
  }

  return {
    store,
    preferences,

    start() {
      isStopped = false;
      return restoreSession().catch((error: unknown) => {
        reportError(error);
        store.setState({ status: 'failed' }, true);
      });
    },

    signIn(email, password) {
      // A second tap joins the sign-in that is under way.
      signInAttempt ??= createSession(email, password)
        .catch((error: unknown) => {
          const failure = getSignInFailure(error);
          if (failure === 'unknown') reportError(error);
          return failure;
        })
        .finally(() => {
          signInAttempt = null;
        });
      return signInAttempt;
    },

    unlock() {
      const session = getSession();
      if (session !== null) store.setState({ status: 'signedIn', session }, true);
    },

    signOut: () => endSession(null),

    async stop() {
      isStopped = true;
      stopDeviceSync?.();
      await getSession()?.close();
    },
  };
}
