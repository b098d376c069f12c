import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath, FileStore } from '../mediaServices';

function resolveUri(path: FilePath): string {
  const [rootName, ...segments] = path.split('/');
  return Paths.join(rootName === 'documents' ? Paths.document : Paths.cache, ...segments);
}

async function moveFile(source: File, path: FilePath): Promise<void> {
  const destination = new File(resolveUri(path));
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

async function removeUri(uri: string): Promise<void> {
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return;
  const entry = isDirectory ? new Directory(uri) : new File(uri);
  entry.delete();
}

export const files: FileStore = {
  getUri: resolveUri,
  importFile: (sourceUri, path) => moveFile(new File(sourceUri), path),
  move: (fromPath, toPath) => moveFile(new File(resolveUri(fromPath)), toPath),
  remove: (path) => removeUri(resolveUri(path)),
  removeTemporaryFile: removeUri,
  readBase64: (path) => new File(resolveUri(path)).base64(),

  async getSize(path) {
    const file = new File(resolveUri(path));
    return file.exists ? file.size : null;
  },

  async writeBase64(path, base64) {
    // Write and then move, so that an interrupted write leaves no truncated file at `path`.
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.write(base64, { encoding: 'base64' });
    await moveFile(temporaryFile, path);
  },
};
