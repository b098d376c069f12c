import { z } from 'zod';

import { dateSchema, datetimeSchema, idSchema } from '../schemas/fields';
import { receiptSchema, type Receipt } from '../schemas/receipt';
import { formatAmountTexts } from './amountTexts';
import type { ParsedReceipt } from './parseReceipt';
import { convertAmountsToCents } from './receiptAmounts';

/** The form's input as typed, which may be incomplete or invalid. */
export const receiptValuesSchema = z.object({
  supplier: z.string(),
  date: dateSchema.nullable(),
  amounts: z.object({
    total: z.string(),
    net9: z.string(),
    vat9: z.string(),
    net21: z.string(),
    vat21: z.string(),
    nonVatAmount: z.string(),
  }),
  paidWith: receiptSchema.shape.paidWith,
  /** Null until the user chooses, and the project then follows the shift on `date`. */
  projectChoice: z.object({ projectId: idSchema.nullable() }).nullable(),
  note: z.string(),
});

/** A scan that is not submitted yet. It exists only on the device, and its receipt gets its `id`. */
export const receiptDraftSchema = z.object({
  id: idSchema,
  pdfPath: z.string(),
  /** Null for an imported PDF. */
  pageCount: z.int().nullable(),
  isRecognized: z.boolean(),
  createdAt: datetimeSchema,
  values: receiptValuesSchema,
});

export type ReceiptValues = z.output<typeof receiptValuesSchema>;
export type ReceiptDraft = z.output<typeof receiptDraftSchema>;

export function createEmptyValues(paidWith: Receipt['paidWith']): ReceiptValues {
  const amounts = { total: '', net9: '', vat9: '', net21: '', vat21: '', nonVatAmount: '' };
  return { supplier: '', date: null, amounts, paidWith, projectChoice: null, note: '' };
}

export function applyRecognition(
  draft: ReceiptDraft,
  parsed: ParsedReceipt,
  languageTag: string,
): ReceiptDraft {
  return {
    ...draft,
    isRecognized: parsed.totalCents !== null,
    values: {
      ...draft.values,
      supplier: parsed.supplier ?? '',
      date: parsed.date,
      amounts: formatAmountTexts(parsed, languageTag),
    },
  };
}

export function convertReceiptToValues(receipt: Receipt, languageTag: string): ReceiptValues {
  const { supplier, date, paidWith, projectId, note } = receipt;
  const amounts = formatAmountTexts(convertAmountsToCents(receipt), languageTag);
  return { supplier, date, amounts, paidWith, projectChoice: { projectId }, note };
}

export function convertDraftToReceipt(
  { id, pdfPath, createdAt }: ReceiptDraft,
  userId: string,
  fields: ReceiptFields,
): Receipt {
  return { id, userId, pdfPath, createdAt, updatedAt: null, recentMutationIds: [], ...fields };
}

/** The fields of a receipt that the form sets. */
export type ReceiptFields = Omit<
  Receipt,
  'id' | 'userId' | 'pdfPath' | 'createdAt' | 'updatedAt' | 'recentMutationIds'
>;
