import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { DocumentService } from '../mediaServices';
import { downscaleImage, recognizeText } from './images';
import { importDocumentScanner } from './lazyModules';
import { createPdfFromHtml, createPdfFromImages, PdfViewer, sharePdf } from './pdf';

async function scanPages(): Promise<string[] | null> {
  const { default: scanner } = await importDocumentScanner();
  const { scannedImages = [] } = await scanner.scanDocument();
  return scannedImages.length > 0 ? scannedImages : null;
}

async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}

async function pickPdf(): Promise<string | null> {
  const { assets } = await getDocumentAsync({
    type: 'application/pdf',
    copyToCacheDirectory: true,
  });
  return assets?.[0]?.uri ?? null;
}

export const documents: DocumentService = {
  scanPages,
  pickPhoto,
  pickPdf,
  downscaleImage,
  recognizeText,
  createPdfFromImages,
  createPdfFromHtml,
  sharePdf,
  PdfViewer,
};
