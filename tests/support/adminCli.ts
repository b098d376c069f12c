import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { getEmulatorEnvironment, TEST_EMULATORS } from '../../dev/emulators/emulatorSets';

const ROOT_DIRECTORY = join(__dirname, '../..');

/** Runs `npm run admin` with exactly `args`. `stdout` has no byte order mark. */
export async function spawnAdminCli(args: string[]) {
  const child = spawn('npm', ['run', '--silent', 'admin', '--', ...args], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      ...getEmulatorEnvironment(TEST_EMULATORS),
      COMPANY_TIME_ZONE: 'Europe/Amsterdam',
    },
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}

/** Runs a command against the test emulators and returns its standard output. Rejects on failure. */
export async function runAdminCommand(args: string[], projectId = TEST_EMULATORS.projectId) {
  const { stdout, stderr, exitCode } = await spawnAdminCli([...args, '--project', projectId]);
  if (exitCode !== 0) throw new Error(`admin ${args.join(' ')} exited with ${exitCode}: ${stderr}`);
  return stdout;
}

/** Runs `import <kind>` on a temporary file that holds `fileText`. */
export async function runAdminImport(
  kind: string,
  fileText: string,
  projectId = TEST_EMULATORS.projectId,
) {
  const directory = await mkdtemp(join(tmpdir(), 'showday-import-'));
  try {
    await writeFile(join(directory, kind), fileText);
    return await runAdminCommand(['import', kind, join(directory, kind)], projectId);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Opens the password link in the output of `accounts create` or `accounts password-link`. */
export async function setPasswordFromLink(commandOutput: string, password: string) {
  const link = new URL(/http:\S+/.exec(commandOutput)?.[0] ?? commandOutput);
  // The Auth emulator takes the password as a parameter, instead of showing a form.
  link.searchParams.set('newPassword', password);
  const response = await fetch(link);
  if (!response.ok) throw new Error(`The password link returned status ${response.status}`);
}
