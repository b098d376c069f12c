import { execFileSync } from 'node:child_process';
import { relative } from 'node:path';

import { TEST_EMULATORS } from '../emulators/emulatorSets';
import { assertPortsFree, TEST_PREVIEW_PORT } from './ports';
import { assertEmulatorPrerequisites, findChromium } from './prerequisites';
import { runProcessGroup, type ProcessGroup } from './processGroup';
import { runScript } from './runScript';
import {
  createEmulatorCommand,
  createMetroCommand,
  fetchPreviewBundle,
  FUNCTIONS_BUILD_COMMAND,
} from './servers';
import { warmUpFunctions } from './warmUpFunctions';

const PREVIEW_URL = `http://localhost:${TEST_PREVIEW_PORT}`;
/** With a larger young generation, rendering spends less time in garbage collection. */
const NODE_FLAG = '--max-semi-space-size=64';
const JEST_ARGS = [NODE_FLAG, require.resolve('jest/bin/jest'), ...process.argv.slice(2)];

function listTestPaths(): string[] {
  const args = [...JEST_ARGS, '--listTests', '--json', '--watch=false', '--watchAll=false'];
  const output = execFileSync(process.execPath, args, { encoding: 'utf8' });
  return (JSON.parse(output) as string[]).map((path) => relative('.', path));
}

async function startEmulators(group: ProcessGroup, testPaths: string[]): Promise<void> {
  assertEmulatorPrerequisites();
  await assertPortsFree([...Object.values(TEST_EMULATORS.ports), TEST_EMULATORS.hubPort]);
  console.log('Starting the test emulators…');
  await group.startServer(FUNCTIONS_BUILD_COMMAND);
  await group.startServer(createEmulatorCommand(TEST_EMULATORS));
  if (testPaths.some((path) => path.startsWith('tests/acceptance/'))) {
    await warmUpFunctions(TEST_EMULATORS);
  }
}

async function startPreview(group: ProcessGroup): Promise<void> {
  findChromium();
  await assertPortsFree([TEST_PREVIEW_PORT]);
  console.log('Bundling the browser preview…');
  await group.startServer(createMetroCommand('browser', TEST_PREVIEW_PORT));
  await fetchPreviewBundle(PREVIEW_URL);
}

// Passes its arguments to Jest, and starts only the servers that the selected tests need.
runScript(async () => {
  const testPaths = listTestPaths();
  const needsEmulators = testPaths.some((path) => /^tests\/(?!support\/)/.test(path));
  const needsPreview = testPaths.some((path) => path.startsWith('tests/browser/'));

  // An interrupted run must not count as a pass.
  process.exitCode = 1;
  await runProcessGroup(async (group) => {
    await Promise.all([
      needsEmulators && startEmulators(group, testPaths),
      needsPreview && startPreview(group),
    ]);
    process.exitCode = await group.runCommand(process.execPath, JEST_ARGS, { PREVIEW_URL });
  });
});
