import type { DocumentOf } from '@/domain/collections';
import { MAX_MEDIA_BYTES } from '@/domain/media';
import { isTimerRunning } from '@/domain/schemas/timeEntry';
import {
  getMediaKey,
  mutationSchema,
  type Mutation,
  type MutationState,
  type WritableCollection,
  type WritableDocument,
} from '@/domain/sync/mutation';
import { isReflectedInResult } from '@/domain/sync/mutationVersions';
import { createNextVersion } from '@/domain/sync/ownerEdit';
import { getPendingMediaPath } from '@/repositories/mediaStore';
import { createRecordStorage } from '@/repositories/recordStorage';
import { getQueueKeyPrefix } from '@/repositories/storageKeys';
import type { AppServices } from '@/services/appServices';
import {
  selectServerDocument,
  selectUnconfirmedMutation,
  selectVisibleDocuments,
} from '@/store/documentSelectors';
import { createQueueStore, deleteMutation, putMutation, type QueueStore } from '@/store/queueStore';

import type { SessionQueries } from './queries';
import type { QueryCache } from './queryCache';
import { createSerialExecutor } from './serialExecutor';

export class TimerRunningError extends Error {
  constructor(runningEntryId: string) {
    super(`A timer cannot start while time entry ${runningEntryId} is running`);
  }
}

/** Each function resolves once its change is on disk, and rejects when nothing changed. */
export interface WriteQueue {
  store: QueueStore;
  /**
   * Queues `document` and returns it as it now shows. `base` is the version that the user edited,
   * or null for a new document. A new file of the document must be at `getPendingMediaPath(key)`.
   * @throws TimerRunningError when `document` would be a second running entry.
   */
  save<Name extends WritableCollection>(
    collection: Name,
    document: DocumentOf<Name>,
    base: DocumentOf<Name> | null,
  ): Promise<DocumentOf<Name>>;
  remove(collection: 'leaveRequests', base: DocumentOf<'leaveRequests'>): Promise<void>;
  /** Queues a rejected mutation's values on top of the server's current version. */
  applyAgain(mutation: Mutation): Promise<void>;
  /** Removes a rejected mutation and its file. */
  discard(mutation: Mutation): Promise<void>;
  /** Records the outcome of sending `mutation`, unless the user has edited it since. */
  recordOutcome(mutation: Mutation, state: MutationState): Promise<void>;
  /** Removes the sent mutations that the cache now contains. */
  removeReflected(): Promise<void>;
}

type Edit = Pick<Mutation, 'collection' | 'documentId'> & {
  document: WritableDocument | null;
  base: WritableDocument | null;
};

/** `performance.now()` starts again in each process. */
function resetSentAt(mutation: Mutation): Mutation {
  if (mutation.state.status !== 'sent') return mutation;
  return { ...mutation, state: { status: 'sent', sentAt: 0 } };
}

