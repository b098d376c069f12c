import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MAX_FILE_BYTES, readInputFile } from '../inputFile';

const directory = mkdtempSync(join(tmpdir(), 'showday-input-'));
const path = join(directory, 'input.csv');

afterAll(() => rmSync(directory, { recursive: true }));

it('removes a byte order mark', async () => {
  writeFileSync(path, '\ufeffRenée');
  await expect(readInputFile(path)).resolves.toBe('Renée');
});

it('rejects bytes that are not UTF-8', async () => {
  writeFileSync(path, 'Renée', 'latin1');
  await expect(readInputFile(path)).rejects.toThrow('save it as "CSV UTF-8"');
});

it('rejects a file larger than MAX_FILE_BYTES', async () => {
  writeFileSync(path, '');
  truncateSync(path, MAX_FILE_BYTES + 1);
  await expect(readInputFile(path)).rejects.toThrow('the limit is 50000000');
});
