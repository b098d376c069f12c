import { withTimeout } from 'es-toolkit/promise';
import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';

import { parseDocument } from '@/domain/collections';
import type { Locale, User } from '@/domain/schemas/user';
import type { FirebaseClients } from '@/services/appServices';
import type { Unsubscribe } from '@/services/systemServices';

import { REQUEST_TIMEOUT_MS } from './callables';
import { getErrorCode, isNetworkError } from './errorCodes';

export type SignInFailure =
  | 'wrongCredentials'
  | 'deactivated'
  | 'offline'
  | 'tooManyAttempts'
  /** The credentials are right, but no administrator created the account. */
  | 'noAccess'
  | 'unknown';

const FAILURE_BY_ERROR_CODE: Record<string, SignInFailure> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/missing-password': 'wrongCredentials',
  'auth/user-disabled': 'deactivated',
  'auth/too-many-requests': 'tooManyAttempts',
};

export function getSignInFailure(error: unknown): SignInFailure {
  if (isNetworkError(error)) return 'offline';
  return FAILURE_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? 'unknown';
}

export async function authenticateUser(
  { auth }: FirebaseClients,
  email: string,
  password: string,
): Promise<{ userId: string; refreshToken: string }> {
  const { user } = await withTimeout(
    () => signInWithEmailAndPassword(auth, email.trim(), password),
    REQUEST_TIMEOUT_MS,
  );
  return { userId: user.uid, refreshToken: user.refreshToken };
}

export function endAuthSession({ auth }: FirebaseClients): Promise<void> {
  return signOut(auth);
}

export function onAuthUserChange(
  { auth }: FirebaseClients,
  listener: (userId: string | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}

export function requestPasswordReset(
  { auth }: FirebaseClients,
  email: string,
  locale: Locale,
): Promise<void> {
  auth.languageCode = locale;
  return withTimeout(() => sendPasswordResetEmail(auth, email.trim()), REQUEST_TIMEOUT_MS);
}

export async function fetchUser(
  { firestoreLite }: FirebaseClients,
  userId: string,
): Promise<User | null> {
  const reference = doc(firestoreLite, 'users', userId);
  const snapshot = await withTimeout(() => getDoc(reference), REQUEST_TIMEOUT_MS);
  return snapshot.exists() ? parseDocument('users', userId, snapshot.data()) : null;
}

/** Gets a new ID token and returns its role claim. Auth signs a disabled account out here. */
export async function refreshRoleClaim({ auth }: FirebaseClients): Promise<unknown> {
  const { currentUser } = auth;
  if (currentUser === null) return undefined;
  const token = await withTimeout(() => currentUser.getIdTokenResult(true), REQUEST_TIMEOUT_MS);
  return token.claims.role;
}

export async function fetchIsAccountDisabled(
  { tokenEndpointUrl }: FirebaseClients,
  refreshToken: string,
): Promise<boolean> {
  const response = await fetch(tokenEndpointUrl, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: `grant_type=refresh_token&refresh_token=${encodeURIComponent(refreshToken)}`,
  });
  const body = (await response.json()) as { error?: { message?: string } };
  return body.error?.message?.startsWith('USER_DISABLED') ?? false;
}
