import type { AccountInput } from '../../../src/domain/api/accounts';
import { encodeFields } from '../../../src/domain/collections';
import { profileSchema, type User } from '../../../src/domain/schemas/user';
import { getDocumentRef } from '../core/documents';
import { getCompanyDate, type ServerContext } from '../core/serverContext';
import { rethrowAuthError } from './authErrors';

async function createUserDocuments(context: ServerContext, user: User): Promise<void> {
  await context.firestore
    .batch()
    .set(getDocumentRef(context, 'users', user.id), encodeFields(user))
    .set(getDocumentRef(context, 'profiles', user.id), encodeFields(profileSchema.parse(user)))
    .commit();
}

async function rollBackAccount(context: ServerContext, userId: string): Promise<void> {
  await context.auth.deleteUser(userId);
  // A commit whose response was lost has written the documents.
  await context.firestore
    .batch()
    .delete(getDocumentRef(context, 'users', userId))
    .delete(getDocumentRef(context, 'profiles', userId))
    .commit();
}

/** Creates an account without a password. Its user sets one through `passwordLink`. */
export async function createAccount(
  context: ServerContext,
  { contract, ...fields }: AccountInput<'createAccount'>,
): Promise<{ userId: string; passwordLink: string }> {
  const { auth } = context;
  const { uid } = await auth
    .createUser({ email: fields.email, displayName: fields.name })
    .catch((error: unknown) => rethrowAuthError(error, fields.email));

  try {
    await auth.setCustomUserClaims(uid, { role: fields.role });
    const passwordLink = await auth.generatePasswordResetLink(fields.email);
    const { startDate = getCompanyDate(context), hoursPerWeek } = contract;
    // The documents come last: without them the account has no access and no trigger has run.
    await createUserDocuments(context, {
      ...fields,
      id: uid,
      active: true,
      contractHoursPerWeek: hoursPerWeek,
      contracts: [{ startDate, hoursPerWeek }],
      pushTokens: [],
      locale: 'en',
      runningTimeEntryId: null,
    });
    return { userId: uid, passwordLink };
  } catch (error) {
    await rollBackAccount(context, uid);
    throw error;
  }
}
