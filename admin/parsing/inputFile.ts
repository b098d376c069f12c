import { readFile, stat } from 'node:fs/promises';

import { AdminError } from '../errors';

export const MAX_FILE_BYTES = 50_000_000;
export const MAX_ROW_COUNT = 100_000;

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new AdminError(`The file has more than ${MAX_ROW_COUNT} rows. Split it.`);
  }
}

/** Returns the file's UTF-8 text, without a byte order mark. */
export async function readInputFile(path: string): Promise<string> {
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) {
    throw new AdminError(`${path} has ${size} bytes; the limit is ${MAX_FILE_BYTES}. Split it.`);
  }
  const bytes = await readFile(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AdminError(`${path} is not UTF-8 text. In Excel, save it as "CSV UTF-8".`, { cause });
  }
}
