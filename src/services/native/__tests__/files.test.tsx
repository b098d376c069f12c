import { File, Paths } from 'expo-file-system';
import fs from 'node:fs';

import { files } from '../files';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// Like the native module, this creates no parent directory and overwrites nothing unless told to,
// and it throws when asked to delete a missing path.
jest.mock('expo-file-system', () => {
  const nodeFs = jest.requireActual('node:fs');
  const path = jest.requireActual('node:path');
  const root = nodeFs.mkdtempSync(path.join(jest.requireActual('node:os').tmpdir(), 'showday-'));

  class Directory {
    constructor(...segments) {
      this.uri = path.join(...segments);
    }
    create({ intermediates, idempotent }) {
      if (nodeFs.existsSync(this.uri) && !idempotent) throw new Error(`${this.uri} exists`);
      nodeFs.mkdirSync(this.uri, { recursive: intermediates });
    }
    delete() {
      nodeFs.rmSync(this.uri, { recursive: true });
    }
  }

  class MockFile {
    constructor(...segments) {
      this.uri = path.join(...segments);
    }
    get parentDirectory() {
      return new Directory(path.dirname(this.uri));
    }
    get exists() {
      return nodeFs.existsSync(this.uri);
    }
    get size() {
      return this.exists ? nodeFs.statSync(this.uri).size : 0;
    }
    write(content, options) {
      nodeFs.writeFileSync(this.uri, content, options);
    }
    async base64() {
      return nodeFs.readFileSync(this.uri, 'base64');
    }
    async move(destination, { overwrite } = {}) {
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} exists`);
      nodeFs.renameSync(this.uri, destination.uri);
    }
    delete() {
      nodeFs.unlinkSync(this.uri);
    }
  }

  function getPathInfo(uri) {
    const stats = nodeFs.statSync(uri, { throwIfNoEntry: false });
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  }

  const directories = { root, document: `${root}/Documents`, cache: `${root}/Caches` };
  return {
    Directory,
    File: MockFile,
    Paths: { ...directories, join: path.join, info: getPathInfo },
  };
});

const BASE64 = btoa('receipt');

function createTemporaryFile() {
  const file = new File(Paths.cache, 'photo.jpg');
  file.write('receipt');
  return file;
}

beforeEach(() =>
  [Paths.document, Paths.cache].forEach((uri) => fs.mkdirSync(uri, { recursive: true })),
);
afterEach(() => fs.rmSync(Paths.root, { recursive: true }));

test('resolves each path against its root directory', () => {
  expect(files.getUri('documents/a/b.pdf')).toBe(`${Paths.document}/a/b.pdf`);
  expect(files.getUri('cache/a/b.pdf')).toBe(`${Paths.cache}/a/b.pdf`);
});

test('writes into missing parent directories', async () => {
  await files.writeBase64('documents/a/b/c.pdf', BASE64);

  expect(await files.readBase64('documents/a/b/c.pdf')).toBe(BASE64);
});

test('replaces an existing file', async () => {
  await files.writeBase64('cache/a.pdf', btoa('a longer previous file'));

  await files.writeBase64('cache/a.pdf', BASE64);

  expect(await files.getSize('cache/a.pdf')).toBe(7);
});

test('returns null as the size of a missing file', async () => {
  expect(await files.getSize('documents/missing.pdf')).toBeNull();
});

test('moves an imported file', async () => {
  const temporaryFile = createTemporaryFile();

  await files.importFile(temporaryFile.uri, 'documents/media/a.jpg');

  expect(await files.readBase64('documents/media/a.jpg')).toBe(BASE64);
  expect(temporaryFile.exists).toBe(false);
});

test('moves a file between the roots', async () => {
  await files.writeBase64('documents/a.pdf', BASE64);

  await files.move('documents/a.pdf', 'cache/media/a.pdf');

  expect(await files.getSize('documents/a.pdf')).toBeNull();
  expect(await files.getSize('cache/media/a.pdf')).toBe(7);
});

test('removes a directory with its files', async () => {
  await files.writeBase64('cache/media/a.pdf', BASE64);

  await files.remove('cache/media');

  expect(await files.getSize('cache/media/a.pdf')).toBeNull();
});

test('accepts the removal of a missing path', async () => {
  await expect(files.remove('cache/missing')).resolves.toBeUndefined();
});

test('removes a temporary file', async () => {
  const temporaryFile = createTemporaryFile();

  await files.removeTemporaryFile(temporaryFile.uri);

  expect(temporaryFile.exists).toBe(false);
});
