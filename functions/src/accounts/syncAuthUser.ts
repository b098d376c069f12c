import type { UserRecord } from 'firebase-admin/auth';
import { warn } from 'firebase-functions/logger';

import { getDocumentRef, parseSnapshot } from '../core/documents';
import type { ServerContext } from '../core/serverContext';
import { hasAuthErrorCode } from './authErrors';

export async function findAuthUser(
  context: ServerContext,
  userId: string,
): Promise<UserRecord | null> {
  try {
    return await context.auth.getUser(userId);
  } catch (error) {
    if (hasAuthErrorCode(error, 'user-not-found')) return null;
    throw error;
  }
}

/** Copies `role` and `active` to Firebase Auth. An account without a users document is disabled. */
export async function syncAuthUser(context: ServerContext, userId: string): Promise<void> {
  const { auth, firestore } = context;
  // The transaction locks the users document, so a slow run cannot overwrite a newer one's result.
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(context, 'users', userId));
    const user = parseSnapshot('users', snapshot);
    const authUser = await findAuthUser(context, userId);
    if (authUser === null) {
      if (user !== null) warn(`Document users/${userId} has no Firebase Auth user with that uid`);
      return;
    }

    if (authUser.customClaims?.role !== user?.role) {
      await auth.setCustomUserClaims(userId, { ...authUser.customClaims, role: user?.role });
    }
    const disabled = !user?.active;
    if (authUser.disabled !== disabled) {
      if (disabled) await auth.revokeRefreshTokens(userId);
      await auth.updateUser(userId, { disabled });
    }
  });
}
