import { useCallback } from 'react';

import { toLocalDate, toLocalTime } from '@/domain/dates';
import {
  describeNotification,
  type NotificationDescription,
} from '@/domain/notifications/describeNotification';
import type { UserNotification } from '@/domain/schemas/notification';

import { usePreferredLocale } from './usePreferredLocale';

/** Returns `describeNotification` for the app's language and the phone's time zone. */
export function useDescribeNotification(): (
  notification: UserNotification,
) => NotificationDescription {
  const locale = usePreferredLocale();
  return useCallback(
    (notification) => describeNotification(notification, locale, { toLocalDate, toLocalTime }),
    [locale],
  );
}
