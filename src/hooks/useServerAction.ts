import { useState } from 'react';

import type { CallableInput, CallableName } from '@/domain/api/callables';
import { callFunction } from '@/repositories/callables';
import { getErrorCode, isNetworkError } from '@/repositories/errorCodes';

import { useServices } from './useServices';
import { useSession } from './useSession';

/**
 * - `offline`: the server did not answer. Repeating the call is safe.
 * - `conflict`: the document changed since the planner saw it, and the server's version stands.
 */
export type ServerActionFailure = 'offline' | 'conflict' | 'notFound' | 'denied' | 'unknown';

const FAILURE_BY_ERROR_CODE: Record<string, ServerActionFailure> = {
  'functions/aborted': 'conflict',
  'functions/not-found': 'notFound',
  'functions/permission-denied': 'denied',
  'functions/unauthenticated': 'denied',
};

export interface ServerAction<Name extends CallableName> {
  isRunning: boolean;
  /** Returns null on success. */
  run(input: CallableInput<Name>): Promise<ServerActionFailure | null>;
}

/** Calls a function at once. Planners' decisions need a connection, so they are never queued. */
export function useServerAction<Name extends CallableName>(name: Name): ServerAction<Name> {
  const { firebase, reportError } = useServices();
  const { store } = useSession();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(input: CallableInput<Name>): Promise<ServerActionFailure | null> {
    if (!store.getState().isConnected) return 'offline';
    setIsRunning(true);
    try {
      await callFunction(firebase.functions, name, input);
      return null;
    } catch (error) {
      if (isNetworkError(error)) return 'offline';
      const failure = FAILURE_BY_ERROR_CODE[getErrorCode(error) ?? ''];
      if (failure === undefined) reportError(error);
      return failure ?? 'unknown';
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, run: runAction };
}

/** Tells whether the call failed because its document changed or was removed, so a retry cannot help. */
export function isDocumentOutdated(failure: ServerActionFailure): boolean {
  return failure === 'conflict' || failure === 'notFound';
}
