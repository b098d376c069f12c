import { createLeaveRequest } from '../../../../tests/support/builders';
import {
  calculatePendingLeaveHours,
  findOverlappingLeave,
  partitionLeaveRequests,
} from '../leaveRequests';

describe('calculatePendingLeaveHours', () => {
  it('excludes decided requests', () => {
    const requests = (['pending', 'accepted', 'declined'] as const).map((status) =>
      createLeaveRequest({ status, hours: 8 }),
    );
    expect(calculatePendingLeaveHours(requests)).toBe(8);
  });
});

describe('findOverlappingLeave', () => {
  const request = createLeaveRequest({ from: '2027-01-15', to: '2027-01-20' });

  it('finds a request that shares one date', () => {
    expect(findOverlappingLeave([request], { from: '2027-01-20', to: '2027-01-22' })).toBe(request);
  });

  it('ignores an adjacent request', () => {
    expect(
      findOverlappingLeave([request], { from: '2027-01-21', to: '2027-01-22' }),
    ).toBeUndefined();
  });

  it('ignores a declined request', () => {
    expect(findOverlappingLeave([{ ...request, status: 'declined' }], request)).toBeUndefined();
  });
});

describe('partitionLeaveRequests', () => {
  it('orders both lists by distance from today', () => {
    const requests = ['2027-01-04', '2027-01-11', '2027-01-12', '2027-02-01'].map((from) =>
      createLeaveRequest({ from }),
    );
    expect(partitionLeaveRequests(requests, '2027-01-12')).toEqual({
      upcoming: [requests[2], requests[3]],
      past: [requests[1], requests[0]],
    });
  });
});
