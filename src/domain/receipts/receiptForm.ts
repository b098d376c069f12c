import { z } from 'zod';

import { countDaysBetween } from '../dates';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../schemas/fields';
import { parseAmountText, parseAmountTexts } from './amountTexts';
import { convertAmountsToEuros } from './receiptAmounts';
import { receiptValuesSchema, type ReceiptFields, type ReceiptValues } from './receiptDraft';
import { hasTotalMismatch } from './vat';

const MAX_AMOUNT_CENTS = 100_000_000;
const MAX_PLAUSIBLE_AGE_DAYS = 365;

export type ReceiptFormError =
  | 'supplierRequired'
  | 'textTooLong'
  | 'dateRequired'
  | 'dateInFuture'
  | 'totalRequired'
  | 'amountInvalid'
  | 'amountTooLarge'
  | 'mismatch';

export type ReceiptFormOutput = Omit<ReceiptFields, 'projectId'>;

export function createReceiptFormSchema(
  today: string,
  getMessage: (error: ReceiptFormError) => string,
): z.ZodType<ReceiptFormOutput, ReceiptValues> {
  const amountSchema = z
    .string()
    .refine((text) => parseAmountText(text) !== null, getMessage('amountInvalid'))
    .refine(
      (text) => Math.abs(parseAmountText(text) ?? 0) <= MAX_AMOUNT_CENTS,
      getMessage('amountTooLarge'),
    );

  const amountsSchema = z
    .object({
      total: amountSchema.refine(
        (text) => parseAmountText(text) !== 0,
        getMessage('totalRequired'),
      ),
      net9: amountSchema,
      vat9: amountSchema,
      net21: amountSchema,
      vat21: amountSchema,
      nonVatAmount: amountSchema,
    })
    .transform((texts, context) => {
      const amounts = parseAmountTexts(texts);
      if (amounts !== null && !hasTotalMismatch(amounts)) return convertAmountsToEuros(amounts);
      context.addIssue(getMessage('mismatch'));
      return z.NEVER;
    });

  return receiptValuesSchema
    .extend({
      supplier: z
        .string()
        .trim()
        .min(1, getMessage('supplierRequired'))
        .max(MAX_NAME_LENGTH, getMessage('textTooLong')),
      date: receiptValuesSchema.shape.date.pipe(
        z
          .string(getMessage('dateRequired'))
          .refine((date) => date <= today, getMessage('dateInFuture')),
      ),
      amounts: amountsSchema,
      note: z.string().trim().max(MAX_TEXT_LENGTH, getMessage('textTooLong')),
    })
    .transform(({ supplier, date, amounts, paidWith, note }) => ({
      supplier,
      date,
      ...amounts,
      paidWith,
      note,
      status: 'submitted' as const,
    }));
}

/** Such a date is allowed, but is more often a misread year. */
export function isImplausiblyOld(date: string, today: string): boolean {
  return countDaysBetween(date, today) > MAX_PLAUSIBLE_AGE_DAYS;
}
