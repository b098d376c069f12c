import { omitBy } from 'es-toolkit/object';
import { isUndefined } from 'es-toolkit/predicate';

import type { AccountInput } from '../../../src/domain/api/accounts';
import type { User } from '../../../src/domain/schemas/user';
import { getDocumentRef, parseRequiredSnapshot } from '../core/documents';
import { getCompanyDate, type ServerContext } from '../core/serverContext';
import { rethrowAuthError } from './authErrors';
import { applyContract } from './contracts';
import { syncAuthUser } from './syncAuthUser';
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

export async function updateAccount(
  context: ServerContext,
  { userId, contract, ...fields }: UpdateAccountInput,
): Promise<{ changed: boolean }> {
  const snapshot = await getDocumentRef(context, 'users', userId).get();
  const { email: previousEmail } = parseRequiredSnapshot('users', snapshot);
  const { email = previousEmail } = fields;

  // Firebase Auth decides whether an email is free, so it changes first.
  if (email !== previousEmail) await setAuthEmail(context, userId, email);
  const changed = await updateUser(context, userId, (user) => ({
    ...omitBy(fields, isUndefined),
    ...getContractChanges(context, user, contract),
  })).catch(async (error: unknown) => {
    if (email !== previousEmail) await setAuthEmail(context, userId, previousEmail);
    throw error;
  });

  await syncAuthUser(context, userId);
  return { changed };
}
