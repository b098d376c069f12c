import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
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
      await writeFile(path, content);
    },

    getUrl: (key) => pathToFileURL(join(rootDirectory, key)).href,
  };
}
