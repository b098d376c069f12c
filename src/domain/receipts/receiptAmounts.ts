import { convertCentsToEuros, convertEurosToCents } from '../money';
import type { Receipt } from '../schemas/receipt';
import type { AmountField } from './amountTexts';
import type { ReceiptAmounts } from './vat';

type StoredAmounts = Pick<Receipt, AmountField>;

export function convertAmountsToCents(receipt: StoredAmounts): ReceiptAmounts {
  return {
    totalCents: convertEurosToCents(receipt.total),
    net9Cents: convertEurosToCents(receipt.net9),
    vat9Cents: convertEurosToCents(receipt.vat9),
    net21Cents: convertEurosToCents(receipt.net21),
    vat21Cents: convertEurosToCents(receipt.vat21),
    nonVatCents: convertEurosToCents(receipt.nonVatAmount),
  };
}

export function convertAmountsToEuros(amounts: ReceiptAmounts): StoredAmounts {
  return {
    total: convertCentsToEuros(amounts.totalCents),
    net9: convertCentsToEuros(amounts.net9Cents),
    vat9: convertCentsToEuros(amounts.vat9Cents),
    net21: convertCentsToEuros(amounts.net21Cents),
    vat21: convertCentsToEuros(amounts.vat21Cents),
    nonVatAmount: convertCentsToEuros(amounts.nonVatCents),
  };
}
