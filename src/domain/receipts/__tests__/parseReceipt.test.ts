import fc from 'fast-check';

import { parseReceipt } from '../parseReceipt';
import { createSkewedLines, parseRows } from './receiptLines';

const EMPTY_RECEIPT = {
  date: null,
  supplier: null,
  totalCents: null,
  net9Cents: null,
  vat9Cents: null,
  net21Cents: null,
  vat21Cents: null,
  nonVatCents: null,
};

const HARDWARE_STORE_ROWS = [
  ['Bouwmarkt De Hamer'],
  ['Zaagweg 12'],
  ['12-01-2027 14:05'],
  ['Gaffertape zwart', '36,00'],
  ['Haspel', '95,00'],
  ['Subtotaal', '131,00'],
  ['Korting', '-10,00'],
  ['Totaal', '121,00'],
  ['Contant', '150,00'],
  ['Wisselgeld', '29,00'],
  ['BTW 21%', '21,00'],
];

describe('parseReceipt', () => {
  it.each([0, 0.02, -0.02, 0.05, -0.05])('joins labels and amounts at a slope of %d', (slope) => {
    expect(parseReceipt(createSkewedLines(HARDWARE_STORE_ROWS, slope))).toEqual({
      ...EMPTY_RECEIPT,
      date: '2027-01-12',
      supplier: 'Bouwmarkt De Hamer',
      totalCents: 12100,
      net21Cents: 10000,
      vat21Cents: 2100,
    });
  });

  it('returns null for each field when there are no lines', () => {
    expect(parseReceipt([])).toEqual(EMPTY_RECEIPT);
  });

  it('returns negative amounts for a refund', () => {
    expect(parseRows('Haspel -12,10', 'Totaal -12,10', 'BTW 21% -10,00 -2,10')).toMatchObject({
      totalCents: -1210,
      net21Cents: -1000,
      vat21Cents: -210,
    });
  });

  it('finds the total after 5,000 lines', () => {
    const itemRows = Array.from({ length: 4999 }, (_, index) => `Schroef ${index} 0,10`);
    expect(parseRows(...itemRows, 'Totaal 499,90').totalCents).toBe(49990);
  });

  it('finds the total after a line of 100,000 characters', () => {
    expect(parseRows('1,1'.repeat(33_334), 'Totaal 4,50').totalCents).toBe(450);
  });

  it('returns null or an integer for each amount of arbitrary lines', () => {
    const wordArbitrary = fc.oneof(
      fc.constantFrom('Totaal', 'BTW', '21%', '9%', '0%', 'PIN', 'Terug', '0,00', '31-02-2027'),
      fc.integer({ min: -999, max: 99999 }).map((cents) => (cents / 100).toFixed(2)),
      fc.string({ unit: 'binary' }),
    );
    const lineArbitrary = fc.record({
      text: fc.array(wordArbitrary, { maxLength: 5 }).map((words) => words.join(' ')),
      box: fc.option(
        fc.record({ x: fc.double(), y: fc.double(), width: fc.double(), height: fc.nat() }),
        { freq: 20 },
      ),
    });
    fc.assert(
      fc.property(fc.array(lineArbitrary), (lines) =>
        Object.entries(parseReceipt(lines))
          .filter(([field]) => field.endsWith('Cents'))
          .every(([, cents]) => cents === null || Number.isSafeInteger(cents)),
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});
