import {
  applyNetCorrection,
  findNetCorrection,
  hasTotalMismatch,
  splitTotalAtRate,
  VAT_RATES,
  type ReceiptAmounts,
  type VatRate,
} from './vat';

/** `net` replaces the net amount at `rate`; `sign` negates both amounts at `rate`. */
export interface AmountCorrection {
  kind: 'net' | 'sign';
  rate: VatRate;
  amounts: ReceiptAmounts;
}

/** Finds one change that removes a mismatch. A decimal keypad has no minus key, hence `sign`. */
export function findAmountCorrection(amounts: ReceiptAmounts): AmountCorrection | null {
  if (!hasTotalMismatch(amounts)) return null;

  const netCorrection = findNetCorrection(amounts);
  if (netCorrection !== null) {
    const { rate } = netCorrection;
    return { kind: 'net', rate, amounts: applyNetCorrection(amounts, netCorrection) };
  }
  const signCorrections = VAT_RATES.map<AmountCorrection>((rate) => ({
    kind: 'sign',
    rate,
    amounts: {
      ...amounts,
      [`net${rate}Cents`]: -amounts[`net${rate}Cents`],
      [`vat${rate}Cents`]: -amounts[`vat${rate}Cents`],
    },
  }));
  return signCorrections.find((correction) => !hasTotalMismatch(correction.amounts)) ?? null;
}

/** Assigns the total to `rate`, or to no VAT for null. A deposit stays outside the rate. */
export function assignTotal(
  totalCents: number,
  nonVatCents: number,
  rate: VatRate | null,
): ReceiptAmounts {
  const amounts = { totalCents, net9Cents: 0, vat9Cents: 0, net21Cents: 0, vat21Cents: 0 };
  if (rate === null) return { ...amounts, nonVatCents: totalCents };
  const depositCents = nonVatCents === totalCents ? 0 : nonVatCents;
  return splitTotalAtRate({ ...amounts, nonVatCents: depositCents }, rate);
}
