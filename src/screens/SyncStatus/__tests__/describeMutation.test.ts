import { createFormatters } from '@/i18n/createFormatters';
import { createI18n } from '@/i18n/createI18n';

import {
  createAvailability,
  createDamageReport,
  createLeaveRequest,
  createOdometerLog,
  createReceipt,
  createTask,
  createTimeEntry,
} from '../../../../tests/support/builders';
import { describeMutation, describeValues } from '../describeMutation';

const NAMES = { projects: 'Winter Gala', vehicles: 'Box truck', items: 'Moving head' };
const context = {
  t: createI18n('en').t,
  formatters: createFormatters('en'),
  getName: (collection, id) => (id === null ? undefined : NAMES[collection]),
};

test.each([
  [
    'timeEntries',
    createTimeEntry({ breakMinutes: 30, projectId: 'gala' }),
    'Mon 11 Jan · 09:00 – 17:00 · 30m\u00A0break\nWinter Gala',
  ],
  ['timeEntries', createTimeEntry({ running: true }), 'Mon 11 Jan · Clocked in at 09:00'],
  ['timeEntries', createTimeEntry({ deleted: true }), 'Mon 11 Jan · 09:00 – 17:00\nDeleted'],
  [
    'availability',
    createAvailability({ kind: 'partial', from: '12:00', to: '18:00' }),
    'Mon 11 Jan · Partly available · 12:00 – 18:00',
  ],
  [
    'leaveRequests',
    createLeaveRequest({ to: '2027-01-12', hours: 16 }),
    'Mon 11 – Tue 12 Jan · 16h',
  ],
  ['tasks', createTask({ title: 'Hang truss', done: true }), 'Hang truss\nDone · Winter Gala'],
  ['receipts', createReceipt(), 'Bouwmarkt De Hamer · €121.00 · Mon 11 Jan\nCompany card'],
  [
    'damageReports',
    createDamageReport(),
    'Moving head · Medium severity\nThe front lens is cracked',
  ],
  ['odometerLogs', createOdometerLog(), 'Box truck · 199,105 km · Mon 11 Jan'],
] as const)('lists the values of a document in %s (case %#)', (collection, document, expected) => {
  expect(describeValues(collection, document, context)).toBe(expected);
});

test('describes a withdrawal with the values of the withdrawn request', () => {
  const request = createLeaveRequest();
  const description = describeMutation(
    {
      id: 'withdrawal',
      sequence: 1,
      createdAt: 0,
      collection: 'leaveRequests',
      documentId: request.id,
      document: null,
      expectedVersions: [request],
      state: { status: 'pending' },
    },
    context,
  );
  expect(description).toEqual({ title: 'Withdraw leave request', values: 'Mon 11 Jan · 8h' });
});
