import { PageSizes, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import type { TextLine } from '@/domain/receipts/textLine';

import { RECEIPT_LAYOUT } from './sampleReceipts';

// Each function returns the PDF as base64.

const [A4_WIDTH, A4_HEIGHT] = PageSizes.A4;
const TEXT_MARGIN = 40;

function savePdf(pdf: PDFDocument): Promise<string> {
  // By default pdf-lib yields through setTimeout, which never fires under Jest's fake timers.
  return pdf.saveAsBase64({ objectsPerTick: Infinity });
}

export async function createImagePdf(jpegsBase64: string[]): Promise<string> {
  const pdf = await PDFDocument.create();
  for (const jpegBase64 of jpegsBase64) {
    const image = await pdf.embedJpg(jpegBase64);
    const { width, height } = image.scaleToFit(A4_WIDTH, A4_HEIGHT);
    const position = { x: (A4_WIDTH - width) / 2, y: A4_HEIGHT - height };
    pdf.addPage(PageSizes.A4).drawImage(image, { ...position, width, height });
  }
  return savePdf(pdf);
}

export async function createReceiptPdf(lines: TextLine[]): Promise<string> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.CourierBold);
  const { width } = RECEIPT_LAYOUT;
  const page = pdf.addPage([width, (width * A4_HEIGHT) / A4_WIDTH]);
  for (const { text, box } of lines) {
    if (box === null) continue;
    const y = page.getHeight() - box.y - box.height;
    page.drawText(text, { x: box.x, y, size: box.height, font });
  }
  return savePdf(pdf);
}

/** Writes one page of `text`. A character that the standard font lacks becomes a space. */
export async function createTextPdf(text: string): Promise<string> {
  const pdf = await PDFDocument.create();
  pdf.addPage(PageSizes.A4).drawText(text.replace(/[^\n -~\u00a0-\u00ff€–]/g, ' '), {
    x: TEXT_MARGIN,
    y: A4_HEIGHT - TEXT_MARGIN,
    maxWidth: A4_WIDTH - 2 * TEXT_MARGIN,
    size: 10,
    lineHeight: 14,
  });
  return savePdf(pdf);
}
