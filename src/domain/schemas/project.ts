import { z } from 'zod';

import { dateSchema, idSchema, textSchema } from './fields';

export const projectSchema = z.object({
  id: idSchema,
  name: z.string(),
  client: textSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  status: z.enum(['planned', 'active', 'done']),
  areas: z.array(z.string()).default([]),
  crew: z.array(z.object({ userId: idSchema, role: z.string() })).default([]),
  equipment: z
    .array(z.object({ itemId: idSchema, code: z.string(), name: z.string(), quantity: z.int() }))
    .default([]),
});

export type Project = z.infer<typeof projectSchema>;
