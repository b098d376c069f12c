import { mapValues } from 'es-toolkit/object';

import { convertCentsToEuros, parseAmountCents } from '../money';
import { calculateNetCents, calculateVatCents, type ReceiptAmounts, type VatRate } from './vat';

/** The amounts as typed. Each field has the name of the receipt's field. */
export type AmountTexts = Record<AmountField, string>;
export type AmountField = 'total' | `net${VatRate}` | `vat${VatRate}` | 'nonVatAmount';

/** A minus sign before the digits. The dash in `12,-` means zero cents. */
const LEADING_MINUS_PATTERN = /^([^\d.,]*)[-−–]/;

/** Returns an empty text for 0, so that a field never has to be cleared before typing. */
export function formatAmountText(cents: number | null, languageTag: string): string {
  return cents ? formatDecimal(cents, languageTag) : '';
}

export function formatDecimal(cents: number, languageTag: string): string {
  return convertCentsToEuros(cents).toLocaleString(languageTag, {
    minimumFractionDigits: 2,
    useGrouping: false,
  });
}

export function formatAmountTexts(
  amounts: Record<keyof ReceiptAmounts, number | null>,
  languageTag: string,
): AmountTexts {
  const centsByField = {
    total: amounts.totalCents,
    net9: amounts.net9Cents,
    vat9: amounts.vat9Cents,
    net21: amounts.net21Cents,
    vat21: amounts.vat21Cents,
    nonVatAmount: amounts.nonVatCents,
  };
  return mapValues(centsByField, (cents) => formatAmountText(cents, languageTag));
}

/** An empty text, or only a minus sign, is 0. Returns null when `text` is not an amount. */
export function parseAmountText(text: string): number | null {
  return ['', '-'].includes(text.trim()) ? 0 : parseAmountCents(text);
}

/** Returns null when any of `texts` is not an amount. */
export function parseAmountTexts(texts: AmountTexts): ReceiptAmounts | null {
  const amounts = {
    totalCents: parseAmountText(texts.total),
    net9Cents: parseAmountText(texts.net9),
    vat9Cents: parseAmountText(texts.vat9),
    net21Cents: parseAmountText(texts.net21),
    vat21Cents: parseAmountText(texts.vat21),
    nonVatCents: parseAmountText(texts.nonVatAmount),
  };
  return Object.values(amounts).includes(null) ? null : (amounts as ReceiptAmounts);
}

export function calculateVatText(netText: string, rate: VatRate, languageTag: string): string {
  return formatAmountText(calculateVatCents(parseAmountText(netText) ?? 0, rate), languageTag);
}

export function calculateNetText(vatText: string, rate: VatRate, languageTag: string): string {
  return formatAmountText(calculateNetCents(parseAmountText(vatText) ?? 0, rate), languageTag);
}

/** An empty `text` becomes a minus sign, after which the digits can be typed. */
export function toggleSign(text: string): string {
  return LEADING_MINUS_PATTERN.test(text) ? text.replace(LEADING_MINUS_PATTERN, '$1') : `-${text}`;
}

/** Turns a purchase into its refund, or the reverse. Empty parts stay empty. */
export function toggleAllSigns(texts: AmountTexts): AmountTexts {
  return mapValues(texts, (text, field) =>
    text === '' && field !== 'total' ? text : toggleSign(text),
  );
}
