import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStorage } from '../../functions/src/media/fileStorage';

export function createDirectoryStorage(rootDirectory: string): FileStorage {
  return {
    async read(key) {
      const path = join(rootDirectory, key);
      return existsSync(path) ? readFile(path) : null;
    },

    async write(key, content) {
      const path = join(rootDirectory, key);
      await mkdir(dirname(path), { recursive: true });
      // The emulator reloads the functions when a visible file changes, but not when one is added.
      const temporaryPath = join(dirname(path), `.${randomUUID()}`);
      await writeFile(temporaryPath, content);
      await rename(temporaryPath, path);
    },

    getUrl: (key) => pathToFileURL(join(rootDirectory, key)).href,
  };
}
