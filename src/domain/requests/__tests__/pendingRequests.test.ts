import {
  createAvailability,
  createLeaveRequest,
  createShift,
} from '../../../../tests/support/builders';
import { MAX_DOCUMENTS_PER_CALL } from '../../api/callables';
import { addDays, listDates, toDatetime } from '../../dates';
import { listCollidingShifts } from '../collisions';
import { listPendingRequests } from '../pendingRequests';

const createDays = (dates, overrides = {}) =>
  dates.map((date) => createAvailability({ date, ...overrides }));
const createEveningShift = (date, endDate, endTime) =>
  createShift({ start: toDatetime(date, '18:00'), end: toDatetime(endDate, endTime) });

describe('listPendingRequests', () => {
  it('joins one person’s consecutive days with the same value', () => {
    const days = createDays(['2027-01-12', '2027-01-11']);

    expect(listPendingRequests(days, [])).toMatchObject([
      { from: '2027-01-11', to: '2027-01-12', documents: [days[1], days[0]] },
    ]);
  });

  it.each([
    ['another person', createDays(['2027-01-12'], { userId: 'other' })],
    ['another kind', createDays(['2027-01-12'], { kind: 'available' })],
    ['a gap', createDays(['2027-01-13'])],
  ])('starts a new request for %s', (_description, otherDays) => {
    expect(listPendingRequests([...createDays(['2027-01-11']), ...otherDays], [])).toHaveLength(2);
  });

  it('splits a period that has more days than one call can decide', () => {
    const days = createDays(listDates('2027-01-11', addDays('2027-01-11', MAX_DOCUMENTS_PER_CALL)));

    expect(listPendingRequests(days, []).map(({ documents }) => documents.length)).toEqual([
      MAX_DOCUMENTS_PER_CALL,
      1,
    ]);
  });

  it('orders leave and availability by their first day', () => {
    const requests = listPendingRequests(createDays(['2027-01-20']), [
      createLeaveRequest({ from: '2027-01-15' }),
    ]);

    expect(requests.map(({ collection }) => collection)).toEqual(['leaveRequests', 'availability']);
  });
});

describe('listCollidingShifts', () => {
  const overnightShift = createEveningShift('2027-01-11', '2027-01-12', '02:00');

  function countCollisions(overrides) {
    const [request] = listPendingRequests(createDays(['2027-01-11'], overrides), []);
    return listCollidingShifts(request, [overnightShift]).length;
  }

  it('includes a shift that runs into the first day of leave', () => {
    const [request] = listPendingRequests([], [createLeaveRequest({ from: '2027-01-12' })]);

    expect(listCollidingShifts(request, [overnightShift])).toEqual([overnightShift]);
  });

  it.each([
    [1, { kind: 'unavailable' }],
    [0, { kind: 'available' }],
    [1, { kind: 'partial', from: '17:00', to: '23:00' }],
    [0, { kind: 'partial', from: '17:00', to: '03:00' }],
    [0, { kind: 'partial', date: '2027-01-12', from: '00:00', to: '08:00' }],
  ])('finds %i collisions with %j', (count, overrides) => {
    expect(countCollisions(overrides)).toBe(count);
  });
});
