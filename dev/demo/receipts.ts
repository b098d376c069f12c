import { formatMediaKey } from '@/domain/media';
import type { TextLine } from '@/domain/receipts/textLine';
import type { Receipt } from '@/domain/schemas/receipt';

import { layOutReceipt, type ReceiptRow } from '../fakes/sampleReceipts';
import type { DemoCalendar } from './calendar';
import type { DemoUserId } from './people';

type Row = [id: string, user: DemoUserId, day: number, supplier: string, details: Partial<Receipt>];

const OWN_MONEY = { paidWith: 'own_money' } as const;
const PROCESSED = { status: 'processed' } as const;

const RECEIPT_ROWS: Row[] = [
  [
    'sam-tape',
    'sam',
    -1,
    'Bouwmarkt De Hamer',
    { projectId: 'gala', net21: 39.5, vat21: 8.3, note: 'Gaffer tape and cable ties' },
  ],
  [
    'sam-lunch',
    'sam',
    -2,
    'Supermarkt Van Dam',
    {
      ...OWN_MONEY,
      projectId: 'gala',
      net9: 28.4,
      vat9: 2.56,
      net21: 7.4,
      vat21: 1.55,
      nonVatAmount: 0.9,
      note: 'Lunch for the rigging crew',
    },
  ],
  [
    'sam-parking',
    'sam',
    -6,
    'Parkeergarage Raaks',
    { ...OWN_MONEY, projectId: 'tour', net21: 15.29, vat21: 3.21 },
  ],
  [
    'sam-draft',
    'sam',
    -7,
    'Koffiebar De Pont',
    { ...OWN_MONEY, status: 'draft', net9: 11.56, vat9: 1.04 },
  ],
  [
    'sam-fuel',
    'sam',
    -14,
    'Tankstation De Haarrijn',
    { ...PROCESSED, projectId: 'jazz', net21: 71.4, vat21: 14.99 },
  ],
  [
    'sam-lamps',
    'sam',
    -33,
    'Theatertechniek Groothandel Van Leeuwen',
    { ...PROCESSED, ...OWN_MONEY, projectId: 'tour', net21: 186, vat21: 39.06 },
  ],
  [
    'mila-batteries',
    'mila',
    -1,
    'Elektro Centrum',
    { ...OWN_MONEY, projectId: 'gala', net21: 24.75, vat21: 5.2 },
  ],
  [
    'joris-diesel',
    'joris',
    -2,
    'Truckstop A10 West',
    { projectId: 'gala', net21: 204.13, vat21: 42.87 },
  ],
  [
    'noor-dinner',
    'noor',
    -1,
    'Pizzeria Il Faro',
    { projectId: 'gala', net9: 88.07, vat9: 7.93, note: 'Crew dinner' },
  ],
  [
    'fatima-flowers',
    'fatima',
    -13,
    'Bloemenhuis Linde',
    { ...PROCESSED, ...OWN_MONEY, projectId: 'jazz', net9: 32.11, vat9: 2.89 },
  ],
];

export function createReceipts({ getDate, getDatetime, version }: DemoCalendar): Receipt[] {
  return RECEIPT_ROWS.map(([id, userId, day, supplier, details]) => {
    const { net9 = 0, vat9 = 0, net21 = 0, vat21 = 0, nonVatAmount = 0 } = details;
    return {
      id,
      userId,
      projectId: null,
      date: getDate(day),
      supplier,
      total: Number((net9 + vat9 + net21 + vat21 + nonVatAmount).toFixed(2)),
      net9,
      vat9,
      net21,
      vat21,
      nonVatAmount,
      paidWith: 'company_card',
      pdfPath: formatMediaKey({
        collection: 'receipts',
        ownerId: userId,
        fileId: id,
        extension: 'pdf',
      }),
      status: 'submitted',
      note: '',
      createdAt: getDatetime(day, '17:45'),
      ...version,
      ...details,
    };
  });
}

/** Returns the text of the paper receipt that `receipt` was scanned from. */
export function createReceiptLines(receipt: Receipt): TextLine[] {
  const amounts: [label: string, euros: number][] = [
    ['Excl. BTW 9%', receipt.net9],
    ['BTW 9%', receipt.vat9],
    ['Excl. BTW 21%', receipt.net21],
    ['BTW 21%', receipt.vat21],
    ['Statiegeld', receipt.nonVatAmount],
    ['TOTAAL EUR', receipt.total],
  ];
  const amountRows = amounts
    .filter(([, euros]) => euros > 0)
    .map(([label, euros]): ReceiptRow => [label, euros.toFixed(2).replace('.', ',')]);
  const dateRow: ReceiptRow = ['Datum', receipt.date.split('-').reverse().join('-')];
  return layOutReceipt([
    receipt.supplier,
    '',
    dateRow,
    '',
    ...amountRows,
    '',
    'Bedankt en tot ziens',
  ]);
}
