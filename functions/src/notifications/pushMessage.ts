import { getNotificationLink } from '../../../src/domain/links';
import { describeNotification } from '../../../src/domain/notifications/describeNotification';
import { NOTIFICATION_TEXTS } from '../../../src/domain/notifications/notificationTexts';
import type { UserNotification } from '../../../src/domain/schemas/notification';
import type { Locale } from '../../../src/domain/schemas/user';
import type { PushMessage } from '../push/pushSender';
import { createTimeZoneConverter } from './timeZoneConverter';

/** Shared by all pushes, so that each replaces the previous one and a bulk change shows one alert. */
const COLLAPSE_ID = 'updates';

// A character takes at most 6 bytes in JSON, which keeps the payload within the gateways' 4,096.
const MAX_TITLE_LENGTH = 80;
const MAX_BODY_LENGTH = 400;

interface PushMessageOptions {
  locale: Locale;
  timeZone: string;
  /** Whether this push may replace the alert of a notification that the user has not read. */
  hasOtherUnread: boolean;
}

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

export function createPushMessage(
  notification: UserNotification,
  { locale, timeZone, hasOtherUnread }: PushMessageOptions,
): PushMessage {
  const description = describeNotification(notification, locale, createTimeZoneConverter(timeZone));
  const body = truncateText(description.body, MAX_BODY_LENGTH);
  return {
    title: truncateText(description.title, MAX_TITLE_LENGTH),
    body: hasOtherUnread ? `${body}\n${NOTIFICATION_TEXTS[locale].moreUpdates}` : body,
    data: { link: getNotificationLink(notification), userId: notification.userId },
    collapseId: COLLAPSE_ID,
  };
}
