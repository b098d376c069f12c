import { createHash } from 'node:crypto';

import { difference } from 'es-toolkit/array';
import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import { userSchema } from '../../../src/domain/schemas/user';
import type { ServerContext } from '../core/serverContext';

/** Server-only documents with the latest claim on each token, which order late events. */
const CLAIMS_COLLECTION = 'pushTokenClaims';

interface TokenClaim {
  userId: string;
  /** The commit time of the write that added the token, in epoch milliseconds. */
  claimedAt: number;
}

const pushTokensSchema = userSchema.shape.pushTokens.catch([]);

function getPushTokens(user: DocumentSnapshot): string[] {
  return pushTokensSchema.parse(user.get('pushTokens'));
}

async function claimPushToken(
  { firestore }: ServerContext,
  token: string,
  claim: TokenClaim,
): Promise<void> {
  const tokenDigest = createHash('sha256').update(token).digest('hex');
  const claimRef = firestore.collection(CLAIMS_COLLECTION).doc(tokenDigest);
  const holdersQuery = firestore.collection('users').where('pushTokens', 'array-contains', token);

  await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(claimRef)).data() as TokenClaim | undefined;
    const { docs: holders } = await transaction.get(holdersQuery);
    if (!holders.some(({ id }) => id === claim.userId)) return;

    const latest = stored !== undefined && stored.claimedAt > claim.claimedAt ? stored : claim;
    transaction.set(claimRef, latest);
    for (const { id, ref, updateTime } of holders) {
      // Any other holder may have added the token later; its own event decides.
      const isEarlierHolder =
        id === claim.userId || id === stored?.userId || updateTime.toMillis() < latest.claimedAt;
      if (id !== latest.userId && isEarlierHolder) {
        transaction.update(ref, { pushTokens: FieldValue.arrayRemove(token) });
      }
    }
  });
}

/** Removes a user's new tokens from other users, who may have signed out on that phone offline. */
export async function claimPushTokens(
  context: ServerContext,
  { before, after }: { before: DocumentSnapshot; after: DocumentSnapshot },
): Promise<void> {
  if (after.updateTime === undefined) return;
  const claim = { userId: after.id, claimedAt: after.updateTime.toMillis() };
  for (const token of difference(getPushTokens(after), getPushTokens(before))) {
    await claimPushToken(context, token, claim);
  }
}
