import { startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { createConfiguredFileStorage } from '../configuredFileStorage';
import { createWebDavStorage } from '../webDavStorage';

const KEY = 'receipts/anna/1.pdf';
const CONTENT = Buffer.from([0x25, 0x00, 0xff, 0x80]);

let server;
let forcedResponse;

/** Answers GET, PUT and MKCOL as RFC 4918 specifies, below the directory /share/. */
function createWebDavHandler() {
  const directories = new Set(['/share/']);
  const files = new Map();
  return ({ method, url, headers, body }) => {
    if (headers.authorization !== `Basic ${btoa('showday:secret')}`) return { status: 401 };
    if (method === 'GET') return { status: files.has(url) ? 200 : 404, body: files.get(url) };
    if (directories.has(url)) return { status: 405 };
    if (!directories.has(url.replace(/[^/]+\/?$/, ''))) return { status: 409 };
    if (method === 'MKCOL') directories.add(url);
    else files.set(url, body);
    return { status: 201 };
  };
}

function createStorage(options) {
  const baseUrl = `${server.origin}/share`;
  return createWebDavStorage({ baseUrl, username: 'showday', password: 'secret', ...options });
}

beforeEach(async () => {
  forcedResponse = null;
  const handleRequest = createWebDavHandler();
  server = await startLoopbackServer((request) => forcedResponse ?? handleRequest(request));
});

afterEach(() => server.close());

describe('createWebDavStorage', () => {
  it('creates the parent directories and returns the written bytes', async () => {
    await createStorage().write(KEY, CONTENT);

    await expect(createStorage().read(KEY)).resolves.toEqual(CONTENT);
  });

  it('writes to a directory that exists', async () => {
    await createStorage().write('receipts/anna/0.pdf', CONTENT);

    await createStorage().write(KEY, CONTENT);

    await expect(createStorage().read(KEY)).resolves.toEqual(CONTENT);
  });

  it('returns null for a missing file', async () => {
    await expect(createStorage().read(KEY)).resolves.toBeNull();
  });

  it('accepts a baseUrl with a trailing slash', () => {
    const storage = createStorage({ baseUrl: `${server.origin}/share/` });

    expect(storage.getUrl(KEY)).toBe(`${server.origin}/share/${KEY}`);
  });

  it('rejects when the password is wrong', async () => {
    await expect(createStorage({ password: 'wrong' }).read(KEY)).rejects.toThrow('status 401');
  });

  it('rejects a write when the share is full', async () => {
    forcedResponse = { status: 507 };

    await expect(createStorage().write(KEY, CONTENT)).rejects.toThrow('status 507');
  });

  it('does not follow a redirect', async () => {
    forcedResponse = { status: 302, headers: { location: '/sign-in' } };

    await expect(createStorage().read(KEY)).rejects.toMatchObject({ name: 'TypeError' });
    expect(server.requests).toHaveLength(1);
  });
});

describe('createConfiguredFileStorage', () => {
  it('rejects a WEBDAV_URL without https', async () => {
    jest.replaceProperty(process, 'env', { WEBDAV_URL: `${server.origin}/share` });

    await expect(createConfiguredFileStorage().read(KEY)).rejects.toThrow('must start with https');
  });
});
