import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { User } from '../../../src/domain/schemas/user';
import { getDocumentRef, hasFieldValues, parseRequiredSnapshot } from '../core/documents';
import type { ServerContext } from '../core/serverContext';

function isActiveAdmin(user: User): boolean {
  return user.active && user.role === 'admin';
}

async function assertOtherActiveAdmin(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const activeAdmins = await transaction.get(
    context.firestore.collection('users').where('role', '==', 'admin').where('active', '==', true),
  );
  if (activeAdmins.docs.every(({ id }) => id === userId)) {
    throw new HttpsError('failed-precondition', `userId (${userId}) is the last active admin`);
  }
}

/** Writes the fields that `getChanges` returns, and returns whether any of them differed. */
export function updateUser(
  context: ServerContext,
  userId: string,
  getChanges: (user: User) => Partial<User>,
): Promise<boolean> {
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getDocumentRef(context, 'users', userId));
    const user = parseRequiredSnapshot('users', snapshot);
    const changes = getChanges(user);
    if (hasFieldValues(user, changes)) return false;

    if (isActiveAdmin(user) && !isActiveAdmin({ ...user, ...changes })) {
      await assertOtherActiveAdmin(context, transaction, userId);
    }
    transaction.update(snapshot.ref, changes);
    return true;
  });
}
