import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';

import type { CollectionName, Fields } from '@/domain/collections';

export const STORED_VERSION = Date.parse('2027-01-04T09:00:00Z');

const version = { updatedAt: new Date(STORED_VERSION), recentMutationIds: [] };
const ownedFields = { userId: 'crew', ...version };
const start = new Date('2027-01-15T08:00:00Z');
const end = new Date('2027-01-15T16:00:00Z');

const DEFAULT_FIELDS: Record<CollectionName, Fields> = {
  users: {
    email: 'sanne@example.com',
    name: 'Sanne de Vries',
    role: 'crew',
    employment: 'employee',
    contractHoursPerWeek: 40,
    leaveBalanceHours: 200,
    active: true,
    pushTokens: [],
    contracts: [{ startDate: '2026-01-05', hoursPerWeek: 40 }],
    phone: null,
    locale: 'en',
    runningTimeEntryId: null,
  },
  profiles: { name: 'Sanne de Vries', phone: null, active: true },
  projects: {
    name: 'Winter Gala',
    client: 'Concert Hall',
    startDate: '2027-01-15',
    endDate: '2027-01-16',
    status: 'planned',
    areas: [],
    crew: [],
  },
  shifts: {
    ...ownedFields,
    projectId: 'gala',
    role: 'Rigger',
    start,
    end,
    locationName: 'Main hall',
    address: 'Kade 1, Utrecht',
    lat: null,
    lng: null,
    notes: '',
  },
  callsheets: { projectId: 'gala', date: '2027-01-15', callTimes: [], logistics: '', contacts: [] },
  timeEntries: {
    ...ownedFields,
    projectId: null,
    shiftId: null,
    date: '2027-01-15',
    start,
    end,
    breakMinutes: 30,
    breakStartedAt: null,
    running: false,
    note: '',
    reviewStatus: 'none',
    reviewComment: null,
    deleted: false,
  },
  availability: {
    ...ownedFields,
    date: '2027-01-15',
    kind: 'available',
    from: null,
    to: null,
    reason: '',
    status: 'pending',
    decisionComment: null,
  },
  leaveRequests: {
    ...ownedFields,
    from: '2027-01-15',
    to: '2027-01-20',
    hours: 32,
    status: 'pending',
    decisionComment: null,
  },
  tasks: {
    ...version,
    projectId: 'gala',
    assigneeId: 'crew',
    title: 'Hang the truss',
    done: false,
    doneAt: null,
    doneBy: null,
  },
  receipts: {
    ...ownedFields,
    projectId: null,
    date: '2027-01-15',
    supplier: 'Hardware shop',
    total: 60.5,
    net9: 0,
    vat9: 0,
    net21: 50,
    vat21: 10.5,
    nonVatAmount: 0,
    paidWith: 'own_money',
    pdfPath: 'receipts/crew/file-1.pdf',
    status: 'submitted',
    note: '',
    createdAt: start,
  },
  items: {
    code: 'LX-100',
    name: 'LED wash',
    stockTotal: 12,
    stockAvailable: 8,
    location: 'A1',
    updatedAt: version.updatedAt,
  },
  damageReports: {
    ...ownedFields,
    itemId: 'wash',
    vehicleId: null,
    description: 'Cracked lens',
    severity: 'medium',
    photoPath: null,
    createdAt: start,
    resolvedAt: null,
  },
  vehicles: { plate: 'VX-123-B', name: 'Box truck', lastOdometerKm: 199_105 },
  odometerLogs: { ...ownedFields, vehicleId: 'truck', km: 199_200, date: '2027-01-15' },
  notifications: {
    ...ownedFields,
    kind: 'requestDecided',
    createdAt: start,
    readAt: null,
    payload: {
      collection: 'leaveRequests',
      requestId: 'leave',
      from: '2027-01-15',
      to: '2027-01-20',
      decision: 'accepted',
      comment: null,
    },
  },
};

/** Returns valid stored fields for the document at `path`. An undefined override omits the field. */
export function createStoredFields(path: string, overrides: Fields = {}): Fields {
  const collection = path.split('/')[0] as CollectionName;
  return omitBy({ ...DEFAULT_FIELDS[collection], ...overrides }, isUndefined);
}
