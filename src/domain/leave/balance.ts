import { round, sumBy } from 'es-toolkit/math';

import type { LeaveRequest } from '../schemas/request';
import type { User } from '../schemas/user';

/** Returns the user's leave balance minus their accepted requests. The result can be negative. */
export function calculateRemainingLeaveHours(
  user: Pick<User, 'id' | 'leaveBalanceHours'>,
  leaveRequests: readonly LeaveRequest[],
): number {
  const accepted = leaveRequests.filter(
    ({ userId, status }) => userId === user.id && status === 'accepted',
  );
  return round(user.leaveBalanceHours - sumBy(accepted, ({ hours }) => hours), 2);
}
