import { partition } from 'es-toolkit/array';

import { calculateRetryDelayMs } from '@/domain/sync/backoff';
import { getMediaKey, type Mutation } from '@/domain/sync/mutation';
import { createBatches, selectSendableMutations } from '@/domain/sync/mutationOrder';

import type { MutationSender } from './mutationSender';
import type { WriteQueue } from './writeQueue';

/** Uploads have a limit of their own, so that slow ones never hold up a clock-out. */
const MAX_CONCURRENT_UPLOADS = 2;
const MAX_CONCURRENT_WRITE_BATCHES = 5;

export interface QueueProcessor {
  /** Sends pending mutations from now on, starting with those that wait for a retry. */
  resume(): void;
  /** Starts no further attempt. */
  pause(): void;
  /** Pauses, and ignores the outcome of the attempts under way. */
  stop(): void;
}

export interface QueueProcessorEvents {
  onSettled(): void;
  onFailure(error: unknown, batch: Mutation[]): void;
}

export function createQueueProcessor(
  queue: Pick<WriteQueue, 'store' | 'recordOutcome'>,
  sendBatch: MutationSender,
  events: QueueProcessorEvents,
): QueueProcessor {
  const uploadBatchesInFlight = new Set<Mutation[]>();
  const writeBatchesInFlight = new Set<Mutation[]>();
  const failureCountById = new Map<string, number>();
  const retryTimerById = new Map<string, ReturnType<typeof setTimeout>>();
  let status: 'running' | 'paused' | 'stopped' = 'paused';

  function sendReadyMutations(): void {
    if (status !== 'running') return;
    const [writes, uploads] = partition(
      selectSendableMutations(queue.store.getState().mutations),
      (mutation) => getMediaKey(mutation) === null,
    );
    startBatches(writes, writeBatchesInFlight, MAX_CONCURRENT_WRITE_BATCHES);
    startBatches(uploads, uploadBatchesInFlight, MAX_CONCURRENT_UPLOADS);
  }

  function startBatches(mutations: Mutation[], inFlight: Set<Mutation[]>, limit: number): void {
    const idsInFlight = new Set([...inFlight].flat().map(({ id }) => id));
    const ready = mutations.filter(({ id }) => !idsInFlight.has(id) && !retryTimerById.has(id));
    const batches = createBatches(ready, ({ id }) => failureCountById.has(id));
    for (const batch of batches.slice(0, limit - inFlight.size)) {
      inFlight.add(batch);
      void attemptBatch(batch).then(() => {
        inFlight.delete(batch);
        sendReadyMutations();
      });
    }
  }

  async function attemptBatch(batch: Mutation[]): Promise<void> {
    try {
      const outcomes = await sendBatch(batch);
      for (const { mutation, state } of outcomes) {
        if (status === 'stopped') return;
        failureCountById.delete(mutation.id);
        await queue.recordOutcome(mutation, state);
      }
      events.onSettled();
    } catch (error) {
      if (status === 'stopped') return;
      for (const { id } of batch) scheduleRetry(id);
      events.onFailure(error, batch);
    }
  }

  function scheduleRetry(mutationId: string): void {
    const failureCount = (failureCountById.get(mutationId) ?? 0) + 1;
    failureCountById.set(mutationId, failureCount);
    const retryTimer = setTimeout(() => {
      retryTimerById.delete(mutationId);
      sendReadyMutations();
    }, calculateRetryDelayMs(failureCount));
    retryTimerById.set(mutationId, retryTimer);
  }

  function cancelRetryTimers(): void {
    retryTimerById.forEach((retryTimer) => clearTimeout(retryTimer));
    retryTimerById.clear();
  }

  const unsubscribe = queue.store.subscribe(sendReadyMutations);

  return {
    resume() {
      if (status === 'stopped') return;
      status = 'running';
      cancelRetryTimers();
      failureCountById.clear();
      sendReadyMutations();
    },
    pause() {
      if (status === 'running') status = 'paused';
    },
    stop() {
      status = 'stopped';
      cancelRetryTimers();
      unsubscribe();
    },
  };
}
