import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { listUnreadOfShift } from '@/domain/notifications/unread';

import { useMarkRead } from './useMarkRead';
import { useSessionQuery } from './useQuery';
import { useServices } from './useServices';

/** Marks the notifications about `shiftId` as read while the calling screen has focus. */
export function useMarkShiftSeen(shiftId: string): void {
  const { documents } = useSessionQuery('notifications');
  const { reportError } = useServices();
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  // One attempt for each notification: a refused read mark would otherwise be queued without end.
  const attemptedIds = useRef(new Set<string>());

  useEffect(() => {
    if (!isFocused) return;
    const unread = listUnreadOfShift(documents, shiftId).filter(
      ({ id }) => !attemptedIds.current.has(id),
    );
    for (const { id } of unread) attemptedIds.current.add(id);
    markRead(unread).catch(reportError);
  }, [documents, shiftId, isFocused, markRead, reportError]);
}
