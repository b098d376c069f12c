import { z } from 'zod';

import { datetimeSchema, idSchema, textSchema, versionFields } from './fields';

export const shiftSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  userId: idSchema,
  role: textSchema,
  start: datetimeSchema,
  end: datetimeSchema,
  locationName: textSchema,
  address: textSchema,
  lat: z.number().nullable().default(null),
  lng: z.number().nullable().default(null),
  notes: textSchema,
  ...versionFields,
});

export type Shift = z.infer<typeof shiftSchema>;
