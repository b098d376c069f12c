import { maxBy, uniq } from 'es-toolkit/array';
import { capitalize } from 'es-toolkit/string';

import { CELL_SEPARATOR } from './joinLines';
import { CARD_SLIP_KEYWORD, ITEM_HEADER_KEYWORD } from './labels';
import { normalizeText, type Row } from './rows';

const MAX_NAME_LENGTH = 50;
const MAX_HEADER_ROW_COUNT = 30;
const FOOTER_ROW_COUNT = 40;
const MIN_SCORE = 2;

const LEGAL_FORM = /\s(b\.?v|n\.?v|v\.?o\.?f|bvba|gmbh|ltd|inc|sarl|sas|bhd|s\/b)\b\.?/i;
const GREETING =
  /\b(?:welkom (?:bij|in)|welcome (?:to|at)|willkommen (?:bei|im)|bienvenue (?:chez|a)|(?:bezoek|winkelen|aankoop|ziens) (?:aan|bij)|(?:visiting|shopping at|choosing)(?! us\b)) +(.+)/i;
const STREET =
  /(stra+t|str\b|weg|laan|plein|kade|gracht|dijk|singel|dreef|markt|strasse|allee|platz|street|road)\.? ?\d|^(rue|avenue|jalan|postbus)\b/;
