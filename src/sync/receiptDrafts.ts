import { receiptDraftSchema, type ReceiptDraft } from '@/domain/receipts/receiptDraft';
import type { Receipt } from '@/domain/schemas/receipt';
import { isMutationOf } from '@/domain/sync/mutation';
import { getPendingMediaPath } from '@/repositories/mediaStore';
import { createRecordStorage } from '@/repositories/recordStorage';
import { getReceiptDraftKeyPrefix } from '@/repositories/storageKeys';
import type { AppServices } from '@/services/appServices';
import {
  createReceiptDraftStore,
  deleteDraft,
  getDraft,
  putDraft,
  type ReceiptDraftStore,
} from '@/store/receiptDraftStore';

import type { QueryCache } from './queryCache';
import { createSerialExecutor } from './serialExecutor';
import type { WriteQueue } from './writeQueue';

/**
 * Each function resolves once its change is on disk, and rejects when nothing changed. All but
 * `add` do nothing for a draft that is already submitted or discarded.
 */
export interface ReceiptDrafts {
  store: ReceiptDraftStore;
  /** The PDF must be at `getPendingMediaPath(draft.pdfPath)`. */
  add(draft: ReceiptDraft): Promise<void>;
  update(draft: ReceiptDraft): Promise<void>;
  /** Removes the draft and its PDF. */
  discard(draft: ReceiptDraft): Promise<void>;
  /** Queues `receipt` and removes the draft with the same id. */
  submit(receipt: Receipt): Promise<void>;
}

/** Returns at once, and loads the stored drafts after `loadSignal` resolves. */
export function openReceiptDrafts(
  services: AppServices,
  userId: string,
  { queue, cache }: { queue: WriteQueue; cache: QueryCache },
  loadSignal: Promise<void>,
): ReceiptDrafts {
  const { files, reportError } = services;
  const storage = createRecordStorage(
    services,
    getReceiptDraftKeyPrefix(userId),
    receiptDraftSchema,
  );
  const store = createReceiptDraftStore();
  const runExclusively = createSerialExecutor();

  /** The upload moves the PDF before the mutation leaves the queue, so one of the two shows it. */
  async function isSubmitted({ id, pdfPath }: ReceiptDraft): Promise<boolean> {
    const { mutations } = queue.store.getState();
    if (mutations.some((mutation) => isMutationOf(mutation, 'receipts', id))) return true;
    return (await files.getSize(getPendingMediaPath(pdfPath))) === null;
  }

  async function loadDrafts(): Promise<void> {
    await loadSignal;
    for (const draft of await storage.loadAll()) {
      if (await isSubmitted(draft)) await storage.remove(draft.id).catch(reportError);
      else putDraft(store, draft);
    }
  }

  async function saveDraft(draft: ReceiptDraft): Promise<void> {
    await cache.writeWithEviction(() => storage.save(draft));
    putDraft(store, draft);
  }

  function changeDraft(draftId: string, change: () => Promise<void>): Promise<void> {
    return runExclusively(async () => {
      if (getDraft(store, draftId)) await change();
    });
  }

  runExclusively(loadDrafts).catch(reportError);

  return {
    store,
    add: (draft) => runExclusively(() => saveDraft(draft)),
    update: (draft) => changeDraft(draft.id, () => saveDraft(draft)),

    discard: ({ id, pdfPath }) =>
      changeDraft(id, async () => {
        await storage.remove(id);
        deleteDraft(store, id);
        await files.remove(getPendingMediaPath(pdfPath)).catch(reportError);
      }),

    submit: (receipt) =>
      changeDraft(receipt.id, async () => {
        await queue.save('receipts', receipt, null);
        deleteDraft(store, receipt.id);
        // When this fails, the next launch removes the record.
        await storage.remove(receipt.id).catch(reportError);
      }),
  };
}
