import type { Functions } from 'firebase/functions';

import type { FilePath, FileStore, MediaStore } from '@/services/mediaServices';

import { callFunction } from './callables';

const TRANSFER_TIMEOUT_MS = 180_000;

export const MEDIA_CACHE_DIRECTORY = 'cache/media' satisfies FilePath;

/** The path of a file that the server does not have yet. */
export function getPendingMediaPath(key: string): FilePath {
  return `documents/media/${key}`;
}

/** The path of a local copy of a file that the server has. */
export function getCachedMediaPath(key: string): FilePath {
  return `${MEDIA_CACHE_DIRECTORY}/${key}`;
}

export function createMediaStore(functions: Functions, files: FileStore): MediaStore {
  // A thumbnail and its detail screen can request the same file at once.
  const downloadsByKey = new Map<string, Promise<FilePath>>();

  async function downloadFile(key: string): Promise<FilePath> {
    const file = await callFunction(functions, 'downloadMedia', { key }, TRANSFER_TIMEOUT_MS);
    await files.writeBase64(getCachedMediaPath(key), file.base64);
    return getCachedMediaPath(key);
  }

  return {
    async upload(localPath, key) {
      const base64 = await files.readBase64(localPath);
      return callFunction(functions, 'uploadMedia', { key, base64 }, TRANSFER_TIMEOUT_MS);
    },

    async get(key) {
      for (const path of [getPendingMediaPath(key), getCachedMediaPath(key)]) {
        if ((await files.getSize(path)) !== null) return path;
      }
      const download =
        downloadsByKey.get(key) ?? downloadFile(key).finally(() => downloadsByKey.delete(key));
      downloadsByKey.set(key, download);
      return download;
    },
  };
}
