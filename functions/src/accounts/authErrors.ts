import { FirebaseAuthError } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

export function hasAuthErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === `auth/${code}`;
}

/** Rethrows an error of Firebase Auth, as `already-exists` when another account uses `email`. */
export function rethrowAuthError(error: unknown, email: string): never {
  if (hasAuthErrorCode(error, 'email-already-exists')) {
    throw new HttpsError('already-exists', `email (${email}) belongs to another account`);
  }
  throw error;
}
