import { format } from 'date-fns/format';

import type { TextLine } from '@/domain/receipts/textLine';

/** The geometry of a till receipt in a monospaced font, in pixels. */
export const RECEIPT_LAYOUT = { width: 640, margin: 48, rowHeight: 40, fontSize: 25 };
const CHARACTER_WIDTH = RECEIPT_LAYOUT.fontSize * 0.6;

/** A centred text, or a label at the left and an amount at the right. */
export type ReceiptRow = string | [label: string, amount: string];

function createLine(text: string, x: number, rowIndex: number): TextLine {
  const { margin, rowHeight, fontSize } = RECEIPT_LAYOUT;
  const y = margin + rowIndex * rowHeight;
  return { text, box: { x, y, width: text.length * CHARACTER_WIDTH, height: fontSize } };
}

/** Returns the label and the amount of a row as separate lines, as text recognition does. */
export function layOutReceipt(rows: ReceiptRow[]): TextLine[] {
  const { width, margin } = RECEIPT_LAYOUT;
  const lines = rows.flatMap((row, rowIndex) => {
    if (typeof row === 'string') {
      return createLine(row, (width - row.length * CHARACTER_WIDTH) / 2, rowIndex);
    }
    const [label, amount] = row;
    const amountX = width - margin - amount.length * CHARACTER_WIDTH;
    return [createLine(label, margin, rowIndex), createLine(amount, amountX, rowIndex)];
  });
  return lines.filter((line) => line.text !== '');
}

export function measureReceiptHeight(lines: TextLine[]): number {
  const { margin, rowHeight } = RECEIPT_LAYOUT;
  return Math.max(0, ...lines.map((line) => line.box?.y ?? 0)) + rowHeight + margin;
}

function formatDateRow(datetime: number): ReceiptRow {
  return [`Datum ${format(datetime, 'dd-MM-yyyy')}`, format(datetime, 'HH:mm')];
}

/** Total 121.00: net21 100.00 and vat21 21.00. */
export function createSingleRateReceipt(datetime: number): TextLine[] {
  return layOutReceipt([
    'Bouwmarkt De Hamer',
    'Spaklerweg 52',
    '1114 AE Amsterdam',
    '',
    formatDateRow(datetime),
    '',
    ['4 x Gaffertape zwart', '59,80'],
    ['2 x Spanband 5 m', '43,90'],
    ['Kabelbinders 200 st', '17,30'],
    '',
    ['TOTAAL', '€ 121,00'],
    ['PIN', '121,00'],
    '',
    ['Excl. BTW', '100,00'],
    ['BTW 21%', '21,00'],
    '',
    'Bedankt en tot ziens',
  ]);
}

/** Total 56.90 after discount: net9 30.00, vat9 2.70, net21 20.00 and vat21 4.20. */
export function createMixedRateReceipt(datetime: number): TextLine[] {
  return layOutReceipt([
    'Supermarkt Van Dam',
    'Vredenburg 18',
    '3511 BA Utrecht',
    '',
    formatDateRow(datetime),
    '',
    ['6 x Broodje kaas', '23,70'],
    ['12 x Mineraalwater', '12,00'],
    ['Batterijen AA 24 st', '18,95'],
    ['Vuilniszakken', '5,25'],
    ['Subtotaal', '59,90'],
    ['Korting', '-3,00'],
    '',
    ['TE BETALEN', '€ 56,90'],
    ['PIN', '56,90'],
    '',
    ['BTW 9% over 30,00', '2,70'],
    ['BTW 21% over 20,00', '4,20'],
    '',
    'Bedankt voor uw bezoek',
  ]);
}
