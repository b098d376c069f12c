import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../schemas/fields';

/** A document id is one path segment, so it cannot address another collection. */
export const documentIdSchema = z
  .string()
  .max(MAX_NAME_LENGTH)
  .regex(/^(?!\.\.?$|__.*__$)[^/]+$/);

export const nameInputSchema = z.string().trim().max(MAX_NAME_LENGTH);
export const textInputSchema = z.string().trim().max(MAX_TEXT_LENGTH);

/** A document and the `updatedAt` that the caller saw; null for a document without a version. */
export const documentVersionSchema = z.object({
  id: documentIdSchema,
  expectedUpdatedAt: z.number().nullable(),
});