const POSTAL_CODE = /\b\d{4} ?[a-z]{2}\b +[a-z']|^\W*\d{4,5} [a-z]{3}/;
const HOUSE_NUMBER = /[a-z]{3}\.? \d{1,4} ?[a-z]?(-\d+)?\W*$/;
const CONTACT_DETAILS = /\s(tel|telefoon\w*|phone|fax|kvk|www)\b.*|\s\d{3,}.*/i;
const DOMAIN = /([a-z][a-z\d-]{1,30})(?:\.| [.,]|\. (?=nl))(?:nl|com|be|de|eu|fr)\b/g;
const THIRD_PARTY_DOMAIN =
  /gmail|hotmail|outlook|live|ziggo|facebook|instagram|twitter|google|tripadvisor|feedback|survey|vacature|werkenbij|ingenico|worldline|adyen/;
const BOILERPLATE =
  /\b(kassabon|kassa|bon|bonnr|factuur\w*|\w*rekening|kopie|klant\w*|datum|tafel|bestel\w*|welkom|bedankt|dank|openings\w*|geopend|filiaal|medewerker|bediend\w*|pagina|betaal\w*|betaling|transactie|terminal|btw|kvk|iban|tel|telefoon\w*|nummer|uw|je|jouw|wij|onze|receipt|invoice|order|table|copy|customer|date|welcome|thanks?|tax|vat|your|page|kassenbon|rechnung|quittung|facture|ticket|www|eur)\b|@/;
const RECIPIENT_LABEL =
  /t\.a\.v|factuuradres|afleveradres|bezorgadres|^aan\b|(bill|ship|invoice) to/;

interface Candidate {
  name: string;
  score: number;
}

/** Finds the business name, from the header, a greeting, a legal name or the web address. */
export function findSupplier(rows: Row[]): string | null {
  const searchedRows = uniq([
    ...rows.slice(0, MAX_HEADER_ROW_COUNT),
    ...rows.slice(-FOOTER_ROW_COUNT),
  ]);
  const domainNames = findDomainNames(searchedRows);
  const candidates = [
    ...findHeaderNames(rows),
    ...findIntroducedNames(searchedRows),
    ...findNamesAboveAddress(searchedRows),
  ].map(({ name, score }) => ({ name, score: score + (matchesDomain(name, domainNames) ? 4 : 0) }));
  const domainCandidates = domainNames.map((name) => ({ name: capitalize(name), score: 3.5 }));

  const best = maxBy([...candidates, ...domainCandidates], ({ score }) => score);
  return best && best.score >= MIN_SCORE ? best.name : null;
}

function findDomainNames(rows: Row[]): string[] {
  return rows
    .flatMap(({ text }) => Array.from(text.matchAll(DOMAIN), ([, name = '']) => name))
    .filter((name) => name.length > 2 && !THIRD_PARTY_DOMAIN.test(name));
}

function getLetters(text: string): string {
  return normalizeText(text).replace(/[^a-z\d]/g, '');
}

function matchesDomain(name: string, domainNames: string[]): boolean {
  const letters = getLetters(name);
  return domainNames
    .map(getLetters)
    .some((domain) => letters.includes(domain) || (letters.length > 3 && domain.includes(letters)));
}

/** The header ends at the first item. Its first name scores highest. */
function findHeaderNames(rows: Row[]): Candidate[] {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const endIndex = topRows.findIndex(
    ({ text, amounts }) =>
      amounts.length > 0 || ITEM_HEADER_KEYWORD.test(text) || CARD_SLIP_KEYWORD.test(text),
  );
  const headerRows = endIndex < 0 ? topRows : topRows.slice(0, endIndex);
  const addressIndex = headerRows.findIndex(isAddress);
  return headerRows
    .flatMap((row, index) => {
      const name = isRecipient(headerRows, index) ? null : extractName(row.printedText);
      return name === null ? [] : [{ name, index }];
    })
    .map(({ name, index }, rank) => {
      const followsAddress = addressIndex >= 0 && index > addressIndex;
      const score = 4 - rank * 0.5 - (followsAddress ? 2 : 0) - (isLikelyNoise(name) ? 2.5 : 0);
      return { name, score: score + (LEGAL_FORM.test(name) ? 2 : 0) };
    });
}

function findIntroducedNames(rows: Row[]): Candidate[] {
  return rows.flatMap(({ printedText }, index) => {
    const greetedName = extractName(GREETING.exec(printedText)?.[1] ?? '');
    if (greetedName !== null) return [{ name: greetedName, score: 4.5 }];
    if (!LEGAL_FORM.test(printedText) || isRecipient(rows, index)) return [];
    const legalName = extractName(printedText);
    return legalName !== null && LEGAL_FORM.test(legalName) ? [{ name: legalName, score: 3 }] : [];
  });
}

/** An address block can also be in the footer: name, street, postal code. */
function findNamesAboveAddress(rows: Row[]): Candidate[] {
  return rows.flatMap((row, index) => {
    const hasAddress =
      HOUSE_NUMBER.test(rows[index + 1]?.text ?? '') &&
      POSTAL_CODE.test(rows[index + 2]?.text ?? '');
    const name = hasAddress && !isRecipient(rows, index) ? extractName(row.printedText) : null;
    return name === null ? [] : [{ name, score: index < MAX_HEADER_ROW_COUNT / 3 ? 3.8 : 3.6 }];
  });
}

function isAddress({ text }: Row): boolean {
  return STREET.test(text) || POSTAL_CODE.test(text);
}

function isRecipient(rows: Row[], index: number): boolean {
  return rows
    .slice(Math.max(0, index - 1), index + 2)
    .some(({ text }) => RECIPIENT_LABEL.test(text));
}

/** OCR reads logos and paper edges as short or lower-case fragments. */
function isLikelyNoise(name: string): boolean {
  return !/[A-Z]{3}|[A-Z][a-zà-ÿ]{3}|\.(nl|com)/.test(name);
}

/** Returns the first column of `printedText` that can be a name, without its contact details. */
function extractName(printedText: string): string | null {
  return printedText.split(CELL_SEPARATOR).map(cleanName).find(isPossibleName) ?? null;
}

function cleanName(cellText: string): string {
  const legalForm = LEGAL_FORM.exec(cellText);
  const text = legalForm ? cellText.slice(0, legalForm.index + legalForm[0].length) : cellText;
  const words = text.replace(CONTACT_DETAILS, '').split(' ');
  const streetIndex = words.findIndex(
    (word, index) =>
      index > 0 &&
      STREET.test(normalizeText(`${word} ${words[index + 1] ?? ''}`)) &&
      !/\d/.test(word),
  );
  return words
    .slice(0, streetIndex < 0 ? undefined : streetIndex)
    .join(' ')
    .replace(/^[^\wÀ-ÿ']+|[^\wÀ-ÿ.)]+$/g, '');
}

function isPossibleName(name: string): boolean {
  const text = normalizeText(name);
  const letterCount = text.replace(/[^a-z]/g, '').length;
  return (
    /[a-z]{3}|[a-z]&[a-z]|^[a-z]{2}$/.test(text) &&
    letterCount >= text.length * 0.55 &&
    name.length <= MAX_NAME_LENGTH &&
    !name.includes(':') &&
    ![BOILERPLATE, STREET, POSTAL_CODE].some((pattern) => pattern.test(text))
  );
}
