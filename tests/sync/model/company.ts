import type { DocumentOf } from '@/domain/collections';
import type { WritableCollection } from '@/domain/sync/mutation';

import {
  createLeaveRequest,
  createNotification,
  createTask,
  createVehicle,
} from '../../support/builders';
import { createFinishedEntry } from '../support/syncHelpers';
import type { Backend } from './backend';

/** The collections in which a crew member reads only their own documents. */
export const PRIVATE_COLLECTIONS = [
  'timeEntries',
  'availability',
  'leaveRequests',
  'receipts',
  'notifications',
] as const;

const WRITABLE_COLLECTIONS = [...PRIVATE_COLLECTIONS, 'tasks', 'damageReports', 'odometerLogs'];

/** The accounts and documents with which a sequence starts. */
export type Company = Awaited<ReturnType<typeof seedCompany>>;

export type StoredDocuments = { [Name in WritableCollection]: DocumentOf<Name>[] };

export async function seedCompany({ seedUser, seedDocument }: Backend) {
  const users = await Promise.all([seedUser(), seedUser()]);
  const [user] = users;
  const [entry, leaveRequest, vehicle] = await Promise.all([
    seedDocument('timeEntries', createFinishedEntry(user)),
    seedDocument('leaveRequests', createLeaveRequest({ userId: user.id })),
    seedDocument('vehicles', createVehicle()),
    seedDocument('tasks', createTask({ assigneeId: user.id })),
    seedDocument('notifications', createNotification({ userId: user.id, createdAt: Date.now() })),
  ]);
  return { users, entry, leaveRequest, vehicle };
}

export async function fetchStoredDocuments(backend: Backend): Promise<StoredDocuments> {
  const entries = WRITABLE_COLLECTIONS.map(async (name) => [
    name,
    await backend.listDocuments(name),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
