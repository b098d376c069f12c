import { quoteValue, ValueError } from './problems';
import type { FileConventions } from './textValues';

const MAX_COUNT = 999_999_999;
const DECIMAL_POINT_PATTERN = /^-?(\d+|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?$/;
const DECIMAL_COMMA_PATTERN = /^-?(\d+|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?$/;

interface Interpretations {
  withDecimalPoint: number | null;
  withDecimalComma: number | null;
}

function interpretNumber(text: string): Interpretations {
  const digits = text.replace(/^\+/, '').replace(/^−/, '-');
  return {
    withDecimalPoint: DECIMAL_POINT_PATTERN.test(digits)
      ? Number(digits.replace(/[, '’]/g, ''))
      : null,
    withDecimalComma: DECIMAL_COMMA_PATTERN.test(digits)
      ? Number(digits.replace(/[. '’]/g, '').replace(',', '.'))
      : null,
  };
}

function selectOnlyValue(text: string, candidates: (number | null)[], expected: string): number {
  const [value, otherValue] = new Set(candidates.filter((candidate) => candidate !== null));
  if (value === undefined) throw new ValueError(`${quoteValue(text)} is not ${expected}`);
  if (otherValue !== undefined) {
    throw new ValueError(
      `${quoteValue(text)} can mean ${value} or ${otherValue}; ` +
        'write it without a thousands separator and with at most 2 decimals',
    );
  }
  return value;
}

/** Accepts a decimal point or comma, and refuses a value such as 1.234 that differs between them. */
export function parseDecimal(text: string): number {
  const { withDecimalPoint, withDecimalComma } = interpretNumber(text);
  return selectOnlyValue(text, [withDecimalPoint, withDecimalComma], 'a number');
}

function isCount(value: number | null): value is number {
  return value !== null && Number.isInteger(value) && value >= 0 && value <= MAX_COUNT;
}

/** A count has no fraction, so 1.234 is 1234. 1.000 is ambiguous unless the file has a decimal comma. */
export function parseCount(text: string, { hasDecimalComma }: FileConventions): number {
  const { withDecimalPoint, withDecimalComma } = interpretNumber(text);
  const candidates = hasDecimalComma
    ? [withDecimalComma ?? withDecimalPoint]
    : [withDecimalPoint, withDecimalComma];
  return selectOnlyValue(text, candidates.filter(isCount), `a whole number from 0 to ${MAX_COUNT}`);
}
