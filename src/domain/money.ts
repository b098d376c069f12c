const CENTS_PER_EURO = 100;
const MAX_AMOUNT_TEXT_LENGTH = 40;
const MAX_EURO_DIGIT_COUNT = 12;

const CURRENCY = /^(-?)\s*(?:€|euro?)|(?:€|euro?)$/i;
const UNSIGNED_AMOUNT_FORMATS = [
  // 12 | 12,5 | 12.50 | ,50 | 12, | 12,-
  /^(\d*)(?:[.,](\d{0,2}|-{1,2}))?$/,
  // 1.234,56 | 1,234.56
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2}|-{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{0,2}|-{1,2})$/,
  // 1 234,56 | 1'234
  /^([1-9]\d{0,2}(?:[\s']\d{3})+)(?:[.,](\d{0,2}|-{1,2}))?$/,
  // 1.234.567; a single separator before three digits (1.234) is ambiguous and matches no format.
  /^([1-9]\d{0,2}(?:(?:\.\d{3}){2,}|(?:,\d{3}){2,}))$/,
];

/**
 * Parses a typed amount with a decimal comma or dot, such as "€ 12,5" or "-1.234,56".
 * Returns null when `text` is empty, invalid or ambiguous.
 */
export function parseAmountCents(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_AMOUNT_TEXT_LENGTH) return null;

  const signedText = trimmedText.replace(/[−–]/g, '-').replace(CURRENCY, '$1').trim();
  const isNegative = signedText.startsWith('-');
  const cents = parseUnsignedCents(isNegative ? signedText.slice(1).trim() : signedText);
  return isNegative && cents ? -cents : cents;
}

function parseUnsignedCents(text: string): number | null {
  const match = UNSIGNED_AMOUNT_FORMATS.map((format) => format.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return null;

  const euroDigits = (match[1] ?? '').replace(/\D/g, '');
  const centDigits = (match[2] ?? '').replace(/\D/g, '').padEnd(2, '0');
  return euroDigits.length > MAX_EURO_DIGIT_COUNT ? null : Number(euroDigits + centDigits);
}

/** Converts a stored amount, which has at most two decimals, to integer cents. */
export function convertEurosToCents(euros: number): number {
  return Math.round(euros * CENTS_PER_EURO);
}

export function convertCentsToEuros(cents: number): number {
  return cents / CENTS_PER_EURO;
}
