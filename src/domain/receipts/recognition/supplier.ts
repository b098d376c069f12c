import { maxBy, uniq } from 'es-toolkit/array';
import { capitalize } from 'es-toolkit/string';

import {
  extractName,
  HOUSE_NUMBER,
  LEGAL_FORM,
  POSTAL_CODE,
  scoreSpelling,
  STREET,
} from './businessName';
import { CARD_SLIP_KEYWORD, ITEM_HEADER_KEYWORD } from './labels';
import { normalizeText, type Row } from './rows';

const HEADER_ROW_COUNT = 30;
const FOOTER_ROW_COUNT = 40;

// The score of a name, by where it is printed.
const GREETING_SCORE = 4.5;
const HEADER_SCORE = 4;
const ADDRESS_BLOCK_SCORE = 3.8;
const DOMAIN_SCORE = 3.5;
const LEGAL_NAME_SCORE = 3.2;
const MIN_SCORE = 2;
const DOMAIN_MATCH_BONUS = 4;
const AFTER_NAME_PENALTY = 1;
const AFTER_ADDRESS_PENALTY = 2;
/** What precedes a street in its row can be the first words of the street's name. */
const IN_ADDRESS_PENALTY = 1.5;

const GREETING =
  /\b(?:welkom (?:bij|in)|welcome (?:to|at)|willkommen (?:bei|im)|bienvenue (?:chez|à)|(?:bezoek|winkelen|aankoop|ziens) (?:aan|bij)|(?:visiting|shopping at|choosing)) +(?!ons\b|us\b)(.+)/i;
const DOMAIN = /([a-z][a-z\d-]{2,30})(?:\.| [.,]|\. (?=nl))(?:nl|com|be|de|eu|fr)\b/g;
const THIRD_PARTY_DOMAIN =
  /gmail|hotmail|outlook|^live$|ziggo|facebook|instagram|twitter|google|tripadvisor|feedback|survey|vacature|werkenbij|ingenico|worldline|adyen|payone/;
const RECIPIENT_LABEL = /(factuur|aflever|bezorg)adres|\baan:|^aan$|(bill|ship|invoice) to\b/;
const ATTENTION_LABEL = /\bt\.a\.v|\battn\b/;

interface Candidate {
  name: string;
  score: number;
}

/** Finds the business name in the header, a greeting, an address block or the web address. */
export function findSupplier(allRows: Row[]): string | null {
  const rows = uniq([...allRows.slice(0, HEADER_ROW_COUNT), ...allRows.slice(-FOOTER_ROW_COUNT)]);
  const domainNames = findDomainNames(rows);
  const printedNames = [
    ...findHeaderNames(rows),
    ...findGreetingNames(rows),
    ...findLegalNames(rows),
    ...findAddressBlockNames(rows),
  ].map(({ name, score }) => ({
    name,
    score: score + (matchesDomain(name, domainNames) ? DOMAIN_MATCH_BONUS : 0),
  }));
  const derivedNames = domainNames.map((name) => ({ name: capitalize(name), score: DOMAIN_SCORE }));

  const best = maxBy([...printedNames, ...derivedNames], ({ score }) => score);
  return best && best.score >= MIN_SCORE ? best.name : null;
}

function findDomainNames(rows: Row[]): string[] {
  return rows
    .flatMap(({ text }) => Array.from(text.matchAll(DOMAIN), ([, name = '']) => name))
    .filter((name) => name !== 'www' && !THIRD_PARTY_DOMAIN.test(name));
}

function matchesDomain(name: string, domainNames: string[]): boolean {
  const letters = normalizeText(name).replace(/\W/g, '');
  return domainNames
    .map((domainName) => domainName.replaceAll('-', ''))
    .some((domain) => letters.includes(domain) || (letters.length > 3 && domain.includes(letters)));
}

/** The header ends at the first item. Its first well-formed name above the address scores most. */
function findHeaderNames(rows: Row[]): Candidate[] {
  const candidates: Candidate[] = [];
  let followsAddress = false;
  for (const [index, row] of rows.slice(0, HEADER_ROW_COUNT).entries()) {
    if (isEndOfHeader(row)) break;
    const name = extractSupplierName(rows, index);
    if (name !== null) {
      const followsName = candidates.some(({ score }) => score >= HEADER_SCORE);
      const penalty = Math.max(
        followsName ? AFTER_NAME_PENALTY : 0,
        followsAddress ? AFTER_ADDRESS_PENALTY : 0,
        index > 0 && isAddress(row) ? IN_ADDRESS_PENALTY : 0,
      );
      candidates.push({ name, score: HEADER_SCORE + scoreSpelling(name) - penalty });
    }
    followsAddress ||= isAddress(row);
  }
  return candidates;
}

function findGreetingNames(rows: Row[]): Candidate[] {
  return rows.flatMap(({ printedText }) => {
    const name = extractName(GREETING.exec(printedText)?.[1] ?? '');
    return name === null
      ? []
      : [{ name, score: GREETING_SCORE + Math.min(scoreSpelling(name), 0) }];
  });
}

function findLegalNames(rows: Row[]): Candidate[] {
  return rows.flatMap(({ printedText }, index) => {
    const name = LEGAL_FORM.test(printedText) ? extractSupplierName(rows, index) : null;
    return name !== null && LEGAL_FORM.test(name) ? [{ name, score: LEGAL_NAME_SCORE }] : [];
  });
}

/** Finds the first row of each block of name, street and postal code. */
function findAddressBlockNames(rows: Row[]): Candidate[] {
  return rows.flatMap((_, index) => {
    const [streetText = '', cityText = ''] = rows
      .slice(index + 1, index + 3)
      .map(({ text }) => text);
    const hasAddress = HOUSE_NUMBER.test(streetText) && POSTAL_CODE.test(cityText);
    const name = hasAddress ? extractSupplierName(rows, index) : null;
    return name === null ? [] : [{ name, score: ADDRESS_BLOCK_SCORE + scoreSpelling(name) }];
  });
}

function isEndOfHeader({ text, amounts }: Row): boolean {
  return amounts.length > 0 || ITEM_HEADER_KEYWORD.test(text) || CARD_SLIP_KEYWORD.test(text);
}

function isAddress({ text }: Row): boolean {
  return STREET.test(text) || POSTAL_CODE.test(text);
}

/** Returns the name in the row at `index`, unless it is the recipient of an invoice. */
function extractSupplierName(rows: Row[], index: number): string | null {
  const [textAbove = '', text = '', textBelow = ''] = [-1, 0, 1].map(
    (offset) => rows[index + offset]?.text,
  );
  const isRecipient =
    [textAbove, text].some((label) => RECIPIENT_LABEL.test(label)) ||
    [text, textBelow].some((label) => ATTENTION_LABEL.test(label));
  return isRecipient ? null : extractName(rows[index]?.printedText ?? '');
}
