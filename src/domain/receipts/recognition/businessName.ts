import { CELL_SEPARATOR } from './joinLines';
import { normalizeText } from './rows';

const MAX_NAME_LENGTH = 50;
const MIN_LETTER_RATIO = 0.55;

export const LEGAL_FORM = /\s(b\.?v|n\.?v|v\.?o\.?f|bvba|gmbh|ltd|inc|sarl|sas|bhd)\b\.?/i;
export const POSTAL_CODE = /\b\d{4} ?[a-z]{2}\b,? +[a-z']|^\W*\d{4,5} [a-z]{3}/;
export const HOUSE_NUMBER = /[a-z]{3}\.? \d{1,4} ?[a-z]?(-\d+)?\W*$/;
export const STREET =
  /(stra+t|str\b|weg|laan|plein|kade|gracht|dijk|singel|dreef|strasse|allee|platz|street|road)\.? ?\d|^(rue|avenue|postbus)\b/;

const CONTACT_DETAILS = /\s(tel|telefoon\w*|phone|fax|kvk|www)\b.*|\s\d{3,}.*|\s[|·•]\s.*/i;
const EDGE_PUNCTUATION = /^[^\wÀ-ÿ']+|[^\wÀ-ÿ.)]+$/g;
const LEADING_FRAGMENT = /^(?!de |la |le |el |il )([a-z]{1,2}|[À-ÿ\d_]) +(?=[A-Z])/;

const BOILERPLATE = new RegExp(
  [
    /\b(kassa(bon)?|bon(nr)?|\w*factuur\w*|\w*rekening|kopie|klant\w*|datum|tafel|bestel\w*|totaal)\b/,
    /\b(welkom|bedankt|dank|openings\w*|geopend|medewerker|bediend\w*|pagina|betaal\w*|betaling)\b/,
    /\b(transactie|terminal|btw|kvk|iban|tel|telefoon\w*|nummer|uw|je|jouw|wij|onze|www|eur)\b|[@:]/,
    /\b(receipt|invoice|order|table|copy|customer|date|welcome|thanks?|tax|vat|your|page|total|team)\b/,
    /\b(kassenbon|rechnung|quittung|facture|ticket)\b/,
    /^(dhr|mevr|mw|de heer|heer|mevrouw|geachte|beste|dear)\b/,
    /^(amsterdam|rotterdam|den haag|utrecht|eindhoven|groningen|nederland|(the )?netherlands)$/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

/** Returns the first column of `printedText` that can be a name, without its contact details. */
export function extractName(printedText: string): string | null {
  return printedText.split(CELL_SEPARATOR).map(cleanName).find(isPossibleName) ?? null;
}

/** OCR reads logos and paper edges as short, lower-case or mixed-case fragments. */
export function scoreSpelling(name: string): number {
  if (LEGAL_FORM.test(name)) return 1.5;
  const hasLongWord = /[A-ZÀ-Þ]{4}|[A-Za-z][a-zà-ÿ]{3}/.test(name);
  if (!hasLongWord) return /^[A-Z&]{3}\b/.test(name) ? -1 : -2.5;

  const defects = [
    !/[A-Z]|\.(nl|com)/.test(name),
    HOUSE_NUMBER.test(name.toLowerCase()) || /-\d/.test(name),
    /[^\wÀ-ÿ&'’.,()/ -]| [^\dA-Z&]$/.test(name),
  ];
  return -1.2 * defects.filter(Boolean).length;
}

function cleanName(cellText: string): string {
  const legalForm = LEGAL_FORM.exec(cellText);
  const text = legalForm ? cellText.slice(0, legalForm.index + legalForm[0].length) : cellText;
  return removeStreet(text)
    .replace(EDGE_PUNCTUATION, '')
    .replace(CONTACT_DETAILS, '')
    .replace(LEADING_FRAGMENT, '')
    .replace(EDGE_PUNCTUATION, '');
}

function removeStreet(text: string): string {
  const words = text.split(' ');
  const streetIndex = words.findIndex((word, index) =>
    STREET.test(normalizeText(`${word} ${words[index + 1]?.[0] ?? ''}`)),
  );
  return streetIndex < 0 ? text : words.slice(0, streetIndex).join(' ');
}

function isPossibleName(name: string): boolean {
  const text = normalizeText(name);
  const letterCount = text.replace(/[^a-z]/g, '').length;
  return (
    /[a-z]{3}|[a-z]&[a-z]|^[a-z]{2}$/.test(text) &&
    letterCount >= text.length * MIN_LETTER_RATIO &&
    name.length <= MAX_NAME_LENGTH &&
    !BOILERPLATE.test(text) &&
    !POSTAL_CODE.test(text)
  );
}
