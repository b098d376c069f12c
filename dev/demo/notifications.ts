import { DAY_MS, HOUR_MS } from '@/domain/dates';
import {
  shiftSummarySchema,
  type ShiftSummary,
  type UserNotification,
} from '@/domain/schemas/notification';
import type { LeaveRequest } from '@/domain/schemas/request';
import type { Shift } from '@/domain/schemas/shift';

import type { DemoCalendar } from './calendar';
import { PROJECT_PLANS, type DemoProjectId } from './projects';
import { getShiftId } from './shifts';

const USER_ID = 'sam';

export function createNotifications(
  { now, version, getDatetime }: DemoCalendar,
  shifts: Shift[],
  leaveRequests: LeaveRequest[],
): UserNotification[] {
  function describeShift(
    projectId: DemoProjectId,
    day: number,
  ): { shiftId: string; shift: ShiftSummary } {
    const shiftId = getShiftId(projectId, USER_ID, day);
    const shift = shifts.find(({ id }) => id === shiftId);
    const projectName = PROJECT_PLANS[projectId].name;
    return { shiftId, shift: shiftSummarySchema.parse({ ...shift, projectName }) };
  }

  /** A notification that is older than a day has been read. */
  function createEnvelope(id: string, ageMs: number): Omit<UserNotification, 'kind' | 'payload'> {
    const createdAt = now - ageMs;
    const readAt = ageMs > DAY_MS ? createdAt + HOUR_MS : null;
    return { id, userId: USER_ID, createdAt, readAt, ...version };
  }

  const changed = describeShift('summit', 3);
  const previous = { ...changed.shift, start: getDatetime(3, '08:00') };
  const cancelledShift = {
    ...describeShift('tour', 13).shift,
    start: getDatetime(14, '15:00'),
    end: getDatetime(14, '23:00'),
  };
  const decisions = leaveRequests.flatMap(
    ({ id, userId, status, from, to, decisionComment }, index): UserNotification[] => {
      if (userId !== USER_ID || status === 'pending' || Date.parse(to) < now) return [];
      return [
        {
          ...createEnvelope(`decision-${id}`, (index + 2) * DAY_MS),
          kind: 'requestDecided',
          payload: {
            collection: 'leaveRequests',
            requestId: id,
            from,
            to,
            decision: status,
            comment: decisionComment,
          },
        },
      ];
    },
  );

  return [
    {
      ...createEnvelope('shift-changed', 2 * HOUR_MS),
      kind: 'shiftChanged',
      payload: { ...changed, previous },
    },
    {
      ...createEnvelope('shift-created', 20 * HOUR_MS),
      kind: 'shiftCreated',
      payload: describeShift('velora', 17),
    },
    {
      ...createEnvelope('shift-cancelled', 2 * DAY_MS),
      kind: 'shiftCancelled',
      payload: { shiftId: getShiftId('tour', USER_ID, 14), shift: cancelledShift },
    },
    ...decisions,
  ];
}
