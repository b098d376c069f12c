import { DOCUMENT_SCHEMAS } from '@/domain/collections';

import * as builders from '../builders';

it.each([
  ['users', builders.createUser],
  ['profiles', builders.createProfile],
  ['projects', builders.createProject],
  ['shifts', builders.createShift],
  ['callsheets', builders.createCallsheet],
  ['timeEntries', builders.createTimeEntry],
  ['availability', builders.createAvailability],
  ['leaveRequests', builders.createLeaveRequest],
  ['tasks', builders.createTask],
  ['receipts', builders.createReceipt],
  ['items', builders.createItem],
  ['damageReports', builders.createDamageReport],
  ['vehicles', builders.createVehicle],
  ['odometerLogs', builders.createOdometerLog],
  ['notifications', builders.createNotification],
])(
  'builds a document of %s with exactly the fields of its schema',
  (collection, createDocument) => {
    const document = createDocument();
    expect(DOCUMENT_SCHEMAS[collection].parse(document)).toStrictEqual(document);
  },
);
