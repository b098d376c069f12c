import type { CollectionName, DocumentOf } from '@/domain/collections';
import {
  addDays,
  addMonths,
  DAY_MS,
  DAYS_PER_WEEK,
  getMonth,
  getMonthEndDate,
  getMonthStartDate,
  toDatetime,
  toLocalDate,
} from '@/domain/dates';
import { MAX_NOTIFICATION_AGE_MS } from '@/domain/schemas/notification';
import type { Filter, Query } from '@/domain/sync/query';

// Every Firestore query of the app. A test checks them against firestore.indexes.json.

function defineQuery<Name extends CollectionName>(
  key: string,
  collection: Name,
  ...ranges: Filter<'id' | (keyof DocumentOf<Name> & string)>[][]
): Query<Name> {
  return { key: encodeURIComponent(key), collection, ranges };
}

/** The first date that the session's shifts and availability cover: the previous month's first. */
export function getSessionStartDate(now: number): string {
  return getMonthStartDate(addMonths(getMonth(toLocalDate(now)), -1));
}

/** The queries that run for as long as the user is signed in, so their screens work offline. */
export function createSessionQueries(userId: string, now: number) {
  const today = toLocalDate(now);
  const startDate = getSessionStartDate(now);
  const monthAgo = now - 30 * DAY_MS;
  const isOwn = ['userId', '==', userId] as const;
  return {
    user: defineQuery('user', 'users', [['id', '==', userId]]),
    shifts: defineQuery('shifts', 'shifts', [isOwn, ['end', '>=', toDatetime(startDate)]]),
    projects: defineQuery(
      'projects',
      'projects',
      [['endDate', '>=', startDate]],
      [['status', '==', 'active']],
    ),
    timeEntries: { ...defineQuery('timeEntries', 'timeEntries', [isOwn]), isDelta: true },
    callsheets: defineQuery('callsheets', 'callsheets', [['date', '>=', addDays(today, -7)]]),
    notifications: defineQuery('notifications', 'notifications', [
      isOwn,
      ['createdAt', '>=', now - MAX_NOTIFICATION_AGE_MS],
    ]),
    profiles: defineQuery('profiles', 'profiles', []),
    tasks: defineQuery('tasks', 'tasks', [['done', '==', false]], [['doneAt', '>=', monthAgo]]),
    leaveRequests: defineQuery('leaveRequests', 'leaveRequests', [isOwn]),
    availability: defineQuery('availability', 'availability', [isOwn, ['date', '>=', startDate]]),
    receipts: defineQuery(
      'receipts',
      'receipts',
      [isOwn, ['status', '==', 'submitted']],
      [isOwn, ['date', '>=', startDate]],
    ),
    vehicles: defineQuery('vehicles', 'vehicles', []),
    odometerLogs: defineQuery('odometerLogs', 'odometerLogs', [
      ['date', '>=', toLocalDate(monthAgo)],
    ]),
    damageReports: defineQuery('damageReports', 'damageReports', [['resolvedAt', '==', null]]),
    items: { ...defineQuery('items', 'items', []), isDelta: true },
  };
}

export type SessionQueries = ReturnType<typeof createSessionQueries>;

/** The session queries whose cached results the first screen needs. */
export const LAUNCH_QUERY_NAMES = ['shifts', 'projects'] as const;

// Queries that run only while a screen needs them.

export function createDocumentQuery<Name extends CollectionName>(
  collection: Name,
  id: string,
): Query<Name> {
  return defineQuery(`${collection}:${id}`, collection, [['id', '==', id]]);
}

function isInDates(fromDate: string, toDate: string) {
  return [
    ['date', '>=', fromDate],
    ['date', '<=', toDate],
  ] as const;
}

function startsInDates(fromDate: string, toDate: string) {
  return [
    ['start', '>=', toDatetime(fromDate)],
    ['start', '<', toDatetime(addDays(toDate, 1))],
  ] as const;
}

