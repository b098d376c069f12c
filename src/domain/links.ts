import type { UserNotification } from './schemas/notification';

export const APP_SCHEME = 'showday';

// Pushes, reminders and widgets open a screen through one of these links.

export const PLANNING_LINK = `${APP_SCHEME}://planning`;
export const HOURS_LINK = `${APP_SCHEME}://hours`;
const NOTIFICATIONS_LINK = `${APP_SCHEME}://notifications`;

export function getShiftLink(shiftId: string): string {
  return `${APP_SCHEME}://shifts/${encodeURIComponent(shiftId)}`;
}

export function getNotificationLink(notification: UserNotification): string {
  switch (notification.kind) {
    case 'shiftCreated':
    case 'shiftChanged':
      return getShiftLink(notification.payload.shiftId);
    case 'shiftCancelled':
      return NOTIFICATIONS_LINK;
    case 'requestDecided':
      return notification.payload.collection === 'availability'
        ? `${APP_SCHEME}://availability?date=${notification.payload.from}`
        : `${APP_SCHEME}://leave`;
  }
}
