import { z } from 'zod';

import { dateSchema, idSchema, optionalTextSchema, textSchema, timeSchema } from './fields';

export const callsheetSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  date: dateSchema,
  callTimes: z.array(z.object({ userId: idSchema, time: timeSchema })).default([]),
  logistics: textSchema,
  contacts: z
    .array(z.object({ label: z.string(), phone: optionalTextSchema, email: optionalTextSchema }))
    .default([]),
});

export type Callsheet = z.infer<typeof callsheetSchema>;
