import { HOUR_MS, toLocalDate } from '@/domain/dates';
import type { Callsheet } from '@/domain/schemas/callsheet';
import type { DamageReport, Item, OdometerLog, Vehicle } from '@/domain/schemas/equipment';
import type { ShiftSummary, UserNotification } from '@/domain/schemas/notification';
import type { Project } from '@/domain/schemas/project';
import type { Receipt } from '@/domain/schemas/receipt';
import { getAvailabilityId, type Availability, type LeaveRequest } from '@/domain/schemas/request';
import type { Shift } from '@/domain/schemas/shift';
import type { Task } from '@/domain/schemas/task';
import type { TimeEntry } from '@/domain/schemas/timeEntry';
import type { Profile, User } from '@/domain/schemas/user';

// Each builder returns a valid document with a unique id. None of them writes anything.

const DEFAULT_DATE = '2027-01-11';
const DEFAULT_START = Date.parse('2027-01-11T09:00:00+01:00');
const DEFAULT_DURATION_MS = 8 * HOUR_MS;
const USER_ID = 'user-1';
const PROJECT_ID = 'project-1';
const VERSION = { updatedAt: Date.parse('2027-01-01T12:00:00Z'), recentMutationIds: [] };

/** Tests share one emulator project, so an id or a name that is searched for must be unique. */
export function createUniqueId(prefix: string): string {
  return `${prefix}-${crypto.randomUUID().slice(-12)}`;
}

export function createUser(overrides: Partial<User> = {}): User {
  const { id = createUniqueId('user'), contractHoursPerWeek = 40 } = overrides;
  return {
    id,
    email: `${id}@example.com`,
    name: 'Sam de Vries',
    role: 'crew',
    employment: 'employee',
    contractHoursPerWeek,
    leaveBalanceHours: 160,
    active: true,
    pushTokens: [],
    contracts: [{ startDate: '2024-01-01', hoursPerWeek: contractHoursPerWeek }],
    phone: null,
    locale: 'en',
    runningTimeEntryId: null,
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  const id = createUniqueId('user');
  return { id, name: 'Sam de Vries', phone: null, active: true, ...overrides };
}

export function createProject(overrides: Partial<Project> = {}): Project {
  return {
    id: createUniqueId('project'),
    name: 'Winter Gala',
    client: 'Northlight Events',
    startDate: '2026-01-01',
    endDate: '2099-12-31',
    status: 'active',
    areas: [],
    crew: [],
    equipment: [],
    ...overrides,
  };
}

export function createShift(overrides: Partial<Shift> = {}): Shift {
  const { start = DEFAULT_START } = overrides;
  return {
    id: createUniqueId('shift'),
    projectId: PROJECT_ID,
    userId: USER_ID,
    role: 'Stagehand',
    start,
    end: start + DEFAULT_DURATION_MS,
    locationName: 'Gashouder',
    address: 'Klönneplein 1, Amsterdam',
    lat: null,
    lng: null,
    notes: '',
    ...VERSION,
    ...overrides,
  };
}

export function createCallsheet(overrides: Partial<Callsheet> = {}): Callsheet {
  return {
    id: createUniqueId('callsheet'),
    projectId: PROJECT_ID,
    date: DEFAULT_DATE,
    callTimes: [],
    logistics: '',
    contacts: [],
    ...overrides,
  };
}

export function createTimeEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  const { start = DEFAULT_START, running = false } = overrides;
  return {
    id: createUniqueId('entry'),
    userId: USER_ID,
    projectId: null,
    shiftId: null,
    date: toLocalDate(start),
    start,
    end: running ? null : start + DEFAULT_DURATION_MS,
    breakMinutes: 0,
    breakStartedAt: null,
    running,
    note: '',
    reviewStatus: 'none',
    reviewComment: null,
    deleted: false,
    ...VERSION,
    ...overrides,
  };
}

