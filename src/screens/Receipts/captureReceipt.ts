import { formatMediaKey, hasMediaSignature, MAX_MEDIA_BYTES } from '@/domain/media';
import { parseReceipt, type TextLine } from '@/domain/receipts/parseReceipt';
import {
  applyRecognition,
  createEmptyValues,
  type ReceiptDraft,
} from '@/domain/receipts/receiptDraft';
import type { PaymentMethod } from '@/domain/receipts/receiptLists';
import { stackPages } from '@/domain/receipts/stackPages';
import { getPendingMediaPath } from '@/repositories/mediaStore';
import type { AppServices } from '@/services/appServices';
import type { UserSession } from '@/sync/userSession';

export class RefusedFileError extends Error {
  constructor(readonly reason: 'tooLarge' | 'notPdf') {
    super(`A receipt's file must be a PDF of at most ${MAX_MEDIA_BYTES} bytes (${reason})`);
  }
}

export interface CaptureContext {
  services: AppServices;
  session: UserSession;
  languageTag: string;
  paidWith: PaymentMethod;
}

/** Saves the temporary JPEGs at `imageUris` as a prefilled draft, removes them and returns its id. */
export async function createDraftFromImages(
  context: CaptureContext,
  imageUris: string[],
): Promise<string> {
  const { documents } = context.services;
  const pageUris: string[] = [];
  try {
    // One page at a time, because a decoded photo takes tens of megabytes.
    for (const uri of imageUris) pageUris.push(await documents.downscaleImage(uri));
    const pdfUri = await documents.createPdfFromImages(pageUris);
    const draft = await createDraftFromPdf(context, pdfUri, pageUris.length);
    await prefillDraft(context, draft, pageUris).catch(context.services.reportError);
    return draft.id;
  } finally {
    await removeTemporaryFiles(context.services, [...imageUris, ...pageUris]);
  }
}

/**
 * Saves the temporary PDF at `pdfUri` as an empty draft. Keeps no file when it rejects.
 * @throws RefusedFileError when the server would refuse the file.
 */
export async function createDraftFromPdf(
  { services, session, paidWith }: CaptureContext,
  pdfUri: string,
  pageCount: number | null,
): Promise<ReceiptDraft> {
  const { files, system, clock, reportError } = services;
  const id = system.createId();
  const ownerId = session.userId;
  const pdfPath = formatMediaKey({ collection: 'receipts', ownerId, fileId: id, extension: 'pdf' });
  const values = createEmptyValues(paidWith);
  const draft = { id, pdfPath, pageCount, isRecognized: false, createdAt: clock.now(), values };
  const path = getPendingMediaPath(pdfPath);
  try {
    await files.importFile(pdfUri, path);
    if (((await files.getSize(path)) ?? 0) > MAX_MEDIA_BYTES) {
      throw new RefusedFileError('tooLarge');
    }
    if (!hasMediaSignature(await files.readBase64(path), 'pdf')) {
      throw new RefusedFileError('notPdf');
    }
    await session.receiptDrafts.add(draft);
    return draft;
  } catch (error) {
    await files.remove(path).catch(reportError);
    await removeTemporaryFiles(services, [pdfUri]);
    throw error;
  }
}

async function prefillDraft(
  { services, session, languageTag }: CaptureContext,
  draft: ReceiptDraft,
  pageUris: string[],
): Promise<void> {
  const pages: TextLine[][] = [];
  for (const uri of pageUris) pages.push(await services.documents.recognizeText(uri));
  const parsed = parseReceipt(stackPages(pages));
  await session.receiptDrafts.update(applyRecognition(draft, parsed, languageTag));
}

async function removeTemporaryFiles(services: AppServices, uris: string[]): Promise<void> {
  for (const uri of uris) await services.files.removeTemporaryFile(uri).catch(services.reportError);
}
