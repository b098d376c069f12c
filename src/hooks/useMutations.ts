import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isUserChange, type Mutation, type WritableCollection } from '@/domain/sync/mutation';
import { selectUnconfirmedMutation } from '@/store/documentSelectors';

import { useSession } from './useSession';

/** Returns the user's changes with `status`, oldest first. */
export function useMutations(status: 'pending' | 'rejected'): Mutation[] {
  return useStore(
    useSession().queue.store,
    useShallow(({ mutations }) =>
      mutations.filter((mutation) => mutation.state.status === status && isUserChange(mutation)),
    ),
  );
}

/** Tells whether the document has a change that the server has not confirmed. */
export function useIsPending(collection: WritableCollection, documentId: string): boolean {
  return useStore(
    useSession().queue.store,
    ({ mutations }) =>
      selectUnconfirmedMutation(mutations, collection, documentId)?.state.status === 'pending',
  );
}
