import {
  createAvailability,
  createLeaveRequest,
  createReceipt,
  createTimeEntry,
} from '../../../../tests/support/builders';
import { canApplyAgain, getRejectionCause } from '../rejection';

test.each([
  ['timeEntries', 'conflict', createTimeEntry(), 'conflict', true],
  ['timeEntries', 'conflict', null, 'removed', true],
  ['timeEntries', 'timerRunning', null, 'timerRunning', true],
  ['timeEntries', 'refused', null, 'refused', true],
  ['availability', 'conflict', createAvailability({ status: 'declined' }), 'conflict', true],
  ['receipts', 'conflict', createReceipt(), 'conflict', true],
  ['receipts', 'conflict', createReceipt({ status: 'processed' }), 'receiptProcessed', false],
  ['leaveRequests', 'conflict', createLeaveRequest(), 'conflict', true],
  ['leaveRequests', 'conflict', createLeaveRequest({ status: 'accepted' }), 'leaveDecided', false],
  ['odometerLogs', 'refused', null, 'odometerRefused', false],
  ['tasks', 'refused', null, 'taskRefused', false],
] as const)(
  'classifies a rejection in %s with reason %s (case %#)',
  (collection, reason, serverDocument, expectedCause, isApplicable) => {
    const cause = getRejectionCause(collection, reason, serverDocument);
    expect([cause, canApplyAgain(cause)]).toEqual([expectedCause, isApplicable]);
  },
);
