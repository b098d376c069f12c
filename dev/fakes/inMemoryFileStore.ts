import type { FileStore } from '@/services/mediaServices';

export type MimeType = 'application/pdf' | 'image/jpeg';

/** Every URI is a data URI, so a browser can display it. */
export interface InMemoryFileStore extends FileStore {
  /** The base64 content of each path. */
  contents: Map<string, string>;
  /** The temporary files that the app has neither imported nor removed. */
  temporaryUris: Set<string>;
  /** While set, every write and import rejects with this error. */
  writeError: Error | null;
  createTemporaryFile(mimeType: MimeType, base64: string): string;
}

export function getUriBase64(dataUri: string): string {
  if (!dataUri.startsWith('data:')) throw new Error(`No file exists at ${dataUri}`);
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

/** `onChange` lets the browser preview persist `contents` before a write resolves. */
export function createInMemoryFileStore(
  contents = new Map<string, string>(),
  onChange?: () => Promise<void>,
): InMemoryFileStore {
  let temporaryFileCount = 0;

  const files: InMemoryFileStore = {
    contents,
    temporaryUris: new Set(),
    writeError: null,

    createTemporaryFile(mimeType, base64) {
      temporaryFileCount += 1;
      const uri = `data:${mimeType};id=${temporaryFileCount};base64,${base64}`;
      files.temporaryUris.add(uri);
      return uri;
    },

    async importFile(sourceUri, path) {
      if (!files.temporaryUris.has(sourceUri)) {
        throw new Error(`The temporary file to import as ${path} does not exist`);
      }
      await files.writeBase64(path, getUriBase64(sourceUri));
      files.temporaryUris.delete(sourceUri);
    },

    async getSize(path) {
      const base64 = contents.get(path);
      return base64 === undefined ? null : atob(base64).length;
    },

    getUri(path) {
      const base64 = contents.get(path);
      const mimeType: MimeType = path.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
      return base64 === undefined ? `missing:${path}` : `data:${mimeType};base64,${base64}`;
    },

    readBase64: async (path) => getUriBase64(files.getUri(path)),

    async writeBase64(path, base64) {
      if (files.writeError !== null) throw files.writeError;
      contents.set(path, base64);
      await onChange?.();
    },

    async move(fromPath, toPath) {
      await files.writeBase64(toPath, await files.readBase64(fromPath));
      await files.remove(fromPath);
    },

    async remove(path) {
      for (const filePath of contents.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) contents.delete(filePath);
      }
      await onChange?.();
    },

    removeTemporaryFile: async (uri) => void files.temporaryUris.delete(uri),
  };
  return files;
}
