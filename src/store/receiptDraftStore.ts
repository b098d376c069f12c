import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReceiptDraft } from '@/domain/receipts/receiptDraft';

export interface ReceiptDraftState {
  /** In no particular order. */
  drafts: readonly ReceiptDraft[];
}

export type ReceiptDraftStore = StoreApi<ReceiptDraftState>;

export function createReceiptDraftStore(): ReceiptDraftStore {
  return createStore<ReceiptDraftState>(() => ({ drafts: [] }));
}

export function getDraft(store: ReceiptDraftStore, draftId: string): ReceiptDraft | undefined {
  return store.getState().drafts.find(({ id }) => id === draftId);
}

export function putDraft(store: ReceiptDraftStore, draft: ReceiptDraft): void {
  store.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ id }) => id !== draft.id), draft],
  }));
}

export function deleteDraft(store: ReceiptDraftStore, draftId: string): void {
  store.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
}
