import { program } from 'commander';

import { DEMO_PASSWORD, FEATURED_LOGINS, getDemoEmail } from '../demo/people';
import { seedDemoCompany } from '../demo/seedDemoCompany';
import { DEV_EMULATORS, LOOPBACK_HOST } from '../emulators/emulatorSets';
import { assertPortsFree, forwardPort, PHONE_PORT, PREVIEW_PORT } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { runProcessGroup, type ProcessGroup } from './processGroup';
import { runScript } from './runScript';
import {
  createEmulatorCommand,
  createMetroCommand,
  fetchPreviewBundle,
  FUNCTIONS_BUILD_COMMAND,
} from './servers';

const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const EMULATOR_PORTS = Object.values(DEV_EMULATORS.ports);

/** Excludes the lines that the emulators log at the start and end of every function call. */
const RELEVANT_EMULATOR_OUTPUT = /⚠|error|Push to|reset their password/i;

function printSummary(lanAddress: string | undefined): void {
  const { auth, firestore, functions } = DEV_EMULATORS.ports;
  const logins = FEATURED_LOGINS.map(
    ([userId, description]) => `  ${getDemoEmail(userId).padEnd(24)}${description}`,
  );
  console.log(`
Showday is running. Press Ctrl-C to stop.

  Browser preview    ${PREVIEW_URL}
  Development build  http://${lanAddress ?? 'localhost'}:${PHONE_PORT} (see dev/README.md)
  Emulators          ${lanAddress ?? LOOPBACK_HOST}: Auth ${auth}, Firestore ${firestore}, Functions ${functions}

Sign in with the password ${DEMO_PASSWORD}:

${logins.join('\n')}
`);
}

async function startBackend(group: ProcessGroup): Promise<void> {
  await group.startServer(FUNCTIONS_BUILD_COMMAND, console.log);
  await group.startServer(createEmulatorCommand(DEV_EMULATORS), (line) => {
    if (RELEVANT_EMULATOR_OUTPUT.test(line)) console.log(line);
  });
  await seedDemoCompany();
}

async function startPreview(group: ProcessGroup): Promise<void> {
  await group.startServer(createMetroCommand('browser', PREVIEW_PORT), console.log);
  // Fills Metro's cache while the emulators start. A bundling error must not stop the servers.
  fetchPreviewBundle(PREVIEW_URL).catch((error: Error) => console.error(error.message));
}

runScript(async () => {
  const { lan: lanAddress } = program
    .name('npm run dev --')
    .option('--lan <address>', "this computer's IPv4 address, to serve a phone on the same network")
    .parse()
    .opts<{ lan?: string }>();

  assertEmulatorPrerequisites();
  await assertPortsFree([...EMULATOR_PORTS, DEV_EMULATORS.hubPort, PHONE_PORT, PREVIEW_PORT]);

  await runProcessGroup(async (group) => {
    console.log('Starting the emulators and the bundlers…');
    await Promise.all([
      startBackend(group),
      startPreview(group),
      group.startServer(createMetroCommand('phone', PHONE_PORT, lanAddress), console.log),
    ]);
    if (lanAddress !== undefined) {
      await Promise.all(EMULATOR_PORTS.map((port) => forwardPort(lanAddress, port)));
    }
    printSummary(lanAddress);
    // Only Ctrl-C or a server's exit ends the group.
    await new Promise(() => undefined);
  });
});
