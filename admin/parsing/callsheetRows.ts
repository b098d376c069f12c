import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';

import { AdminError } from '../errors';
import { parseDate, parseTime } from './dateValues';
import { checkRowCount } from './inputFile';
import { convertRows, type NumberedRow, ValueError } from './problems';
import { checkUniqueRows, joinKey } from './rowKeys';
import {
  normalizeText,
  parseEmail,
  parseId,
  parseName,
  parsePhone,
  parseText,
  UNKNOWN_CONVENTIONS,
  type ValueParser,
} from './textValues';

/** Keeps a callsheet well below Firestore's document limit of 1 MiB. */
const MAX_LIST_LENGTH = 1000;

/** Without `emptyValue`, an empty string is an error. */
function createValueSchema<Value>(
  parseValue: ValueParser<Value>,
  emptyValue?: Value,
): z.ZodType<Value> {
  return z.string().transform((rawText, context) => {
    const text = normalizeText(rawText);
    try {
      if (text !== '') return parseValue(text, UNKNOWN_CONVENTIONS);
      if (emptyValue === undefined) throw new ValueError('a value is required');
      return emptyValue;
    } catch (error) {
      if (!(error instanceof ValueError)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
}

function createNullableSchema(parseValue: ValueParser<string>): z.ZodType<string | null> {
  return createValueSchema<string | null>(parseValue, null).nullable().default(null);
}

const callTimeSchema = z.strictObject({
  email: createValueSchema(parseEmail),
  time: createValueSchema(parseTime),
});

const contactSchema = z.strictObject({
  label: createValueSchema(parseName),
  phone: createNullableSchema(parsePhone),
  email: createNullableSchema(parseEmail),
});

const callsheetRowSchema = z.strictObject({
  id: createValueSchema(parseId).optional(),
  project: createValueSchema(parseName),
  date: createValueSchema(parseDate),
  callTimes: z
    .array(callTimeSchema)
    .max(MAX_LIST_LENGTH)
    .refine((callTimes) => uniqBy(callTimes, ({ email }) => email).length === callTimes.length, {
      error: 'an email occurs twice',
    })
    .optional(),
  logistics: createValueSchema(parseText, '').optional(),
  contacts: z.array(contactSchema).max(MAX_LIST_LENGTH).optional(),
});

export type CallsheetRow = z.infer<typeof callsheetRowSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AdminError(`The file is not valid JSON. ${String(cause)}`, { cause });
  }
}

function parseCallsheet(value: unknown): CallsheetRow {
  const result = callsheetRowSchema.safeParse(value);
  if (result.success) return result.data;
  throw new AggregateError(
    result.error.issues.map(
      ({ message, path }) => new ValueError(message, path.join('.') || undefined),
    ),
  );
}

/** Parses a JSON array of callsheets, or a single callsheet. */
export function parseCallsheetRows(text: string): NumberedRow<CallsheetRow>[] {
  const values = [parseJson(text)].flat();
  checkRowCount(values.length);
  const numberedValues = values.map((row, index) => ({ rowNumber: index + 1, row }));
  return checkUniqueRows(convertRows(numberedValues, parseCallsheet), {
    keyColumns: ['project', 'date'],
    getKey: ({ project, date }) => joinKey(project, date),
    getId: ({ id }) => id,
  });
}
