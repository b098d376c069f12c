import fc from 'fast-check';

import { convertCentsToEuros, convertEurosToCents, parseAmountCents } from '../money';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const centsArbitrary = fc.integer({ min: -1e9, max: 1e9 });

describe('parseAmountCents', () => {
  it.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['1.234,56', 123456],
    ['€ 12,5', 1250],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['1\u00a0234,56\u00a0€', 123456],
    ['1.234.567', 123456700],
    [' 12 ', 1200],
    ['12,', 1200],
    ['12,-', 1200],
    [',5', 50],
    ['EUR 7', 700],
    ['7 euro', 700],
    ['0', 0],
    ['-0,00', 0],
  ])('parses %j as %d cents', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  it.each(['-12,50', '€ -12,50', '-€ 12,50', '−12.5'])('parses the refund %j', (text) => {
    expect(parseAmountCents(text)).toBe(-1250);
  });

  it.each(['1.234', '1,234', '0,125', '12 50'])('returns null for the ambiguous %j', (text) => {
    expect(parseAmountCents(text)).toBeNull();
  });

  it.each([
    '',
    '€',
    '-',
    ',',
    'abc',
    '12,5,0',
    '1.23,45',
    '1e3',
    '--5',
    '1€2',
    '$5',
    '9'.repeat(20),
  ])('returns null for the invalid %j', (text) => {
    expect(parseAmountCents(text)).toBeNull();
  });

  it.each(['nl-NL', 'en-GB', 'fr-FR'])('inverts the currency format of %s', (locale) => {
    const formatter = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
    fc.assert(
      fc.property(centsArbitrary, (cents) => {
        expect(parseAmountCents(formatter.format(cents / 100))).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or a safe integer for any text', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159.,- €e') });
    fc.assert(
      fc.property(textArbitrary, (text) => Number.isSafeInteger(parseAmountCents(text) ?? 0)),
      PROPERTY_OPTIONS,
    );
  });
});

describe('euro conversion', () => {
  it('removes the floating-point error of 19.99 × 100', () => {
    expect(convertEurosToCents(19.99)).toBe(1999);
  });

  it('round-trips any number of cents', () => {
    fc.assert(
      fc.property(centsArbitrary, (cents) => {
        expect(convertEurosToCents(convertCentsToEuros(cents))).toBe(cents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