export const crewQueries = {
  shiftsInDates: (userId: string, fromDate: string, toDate: string): Query<'shifts'> =>
    defineQuery(`ownShifts:${fromDate}:${toDate}`, 'shifts', [
      ['userId', '==', userId],
      ...startsInDates(fromDate, toDate),
    ]),
  availabilityInMonth: (userId: string, month: string): Query<'availability'> =>
    defineQuery(`ownAvailability:${month}`, 'availability', [
      ['userId', '==', userId],
      ...isInDates(getMonthStartDate(month), getMonthEndDate(month)),
    ]),
  receiptsBefore: (userId: string, date: string): Query<'receipts'> =>
    defineQuery('olderReceipts', 'receipts', [
      ['userId', '==', userId],
      ['date', '<', date],
    ]),
  projectsEndedBefore: (date: string): Query<'projects'> =>
    defineQuery('olderProjects', 'projects', [['endDate', '<', date]]),
  projectCallsheets: (projectId: string): Query<'callsheets'> =>
    defineQuery(`projectCallsheets:${projectId}`, 'callsheets', [['projectId', '==', projectId]]),
  projectTasks: (projectId: string): Query<'tasks'> =>
    defineQuery(`projectTasks:${projectId}`, 'tasks', [['projectId', '==', projectId]]),
};

export const plannerQueries = {
  users: (): Query<'users'> => defineQuery('companyUsers', 'users', []),
  /** Includes a day on each side, because rest and duty limits cross the week's edges. */
  shiftsAroundWeek: (weekStartDate: string): Query<'shifts'> =>
    defineQuery(`companyShifts:${weekStartDate}`, 'shifts', [
      ...startsInDates(addDays(weekStartDate, -1), addDays(weekStartDate, DAYS_PER_WEEK)),
    ]),
  shiftsOfUser: (userId: string, fromDate: string, toDate: string): Query<'shifts'> =>
    defineQuery(`userShifts:${userId}:${fromDate}:${toDate}`, 'shifts', [
      ['userId', '==', userId],
      ...startsInDates(fromDate, toDate),
    ]),
  shiftsOfProjectSince: (projectId: string, date: string): Query<'shifts'> =>
    defineQuery(`projectShifts:${projectId}:${date}`, 'shifts', [
      ['projectId', '==', projectId],
      ['start', '>=', toDatetime(date)],
    ]),
  shiftsById: (...ids: string[]): Query<'shifts'> =>
    defineQuery(
      `shiftsById:${ids.join()}`,
      'shifts',
      ...ids.map((id) => [['id', '==', id] as const]),
    ),
  /** Includes a day on each side, because shifts and available hours run past midnight. */
  availabilityInWeek: (weekStartDate: string): Query<'availability'> =>
    defineQuery(`companyAvailability:${weekStartDate}`, 'availability', [
      ...isInDates(addDays(weekStartDate, -1), addDays(weekStartDate, DAYS_PER_WEEK)),
    ]),
  leaveInWeek: (weekStartDate: string): Query<'leaveRequests'> =>
    defineQuery(`companyLeave:${weekStartDate}`, 'leaveRequests', [
      ['to', '>=', weekStartDate],
      ['from', '<=', addDays(weekStartDate, DAYS_PER_WEEK)],
    ]),
  leaveOfUser: (userId: string): Query<'leaveRequests'> =>
    defineQuery(`userLeave:${userId}`, 'leaveRequests', [['userId', '==', userId]]),
  /** Includes a day on each side, because a shift's entry can start across midnight. */
  timeEntriesInWeek: (weekStartDate: string): Query<'timeEntries'> =>
    defineQuery(`companyTimeEntries:${weekStartDate}`, 'timeEntries', [
      ...isInDates(addDays(weekStartDate, -1), addDays(weekStartDate, DAYS_PER_WEEK)),
    ]),
  pendingAvailability: (): Query<'availability'> =>
    defineQuery('pendingAvailability', 'availability', [['status', '==', 'pending']]),
  pendingLeave: (): Query<'leaveRequests'> =>
    defineQuery('pendingLeave', 'leaveRequests', [['status', '==', 'pending']]),
  submittedReceipts: (): Query<'receipts'> =>
    defineQuery('submittedReceipts', 'receipts', [['status', '==', 'submitted']]),
  processedReceiptsSince: (date: string): Query<'receipts'> =>
    defineQuery('processedReceipts', 'receipts', [
      ['status', '==', 'processed'],
      ['date', '>=', date],
    ]),
  resolvedDamageReportsSince: (date: string): Query<'damageReports'> =>
    defineQuery('resolvedDamageReports', 'damageReports', [['resolvedAt', '>=', toDatetime(date)]]),
};
