import { randomUUID } from 'node:crypto';

import { TEST_EMULATORS } from '../../dev/emulators/emulatorSets';
import { deactivateAccount } from '../../functions/src/accounts/deactivateAccount';
import {
  runAdminCommand,
  runAdminImport,
  setPasswordFromLink,
  spawnAdminCli,
} from '../support/adminCli';
import { setUpEmptyProject } from './emptyProject';

const PROJECT_ID = 'demo-admin-cli';
const { context, importLines, readAll, seedDocument } = setUpEmptyProject(PROJECT_ID);

const EMAIL = 'ada@example.com';

function runCommand(commandLine: string) {
  return runAdminCommand(commandLine.split(' '), PROJECT_ID);
}

function createAccount(role: string) {
  return importLines('users', 'email,name,role,employment', `${EMAIL},Ada,${role},employee`);
}

describe('accounts', () => {
  it('creates the first administrator with the role claim', async () => {
    await runCommand(`accounts create ${EMAIL} --name Ada --role admin --employment employee`);
    expect((await context.auth.getUserByEmail(EMAIL)).customClaims).toEqual({ role: 'admin' });
  });

  it('prints a link that sets the password', async () => {
    // The Auth emulator serves links only for the project that it was started with.
    const email = `${randomUUID()}@example.com`;
    const options = ['--name', 'Bo', '--role', 'crew', '--employment', 'freelancer'];
    const output = await runAdminCommand(['accounts', 'create', email, ...options]);
    const password = randomUUID();
    await setPasswordFromLink(output, password);

    const authUrl = `http://127.0.0.1:${TEST_EMULATORS.ports.auth}/identitytoolkit.googleapis.com`;
    const response = await fetch(`${authUrl}/v1/accounts:signInWithPassword?key=test`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email, password }),
    });
    expect(await response.json()).toMatchObject({ email });
  });

  it('sets a role, a leave balance and a contract from a date', async () => {
    await createAccount('crew');
    await runCommand(
      `accounts update ${EMAIL} --role planner --leave-balance 162,5 ` +
        '--contract-hours 32 --contract-from 1-3-2099',
    );
    expect(await readAll('users')).toMatchObject([
      {
        role: 'planner',
        leaveBalanceHours: 162.5,
        contracts: [{ hoursPerWeek: 0 }, { startDate: '2099-03-01', hoursPerWeek: 32 }],
      },
    ]);
  });

  it('disables sign-in', async () => {
    await createAccount('crew');
    await runCommand(`accounts deactivate ${EMAIL}`);
    expect((await context.auth.getUserByEmail(EMAIL)).disabled).toBe(true);
  });

  it('enables sign-in for a deactivated account', async () => {
    await createAccount('crew');
    const { uid: userId } = await context.auth.getUserByEmail(EMAIL);
    await deactivateAccount(context, { userId });
    await runCommand(`accounts reactivate ${EMAIL}`);
    expect((await context.auth.getUserByEmail(EMAIL)).disabled).toBe(false);
  });

  it('refuses to deactivate the last administrator', async () => {
    await createAccount('admin');
    await expect(runCommand(`accounts deactivate ${EMAIL}`)).rejects.toThrow('last active admin');
  });

  it('lists accounts', async () => {
    await createAccount('crew');
    expect(await runCommand('accounts list')).toMatch(/ada@example.com.+Ada.+crew/);
  });
});

it('prints the counts of an import', async () => {
  const output = await runAdminImport('vehicles', 'plate,name\nVX-1,Van', PROJECT_ID);
  expect(output).toBe('1 created, 0 updated, 0 unchanged.\n');
});

it("writes a month's hours to standard output", async () => {
  await seedDocument('users/crew');
  await seedDocument('timeEntries/day');
  expect(await runCommand('export hours --month 2027-01')).toContain(';30;450;7,5;');
});

it('requires --project although GCLOUD_PROJECT is set', async () => {
  expect(await spawnAdminCli(['accounts', 'list'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("required option '--project <id>'"),
  });
});

describe('validate', () => {
  const path = 'admin/examples/vehicles.csv';

  it('prints only the normalized rows with --json', async () => {
    const { stdout } = await spawnAdminCli(['validate', 'vehicles', path, '--json']);
    expect(JSON.parse(stdout)).toContainEqual({
      plate: 'VX-482-K',
      name: 'Sprinter',
      lastOdometerKm: 199_105,
    });
  });

  it('exits with 1 and names the row and the column of a problem', async () => {
    expect(await spawnAdminCli(['validate', 'items', path])).toMatchObject({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining('Row 1, column code: the header lacks this column'),
    });
  });
});
