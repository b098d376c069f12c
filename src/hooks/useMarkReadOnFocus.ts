import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { isUnread } from '@/domain/notifications/unread';
import type { UserNotification } from '@/domain/schemas/notification';

import { useMarkRead } from './useMarkRead';
import { useSessionQuery } from './useQuery';
import { useServices } from './useServices';

/** Marks each notification that passes `isShown` as read while the calling screen has focus. */
export function useMarkReadOnFocus(isShown: (notification: UserNotification) => boolean): void {
  const { documents } = useSessionQuery('notifications');
  const { reportError } = useServices();
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  // One attempt for each notification: a refused read mark would otherwise be queued without end.
  const attemptedIds = useRef(new Set<string>());

  useEffect(() => {
    if (!isFocused) return;
    const unread = documents.filter(
      (notification) =>
        isUnread(notification) &&
        isShown(notification) &&
        !attemptedIds.current.has(notification.id),
    );
    for (const { id } of unread) attemptedIds.current.add(id);
    markRead(unread).catch(reportError);
  }, [documents, isShown, isFocused, markRead, reportError]);
}
