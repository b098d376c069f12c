import { availableParallelism } from 'node:os';

import type { EmulatorSet } from '../emulators/emulatorSets';
import type { ServerCommand } from './processGroup';

/** Builds the dev functions, and builds them again at each change. The emulator reloads them. */
export const FUNCTIONS_BUILD_COMMAND: ServerCommand = {
  name: 'functions build',
  command: 'npm',
  args: ['run', 'build:dev-functions', '--', '--watch=forever', '--log-level=info'],
  readyPattern: /build finished/,
};

export function createEmulatorCommand({ configFile, projectId }: EmulatorSet): ServerCommand {
  return {
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--config=${configFile}`,
      `--project=${projectId}`,
    ],
    env: {
      METADATA_SERVER_DETECTION: 'none',
      // Java's optimising compiler costs the Firestore emulator more CPU time than it saves.
      JAVA_TOOL_OPTIONS: `-XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      // Each concurrent call starts a Node process, and the default allows 50 of them.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
      // In seconds. The default of 10 is too short while Metro is bundling.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyPattern: /All emulators ready/,
  };
}

export function createMetroCommand(
  entry: 'browser' | 'phone',
  port: number,
  lanAddress?: string,
): ServerCommand {
  return {
    name: entry,
    command: process.execPath,
    args: [
      require.resolve('expo/bin/cli'),
      'start',
      `dev/${entry}`,
      `--port=${port}`,
      // Metro's default is one worker on two cores.
      `--max-workers=${Math.min(availableParallelism(), 4)}`,
      lanAddress === undefined ? '--localhost' : '--lan',
      ...(entry === 'phone' ? ['--dev-client'] : []),
    ],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...(lanAddress && {
        EXPO_PUBLIC_EMULATOR_HOST: lanAddress,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      }),
    },
    readyPattern: /Waiting on/,
  };
}

/** Returns the preview's JavaScript. Metro takes a minute or more for the first request. */
export async function fetchPreviewBundle(previewUrl: string): Promise<string> {
  const page = await fetch(previewUrl).catch((cause: unknown) => {
    throw new Error(`Nothing answers at ${previewUrl}. Start \`npm run dev\` first.`, { cause });
  });
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (bundlePath === undefined) throw new Error(`The page at ${previewUrl} has no script`);
  const response = await fetch(new URL(bundlePath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not bundle the preview: ${body.slice(0, 2000)}`);
  return body;
}
