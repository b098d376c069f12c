import { z } from 'zod';

import {
  dateSchema,
  datetimeSchema,
  idSchema,
  optionalDatetimeSchema,
  optionalIdSchema,
  optionalTextSchema,
  textSchema,
  versionFields,
} from './fields';

export const reviewStatusSchema = z.enum(['none', 'reviewed', 'flagged']);

export const timeEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  projectId: optionalIdSchema,
  shiftId: optionalIdSchema,
  date: dateSchema,
  start: datetimeSchema,
  end: optionalDatetimeSchema,
  breakMinutes: z.int().nonnegative(),
  breakStartedAt: optionalDatetimeSchema,
  running: z.boolean(),
  note: textSchema,
  reviewStatus: reviewStatusSchema.default('none'),
  reviewComment: optionalTextSchema,
  deleted: z.boolean().default(false),
  ...versionFields,
});

export type TimeEntry = z.infer<typeof timeEntrySchema>;

export function isTimerRunning(entry: TimeEntry | null): boolean {
  return entry !== null && entry.running && !entry.deleted;
}
