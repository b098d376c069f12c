import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getMediaKey } from '@/domain/sync/mutation';
import { isNetworkError } from '@/repositories/errorCodes';

import type { QueryStatus } from './useQuery';
import { useServices } from './useServices';
import { useIsOnline, useSession } from './useSession';

export interface MediaUri {
  uri: string | null;
  status: QueryStatus;
  retry(): void;
}

/** Returns a local URI for the file with media key `key`, which it downloads when needed. */
export function useMediaUri(key: string): MediaUri {
  const { media, files, reportError } = useServices();
  const isOnline = useIsOnline();
  // The upload moves the file, so its URI changes when the mutation is no longer pending.
  const isPending = useStore(useSession().queue.store, ({ mutations }) =>
    mutations.some(
      (mutation) => mutation.state.status === 'pending' && getMediaKey(mutation) === key,
    ),
  );
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<{
    key: string;
    uri: string | null;
    status: QueryStatus;
  } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    media.get(key).then(
      (path) => isCurrent && setOutcome({ key, uri: files.getUri(path), status: 'ready' }),
      (error: unknown) => {
        if (!isNetworkError(error)) reportError(error);
        if (isCurrent) setOutcome({ key, uri: null, status: isOnline ? 'error' : 'offline' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [media, files, reportError, key, isOnline, isPending, retryCount]);

  const { uri, status } =
    outcome?.key === key ? outcome : ({ uri: null, status: 'loading' } as const);
  return {
    uri,
    status,
    retry() {
      setOutcome(null);
      setRetryCount((count) => count + 1);
    },
  };
}
