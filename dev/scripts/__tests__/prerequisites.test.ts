import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { assertEmulatorPrerequisites, findChromium } from '../prerequisites';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'showday-path-'));
  jest.replaceProperty(process, 'env', { PATH: directory });
});
afterEach(() => {
  jest.restoreAllMocks();
  rmSync(directory, { recursive: true });
});

it('names the Firebase CLI when it is not on PATH', () => {
  expect(assertEmulatorPrerequisites).toThrow('The Firebase CLI is not on PATH');
});

it('names Java when it is not on PATH', () => {
  writeFileSync(join(directory, 'firebase'), '');
  expect(assertEmulatorPrerequisites).toThrow('Java is not on PATH');
});

it('names Chromium when it is not on PATH', () => {
  expect(findChromium).toThrow('Chromium is not on PATH');
});

it('prefers CHROMIUM_PATH to PATH', () => {
  writeFileSync(join(directory, 'chromium'), '');
  process.env.CHROMIUM_PATH = process.execPath;
  expect(findChromium()).toBe(process.execPath);
});
