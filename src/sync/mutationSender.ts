import { compact, zipWith } from 'es-toolkit/array';

import {
  getMediaKey,
  isUserChange,
  type Mutation,
  type MutationState,
} from '@/domain/sync/mutation';
import { isPermanentError, isPermissionError } from '@/repositories/errorCodes';
import { getCachedMediaPath, getPendingMediaPath } from '@/repositories/mediaStore';
import { commitBatch, type Rejection } from '@/repositories/mutationCommit';
import type { AppServices } from '@/services/appServices';

interface Outcome {
  mutation: Mutation;
  state: MutationState;
}

/** Returns each mutation's final state. Rejects when a later attempt may still succeed. */
export type MutationSender = (batch: Mutation[]) => Promise<Outcome[]>;

function createOutcome(mutation: Mutation, rejection: Rejection | null): Outcome {
  // A read mark that another device has already set needs no attention.
  if (rejection === null || !isUserChange(mutation)) {
    return { mutation, state: { status: 'sent', sentAt: performance.now() } };
  }
  return { mutation, state: { status: 'rejected', ...rejection } as MutationState };
}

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

  async function sendOnce(batch: Mutation[]): Promise<(Rejection | null)[]> {
    for (const mediaKey of compact(batch.map(getMediaKey))) await uploadPendingFile(mediaKey);
    assertSameUser();
    return commitBatch(firebase, batch);
  }

  /** An old token or a deactivated account is also refused, and then the mutations must stay. */
  async function sendWithCurrentToken(batch: Mutation[]): Promise<(Rejection | null)[]> {
    try {
      return await sendOnce(batch);
    } catch (error) {
      if (!isPermissionError(error)) throw error;
      assertSameUser();
      if (!(await verifyAccess()))
        throw new Error(`User ${userId} has no access`, { cause: error });
      return sendOnce(batch);
    }
  }

  return async (batch) => {
    const rejections = await sendWithCurrentToken(batch).catch((error: unknown): Rejection[] => {
      // The error does not say which mutation of a larger batch was refused.
      if (!isPermanentError(error) || batch.length > 1) throw error;
      services.reportError(error);
      return [{ reason: 'refused', serverDocument: null }];
    });
    return zipWith(batch, rejections, createOutcome);
  };
}
