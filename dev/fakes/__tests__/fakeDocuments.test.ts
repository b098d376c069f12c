import { PDFDocument } from '@cantoo/pdf-lib';

import { parseReceipt } from '@/domain/receipts/parseReceipt';

import { createFakeServices } from '../fakeServices';

async function recognizeNextScan({ documents }) {
  const [pageUri] = await documents.scanPages();
  return parseReceipt(await documents.recognizeText(await documents.downscaleImage(pageUri)));
}

it('scans a receipt of 121.00 with 21% VAT first', async () => {
  expect(await recognizeNextScan(createFakeServices())).toMatchObject({
    supplier: 'Bouwmarkt De Hamer',
    totalCents: 12100,
    net21Cents: 10000,
    vat21Cents: 2100,
  });
});

it('scans a receipt with 9% and 21% VAT second', async () => {
  const services = createFakeServices();
  await services.documents.scanPages();

  expect(await recognizeNextScan(services)).toMatchObject({
    totalCents: 5690,
    net9Cents: 3000,
    vat9Cents: 270,
    net21Cents: 2000,
    vat21Cents: 420,
  });
});

it('creates a PDF with one page for each scanned page', async () => {
  const { documents, files } = createFakeServices();
  documents.nextScans.push([[], []]);

  const pdfUri = await documents.createPdfFromImages(await documents.scanPages());
  await files.importFile(pdfUri, 'documents/scan.pdf');

  const pdf = await PDFDocument.load(await files.readBase64('documents/scan.pdf'));
  expect(pdf.getPageCount()).toBe(2);
});
