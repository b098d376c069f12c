import { withTimeout } from 'es-toolkit/promise';
import { httpsCallable, type Functions } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/api/callables';

/** The SDK has no timeout of its own for a connection that never answers. */
export const REQUEST_TIMEOUT_MS = 20_000;

/** After a timeout the outcome is unknown, so every function is idempotent. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  input: CallableInput<Name>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<CallableOutput<Name>> {
  const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(functions, name, {
    timeout: timeoutMs,
  });
  const { data } = await withTimeout(() => callable(input), timeoutMs);
  return data;
}
