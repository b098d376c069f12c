import { useCallback } from 'react';

import type { UserNotification } from '@/domain/schemas/notification';

import { useServices } from './useServices';
import { useSession } from './useSession';

/** Returns a function that queues a read mark for each of `notifications`. */
export function useMarkRead(): (notifications: UserNotification[]) => Promise<void> {
  const { queue } = useSession();
  const { clock } = useServices();

  return useCallback(
    async (notifications) => {
      const readAt = clock.now();
      await Promise.all(
        notifications.map((base) => queue.save('notifications', { ...base, readAt }, base)),
      );
    },
    [queue, clock],
  );
}
