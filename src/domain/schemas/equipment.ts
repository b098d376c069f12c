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

export const itemSchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  stockTotal: z.int(),
  stockAvailable: z.int(),
  location: textSchema,
  updatedAt: optionalDatetimeSchema,
});

export const vehicleSchema = z.object({
  id: idSchema,
  plate: z.string(),
  name: z.string(),
  lastOdometerKm: z.int().nonnegative(),
});

export const odometerLogSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  userId: idSchema,
  km: z.int().nonnegative(),
  date: dateSchema,
  ...versionFields,
});

export const damageReportSchema = z.object({
  id: idSchema,
  itemId: optionalIdSchema,
  vehicleId: optionalIdSchema,
  userId: idSchema,
  description: z.string(),
  severity: z.enum(['low', 'medium', 'high']),
  /** The media key of the photo. */
  photoPath: optionalTextSchema,
  createdAt: datetimeSchema,
  resolvedAt: optionalDatetimeSchema,
  ...versionFields,
});

export type Item = z.infer<typeof itemSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;
export type OdometerLog = z.infer<typeof odometerLogSchema>;
export type DamageReport = z.infer<typeof damageReportSchema>;
