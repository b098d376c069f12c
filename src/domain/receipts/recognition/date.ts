import { maxBy } from 'es-toolkit/array';

import { CELL_SEPARATOR } from './joinLines';
import type { Row } from './rows';

const MIN_YEAR = 2005;
const MAX_YEAR = 2049;
const MAX_LABEL_LENGTH = 30;

const MONTH_NAMES = [
  'jan(?:uari|uary|uar|vier|v)?',
  'feb(?:ruari|ruary|ruar|r)?|fev(?:rier|r)?',
  'maart|mrt|maa|mar(?:ch|z|s)?|mrz',
  'apr(?:il)?|avr(?:il)?',
  'mei|may|mai',
  'jun[ie]?|juin',
  'jul[iy]?|juil(?:let)?',
  'aug(?:ustus|ust)?|aout',
  'sep(?:tember|tembre|t)?',
  '[o0][ck]t(?:ober|obre)?',
  'nov(?:ember|embre)?',
  'de[cz](?:ember|embre)?',
];
const MONTH_PATTERNS = MONTH_NAMES.map((names) => new RegExp(`^(?:${names})$`));
const MONTH = `(${MONTH_NAMES.join('|')})`;
const YEAR = '(20\\d\\d|\\d\\d(?!\\d|[:,]\\d))';
const SEPARATOR = ' ?[-/.,] ?';

type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** In order of preference: a row is read in the first format that gives a valid date. */
const DATE_FORMATS: [DateOrder, RegExp][] = [
  ['ymd', /(?<!\d)(20\d\d)[-/.](\d\d?)[-/.](\d\d?)(?!\d)/g],
  ['dmy', new RegExp(`(?<!\\d|\\d[-/.,])(\\d\\d?)[-/.](\\d\\d?)[-/.]${YEAR}(?![-/.]\\d)`, 'g')],
  [
    'dmy',
    new RegExp(`(?<!\\d)(\\d\\d?)(?:st|nd|rd|th|er)?[-/. ]{0,2}${MONTH}[-/.,' ]{0,3}${YEAR}`, 'g'),
  ],
  ['mdy', new RegExp(`\\b${MONTH}\\.? ?(\\d\\d?)(?:st|nd|rd|th)?[,' ]{1,2}${YEAR}`, 'g')],
  ['mdy', new RegExp(`(?<![\\d/])(\\d\\d?)/(\\d\\d)/${YEAR}`, 'g')],
  [
    'dmy',
    new RegExp(`(\\d\\d?)(?:${SEPARATOR}| )(\\d\\d)(?:${SEPARATOR}| )(20\\d\\d)(?!\\d)`, 'g'),
  ],
  ['dmy', /(?<![\d.,/-])(\d\d) ?[-/.] ?(\d\d) ?[-/.] ?(\d\d)(?= +\d\d?:\d\d)/g],
];

const TIME = /\d:\s?[0-5]\d/;
const INVOICE_DATE_LABEL =
  /(factuur|bon|aankoop|transactie|rechnungs|beleg|kauf)\W?dat|(invoice|receipt|purchase) date|date (de (la )?factur|of issue)/;
const DATE_LABEL = /datum|\bdate\b|\bdat\./;
const RELATED_DATE_LABEL =
  /bestel|order ?dat|lever|bezorg|verzend|deliver|shipp|liefer|livraison|command|aankomst|arriv|check.?in|inrit|inrij|entry|einfahrt/;
const UNRELATED_DATE_LABEL =
  /\bexp|verval|geldig|uiterlijk|ruilen|retourn|garantie|\bt\/m|\btot\b|\bvoor\W*$|\btht\b|geboorte|valid|\bdue\b|until|before|gultig|fallig|\bbis\b|echeance|jusqu/;

interface Candidate {
  date: string;
  score: number;
}

/** Finds the purchase date as YYYY-MM-DD. On equal scores the first date wins. */
export function findDate(rows: Row[]): string | null {
  const scoreByDate = new Map<string, number>();
  for (const { date, score } of rows.flatMap((_, index) => findCandidates(rows, index))) {
    scoreByDate.set(date, (scoreByDate.get(date) ?? 0) + score);
  }
  return maxBy([...scoreByDate], ([, score]) => score)?.[0] ?? null;
}

function findCandidates(rows: Row[], rowIndex: number): Candidate[] {
  const text = (rows[rowIndex]?.text ?? '').replace(/(?<=\d)o(?![ck]t)|o(?=\d)/g, '0');
  if (!/\d\d/.test(text)) return [];

  for (const [order, pattern] of DATE_FORMATS) {
    const matches = Array.from(text.matchAll(pattern));
    const candidates = matches.flatMap((match, index) => {
      const date = createDate(match.slice(1), order);
      const ownLabel = text.slice(matches[index - 1]?.index, match.index).slice(-MAX_LABEL_LENGTH);
      const label = getLabelAbove(rows[rowIndex - 1], text, match.index) ?? ownLabel;
      if (date === null || UNRELATED_DATE_LABEL.test(label)) return [];
      return [{ date, score: scoreLabel(label) + (TIME.test(text) ? 2 : 0) }];
    });
    if (candidates.length > 0) return candidates;
  }
  return [];
}

/** Returns the heading of the date's column, when `rowAbove` has one for each cell of `text`. */
function getLabelAbove(rowAbove: Row | undefined, text: string, dateIndex: number): string | null {
  if (!rowAbove || /\d/.test(rowAbove.text) || !DATE_LABEL.test(rowAbove.text)) return null;
  const headings = rowAbove.text.split(CELL_SEPARATOR);
  if (headings.length !== text.split(CELL_SEPARATOR).length || DATE_LABEL.test(text)) return null;
  return headings[text.slice(0, dateIndex).split(CELL_SEPARATOR).length - 1] ?? null;
}

function scoreLabel(label: string): number {
  if (INVOICE_DATE_LABEL.test(label)) return 10;
  if (RELATED_DATE_LABEL.test(label)) return 0.5;
  return DATE_LABEL.test(label) ? 3 : 2;
}

function createDate(parts: string[], order: DateOrder): string | null {
  const [yearText, monthText = '', dayText] = ['y', 'm', 'd'].map(
    (part) => parts[order.indexOf(part)],
  );
  const year = 2000 + (Number(yearText) % 100);
  const day = Number(dayText);
  const monthIndex = /^\d+$/.test(monthText)
    ? Number(monthText) - 1
    : MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthText));

  const date = new Date(Date.UTC(year, monthIndex, day));
  const isValid = date.getUTCMonth() === monthIndex && year >= MIN_YEAR && year <= MAX_YEAR;
  return isValid ? date.toISOString().slice(0, 10) : null;
}
