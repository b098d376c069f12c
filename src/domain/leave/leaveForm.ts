import { round, sumBy } from 'es-toolkit/math';
import { z } from 'zod';

import { countDays, type DateRange } from '../availability/selection';
import { getWeekdayIndex, listDates } from '../dates';
import { getContractHoursPerWeek } from '../hours/totals';
import { dateSchema } from '../schemas/fields';
import type { LeaveRequest } from '../schemas/request';
import type { User } from '../schemas/user';

/** With 24 hours a day, this gives the limit on `hours` in firestore.rules. */
const MAX_LEAVE_DAY_COUNT = 366;
const HOURS_PER_DAY = 24;
const WORKDAYS_PER_WEEK = 5;
const HOURS_FORMAT = /^(?:\d{1,4}(?:[.,]\d{0,2})?|[.,]\d{1,2})$/;

function getLeaveRangeProblem({ from, to }: DateRange): 'endBeforeStart' | 'tooManyDays' | null {
  if (to < from) return 'endBeforeStart';
  return countDays({ from, to }) > MAX_LEAVE_DAY_COUNT ? 'tooManyDays' : null;
}

/** Counts a fifth of that date's weekly contract hours for each Monday to Friday in `range`. */
export function proposeLeaveHours(
  user: Pick<User, 'contracts' | 'contractHoursPerWeek'>,
  range: DateRange,
): number {
  if (getLeaveRangeProblem(range) !== null) return 0;
  const workdays = listDates(range.from, range.to).filter(
    (date) => getWeekdayIndex(date) < WORKDAYS_PER_WEEK,
  );
  return round(
    sumBy(workdays, (date) => getContractHoursPerWeek(user, date)) / WORKDAYS_PER_WEEK,
    2,
  );
}

/** Accepts a decimal comma or dot. Returns null when `text` is not a number with at most 2 decimals. */
export function parseLeaveHours(text: string): number | null {
  const trimmedText = text.trim();
  return HOURS_FORMAT.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

type LeaveFormMessages = Record<
  'endBeforeStart' | 'tooManyDays' | 'invalidHours' | 'tooManyHours',
  string
>;

export interface LeaveFormValues extends DateRange {
  hours: string;
}

export interface LeaveDetails extends DateRange {
  hours: number;
}

export function createLeaveFormSchema(
  messages: LeaveFormMessages,
): z.ZodType<LeaveDetails, LeaveFormValues> {
  return z
    .object({
      from: dateSchema,
      to: dateSchema,
      hours: z.string().transform(parseLeaveHours).pipe(z.number(messages.invalidHours)),
    })
    .superRefine(({ from, to, hours }, context) => {
      const rangeProblem = getLeaveRangeProblem({ from, to });
      if (rangeProblem !== null) {
        context.addIssue({ code: 'custom', path: ['to'], message: messages[rangeProblem] });
      } else if (hours > countDays({ from, to }) * HOURS_PER_DAY) {
        context.addIssue({ code: 'custom', path: ['hours'], message: messages.tooManyHours });
      }
    });
}

export function createLeaveRequest(
  id: string,
  userId: string,
  details: LeaveDetails,
): LeaveRequest {
  return {
    ...details,
    id,
    userId,
    status: 'pending',
    decisionComment: null,
    updatedAt: null,
    recentMutationIds: [],
  };
}
