import { difference } from 'es-toolkit/array';
import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import { userSchema } from '../../../src/domain/schemas/user';
import type { ServerContext } from '../core/serverContext';

const pushTokensSchema = userSchema.shape.pushTokens.catch([]);

function getPushTokens(user: DocumentSnapshot): string[] {
  return pushTokensSchema.parse(user.get('pushTokens'));
}

async function claimPushToken(
  { firestore }: ServerContext,
  userId: string,
  token: string,
): Promise<void> {
  const holdersQuery = firestore.collection('users').where('pushTokens', 'array-contains', token);
  await firestore.runTransaction(async (transaction) => {
    const { docs: holders } = await transaction.get(holdersQuery);
    // The event is out of date when the user no longer has the token.
    if (!holders.some(({ id }) => id === userId)) return;

    for (const holder of holders.filter(({ id }) => id !== userId)) {
      transaction.update(holder.ref, { pushTokens: FieldValue.arrayRemove(token) });
    }
  });
}

/** Removes a user's new tokens from other users, who may have signed out on that phone offline. */
export async function claimPushTokens(
  context: ServerContext,
  { before, after }: { before: DocumentSnapshot; after: DocumentSnapshot },
): Promise<void> {
  for (const token of difference(getPushTokens(after), getPushTokens(before))) {
    await claimPushToken(context, after.id, token);
  }
}
