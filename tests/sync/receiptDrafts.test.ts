import { MAX_MEDIA_BYTES } from '@/domain/media';
import { getReceiptDraftKeyPrefix } from '@/repositories/storageKeys';
import { createDraftFromImages, createDraftFromPdf } from '@/screens/Receipts/captureReceipt';

import { readDocument, seedUser } from '../support/admin';
import { createReceipt } from '../support/builders';
import { getSession, restartRuntime, signInRuntime } from '../support/runtime';
import { waitUntil } from '../support/waitUntil';
import { startSignedInDevice, waitForEmptyQueue } from './support/syncHelpers';

async function startSession() {
  const user = await seedUser();
  const { device, runtime, session } = await startSignedInDevice(user);
  const { services } = device;
  const context = { services, session, languageTag: 'en-GB', paidWith: 'own_money' } as const;
  const listDraftKeys = () =>
    [...device.storage.entries.keys()].filter((key) =>
      key.startsWith(getReceiptDraftKeyPrefix(user.id)),
    );

  async function scanDraft() {
    await createDraftFromImages(context, (await device.documents.scanPages()) ?? []);
    const [draft] = session.receiptDrafts.store.getState().drafts;
    if (draft === undefined) throw new Error('The scan created no draft');
    return { draft, receipt: createReceipt({ id: draft.id, userId: user.id }) };
  }

  return { user, device, runtime, session, context, listDraftKeys, scanDraft };
}

describe('capturing a receipt', () => {
  it('removes every temporary file', async () => {
    const { device, scanDraft } = await startSession();
    await scanDraft();
    expect(device.files.temporaryUris.size).toBe(0);
  });

  it('keeps the PDF and leaves the fields empty when recognition rejects', async () => {
    const { device, scanDraft } = await startSession();
    device.documents.recognitionError = new Error('Recognizer unavailable');
    const { draft } = await scanDraft();
    expect(draft.values).toMatchObject({ supplier: '', date: null, amounts: { total: '' } });
    expect(device.files.contents.size).toBe(1);
  });

  it.each([
    ['tooLarge', '%PDF-'.padEnd(MAX_MEDIA_BYTES + 1)],
    ['notPdf', '<html>'],
  ])('keeps nothing of a file that is refused as %s', async (reason, content) => {
    const { device, context, listDraftKeys } = await startSession();
    const uri = device.files.createTemporaryFile('application/pdf', btoa(content));
    await expect(createDraftFromPdf(context, uri, null)).rejects.toMatchObject({ reason });
    expect([...device.files.contents, ...device.files.temporaryUris, ...listDraftKeys()]).toEqual(
      [],
    );
  });

  it('keeps no file when the draft cannot be stored', async () => {
    const { device, scanDraft } = await startSession();
    device.storage.writeError = new Error('SQLITE_FULL');
    await expect(scanDraft()).rejects.toThrow('SQLITE_FULL');
    expect([...device.files.contents, ...device.files.temporaryUris]).toEqual([]);
  });
});

describe('receipt drafts', () => {
  it('are hidden from another user and restored at the next sign-in of their owner', async () => {
    const { user, runtime, scanDraft } = await startSession();
    const { draft } = await scanDraft();

    await runtime.signOut();
    const otherSession = await signInRuntime(runtime, await seedUser());
    // An update waits for the stored drafts to load.
    await otherSession.receiptDrafts.update(draft);
    expect(otherSession.receiptDrafts.store.getState().drafts).toEqual([]);

    await runtime.signOut();
    const { receiptDrafts } = await signInRuntime(runtime, user);
    await waitUntil(() => expect(receiptDrafts.store.getState().drafts).toEqual([draft]));
  });

  it('removes a draft at launch whose receipt is queued', async () => {
    const { device, session, listDraftKeys, scanDraft } = await startSession();
    device.goOffline();
    await session.queue.save('receipts', (await scanDraft()).receipt, null);

    const { receiptDrafts } = getSession(await restartRuntime(device));

    await waitUntil(() => expect(listDraftKeys()).toEqual([]));
    expect(receiptDrafts.store.getState().drafts).toEqual([]);
  });

  it('removes a draft at launch whose receipt has left the queue', async () => {
    const { device, session, listDraftKeys, scanDraft } = await startSession();
    const { receipt } = await scanDraft();
    await session.queue.save('receipts', receipt, null);
    await waitForEmptyQueue(session);

    await restartRuntime(device);

    await waitUntil(() => expect(listDraftKeys()).toEqual([]));
    expect(await readDocument('receipts', receipt.id)).not.toBeNull();
  });

  it('ignores an update after the submit', async () => {
    const { session, listDraftKeys, scanDraft } = await startSession();
    const { draft, receipt } = await scanDraft();
    await Promise.all([session.receiptDrafts.submit(receipt), session.receiptDrafts.update(draft)]);
    expect(listDraftKeys()).toEqual([]);
  });

  it('removes the record and the PDF on discard', async () => {
    const { device, session, listDraftKeys, scanDraft } = await startSession();
    await session.receiptDrafts.discard((await scanDraft()).draft);
    expect([...device.files.contents, ...listDraftKeys()]).toEqual([]);
  });
});
