import { defineSecret, defineString } from 'firebase-functions/params';

import type { FileStorage } from './fileStorage';
import { createWebDavStorage } from './webDavStorage';

const webDavUrl = defineString('WEBDAV_URL', {
  description: 'The https address of the WebDAV directory for receipts and photos.',
});
const webDavUsername = defineString('WEBDAV_USERNAME', {
  description: 'The WebDAV account that can read and write that directory.',
});
const webDavPassword = defineSecret('WEBDAV_PASSWORD');

function createStorage(): FileStorage {
  const baseUrl = webDavUrl.value();
  if (!baseUrl.startsWith('https://')) {
    throw new Error('WEBDAV_URL must start with https://, because each request has the password');
  }
  return createWebDavStorage({
    baseUrl,
    username: webDavUsername.value(),
    password: webDavPassword.value(),
  });
}

/** Reads its parameters at each call, because they have no value during deployment. */
export function createConfiguredFileStorage(): FileStorage {
  return {
    secrets: [webDavPassword],
    read: async (key) => createStorage().read(key),
    write: async (key, content) => createStorage().write(key, content),
    getUrl: (key) => createStorage().getUrl(key),
  };
}
