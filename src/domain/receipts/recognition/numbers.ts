import { uniq } from 'es-toolkit/array';

// Each function takes the normalized, lower-case text of one row.

export interface AmountMatch {
  cents: number;
  isNegative: boolean;
  startIndex: number;
  endIndex: number;
}

const SIGN = /((?<![\w-])-(?:€ ?)?)?/;
// A space groups thousands only before a currency sign; elsewhere it follows a quantity.
const EUROS = /(?<!\d|\d[.,:/])(\d{1,3}(?:[.,]\d{3})+|\d{1,2} \d{3}(?=,\d\d €)|\d{1,6})/;
const CENTS = / ?[.,] ?(\d\d|(?<=,)-)(?!\d|[.,/:-]\d| ?(?:%|kg\b|ltr|liter|uur|uhr))/;
const TRAILING_SIGN = /(-(?![\w-]))?/;
const AMOUNT = new RegExp(SIGN.source + EUROS.source + CENTS.source + TRAILING_SIGN.source, 'g');

const MISREAD_AMOUNT = /(?<![a-z\d])[\doils]{1,4}[.,][\doilsb]{2}(?![a-z\d])/g;
const DIGIT_BY_LETTER: Record<string, string> = { o: '0', i: '1', l: '1', s: '5', b: '8' };

const DIGITS_WITHOUT_SEPARATOR = /(?<![\w.,:/-])(\d{1,3})[ :;]?(\d\d)(?![\w.,:/%-])/g;
const PERCENTAGE = /(?<![\d.,])(\d{1,2})(?:[.,]0{1,3})? ?%|% ?(\d{1,2})(?![\d.,]| \d\d\b)/g;
const RATE_COLUMN = /^\W*(?:[a-z\d]\W+)?(9|21)(?:[.,]0{1,2})?\s+\S+\s+\S/;

/** Replaces letters that OCR confuses with digits, in words that have the form of an amount. */
export function repairAmounts(text: string): string {
  return text.replace(MISREAD_AMOUNT, (word) =>
    /\d/.test(word) ? word.replace(/[a-z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter) : word,
  );
}

export function findAmounts(text: string): AmountMatch[] {
  return Array.from(text.matchAll(AMOUNT), (match) => {
    const [amountText, sign, euros = '', cents = '', trailingSign] = match;
    return {
      cents: Number(euros.replace(/\D/g, '') + cents.replace('-', '00')),
      isNegative: Boolean(sign ?? trailingSign),
      startIndex: match.index,
      endIndex: match.index + amountText.length,
    };
  });
}

/** Reads "1250" and "12 50" as amounts that lost their comma. These need other evidence. */
export function findUnseparatedCents(text: string): number[] {
  return Array.from(text.matchAll(DIGITS_WITHOUT_SEPARATOR), ([, euros, cents]) =>
    Number(`${euros}${cents}`),
  );
}

/** Finds the row's only rate: a percentage, a table's rate column, or the name of a Dutch rate. */
export function findRate(text: string): number | null {
  const percentages = text.includes('%') ? Array.from(text.matchAll(PERCENTAGE)) : [];
  const rates = uniq(percentages.map(([, prefix, suffix]) => Number(prefix ?? suffix)));
  if (rates.length > 0) return rates.length === 1 ? (rates[0] ?? null) : null;

  const rateColumn = RATE_COLUMN.exec(text);
  if (rateColumn) return Number(rateColumn[1]);
  if (/\b(laag|lage|low)\b/.test(text)) return 9;
  return /\b(hoog|hoge|high)\b/.test(text) ? 21 : null;
}
