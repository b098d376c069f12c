import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command: string): string | undefined {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  return directories.map((directory) => join(directory, command)).find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  if (findExecutable('firebase') === undefined) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools@14`.',
    );
  }
  const javaPath = findExecutable('java');
  // macOS has a `java` command even when no Java runtime is installed.
  if (javaPath === undefined || spawnSync(javaPath, ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH (${configuredPath}) does not exist.`);
  }
  const path = CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (path !== undefined) return path;
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}
