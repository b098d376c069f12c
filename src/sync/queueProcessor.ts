import { calculateRetryDelayMs } from '@/domain/sync/backoff';
import { getMediaKey, type Mutation } from '@/domain/sync/mutation';
import { selectSendableMutations } from '@/domain/sync/mutationOrder';

import type { MutationSender } from './mutationSender';
import type { WriteQueue } from './writeQueue';

/** Uploads have a limit of their own, so that slow ones never hold up a clock-out. */
const MAX_CONCURRENT_UPLOADS = 2;
const MAX_CONCURRENT_WRITES = 10;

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
  onFailure(error: unknown, mutation: Mutation): void;
}

export function createQueueProcessor(
  queue: Pick<WriteQueue, 'store' | 'recordOutcome'>,
  sendMutation: MutationSender,
  events: QueueProcessorEvents,
): QueueProcessor {
  const uploadIdsInFlight = new Set<string>();
  const writeIdsInFlight = new Set<string>();
  const failureCountById = new Map<string, number>();
  const retryTimerById = new Map<string, ReturnType<typeof setTimeout>>();
  let status: 'running' | 'paused' | 'stopped' = 'paused';

  function sendReadyMutations(): void {
    if (status !== 'running') return;
    for (const mutation of selectSendableMutations(queue.store.getState().mutations)) {
      const [idsInFlight, limit] =
        getMediaKey(mutation) === null
          ? [writeIdsInFlight, MAX_CONCURRENT_WRITES]
          : [uploadIdsInFlight, MAX_CONCURRENT_UPLOADS];
      const isWaiting = idsInFlight.has(mutation.id) || retryTimerById.has(mutation.id);
      if (isWaiting || idsInFlight.size >= limit) continue;
      idsInFlight.add(mutation.id);
      void attemptMutation(mutation).then(() => {
        idsInFlight.delete(mutation.id);
        sendReadyMutations();
      });
    }
  }

  async function attemptMutation(mutation: Mutation): Promise<void> {
    try {
      const state = await sendMutation(mutation);
      if (status === 'stopped') return;
      failureCountById.delete(mutation.id);
      await queue.recordOutcome(mutation, state);
      events.onSettled();
    } catch (error) {
      if (status === 'stopped') return;
      scheduleRetry(mutation.id);
      events.onFailure(error, mutation);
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
