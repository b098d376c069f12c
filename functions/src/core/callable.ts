import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { isPlannerRole, type Role, roleSchema, type User } from '../../../src/domain/schemas/user';
import { getDocumentRef, parseSnapshot } from './documents';
import type { ServerContext } from './serverContext';

export const ALL_ROLES: Role[] = roleSchema.options;
export const PLANNER_ROLES: Role[] = ALL_ROLES.filter(isPlannerRole);
export const ADMIN_ROLES: Role[] = ['admin'];

interface CallableDefinition<Input, Output> {
  roles: Role[];
  inputSchema: z.ZodType<Input>;
  handler: (context: ServerContext, input: Input, caller: User) => Promise<Output>;
  options?: CallableOptions;
}

/** An ID token outlives a deactivation or a role change, so the users document must agree with it. */
async function authorizeCaller(
  context: ServerContext,
  auth: CallableRequest['auth'],
  roles: Role[],
): Promise<User> {
  if (auth === undefined) throw new HttpsError('unauthenticated', 'The request has no ID token');

  const caller = parseSnapshot('users', await getDocumentRef(context, 'users', auth.uid).get());
  if (!caller?.active || caller.role !== auth.token.role) {
    throw new HttpsError(
      'permission-denied',
      `uid (${auth.uid}) has no active account with the role claim (${auth.token.role})`,
    );
  }
  if (!roles.includes(caller.role)) {
    throw new HttpsError(
      'permission-denied',
      `role (${caller.role}) must be one of: ${roles.join(', ')}`,
    );
  }
  return caller;
}

/** @throws HttpsError `invalid-argument` when `data` does not match `inputSchema`. */
export function parseInput<Input>(inputSchema: z.ZodType<Input>, data: unknown): Input {
  const result = inputSchema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

/** Creates a callable function that checks its caller and its input before it runs `handler`. */
export function createCallable<Input, Output>(
  context: ServerContext,
  { roles, inputSchema, handler, options = {} }: CallableDefinition<Input, Output>,
): CallableFunction<unknown, Promise<Output>> {
  return onCall(options, async (request: CallableRequest<unknown>) => {
    const caller = await authorizeCaller(context, request.auth, roles);
    return handler(context, parseInput(inputSchema, request.data), caller);
  });
}
