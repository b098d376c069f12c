import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';

import type { AccountInput } from '../../../src/domain/api/accounts';
import type { User } from '../../../src/domain/schemas/user';
import { getCompanyDate, type ServerContext } from '../core/serverContext';
import { rethrowAuthError } from './authErrors';
import { applyContract } from './contracts';
import { findAuthUser, syncAuthUser } from './syncAuthUser';
import { updateUser } from './updateUser';

type UpdateAccountInput = AccountInput<'updateAccount'>;

function getContractChanges(
  context: ServerContext,
  user: User,
  contract: UpdateAccountInput['contract'],
): Partial<User> {
  if (contract === undefined) return {};
  const { startDate = getCompanyDate(context), hoursPerWeek } = contract;
  const contracts = applyContract(user.contracts, { startDate, hoursPerWeek });
  return { contracts, contractHoursPerWeek: contracts.at(-1)?.hoursPerWeek ?? hoursPerWeek };
}

async function setAuthEmail(context: ServerContext, userId: string, email: string): Promise<void> {
  await context.auth
    .updateUser(userId, { email })
    .catch((error: unknown) => rethrowAuthError(error, email));
}

/** Sets the sign-in email. Returns the previous one, or undefined when nothing changed. */
async function replaceAuthEmail(
  context: ServerContext,
  userId: string,
  email: string,
): Promise<string | undefined> {
  // The users document can already have `email`: a platform's write does not reach Firebase Auth.
  const authUser = await findAuthUser(context, userId);
  if (authUser === null || authUser.email === email) return undefined;
  await setAuthEmail(context, userId, email);
  return authUser.email;
}

export async function updateAccount(
  context: ServerContext,
  { userId, contract, ...fields }: UpdateAccountInput,
): Promise<{ changed: boolean }> {
  // Firebase Auth decides whether an email is available, so it changes first.
  const previousEmail = fields.email && (await replaceAuthEmail(context, userId, fields.email));
  const isDocumentChanged = await updateUser(context, userId, (user) => ({
    ...omitBy(fields, isUndefined),
    ...getContractChanges(context, user, contract),
  })).catch(async (error: unknown) => {
    if (previousEmail !== undefined) await setAuthEmail(context, userId, previousEmail);
    throw error;
  });

  await syncAuthUser(context, userId);
  return { changed: isDocumentChanged || previousEmail !== undefined };
}
