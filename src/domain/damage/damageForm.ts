import { z } from 'zod';

import { damageReportSchema } from '../schemas/equipment';
import { MAX_TEXT_LENGTH } from '../schemas/fields';

/** firestore.rules enforces the same value. */
export const MIN_DESCRIPTION_LENGTH = 5;

export type DescriptionError = 'tooShort' | 'tooLong';

export const damageFormSchema = z.object({
  description: z
    .string()
    .trim()
    .max(MAX_TEXT_LENGTH, 'tooLong' satisfies DescriptionError)
    // Counts code points, because an emoji has a string length of 2.
    .refine(
      (text) => [...text].length >= MIN_DESCRIPTION_LENGTH,
      'tooShort' satisfies DescriptionError,
    ),
  severity: damageReportSchema.shape.severity,
});

export type DamageFormValues = z.infer<typeof damageFormSchema>;
