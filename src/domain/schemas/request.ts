import { z } from 'zod';

import {
  dateSchema,
  idSchema,
  optionalTextSchema,
  textSchema,
  timeSchema,
  versionFields,
} from './fields';

export const requestCollectionSchema = z.enum(['availability', 'leaveRequests']);
export const decisionSchema = z.enum(['accepted', 'declined']);

const requestFields = {
  id: idSchema,
  userId: idSchema,
  status: z.enum(['pending', ...decisionSchema.options]),
  decisionComment: optionalTextSchema,
  ...versionFields,
};

export const availabilitySchema = z.object({
  ...requestFields,
  date: dateSchema,
  kind: z.enum(['available', 'unavailable', 'partial']),
  from: timeSchema.nullable().default(null),
  to: timeSchema.nullable().default(null),
  reason: textSchema,
});

export const leaveRequestSchema = z.object({
  ...requestFields,
  from: dateSchema,
  to: dateSchema,
  hours: z.number().nonnegative(),
});

export type Availability = z.infer<typeof availabilitySchema>;
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;
export type RequestStatus = LeaveRequest['status'];

export function getAvailabilityId(userId: string, date: string): string {
  return `${userId}_${date}`;
}
