import {
  getMediaKey,
  isUserChange,
  type Mutation,
  type MutationState,
} from '@/domain/sync/mutation';
import { isPermanentError, isPermissionError } from '@/repositories/errorCodes';
import { getCachedMediaPath, getPendingMediaPath } from '@/repositories/mediaStore';
import { commitMutation, type Rejection } from '@/repositories/mutationCommit';
import type { AppServices } from '@/services/appServices';

/** Returns the mutation's final state. Rejects when a later attempt may still succeed. */
export type MutationSender = (mutation: Mutation) => Promise<MutationState>;

export function createMutationSender(
  services: AppServices,
  userId: string,
  verifyAccess: () => Promise<boolean>,
): MutationSender {
  const { files, firebase } = services;

  function assertSameUser(): void {
    const currentUserId = firebase.auth.currentUser?.uid;
    if (currentUserId !== userId) {
      throw new Error(`A mutation of user ${userId} cannot be sent as user ${currentUserId}`);
    }
  }

  async function uploadPendingFile(key: string): Promise<void> {
    const path = getPendingMediaPath(key);
    if ((await files.getSize(path)) === null) return;
    await services.media.upload(path, key);
    await files.move(path, getCachedMediaPath(key));
  }

  async function sendOnce(mutation: Mutation): Promise<Rejection | null> {
    const mediaKey = getMediaKey(mutation);
    if (mediaKey !== null) await uploadPendingFile(mediaKey);
    assertSameUser();
    return commitMutation(firebase, mutation);
  }

  /** An old token or a deactivated account is also refused, and then the mutation must stay. */
  async function sendWithCurrentToken(mutation: Mutation): Promise<Rejection | null> {
    try {
      return await sendOnce(mutation);
    } catch (error) {
      if (!isPermissionError(error)) throw error;
      assertSameUser();
      if (!(await verifyAccess()))
        throw new Error(`User ${userId} has no access`, { cause: error });
      return sendOnce(mutation);
    }
  }

  function toRefusal(error: unknown): Rejection {
    if (!isPermanentError(error)) throw error;
    services.reportError(error);
    return { reason: 'refused', serverDocument: null };
  }

  return async (mutation) => {
    const rejection = await sendWithCurrentToken(mutation).catch(toRefusal);
    // A read mark that another device has already set needs no attention.
    if (rejection === null || !isUserChange(mutation)) {
      return { status: 'sent', sentAt: performance.now() };
    }
    return { status: 'rejected', ...rejection } as MutationState;
  };
}