export function createAvailability(overrides: Partial<Availability> = {}): Availability {
  const { userId = USER_ID, date = DEFAULT_DATE } = overrides;
  return {
    id: getAvailabilityId(userId, date),
    userId,
    date,
    kind: 'unavailable',
    from: null,
    to: null,
    reason: '',
    status: 'pending',
    decisionComment: null,
    ...VERSION,
    ...overrides,
  };
}

export function createLeaveRequest(overrides: Partial<LeaveRequest> = {}): LeaveRequest {
  const { from = DEFAULT_DATE } = overrides;
  return {
    id: createUniqueId('leave'),
    userId: USER_ID,
    from,
    to: from,
    hours: 8,
    status: 'pending',
    decisionComment: null,
    ...VERSION,
    ...overrides,
  };
}

export function createTask(overrides: Partial<Task> = {}): Task {
  return {
    id: createUniqueId('task'),
    projectId: PROJECT_ID,
    assigneeId: USER_ID,
    title: 'Test the emergency lighting',
    done: false,
    doneAt: null,
    doneBy: null,
    ...VERSION,
    ...overrides,
  };
}

export function createReceipt(overrides: Partial<Receipt> = {}): Receipt {
  const { id = createUniqueId('receipt'), userId = USER_ID } = overrides;
  return {
    id,
    userId,
    projectId: null,
    date: DEFAULT_DATE,
    supplier: 'Bouwmarkt De Hamer',
    total: 121,
    net9: 0,
    vat9: 0,
    net21: 100,
    vat21: 21,
    nonVatAmount: 0,
    paidWith: 'company_card',
    pdfPath: `receipts/${userId}/${id}.pdf`,
    status: 'submitted',
    note: '',
    createdAt: DEFAULT_START,
    ...VERSION,
    ...overrides,
  };
}

export function createItem(overrides: Partial<Item> = {}): Item {
  const id = createUniqueId('item');
  return {
    id,
    code: id.toUpperCase(),
    name: 'Moving head spot',
    stockTotal: 12,
    stockAvailable: 8,
    location: 'A-01',
    updatedAt: VERSION.updatedAt,
    ...overrides,
  };
}

export function createVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  const id = createUniqueId('vehicle');
  return { id, plate: 'VX-482-K', name: 'Box truck', lastOdometerKm: 199_105, ...overrides };
}

export function createOdometerLog(overrides: Partial<OdometerLog> = {}): OdometerLog {
  return {
    id: createUniqueId('reading'),
    vehicleId: 'vehicle-1',
    userId: USER_ID,
    km: 199_105,
    date: DEFAULT_DATE,
    ...VERSION,
    ...overrides,
  };
}

export function createDamageReport(overrides: Partial<DamageReport> = {}): DamageReport {
  return {
    id: createUniqueId('report'),
    itemId: overrides.vehicleId ? null : 'item-1',
    vehicleId: null,
    userId: USER_ID,
    description: 'The front lens is cracked',
    severity: 'medium',
    photoPath: null,
    createdAt: DEFAULT_START,
    resolvedAt: null,
    ...VERSION,
    ...overrides,
  };
}

export function createShiftSummary(overrides: Partial<ShiftSummary> = {}): ShiftSummary {
  const { start, end, role, locationName, address, notes } = createShift(overrides);
  return {
    projectName: 'Winter Gala',
    start,
    end,
    role,
    locationName,
    address,
    notes,
    ...overrides,
  };
}

/** Returns a `shiftCreated` notification, unless `overrides` has another `kind` and `payload`. */
export function createNotification(overrides: Partial<UserNotification> = {}): UserNotification {
  return {
    id: createUniqueId('notification'),
    userId: USER_ID,
    kind: 'shiftCreated',
    payload: { shiftId: 'shift-1', shift: createShiftSummary() },
    createdAt: DEFAULT_START,
    readAt: null,
    ...VERSION,
    ...overrides,
  } as UserNotification;
}
