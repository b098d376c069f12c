import { z } from 'zod';

import {
  dateSchema,
  datetimeSchema,
  idSchema,
  optionalIdSchema,
  textSchema,
  versionFields,
} from './fields';

const eurosSchema = z.number();

export const receiptSchema = z.object({
  id: idSchema,
  userId: idSchema,
  projectId: optionalIdSchema,
  date: dateSchema,
  supplier: z.string(),
  total: eurosSchema,
  net9: eurosSchema,
  vat9: eurosSchema,
  net21: eurosSchema,
  vat21: eurosSchema,
  nonVatAmount: eurosSchema.default(0),
  paidWith: z.enum(['company_card', 'own_money']),
  /** The media key of the PDF. */
  pdfPath: z.string(),
  status: z.enum(['draft', 'submitted', 'processed']),
  note: textSchema,
  createdAt: datetimeSchema,
  ...versionFields,
});

export type Receipt = z.infer<typeof receiptSchema>;
