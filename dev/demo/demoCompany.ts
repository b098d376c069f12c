import type { CollectionName, DocumentOf } from '@/domain/collections';

import { createDemoCalendar } from './calendar';
import { createCallsheets } from './callsheets';
import { createDamageReports } from './damageReports';
import { createItems } from './items';
import { createNotifications } from './notifications';
import { createUsers } from './people';
import { createProjects } from './projects';
import { createReceipts } from './receipts';
import { createAvailability, createLeaveRequests } from './requests';
import { createShifts } from './shifts';
import { createTasks } from './tasks';
import { createTimeEntries } from './timeEntries';
import { createOdometerLogs, VEHICLES } from './vehicles';

/** Profiles are absent: each is created with its account. */
export type DemoCompany = { [Name in Exclude<CollectionName, 'profiles'>]: DocumentOf<Name>[] };

export function createDemoCompany(now: number): DemoCompany {
  const calendar = createDemoCalendar(now);
  const shifts = createShifts(calendar);
  const items = createItems(calendar);
  const leaveRequests = createLeaveRequests(calendar);
  return {
    users: createUsers(calendar),
    projects: createProjects(calendar, shifts, items),
    shifts,
    callsheets: createCallsheets(calendar, shifts),
    timeEntries: createTimeEntries(calendar, shifts),
    tasks: createTasks(calendar),
    availability: createAvailability(calendar),
    leaveRequests,
    receipts: createReceipts(calendar),
    items,
    vehicles: VEHICLES,
    odometerLogs: createOdometerLogs(calendar),
    damageReports: createDamageReports(calendar),
    notifications: createNotifications(calendar, shifts, leaveRequests),
  };
}
