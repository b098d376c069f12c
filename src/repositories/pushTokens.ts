import { takeRight, without } from 'es-toolkit/array';
import { arrayRemove, doc } from 'firebase/firestore/lite';
import { z } from 'zod';

import { localeSchema } from '@/domain/schemas/user';
import type { AppServices } from '@/services/appServices';

import { loadRecord } from './recordStorage';
import { getPushRegistrationKey } from './storageKeys';
import { readDocument, runSingleTransaction } from './transactions';

/** firestore.rules allows 100. Each reinstall leaves a token behind, so the oldest are dropped. */
const MAX_PUSH_TOKEN_COUNT = 20;

const publishedTokenSchema = z.object({ token: z.string(), locale: localeSchema });

/** What this phone last wrote to a user's document. */
type PublishedToken = z.infer<typeof publishedTokenSchema>;

export function loadPublishedToken(
  services: AppServices,
  userId: string,
): Promise<PublishedToken | null> {
  return loadRecord(services, getPushRegistrationKey(userId), publishedTokenSchema);
}

/** Writes `token`, in place of this phone's previous one, and `locale` to the user's document. */
export async function publishToken(
  services: AppServices,
  userId: string,
  { token, locale }: PublishedToken,
): Promise<void> {
  const firestore = services.firebase.firestoreLite;
  const previous = await loadPublishedToken(services, userId);
  await runSingleTransaction(firestore, async (transaction) => {
    const user = await readDocument(firestore, transaction, 'users', userId);
    const otherTokens = without(user?.pushTokens ?? [], token, previous?.token ?? token);
    const pushTokens = takeRight([...otherTokens, token], MAX_PUSH_TOKEN_COUNT);
    transaction.update(doc(firestore, 'users', userId), { pushTokens, locale });
  });
  await services.storage.setItem(getPushRegistrationKey(userId), JSON.stringify({ token, locale }));
}

/** Removes this phone's token from the user's document. */
export async function withdrawToken(services: AppServices, userId: string): Promise<void> {
  const firestore = services.firebase.firestoreLite;
  const published = await loadPublishedToken(services, userId);
  if (published === null) return;
  await runSingleTransaction(firestore, async (transaction) => {
    transaction.update(doc(firestore, 'users', userId), {
      pushTokens: arrayRemove(published.token),
    });
  });
  await services.storage.removeItem(getPushRegistrationKey(userId));
}
