import { z } from 'zod';

import { dateSchema } from '../schemas/fields';

/** firestore.rules enforces the same value. */
export const MAX_ODOMETER_KM = 9_999_999;

/** Digits, or groups of three digits with one kind of separator. */
const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}([.,'’\s])\d{3}(\2\d{3})*)$/;

export type KmError = 'required' | 'notWholeNumber' | 'tooHigh' | 'belowLastReading';

const kmSchema = z
  .string()
  .trim()
  .min(1, { error: 'required' satisfies KmError, abort: true })
  .transform((text) => text.replace(/km$/i, '').trimEnd())
  .pipe(z.string().regex(WHOLE_NUMBER_PATTERN, 'notWholeNumber' satisfies KmError))
  .transform((text) => Number(text.replace(/\D/g, '')))
  .pipe(z.number('tooHigh' satisfies KmError).max(MAX_ODOMETER_KM, 'tooHigh' satisfies KmError));

export const correctionFormSchema = z.object({ km: kmSchema });

export function createReadingFormSchema(
  lastReadingKm: number,
): z.ZodType<{ km: number; date: string }, { km: string; date: string }> {
  return z.object({
    km: kmSchema.pipe(z.number().min(lastReadingKm, 'belowLastReading' satisfies KmError)),
    date: dateSchema,
  });
}
