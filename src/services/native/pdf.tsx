import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewerProps } from '../mediaServices';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const TEXT_MARGIN_POINTS = 36;

// The platforms map CSS pixels to points differently, so an image's height follows the page width.
// It is slightly shorter than the page, because any overflow adds a blank page.
const IMAGE_PAGE_STYLE = `
  @page { margin: 0 }
  body { margin: 0 }
  img { display: block; width: 100%; aspect-ratio: 595 / 830; object-fit: contain }
  img + img { page-break-before: always }
`;

export async function createPdfFromImages(imageUris: string[]): Promise<string> {
  const imageTags = await Promise.all(
    // The print view on iOS does not load local file URLs.
    imageUris.map(
      async (uri) => `<img src="data:image/jpeg;base64,${await new File(uri).base64()}">`,
    ),
  );
  const html = `<!DOCTYPE html><style>${IMAGE_PAGE_STYLE}</style>${imageTags.join('')}`;
  const { uri } = await printToFileAsync({ ...A4_SIZE_POINTS, html });
  return uri;
}

export async function createPdfFromHtml(html: string): Promise<string> {
  const margin = TEXT_MARGIN_POINTS;
  const { uri } = await printToFileAsync({
    ...A4_SIZE_POINTS,
    // Android takes its margins from `@page`; iOS ignores that rule and takes `margins`.
    html: `${html}<style>@page { margin: ${margin}pt }</style>`,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  });
  return uri;
}

export function sharePdf(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function PdfViewer({ uri, style, onError }: PdfViewerProps) {
  return <PdfRendererView source={uri} style={style} onError={onError} />;
}
