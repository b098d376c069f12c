import { createHash } from 'node:crypto';

import { HttpsError } from 'firebase-functions/https';

import type { CallableInput, CallableOutput } from '../../../src/domain/api/callables';
import type { User } from '../../../src/domain/schemas/user';
import type { ServerContext } from '../core/serverContext';
import { convertStorageError, type FileStorage } from './fileStorage';
import { decodeMediaContent, requireMediaKey } from './mediaValidation';

/** Server-only documents that bind each media key to the digest of its content. */
const MEDIA_DIGESTS_COLLECTION = 'mediaDigests';

function calculateDigest(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/**
 * Binds `key` to `content` permanently. A Firestore transaction decides between concurrent uploads,
 * because common WebDAV servers ignore If-None-Match on PUT.
 */
async function reserveKey(
  { firestore }: ServerContext,
  key: string,
  content: Buffer,
  storedContent: Buffer | null,
): Promise<void> {
  const digestRef = firestore.collection(MEDIA_DIGESTS_COLLECTION).doc(encodeURIComponent(key));
  const sha256 = calculateDigest(content);
  await firestore.runTransaction(async (transaction) => {
    const reservation = await transaction.get(digestRef);
    const isSameContent = reservation.exists
      ? reservation.get('sha256') === sha256
      : storedContent === null || storedContent.equals(content);
    if (!isSameContent) {
      throw new HttpsError('already-exists', `key (${key}) already has different content`);
    }
    if (!reservation.exists) transaction.create(digestRef, { sha256 });
  });
}

export async function uploadMedia(
  context: ServerContext,
  storage: FileStorage,
  { key, base64 }: CallableInput<'uploadMedia'>,
  caller: User,
): Promise<CallableOutput<'uploadMedia'>> {
  const { ownerId, extension } = requireMediaKey(key);
  if (ownerId !== caller.id) {
    throw new HttpsError('permission-denied', `key (${key}) must be under uid (${caller.id})`);
  }
  const content = decodeMediaContent(base64, extension);

  const storedContent = await storage.read(key).catch(convertStorageError);
  await reserveKey(context, key, content, storedContent);
  // With the key reserved, different stored content is the remainder of an interrupted write.
  if (!storedContent?.equals(content)) await storage.write(key, content).catch(convertStorageError);
  return { url: storage.getUrl(key) };
}
