import { useEffect } from 'react';

import type { TextLine } from '@/domain/receipts/textLine';
import type { DocumentService, PdfViewerProps } from '@/services/mediaServices';
import type { Clock } from '@/services/systemServices';

import type { ImageSource } from './imageSource';
import { getUriBase64, type InMemoryFileStore } from './inMemoryFileStore';
import { createImagePdf, createReceiptPdf, createTextPdf } from './pdfFiles';
import { createMixedRateReceipt, createSingleRateReceipt } from './sampleReceipts';

/** Null cancels the scanner or picker, and an error rejects the call. */
type ScriptedResult<Value> = Value | null | Error;

export interface FakeDocuments extends DocumentService {
  /** The text of each page of the next scans. Later scans alternate between the two samples. */
  nextScans: ScriptedResult<TextLine[][]>[];
  /** The text in each of the next photos from the library. Later photos show the first sample. */
  nextPhotos: ScriptedResult<TextLine[]>[];
  /** The base64 content of the next picked PDFs. Later PDFs show the first sample. */
  nextPdfs: ScriptedResult<string>[];
  /** While set, `recognizeText` rejects with this error. */
  recognitionError: Error | null;
  printedHtml: string[];
  sharedUris: string[];
  /** The props of the mounted PDF viewer. */
  openViewer: PdfViewerProps | null;
}

// A page carries its text after the JPEG's end marker, so the text survives copies and restarts.
const TEXT_MARKER = 'text-lines:';

function attachLines(jpegBase64: string, lines: TextLine[]): string {
  return btoa(atob(jpegBase64) + TEXT_MARKER + encodeURIComponent(JSON.stringify(lines)));
}

function extractLines(jpegBase64: string): TextLine[] {
  const [, encodedLines = '[]'] = atob(jpegBase64).split(TEXT_MARKER);
  return JSON.parse(decodeURIComponent(encodedLines));
}

function takeResult<Value>(script: ScriptedResult<Value>[]): Value | null | undefined {
  const result = script.shift();
  if (result instanceof Error) throw result;
  return result;
}

function extractHtmlText(html: string): string {
  return html
    .replace(/<head>.*<\/head>|\n/gs, '')
    .replace(/<\/(tr|p|div|h\d)>/g, '\n')
    .replace(/<[^>]*>/g, ' ');
}

export function createFakeDocuments(
  files: InMemoryFileStore,
  images: ImageSource,
  clock: Clock,
): FakeDocuments {
  let sampleScanCount = 0;

  function createSampleScan(): TextLine[][] {
    sampleScanCount += 1;
    const createSample = sampleScanCount % 2 ? createSingleRateReceipt : createMixedRateReceipt;
    return [createSample(clock.now())];
  }

  async function createPageFile(lines: TextLine[]): Promise<string> {
    const jpegBase64 = attachLines(await images.drawPage(lines), lines);
    return files.createTemporaryFile('image/jpeg', jpegBase64);
  }

  function createPdfFile(base64: string): string {
    return files.createTemporaryFile('application/pdf', base64);
  }

  function setOpenViewer(props: PdfViewerProps | null): void {
    documents.openViewer = props;
  }

  function PdfViewer(props: PdfViewerProps) {
    useEffect(() => {
      setOpenViewer(props);
      return () => setOpenViewer(null);
    }, [props]);
    return null;
  }

  const documents: FakeDocuments = {
    nextScans: [],
    nextPhotos: [],
    nextPdfs: [],
    recognitionError: null,
    printedHtml: [],
    sharedUris: [],
    openViewer: null,

    async scanPages() {
      const pages = takeResult(documents.nextScans);
      if (pages === null) return null;
      return Promise.all((pages ?? createSampleScan()).map(createPageFile));
    },
    async pickPhoto() {
      const lines = takeResult(documents.nextPhotos);
      if (lines === null) return null;
      return createPageFile(lines ?? createSingleRateReceipt(clock.now()));
    },
    async pickPdf() {
      const base64 = takeResult(documents.nextPdfs);
      if (base64 === null) return null;
      return createPdfFile(
        base64 ?? (await createReceiptPdf(createSingleRateReceipt(clock.now()))),
      );
    },
    downscaleImage: async (uri) => files.createTemporaryFile('image/jpeg', getUriBase64(uri)),
    async recognizeText(uri) {
      if (documents.recognitionError !== null) throw documents.recognitionError;
      return extractLines(getUriBase64(uri));
    },
    createPdfFromImages: async (uris) =>
      createPdfFile(await createImagePdf(uris.map(getUriBase64))),
    async createPdfFromHtml(html) {
      documents.printedHtml.push(html);
      return createPdfFile(await createTextPdf(extractHtmlText(html)));
    },
    sharePdf: async (uri) => void documents.sharedUris.push(uri),
    PdfViewer,
  };
  return documents;
}
