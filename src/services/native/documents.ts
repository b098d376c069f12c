import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { DocumentService } from '../mediaServices';
import { downscaleImage, recognizeText } from './images';
import { createPdfFromHtml, createPdfFromImages, PdfViewer, sharePdf } from './pdf';

async function scanPages(): Promise<string[] | null> {
  // The import throws when the native module is absent, which must not prevent the app's launch.
  const { default: scanner } = await import('react-native-document-scanner-plugin');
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
