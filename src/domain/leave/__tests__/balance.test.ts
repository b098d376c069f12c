import { createLeaveRequest, createUser } from '../../../../tests/support/builders';
import { calculateRemainingLeaveHours } from '../balance';

const user = createUser({ leaveBalanceHours: 40 });

describe('calculateRemainingLeaveHours', () => {
  it('subtracts only accepted requests', () => {
    const requests = ['accepted', 'pending', 'declined'].map((status) =>
      createLeaveRequest({ userId: user.id, hours: 7.6, status }),
    );
    expect(calculateRemainingLeaveHours(user, requests)).toBe(32.4);
  });

  it('ignores the requests of other users', () => {
    const request = createLeaveRequest({ userId: 'other', hours: 8, status: 'accepted' });
    expect(calculateRemainingLeaveHours(user, [request])).toBe(40);
  });

  it('returns a negative number when accepted leave exceeds the balance', () => {
    const request = createLeaveRequest({ userId: user.id, hours: 48, status: 'accepted' });
    expect(calculateRemainingLeaveHours(user, [request])).toBe(-8);
  });
});
