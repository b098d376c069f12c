import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { encodeFields } from '../../../src/domain/collections';
import {
  type Contract,
  profileSchema,
  type User,
  userSchema,
} from '../../../src/domain/schemas/user';
import { getDocumentRef, hasFieldValues, parseSnapshot } from '../core/documents';
import { getCompanyDate, type ServerContext } from '../core/serverContext';
import { type DocumentWrite, hasChangedField } from '../core/trigger';
import { applyContract } from './contracts';
import { syncAuthUser } from './syncAuthUser';

const AUTH_FIELDS = ['role', 'active'];
const SOURCE_FIELDS = [...AUTH_FIELDS, 'name', 'phone', 'contractHoursPerWeek', 'contracts'];

function writeProfile(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  user: User | null,
): void {
  // A deleted user keeps a profile, because reports and readings still show the name.
  if (user === null && !snapshot.exists) return;
  const fields = user === null ? { active: false } : encodeFields(profileSchema.parse(user));
  if (!hasFieldValues(snapshot.data() ?? {}, fields)) {
    transaction.set(snapshot.ref, fields, { merge: true });
  }
}

/** Returns the contracts that `user` must have after `write`, which may have set only the hours. */
function deriveContracts(user: User, write: DocumentWrite, today: string): Contract[] {
  const hasContracts = user.contracts.length > 0;
  const setsOnlyHours =
    hasChangedField(write, ['contractHoursPerWeek']) && !hasChangedField(write, ['contracts']);
  if (hasContracts && !setsOnlyHours) return user.contracts;

  // A platform that replaces the whole document removes `contracts`, on which overtime depends.
  const contracts = hasContracts
    ? user.contracts
    : userSchema.shape.contracts.catch([]).parse(write.before?.contracts);
  if (contracts.at(-1)?.hoursPerWeek === user.contractHoursPerWeek) return contracts;

  return applyContract(
    contracts.filter(({ startDate }) => startDate <= today),
    { startDate: today, hoursPerWeek: user.contractHoursPerWeek },
  );
}

/** Derives the profile, the contracts and the Firebase Auth state from a users document. */
export async function syncAccount(context: ServerContext, write: DocumentWrite): Promise<void> {
  // The event of an invalid document derived nothing, so the write that corrects it derives all.
  const wasValid = userSchema.safeParse({ ...write.before, id: write.id }).success;
  if (wasValid && !hasChangedField(write, SOURCE_FIELDS)) return;

  await context.firestore.runTransaction(async (transaction) => {
    const userSnapshot = await transaction.get(getDocumentRef(context, 'users', write.id));
    const profileSnapshot = await transaction.get(getDocumentRef(context, 'profiles', write.id));
    const user = parseSnapshot('users', userSnapshot);
    writeProfile(transaction, profileSnapshot, user);
    if (user === null) return;

    const contracts = deriveContracts(user, write, getCompanyDate(context));
    if (!hasFieldValues(user, { contracts })) transaction.update(userSnapshot.ref, { contracts });
  });
  if (!wasValid || hasChangedField(write, AUTH_FIELDS)) await syncAuthUser(context, write.id);
}
