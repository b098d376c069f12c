import { z } from 'zod';

import { documentIdSchema } from '../../src/domain/api/inputFields';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../src/domain/schemas/fields';
import { quoteValue, ValueError } from './problems';

/** What a whole file shows about the regional settings that wrote it. */
export interface FileConventions {
  /** Excel writes semicolons only in regions with a decimal comma. */
  hasDecimalComma: boolean;
  hasDayFirstDates: boolean;
}

export const UNKNOWN_CONVENTIONS: FileConventions = {
  hasDecimalComma: false,
  hasDayFirstDates: false,
};

/** Parses trimmed, non-empty text. @throws ValueError */
export type ValueParser<Value> = (text: string, conventions: FileConventions) => Value;

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const PHONE_PATTERN = /^\(?[+0][\d\s().\-/]{5,30}$|^112$/;
const emailSchema = z.email().max(MAX_NAME_LENGTH);

/** Removes the differences that are invisible in a spreadsheet. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff]|[^\P{Cc}\n\t]/gu, '')
    .trim();
}

/** Returns the form in which two names are compared. */
export function toLookupKey(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ').toLowerCase();
}

function checkLength(text: string, maxLength: number): string {
  if (text.length > maxLength) {
    throw new ValueError(`the value has ${text.length} characters; the limit is ${maxLength}`);
  }
  return text;
}

export function parseName(text: string): string {
  return checkLength(text.replace(/\s+/g, ' '), MAX_NAME_LENGTH);
}

export function parseText(text: string): string {
  return checkLength(text, MAX_TEXT_LENGTH);
}

/** Splits on "|" or, in a value without one, on commas, semicolons and line breaks. */
export function parseNameList(text: string): string[] {
  const names = parseText(text).split(text.includes('|') ? '|' : /[,;\n]/);
  return [...new Set(names.map((name) => parseName(name.trim())).filter(Boolean))];
}

export function parseCode(text: string): string {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new ValueError(`${quoteValue(text)} lost digits in Excel; format the column as text`);
  }
  return parseName(text);
}

export function parseId(text: string): string {
  if (!documentIdSchema.safeParse(text).success) {
    throw new ValueError(
      `${quoteValue(text)} is not an id: use at most ${MAX_NAME_LENGTH} characters and no "/"`,
    );
  }
  return parseCode(text);
}

export function parseEmail(text: string): string {
  if (!emailSchema.safeParse(text).success) {
    throw new ValueError(`${quoteValue(text)} is not an email address`);
  }
  return text.toLowerCase();
}

export function parsePhone(text: string): string {
  // A leading apostrophe is Excel's marker for text.
  const phone = parseName(text.replace(/^'/, ''));
  if (!PHONE_PATTERN.test(phone)) {
    throw new ValueError(
      `${quoteValue(text)} is not a phone number that starts with 0 or +; ` +
        'Excel removes those unless the column is formatted as text',
    );
  }
  return phone;
}

export function createChoiceParser<Choice extends string>(
  choices: readonly Choice[],
): ValueParser<Choice> {
  return (text) => {
    const choice = choices.find((candidate) => candidate === text.toLowerCase());
    if (choice === undefined) {
      throw new ValueError(`${quoteValue(text)} is not one of ${choices.join(', ')}`);
    }
    return choice;
  };
}
