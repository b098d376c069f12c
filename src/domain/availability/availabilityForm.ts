import { z } from 'zod';

import { listDates } from '../dates';
import { MAX_TEXT_LENGTH, timeSchema } from '../schemas/fields';
import { availabilitySchema, getAvailabilityId, type Availability } from '../schemas/request';
import type { DateRange } from './selection';

/** Each day is a document, which a planner has to decide. */
export const MAX_AVAILABILITY_DAY_COUNT = 92;

const DEFAULT_TIMES = { from: '09:00', to: '17:00' };

export type AvailabilityDetails = Pick<Availability, 'kind' | 'from' | 'to' | 'reason'>;

export const availabilityFormSchema = z
  .object({
    kind: availabilitySchema.shape.kind.nullable().pipe(availabilitySchema.shape.kind),
    from: timeSchema,
    to: timeSchema,
    reason: z.string().trim().max(MAX_TEXT_LENGTH),
  })
  // An end before the start lies after midnight.
  .refine(({ kind, from, to }) => kind !== 'partial' || from !== to, { path: ['to'] })
  .transform((values): AvailabilityDetails =>
    values.kind === 'partial' ? values : { ...values, from: null, to: null },
  );

export type AvailabilityFormValues = z.input<typeof availabilityFormSchema>;

export function getAvailabilityFormValues(day: Availability | undefined): AvailabilityFormValues {
  return {
    kind: day?.kind ?? null,
    from: day?.from ?? DEFAULT_TIMES.from,
    to: day?.to ?? DEFAULT_TIMES.to,
    reason: day?.reason ?? '',
  };
}

export function hasSameDetails(first: AvailabilityDetails, second: AvailabilityDetails): boolean {
  return (
    first.kind === second.kind &&
    first.from === second.from &&
    first.to === second.to &&
    first.reason === second.reason
  );
}

/** Omits the days that are pending or accepted with the same details, so they keep their status. */
export function listAvailabilityChanges(
  userId: string,
  range: DateRange,
  details: AvailabilityDetails,
  availabilityByDate: ReadonlyMap<string, Availability>,
): { document: Availability; base: Availability | null }[] {
  return listDates(range.from, range.to).flatMap((date) => {
    const base = availabilityByDate.get(date) ?? null;
    if (base !== null && base.status !== 'declined' && hasSameDetails(base, details)) return [];
    const document: Availability = {
      ...details,
      id: getAvailabilityId(userId, date),
      userId,
      date,
      status: 'pending',
      decisionComment: null,
      updatedAt: null,
      recentMutationIds: [],
    };
    return [{ document, base }];
  });
}
