import { addDays, getWeekStartDate } from '@/domain/dates';
import {
  getAvailabilityId,
  type Availability,
  type LeaveRequest,
  type RequestStatus,
} from '@/domain/schemas/request';

import type { DemoCalendar } from './calendar';
import type { DemoUserId } from './people';

type AvailabilityRow = [
  user: DemoUserId,
  day: number,
  status: RequestStatus,
  details: Partial<Availability>,
];

const AVAILABILITY_ROWS: AvailabilityRow[] = [
  ['sam', 2, 'accepted', { reason: 'Moving house' }],
  ['sam', 6, 'accepted', { kind: 'available' }],
  [
    'sam',
    7,
    'pending',
    { kind: 'partial', from: '13:00', to: '22:00', reason: 'Dentist in the morning' },
  ],
  ['sam', 12, 'pending', { reason: 'Birthday of my sister' }],
  [
    'sam',
    13,
    'declined',
    { reason: 'Concert', decisionComment: 'Nobody else knows this show file.' },
  ],
  ['mila', 6, 'pending', { reason: 'Another booking' }],
  ['mila', 7, 'pending', { reason: 'Another booking' }],
  ['daan', 11, 'pending', { kind: 'available' }],
  // Each of these conflicts with a shift.
  ['kwame', 0, 'accepted', { kind: 'partial', from: '08:00', to: '22:00', reason: 'Last train' }],
  ['lotte', 5, 'accepted', { reason: 'Exam' }],
  ['joris', 8, 'pending', { reason: 'Driver refresher course' }],
];

export function createAvailability({ getDate, version }: DemoCalendar): Availability[] {
  return AVAILABILITY_ROWS.map(([userId, day, status, details]) => ({
    id: getAvailabilityId(userId, getDate(day)),
    userId,
    date: getDate(day),
    kind: 'unavailable',
    from: null,
    to: null,
    reason: '',
    status,
    decisionComment: null,
    ...version,
    ...details,
  }));
}

export function createLeaveRequests({ getDate, version }: DemoCalendar): LeaveRequest[] {
  const getMonday = (day: number): string => getWeekStartDate(getDate(day));

  function createRequest(
    id: string,
    userId: DemoUserId,
    from: string,
    dayCount: number,
    status: RequestStatus,
  ): LeaveRequest {
    const to = addDays(from, dayCount - 1);
    return { id, userId, from, to, hours: dayCount * 8, status, decisionComment: null, ...version };
  }

  return [
    createRequest('leave-sam-taken', 'sam', getMonday(-70), 5, 'accepted'),
    createRequest('leave-sam-accepted', 'sam', getMonday(35), 2, 'accepted'),
    createRequest('leave-sam-pending', 'sam', getMonday(56), 5, 'pending'),
    {
      ...createRequest('leave-sam-declined', 'sam', getDate(16), 2, 'declined'),
      decisionComment: 'We need you at the Velora launch. The week after is fine.',
    },
    createRequest('leave-fatima-pending', 'fatima', getMonday(28), 4, 'pending'),
    // Each of these conflicts with a shift.
    createRequest('leave-daan-pending', 'daan', getDate(15), 3, 'pending'),
    createRequest('leave-thijs-accepted', 'thijs', getDate(8), 3, 'accepted'),
  ];
}
