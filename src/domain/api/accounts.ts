import { z } from 'zod';

import { dateSchema } from '../schemas/fields';
import { employmentSchema, roleSchema } from '../schemas/user';
import { documentIdSchema, nameInputSchema } from './inputFields';

const HOURS_PER_WEEK = 168;

const accountFields = {
  email: nameInputSchema.toLowerCase().pipe(z.email()),
  name: nameInputSchema.min(1),
  phone: nameInputSchema.nullable().transform((phone) => phone || null),
  role: roleSchema,
  employment: employmentSchema,
  leaveBalanceHours: z.number(),
  /** Without `startDate`, the contract starts today in the company's time zone. */
  contract: z.strictObject({
    startDate: dateSchema.optional(),
    hoursPerWeek: z.number().nonnegative().max(HOURS_PER_WEEK),
  }),
};

/** The input of the functions that only administrators call. An unknown field is an error. */
export const ACCOUNT_INPUT_SCHEMAS = {
  createAccount: z.strictObject({
    ...accountFields,
    phone: accountFields.phone.default(null),
    leaveBalanceHours: accountFields.leaveBalanceHours.default(0),
  }),
  /** An omitted field keeps its value. `active: true` reactivates the account. */
  updateAccount: z
    .strictObject({ ...accountFields, active: z.literal(true) })
    .partial()
    .extend({ userId: documentIdSchema }),
  deactivateAccount: z.strictObject({ userId: documentIdSchema }),
};

export type AccountInput<Name extends keyof typeof ACCOUNT_INPUT_SCHEMAS> = z.infer<
  (typeof ACCOUNT_INPUT_SCHEMAS)[Name]
>;
