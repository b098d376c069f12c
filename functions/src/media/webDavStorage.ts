import type { FileStorage } from './fileStorage';

export interface WebDavOptions {
  /** The address of an existing directory on the share. */
  baseUrl: string;
  username: string;
  password: string;
}

const REQUEST_TIMEOUT_MS = 60_000;
const HTTP_NOT_FOUND = 404;
/** The response to MKCOL when the directory exists (RFC 4918, section 9.3.1). */
const HTTP_METHOD_NOT_ALLOWED = 405;

/** Returns `a/` and `a/b/` for the key `a/b/c.pdf`. */
function listParentDirectories(key: string): string[] {
  const segments = key.split('/').slice(0, -1);
  return segments.map((_, index) => `${segments.slice(0, index + 1).join('/')}/`);
}

export function createWebDavStorage({ baseUrl, username, password }: WebDavOptions): FileStorage {
  const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;

  function getUrl(path: string): string {
    return `${baseUrl.replace(/\/$/, '')}/${path}`;
  }

  /** Returns the response body, or null when the status is `toleratedStatus`. */
  async function sendRequest(
    method: string,
    path: string,
    { content, toleratedStatus }: { content?: Buffer; toleratedStatus?: number },
  ): Promise<Buffer | null> {
    const response = await fetch(getUrl(path), {
      method,
      headers: { authorization },
      body: content && new Uint8Array(content),
      // A redirect to a sign-in page would otherwise look like a successful request.
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    if (response.status === toleratedStatus) return null;
    throw new Error(`WebDAV ${method} ${path} failed with status ${response.status}`);
  }

  return {
    getUrl,

    read: (key) => sendRequest('GET', key, { toleratedStatus: HTTP_NOT_FOUND }),

    async write(key, content) {
      for (const directory of listParentDirectories(key)) {
        await sendRequest('MKCOL', directory, { toleratedStatus: HTTP_METHOD_NOT_ALLOWED });
      }
      await sendRequest('PUT', key, { content });
    },
  };
}
