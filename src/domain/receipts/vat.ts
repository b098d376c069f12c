// Amounts are integer cents. Rates are percentages.

export const VAT_RATES = [9, 21] as const;
export type VatRate = (typeof VAT_RATES)[number];

/** The largest accepted difference between a receipt's total and the sum of its parts. */
export const TOTAL_TOLERANCE_CENTS = 2;

export interface ReceiptAmounts {
  totalCents: number;
  net9Cents: number;
  vat9Cents: number;
  net21Cents: number;
  vat21Cents: number;
  nonVatCents: number;
}

export interface VatSplit {
  netCents: number;
  vatCents: number;
}

export interface NetCorrection {
  rate: VatRate;
  netCents: number;
}

/** Rounds the magnitude half up, so that a refund mirrors its purchase. */
function divideHalfUp(dividend: number, divisor: number): number {
  const magnitude = Math.round(Math.abs(dividend) / divisor);
  return dividend < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function calculateVatCents(netCents: number, rate: number): number {
  return divideHalfUp(netCents * rate, 100);
}

export function calculateNetCents(vatCents: number, rate: number): number {
  return divideHalfUp(vatCents * 100, rate);
}

/** Splits an amount that includes VAT. The two parts add up to `grossCents` exactly. */
export function splitGrossCents(grossCents: number, rate: number): VatSplit {
  const netCents = divideHalfUp(grossCents * 100, 100 + rate);
  return { netCents, vatCents: grossCents - netCents };
}

/** Puts the total, less `nonVatCents`, at `rate` and sets the other rate's amounts to 0. */
export function splitTotalAtRate(amounts: ReceiptAmounts, rate: VatRate): ReceiptAmounts {
  const { netCents, vatCents } = splitGrossCents(amounts.totalCents - amounts.nonVatCents, rate);
  return {
    ...amounts,
    net9Cents: 0,
    vat9Cents: 0,
    net21Cents: 0,
    vat21Cents: 0,
    [`net${rate}Cents`]: netCents,
    [`vat${rate}Cents`]: vatCents,
  };
}

/** Returns the total minus the sum of its parts: positive when the parts are too low. */
export function calculateDifferenceCents(amounts: ReceiptAmounts): number {
  const { totalCents, net9Cents, vat9Cents, net21Cents, vat21Cents, nonVatCents } = amounts;
  return totalCents - (net9Cents + vat9Cents + net21Cents + vat21Cents + nonVatCents);
}

export function hasTotalMismatch(amounts: ReceiptAmounts): boolean {
  return Math.abs(calculateDifferenceCents(amounts)) > TOTAL_TOLERANCE_CENTS;
}

/**
 * Finds the net amount that removes a mismatch and still yields the entered VAT. One exists when
 * the mismatch is a rounding error of VAT ÷ rate, which reaches 6 cents at 9%.
 */
export function findNetCorrection(amounts: ReceiptAmounts): NetCorrection | null {
  if (!hasTotalMismatch(amounts)) return null;

  for (const rate of VAT_RATES) {
    const vatCents = amounts[`vat${rate}Cents`];
    const netCents = amounts[`net${rate}Cents`] + calculateDifferenceCents(amounts);
    if (vatCents !== 0 && isRoundedSplit({ netCents, vatCents }, rate)) return { rate, netCents };
  }
  return null;
}

/** A cash register derives the VAT from either the net or the gross amount. */
function isRoundedSplit({ netCents, vatCents }: VatSplit, rate: VatRate): boolean {
  return (
    calculateVatCents(netCents, rate) === vatCents ||
    splitGrossCents(netCents + vatCents, rate).vatCents === vatCents
  );
}

export function applyNetCorrection(
  amounts: ReceiptAmounts,
  { rate, netCents }: NetCorrection,
): ReceiptAmounts {
  return { ...amounts, [`net${rate}Cents`]: netCents };
}
