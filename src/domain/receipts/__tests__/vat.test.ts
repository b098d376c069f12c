import fc from 'fast-check';

import {
  applyNetCorrection,
  calculateDifferenceCents,
  calculateNetCents,
  calculateVatCents,
  findNetCorrection,
  hasTotalMismatch,
  splitGrossCents,
  splitTotalAtRate,
  VAT_RATES,
} from '../vat';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const centsArbitrary = fc.integer({ min: 100, max: 1e7 });
const rateArbitrary = fc.constantFrom(...VAT_RATES);

function createAmounts(overrides) {
  const vatAmounts = { net9Cents: 0, vat9Cents: 0, net21Cents: 0, vat21Cents: 0 };
  return { totalCents: 0, nonVatCents: 0, ...vatAmounts, ...overrides };
}

describe('calculateVatCents', () => {
  it('rounds 21% of 21.50 half up to 4.52', () => {
    expect(calculateVatCents(2150, 21)).toBe(452);
  });

  it('rounds a refund to the negated VAT of the purchase', () => {
    expect(calculateVatCents(-2150, 21)).toBe(-452);
  });

  it('returns positive zero when negative VAT rounds to 0', () => {
    expect(calculateVatCents(-1, 9)).toBe(0);
  });
});

describe('calculateNetCents', () => {
  it.each([
    [900, 10000],
    [83, 922],
  ])('converts %d cents of VAT at the rate 9 to %d cents net', (vatCents, expectedCents) => {
    expect(calculateNetCents(vatCents, 9)).toBe(expectedCents);
  });

  it('returns a net amount that yields the same VAT', () => {
    fc.assert(
      fc.property(centsArbitrary, rateArbitrary, (vatCents, rate) => {
        expect(calculateVatCents(calculateNetCents(vatCents, rate), rate)).toBe(vatCents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitTotalAtRate', () => {
  it('splits 121.00 at 21% and clears the 9% amounts', () => {
    const amounts = createAmounts({ totalCents: 12100, net9Cents: 1000, vat9Cents: 90 });
    expect(splitTotalAtRate(amounts, 21)).toEqual(
      createAmounts({ totalCents: 12100, net21Cents: 10000, vat21Cents: 2100 }),
    );
  });

  it('excludes the amount without VAT', () => {
    const amounts = createAmounts({ totalCents: 1105, nonVatCents: 15 });
    expect(splitTotalAtRate(amounts, 9)).toEqual({ ...amounts, net9Cents: 1000, vat9Cents: 90 });
  });

  it('leaves no difference from any total', () => {
    fc.assert(
      fc.property(fc.integer(), rateArbitrary, (totalCents, rate) => {
        const amounts = splitTotalAtRate(createAmounts({ totalCents }), rate);
        expect(calculateDifferenceCents(amounts)).toBe(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('hasTotalMismatch', () => {
  it.each([
    [6047, true],
    [6048, false],
    [6052, false],
    [6053, true],
  ])('for a total of %d cents and parts of 6050 returns %s', (totalCents, expected) => {
    const amounts = createAmounts({ totalCents, net21Cents: 5000, vat21Cents: 1050 });
    expect(hasTotalMismatch(amounts)).toBe(expected);
  });

  it('counts a deposit toward the total', () => {
    const amounts = createAmounts({ totalCents: 1105, net9Cents: 1000, vat9Cents: 90 });
    expect(hasTotalMismatch(amounts)).toBe(true);
    expect(hasTotalMismatch({ ...amounts, nonVatCents: 15 })).toBe(false);
  });
});

describe('findNetCorrection', () => {
  it('corrects net9 from 9.22 to 9.17 for a total of 10.00 and VAT of 0.83', () => {
    const amounts = createAmounts({ totalCents: 1000, net9Cents: 922, vat9Cents: 83 });
    expect(findNetCorrection(amounts)).toEqual({ rate: 9, netCents: 917 });
  });

  it.each([
    ['the amounts match', { totalCents: 1000, net9Cents: 918, vat9Cents: 83 }],
    ['the implied net yields other VAT', { totalCents: 12100, net9Cents: 10000, vat9Cents: 900 }],
    ['only an unused rate fits', { totalCents: 6053, net21Cents: 5000, vat21Cents: 1050 }],
  ])('returns null when %s', (_, overrides) => {
    expect(findNetCorrection(createAmounts(overrides))).toBeNull();
  });

  it('removes any mismatch that results from typing the printed VAT', () => {
    fc.assert(
      fc.property(centsArbitrary, rateArbitrary, (totalCents, rate) => {
        const { vatCents } = splitGrossCents(totalCents, rate);
        const amounts = createAmounts({
          totalCents,
          [`net${rate}Cents`]: calculateNetCents(vatCents, rate),
          [`vat${rate}Cents`]: vatCents,
        });
        const correction = findNetCorrection(amounts);
        const result = correction ? applyNetCorrection(amounts, correction) : amounts;
        expect(hasTotalMismatch(result)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
