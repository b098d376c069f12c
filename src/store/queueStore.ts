import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Mutation } from '@/domain/sync/mutation';

export interface QueueState {
  /** Ordered by sequence. A document has at most one mutation that is not rejected. */
  mutations: readonly Mutation[];
}

export type QueueStore = StoreApi<QueueState>;

export function createQueueStore(mutations: Mutation[]): QueueStore {
  return createStore<QueueState>(() => ({ mutations: sortMutations(mutations) }));
}

function sortMutations(mutations: Mutation[]): Mutation[] {
  return mutations.sort((first, second) => first.sequence - second.sequence);
}

export function putMutation(store: QueueStore, mutation: Mutation): void {
  store.setState(({ mutations }) => ({
    mutations: sortMutations([...mutations.filter(({ id }) => id !== mutation.id), mutation]),
  }));
}

export function deleteMutation(store: QueueStore, mutationId: string): void {
  store.setState(({ mutations }) => ({
    mutations: mutations.filter(({ id }) => id !== mutationId),
  }));
}
