import { deburr } from 'es-toolkit/string';

import type { TextLine } from '../textLine';
import { CELL_SEPARATOR, joinLines } from './joinLines';
import { findAmounts, repairAmounts, type AmountMatch } from './numbers';

/** Wider than any printed row. The limit bounds the cost of each pattern that runs on a row. */
const MAX_ROW_LENGTH = 240;
const COLUMN_GAP = /(?:\s\s|[._]{3})[\s._]*/g;
const SPACED_WORD = /\b(?:[A-Za-z] ){3,}[A-Za-z]\b/g;

export interface Row {
  /** The text as printed. */
  printedText: string;
  /** Lower case, without diacritics, with misread digits repaired. */
  text: string;
  amounts: AmountMatch[];
}

export function createRows(lines: TextLine[]): Row[] {
  return joinLines(lines).map((joinedText) => {
    const printedText = joinedText
      .replace(COLUMN_GAP, CELL_SEPARATOR)
      .trim()
      .slice(0, MAX_ROW_LENGTH)
      .replace(SPACED_WORD, (word) => word.replaceAll(' ', ''));
    const text = repairAmounts(normalizeText(printedText));
    return { printedText, text, amounts: findAmounts(text) };
  });
}

export function normalizeText(text: string): string {
  const asciiText = /[^ -~]/.test(text) ? deburr(text) : text;
  return asciiText.toLowerCase().replace(/[„‚]/g, ',').replace(/[−–—]/g, '-');
}
