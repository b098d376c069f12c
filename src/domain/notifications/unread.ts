import { sortBy } from 'es-toolkit/array';

import type { UserNotification } from '../schemas/notification';

export function isUnread(notification: UserNotification): boolean {
  return notification.readAt === null;
}

export function isAboutShift({ kind, payload }: UserNotification, shiftId: string): boolean {
  return kind !== 'requestDecided' && payload.shiftId === shiftId;
}

export function isLeaveDecision({ kind, payload }: UserNotification): boolean {
  return kind === 'requestDecided' && payload.collection === 'leaveRequests';
}

export function isAvailabilityDecision(
  { kind, payload }: UserNotification,
  date: string | undefined,
): boolean {
  return (
    kind === 'requestDecided' && payload.collection === 'availability' && payload.from === date
  );
}

/** Lists the unread notifications about `shiftId`, oldest first. */
export function listUnreadOfShift(
  notifications: readonly UserNotification[],
  shiftId: string,
): UserNotification[] {
  const unread = notifications.filter(
    (notification) => isUnread(notification) && isAboutShift(notification, shiftId),
  );
  return sortBy(unread, ['createdAt']);
}

/**
 * Merges one shift's `unread` notifications, oldest first, into the difference between the version
 * that the user last saw and the current one.
 */
export function mergeShiftNotifications(unread: UserNotification[]): UserNotification | null {
  const [oldest] = unread;
  const newest = unread.at(-1);
  if (oldest?.kind === 'shiftChanged' && newest?.kind === 'shiftChanged') {
    return { ...newest, payload: { ...newest.payload, previous: oldest.payload.previous } };
  }
  return unread.find(({ kind }) => kind === 'shiftCreated') ?? newest ?? null;
}