export async function openWriteQueue(
  services: AppServices,
  userId: string,
  cache: QueryCache,
  queries: SessionQueries,
): Promise<WriteQueue> {
  const storage = createRecordStorage(services, getQueueKeyPrefix(userId), mutationSchema);
  const store = createQueueStore((await storage.loadAll()).map(resetSentAt));
  const runExclusively = createSerialExecutor();

  function isCurrent(mutation: Mutation): boolean {
    return store.getState().mutations.includes(mutation);
  }

  function createMutation({ collection, documentId, document, base: seenVersion }: Edit): Mutation {
    const { mutations } = store.getState();
    const previous = selectUnconfirmedMutation(mutations, collection, documentId);
    const pending = previous?.state.status === 'pending' ? previous : undefined;
    const base = previous ? previous.document : seenVersion;
    const mutationId = services.system.createId();
    return mutationSchema.parse({
      id: previous?.id ?? mutationId,
      sequence: pending?.sequence ?? (mutations.at(-1)?.sequence ?? 0) + 1,
      createdAt: services.clock.now(),
      collection,
      documentId,
      document: document && createNextVersion(document, base, mutationId),
      expectedVersions: [...(pending?.expectedVersions ?? []), base],
      state: { status: 'pending' },
    });
  }

  async function assertSingleTimer(mutation: Mutation): Promise<void> {
    if (mutation.collection !== 'timeEntries' || !isTimerRunning(mutation.document)) return;
    await cache.load(queries.timeEntries.key);
    const serverEntries = cache.store.getState().results[queries.timeEntries.key]?.documents;
    const otherEntry = selectVisibleDocuments(
      queries.timeEntries,
      serverEntries,
      store.getState().mutations,
    ).find((entry) => isTimerRunning(entry) && entry.id !== mutation.documentId);
    if (otherEntry) throw new TimerRunningError(otherEntry.id);
  }

  async function assertUploadable(mutation: Mutation): Promise<void> {
    const key = getMediaKey(mutation);
    if (key === null || mutation.expectedVersions.at(-1) !== null) return;
    const byteCount = await services.files.getSize(getPendingMediaPath(key));
    if (byteCount === null || byteCount > MAX_MEDIA_BYTES) {
      throw new Error(
        `File ${key} must exist with at most ${MAX_MEDIA_BYTES} bytes; its size is ${byteCount}`,
      );
    }
  }

  async function enqueueMutation(mutation: Mutation): Promise<void> {
    await assertSingleTimer(mutation);
    await cache.writeWithEviction(() => storage.save(mutation));
    putMutation(store, mutation);
  }

  async function removeMutation(mutation: Mutation): Promise<void> {
    await storage.remove(mutation.id);
    deleteMutation(store, mutation.id);
  }

  function isReflected(mutation: Mutation): boolean {
    const query = queries[mutation.collection];
    const result = cache.store.getState().results[query.key];
    return result !== undefined && isReflectedInResult(mutation, query, result);
  }

  return {
    store,

    save: (collection, document, base) =>
      runExclusively(async () => {
        const mutation = createMutation({ collection, documentId: document.id, document, base });
        await assertUploadable(mutation);
        await enqueueMutation(mutation);
        return mutation.document as typeof document;
      }),

    remove: (collection, base) =>
      runExclusively(() =>
        enqueueMutation(createMutation({ collection, documentId: base.id, document: null, base })),
      ),

    applyAgain: (mutation) =>
      runExclusively(async () => {
        const { collection, documentId, state } = mutation;
        if (state.status !== 'rejected' || !isCurrent(mutation)) return;
        const cached = selectServerDocument(cache.store.getState(), collection, documentId);
        const isCacheNewer = (cached?.updatedAt ?? 0) >= (state.serverDocument?.updatedAt ?? 0);
        const base = cached && isCacheNewer ? cached : state.serverDocument;
        await enqueueMutation(createMutation({ ...mutation, base }));
        await removeMutation(mutation);
      }),

    discard: (mutation) =>
      runExclusively(async () => {
        if (mutation.state.status !== 'rejected' || !isCurrent(mutation)) return;
        await removeMutation(mutation);
        const key = getMediaKey(mutation);
        const isFileInUse = store.getState().mutations.some((other) => getMediaKey(other) === key);
        if (key !== null && !isFileInUse) await services.files.remove(getPendingMediaPath(key));
      }),

    recordOutcome: (mutation, state) =>
      runExclusively(async () => {
        if (!isCurrent(mutation)) return;
        const settled = { ...mutation, state } as Mutation;
        // A sent mutation that is still pending on disk is sent again, which changes nothing. A
        // rejected one would be sent with values that the user has since replaced.
        if (state.status === 'sent') await storage.save(settled).catch(services.reportError);
        else await cache.writeWithEviction(() => storage.save(settled));
        putMutation(store, settled);
      }),

    async removeReflected() {
      const reflected = store.getState().mutations.filter(isReflected);
      if (reflected.length === 0) return;
      // An offline launch must never show the version from before the change.
      await cache.flushOrEvict(reflected.map(({ collection }) => queries[collection].key));
      for (const mutation of reflected) {
        await runExclusively(async () => {
          if (isCurrent(mutation)) await removeMutation(mutation);
        });
      }
    },
  };
}
