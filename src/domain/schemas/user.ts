import { z } from 'zod';

import { dateSchema, idSchema, optionalIdSchema, optionalTextSchema } from './fields';

export const roleSchema = z.enum(['crew', 'planner', 'admin']);
export const employmentSchema = z.enum(['employee', 'freelancer']);
export const localeSchema = z.enum(['en', 'nl']);

export const contractSchema = z.object({
  startDate: dateSchema,
  hoursPerWeek: z.number().nonnegative(),
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  employment: employmentSchema,
  contractHoursPerWeek: z.number().nonnegative(),
  leaveBalanceHours: z.number(),
  active: z.boolean(),
  pushTokens: z.array(z.string()).default([]),
  contracts: z.array(contractSchema).default([]),
  phone: optionalTextSchema,
  locale: localeSchema.catch('en'),
  runningTimeEntryId: optionalIdSchema,
});

/** The part of a user that colleagues can read. */
export const profileSchema = userSchema.pick({ id: true, name: true, phone: true, active: true });

export type Role = z.infer<typeof roleSchema>;
export type Locale = z.infer<typeof localeSchema>;
export type Contract = z.infer<typeof contractSchema>;
export type User = z.infer<typeof userSchema>;
export type Profile = z.infer<typeof profileSchema>;

export function isPlannerRole(role: Role): boolean {
  return role === 'planner' || role === 'admin';
}
