import { assignTotal, findAmountCorrection } from '../amountCorrections';
import { calculateVatText, formatAmountText, toggleAllSigns, toggleSign } from '../amountTexts';
import { createEmptyValues } from '../receiptDraft';

const EMPTY_TEXTS = createEmptyValues('own_money').amounts;

describe('amount texts', () => {
  it.each([
    [123450, 'en-GB', '1234.50'],
    [-123450, 'nl-NL', '-1234,50'],
    [0, 'en-GB', ''],
    [null, 'en-GB', ''],
  ])('formats %s cents in %s as "%s"', (cents, languageTag, expected) => {
    expect(formatAmountText(cents, languageTag)).toBe(expected);
  });

  it('clears the VAT when the net amount is invalid', () => {
    expect(calculateVatText('1.234', 21, 'en-GB')).toBe('');
  });

  it('toggles the sign of every filled amount', () => {
    const texts = { ...EMPTY_TEXTS, total: '10', nonVatAmount: '-0,15' };
    expect(toggleAllSigns(texts)).toEqual({ ...EMPTY_TEXTS, total: '-10', nonVatAmount: '0,15' });
  });

  it.each([
    ['12,-', '-12,-'],
    ['-12,-', '12,-'],
    ['€ −12', '€ 12'],
  ])('toggles the sign of "%s" to "%s"', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });

  it('starts an empty total with a minus sign', () => {
    expect(toggleAllSigns(EMPTY_TEXTS)).toEqual({ ...EMPTY_TEXTS, total: '-' });
  });
});

describe('assignTotal', () => {
  it('keeps a deposit outside the rate', () => {
    expect(assignTotal(1105, 15, 9)).toMatchObject({ net9Cents: 1000, nonVatCents: 15 });
  });

  it('assigns the whole total to no VAT', () => {
    expect(assignTotal(1105, 15, null)).toMatchObject({ net9Cents: 0, nonVatCents: 1105 });
  });

  it('moves a total that was assigned to no VAT to the rate', () => {
    expect(assignTotal(1210, 1210, 21)).toMatchObject({ net21Cents: 1000, nonVatCents: 0 });
  });
});

describe('findAmountCorrection', () => {
  const parts = { net9Cents: 2000, vat9Cents: 180, net21Cents: 1000, vat21Cents: 210 };

  it('negates the rate of a returned item', () => {
    expect(findAmountCorrection({ ...parts, nonVatCents: 0, totalCents: 970 })).toMatchObject({
      kind: 'sign',
      rate: 21,
      amounts: { net21Cents: -1000, vat21Cents: -210 },
    });
  });

  it.each([3390, 5000])('returns null for total %s', (totalCents) => {
    expect(findAmountCorrection({ ...parts, nonVatCents: 0, totalCents })).toBeNull();
  });
});
