import { type Command, Option } from 'commander';
import { omit } from 'es-toolkit/object';

import { createAccount } from '../../functions/src/accounts/createAccount';
import { deactivateAccount } from '../../functions/src/accounts/deactivateAccount';
import { updateAccount } from '../../functions/src/accounts/updateAccount';
import { parseInput } from '../../functions/src/core/callable';
import type { ServerContext } from '../../functions/src/core/serverContext';
import { ACCOUNT_INPUT_SCHEMAS } from '../../src/domain/api/accounts';
import type { Fields } from '../../src/domain/collections';
import { employmentSchema, roleSchema, type User } from '../../src/domain/schemas/user';
import { runInProject } from '../connection';
import { AdminError } from '../errors';
import { omitUndefined } from '../importing/documentChanges';
import { parseDate } from '../parsing/dateValues';
import { parseDecimal } from '../parsing/numberValues';
import { parseEmail, parseName, parsePhone } from '../parsing/textValues';
import { parseHoursPerWeek } from '../parsing/userRows';
import { loadUserFinder } from '../references';
import { readDocuments } from '../storedDocuments';
import { createProjectOption, type ProjectOptions, toArgumentParser } from './options';

const LIST_COLUMNS: (keyof User)[] = [
  'email',
  'name',
  'role',
  'employment',
  'contractHoursPerWeek',
  'leaveBalanceHours',
  'active',
];

interface AccountOptions extends ProjectOptions {
  name?: string;
  phone?: string;
  role?: string;
  employment?: string;
  contractHours?: number;
  contractFrom?: string;
  leaveBalance?: number;
  newEmail?: string;
}

function toAccountFields(options: AccountOptions): Fields {
  const { name, phone, role, employment, contractHours, contractFrom, leaveBalance } = options;
  if (contractFrom !== undefined && contractHours === undefined) {
    throw new AdminError('--contract-from needs --contract-hours.');
  }
  return omitUndefined({
    email: options.newEmail,
    name,
    phone,
    role,
    employment,
    leaveBalanceHours: leaveBalance,
    contract:
      contractHours === undefined
        ? undefined
        : { startDate: contractFrom, hoursPerWeek: contractHours },
  });
}

function runForAccount(
  email: string,
  { project }: ProjectOptions,
  action: (context: ServerContext, user: User) => Promise<string>,
): Promise<void> {
  return runInProject(project, async (context) => {
    const findUser = await loadUserFinder(context);
    console.log(await action(context, findUser(email, 'email')));
  });
}

function applyUpdate(email: string, options: ProjectOptions, fields: Fields): Promise<void> {
  return runForAccount(email, options, async (context, { id: userId }) => {
    const input = parseInput(ACCOUNT_INPUT_SCHEMAS.updateAccount, { ...fields, userId });
    const { changed } = await updateAccount(context, input);
    return changed ? `Updated ${email}.` : `${email} is unchanged.`;
  });
}

function runCreate(email: string, options: AccountOptions): Promise<void> {
  const input = parseInput(ACCOUNT_INPUT_SCHEMAS.createAccount, {
    contract: { hoursPerWeek: 0 },
    ...toAccountFields(options),
    email,
  });
  return runInProject(options.project, async (context) => {
    const { userId, passwordLink } = await createAccount(context, input);
    console.log(`Created ${email} (${input.role}) with the id ${userId}.`);
    console.log(`They choose a password at: ${passwordLink}`);
  });
}

function runUpdate(email: string, options: AccountOptions): Promise<void> {
  const fields = toAccountFields(options);
  if (Object.keys(fields).length === 0) throw new AdminError('Give an option to change.');
  return applyUpdate(email, options, fields);
}

function runDeactivate(email: string, options: ProjectOptions): Promise<void> {
  return runForAccount(email, options, async (context, { id: userId }) => {
    const { changed } = await deactivateAccount(context, { userId });
    return changed ? `Deactivated ${email}.` : `${email} is unchanged.`;
  });
}

function runPasswordLink(email: string, options: ProjectOptions): Promise<void> {
  return runForAccount(email, options, ({ auth }, user) =>
    auth.generatePasswordResetLink(user.email),
  );
}

function runList({ project, json }: ProjectOptions & { json?: boolean }): Promise<void> {
  return runInProject(project, async (context) => {
    const users = await readDocuments(context, 'users', (query) => query.orderBy('email'));
    if (json) {
      const accounts = users.map((user) => omit(user, ['pushTokens', 'runningTimeEntryId']));
      console.log(JSON.stringify(accounts, null, 2));
    } else if (users.length === 0) {
      console.log('No accounts. Create the first with "accounts create".');
    } else {
      console.table(users, LIST_COLUMNS);
    }
  });
}

function addAccountCommand(accounts: Command, name: string, description: string): Command {
  return accounts
    .command(name)
    .description(description)
    .argument('<email>', "the account's email address", toArgumentParser(parseEmail))
    .addOption(createProjectOption());
}

function addFieldOptions(command: Command, { isCreating }: { isCreating: boolean }): Command {
  const identityOptions = [
    new Option('--name <name>', 'full name').argParser(toArgumentParser(parseName)),
    new Option('--role <role>', 'what the account may do').choices(roleSchema.options),
    new Option('--employment <type>', 'type of employment').choices(employmentSchema.options),
  ];
  for (const option of identityOptions) command.addOption(option.makeOptionMandatory(isCreating));
  const parsePhoneOrEmpty = toArgumentParser((text) => text && parsePhone(text));
  return command
    .option('--phone <number>', 'phone number; "" removes it', parsePhoneOrEmpty)
    .option('--contract-hours <hours>', 'hours per week', toArgumentParser(parseHoursPerWeek))
    .option(
      '--contract-from <date>',
      'first day of those hours (default: today)',
      toArgumentParser(parseDate),
    )
    .option(
      '--leave-balance <hours>',
      'leave hours granted, before accepted requests are subtracted',
      toArgumentParser(parseDecimal),
    );
}

export function addAccountCommands(program: Command): void {
  const accounts = program.command('accounts').description('manage accounts');

  const create = addAccountCommand(accounts, 'create', 'create an account and its password link');
  addFieldOptions(create, { isCreating: true }).action(runCreate);

  accounts
    .command('list')
    .description('list all accounts')
    .addOption(createProjectOption())
    .option('--json', 'print JSON, with ids and contracts')
    .action(runList);

  const update = addAccountCommand(accounts, 'update', 'set details, role, leave or a contract');
  addFieldOptions(update, { isCreating: false })
    .option('--new-email <email>', 'new email address', toArgumentParser(parseEmail))
    .action(runUpdate);

  addAccountCommand(accounts, 'deactivate', 'block sign-in and keep all data').action(
    runDeactivate,
  );
  addAccountCommand(accounts, 'reactivate', 'allow sign-in again').action(
    (email: string, options: ProjectOptions) => applyUpdate(email, options, { active: true }),
  );
  addAccountCommand(accounts, 'password-link', 'print a new link for choosing a password').action(
    runPasswordLink,
  );
}
