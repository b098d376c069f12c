import { z } from 'zod';

import { DAY_MS } from '../dates';
import {
  dateSchema,
  datetimeSchema,
  idSchema,
  optionalDatetimeSchema,
  optionalTextSchema,
  versionFields,
} from './fields';
import { decisionSchema, requestCollectionSchema } from './request';
import { shiftSchema } from './shift';

/** The app does not list an older notification, so its user cannot mark it as read. */
export const MAX_NOTIFICATION_AGE_MS = 30 * DAY_MS;

/** A shift as it was when the notification was created. `start` and `end` are stored as numbers. */
export const shiftSummarySchema = shiftSchema
  .pick({ start: true, end: true, role: true, locationName: true, address: true, notes: true })
  .extend({ projectName: z.string() });

const commonFields = {
  id: idSchema,
  userId: idSchema,
  createdAt: datetimeSchema,
  readAt: optionalDatetimeSchema,
  ...versionFields,
};

export const notificationSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonFields,
    kind: z.enum(['shiftCreated', 'shiftCancelled']),
    payload: z.object({ shiftId: idSchema, shift: shiftSummarySchema }),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('shiftChanged'),
    payload: z.object({
      shiftId: idSchema,
      shift: shiftSummarySchema,
      previous: shiftSummarySchema,
    }),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('requestDecided'),
    payload: z.object({
      collection: requestCollectionSchema,
      requestId: idSchema,
      from: dateSchema,
      to: dateSchema,
      decision: decisionSchema,
      comment: optionalTextSchema,
    }),
  }),
]);

export type ShiftSummary = z.infer<typeof shiftSummarySchema>;
export type UserNotification = z.infer<typeof notificationSchema>;
