import { withTimeout } from 'es-toolkit/promise';

import {
  fetchIsAccountDisabled,
  fetchUser,
  onAuthUserChange,
  refreshRoleClaim,
} from '@/repositories/account';
import type { SavedSession } from '@/repositories/savedSession';
import type { AppServices } from '@/services/appServices';

const SIGN_OUT_REASON_TIMEOUT_MS = 5_000;

/** Why the app signed the user out by itself. */
export type SignOutNotice = 'deactivated' | 'sessionEnded';

/** Watches whether the saved session's user still has access. */
export interface AccountMonitor {
  /** Refreshes the token. Returns false while the rules would refuse everything this user does. */
  verifyAccess(): Promise<boolean>;
  stop(): void;
}

export interface AccountEvents {
  onAuthenticated(): void;
  onAccessLost(notice: SignOutNotice): void;
}

export function startAccountMonitor(
  services: AppServices,
  { user, refreshToken }: SavedSession,
  events: AccountEvents,
): AccountMonitor {
  const { firebase } = services;
  let verification: Promise<boolean> | null = null;

  async function reportAuthSignOut(): Promise<void> {
    const isDisabled = await withTimeout(
      () => fetchIsAccountDisabled(firebase, refreshToken),
      SIGN_OUT_REASON_TIMEOUT_MS,
    ).catch(services.reportError);
    events.onAccessLost(isDisabled ? 'deactivated' : 'sessionEnded');
  }

  async function fetchHasAccess(): Promise<boolean> {
    const roleClaim = await refreshRoleClaim(firebase);
    if (firebase.auth.currentUser?.uid !== user.id) return false;
    const serverUser = await fetchUser(firebase, user.id);
    if (serverUser?.active) return serverUser.role === roleClaim;
    events.onAccessLost('deactivated');
    return false;
  }

  const stop = onAuthUserChange(firebase, (userId) => {
    if (userId === user.id) events.onAuthenticated();
    else void reportAuthSignOut();
  });

  return {
    stop,
    verifyAccess() {
      // Refusals come in bursts, and share one check.
      verification ??= fetchHasAccess().finally(() => {
        verification = null;
      });
      return verification;
    },
  };
}
