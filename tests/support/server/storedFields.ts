import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';

import { type CollectionName, encodeFields, type Fields } from '@/domain/collections';

import * as builders from '../builders';

export const STORED_VERSION = Date.parse('2027-01-04T09:00:00Z');

const date = '2027-01-15';
const start = Date.parse('2027-01-15T08:00:00Z');
const version = { updatedAt: STORED_VERSION };
const owned = { userId: 'crew', ...version };

/** Documents that refer to each other by the fixed ids `crew`, `gala` and `truck`. */
const DEFAULT_DOCUMENTS: Record<CollectionName, Fields> = {
  users: builders.createUser({
    name: 'Sanne de Vries',
    email: 'sanne@example.com',
    contracts: [{ startDate: '2026-01-05', hoursPerWeek: 40 }],
  }),
  profiles: builders.createProfile({ name: 'Sanne de Vries' }),
  projects: builders.createProject(),
  shifts: builders.createShift({
    ...owned,
    projectId: 'gala',
    role: 'Rigger',
    start,
    locationName: 'Main hall',
    address: 'Kade 1, Utrecht',
  }),
  callsheets: builders.createCallsheet(),
  timeEntries: builders.createTimeEntry({ ...owned, start, breakMinutes: 30 }),
  availability: builders.createAvailability({ ...owned, date, kind: 'available' }),
  leaveRequests: builders.createLeaveRequest({ ...owned, from: date }),
  tasks: builders.createTask({ ...version, projectId: 'gala', assigneeId: 'crew' }),
  receipts: builders.createReceipt({
    ...owned,
    total: 60.5,
    net21: 50,
    vat21: 10.5,
    paidWith: 'own_money',
  }),
  items: builders.createItem(version),
  damageReports: builders.createDamageReport(owned),
  vehicles: builders.createVehicle(),
  odometerLogs: builders.createOdometerLog({ ...owned, vehicleId: 'truck' }),
  notifications: builders.createNotification(owned),
};

/**
 * Returns valid stored fields for the document at `path`. `overrides` are stored as given, so that
 * a test can pass a wrong type; an undefined value omits the field.
 */
export function createStoredFields(path: string, overrides: Fields = {}): Fields {
  const collection = path.split('/')[0] as CollectionName;
  return omitBy({ ...encodeFields(DEFAULT_DOCUMENTS[collection]), ...overrides }, isUndefined);
}
