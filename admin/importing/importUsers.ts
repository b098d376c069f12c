import { chunk, partition } from 'es-toolkit/array';

import { createAccount } from '../../functions/src/accounts/createAccount';
import { updateAccount } from '../../functions/src/accounts/updateAccount';
import { parseInput } from '../../functions/src/core/callable';
import type { ServerContext } from '../../functions/src/core/serverContext';
import { waitForAll } from '../../functions/src/core/waitForAll';
import { ACCOUNT_INPUT_SCHEMAS } from '../../src/domain/api/accounts';
import type { User } from '../../src/domain/schemas/user';
import { convertRows, type NumberedRow, ValueError } from '../parsing/problems';
import { toLookupKey } from '../parsing/textValues';
import type { UserRow } from '../parsing/userRows';
import { readDocuments } from '../storedDocuments';
import { type DocumentChange, matchDocuments, omitUndefined } from './documentChanges';
import type { ImportCounts, ImportPlan } from './importPlan';

const MAX_AUTH_LOOKUP_LENGTH = 100;
/** Each account takes several Auth requests, and Auth limits their rate. */
const CONCURRENT_ACCOUNT_COUNT = 5;

type UserChange = DocumentChange<UserRow, User>;

/** createAccount refuses such an email too, but only after the earlier rows are written. */
async function checkEmailsAreAvailable(
  { auth }: ServerContext,
  matches: NumberedRow<UserChange>[],
): Promise<void> {
  const newRows = matches.filter(({ row }) => row.stored === undefined);
  const usedEmails = new Set<string | undefined>();
  for (const pageRows of chunk(newRows, MAX_AUTH_LOOKUP_LENGTH)) {
    const { users } = await auth.getUsers(pageRows.map(({ row }) => ({ email: row.row.email })));
    for (const { email } of users) usedEmails.add(email);
  }
  convertRows(newRows, ({ row }) => {
    if (usedEmails.has(row.email)) {
      const cause = 'Firebase Authentication has a user with this email who has no account';
      throw new ValueError(`${cause}; delete that user in the Firebase console`, 'email');
    }
  });
}

function checkAdminRemains(matches: NumberedRow<UserChange>[], users: User[]): void {
  const importedIds = new Set(matches.map(({ row }) => row.stored?.id));
  const hasAdmin =
    users.some(({ id, role, active }) => active && role === 'admin' && !importedIds.has(id)) ||
    matches.some(({ row: { row, stored } }) => row.role === 'admin' && stored?.active !== false);
  convertRows(matches, ({ stored }) => {
    if (!hasAdmin && stored?.active && stored.role === 'admin') {
      throw new ValueError('no active administrator would remain', 'role');
    }
  });
}

async function writeAccount(
  context: ServerContext,
  { row, stored }: UserChange,
): Promise<keyof ImportCounts> {
  const { contractHoursPerWeek: hoursPerWeek, contractStartDate: startDate, ...fields } = row;
  if (stored === undefined) {
    const input = { ...fields, contract: { startDate, hoursPerWeek: hoursPerWeek ?? 0 } };
    await createAccount(context, parseInput(ACCOUNT_INPUT_SCHEMAS.createAccount, input));
    return 'created';
  }
  const contract = hoursPerWeek === undefined ? undefined : { startDate, hoursPerWeek };
  const input = omitUndefined({ ...fields, contract, userId: stored.id });
  const { changed } = await updateAccount(
    context,
    parseInput(ACCOUNT_INPUT_SCHEMAS.updateAccount, input),
  );
  return changed ? 'updated' : 'unchanged';
}

export async function planUserImport(
  context: ServerContext,
  rows: NumberedRow<UserRow>[],
): Promise<ImportPlan> {
  const users = await readDocuments(context, 'users');
  const matches = matchDocuments(rows, users, {
    keyColumns: ['email'],
    getKey: ({ email }: { email: string }) => toLookupKey(email),
  });
  checkAdminRemains(matches, users);
  await checkEmailsAreAvailable(context, matches);

  // Administrators go first, so that a new one exists before the last one is demoted.
  const groups = partition(
    matches.map(({ row }) => row),
    ({ row }) => row.role === 'admin',
  );
  return {
    unchangedCount: 0,
    batches: groups
      .flatMap((changes) => chunk(changes, CONCURRENT_ACCOUNT_COUNT))
      .map((changes) => ({
        rowCount: changes.length,
        write: () => waitForAll(changes.map((change) => writeAccount(context, change))),
      })),
  };
}
