import { once } from 'es-toolkit/function';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import {
  encodeFields,
  parseDocument,
  type CollectionName,
  type Fields,
} from '@/domain/collections';
import type { User } from '@/domain/schemas/user';

import { TEST_EMULATORS } from '../../../dev/emulators/emulatorSets';
import { createServerContext, type ServerContext } from '../../../functions/src/core/serverContext';
import { createCoreCallables } from '../../../functions/src/coreCallables';
import { createMediaFunctions } from '../../../functions/src/media/mediaFunctions';
import { TEST_PASSWORD } from '../../support/admin';
import { createUniqueId, createUser } from '../../support/builders';
import { runWithEmulatorLock } from '../../support/emulatorLock';
import { startLoopbackServer } from '../../support/loopbackServer';

/** The Auth emulator signs every client in to its default project. */
const getAccounts = once(() =>
  getAuth(initializeApp({ projectId: TEST_EMULATORS.projectId }, 'accounts')),
);

export type Backend = Awaited<ReturnType<typeof startBackend>>;

function createJsonResponse(status: number, body: object) {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

/** Like the Functions emulator, this does not verify the token's signature. */
function decodeAuth(authorization: string | undefined) {
  if (authorization === undefined) return undefined;
  const token = JSON.parse(Buffer.from(authorization.split('.')[1], 'base64url').toString());
  return { uid: token.sub, token };
}

/** Serves the real callable functions; the Functions emulator serves only its default project. */
async function serveCallables(context: ServerContext, filesByKey: Map<string, Buffer>) {
  const callables = {
    ...createCoreCallables(context),
    ...createMediaFunctions(context, {
      read: async (key) => filesByKey.get(key) ?? null,
      write: async (key, content) => void filesByKey.set(key, content),
      getUrl: (key) => `memory:${key}`,
    }),
  };
  const calls: Promise<unknown>[] = [];
  const server = await startLoopbackServer(async ({ url, headers, body }) => {
    try {
      const request = { auth: decodeAuth(headers.authorization), data: JSON.parse(body).data };
      const call = callables[url.split('/').at(-1)].run(request);
      calls.push(call);
      return createJsonResponse(200, { result: (await call) ?? null });
    } catch (cause) {
      const error = cause instanceof HttpsError ? cause : new HttpsError('internal', String(cause));
      return createJsonResponse(error.httpErrorCode.status, { error });
    }
  });

  return {
    port: server.port,
    async close() {
      await server.close();
      // A call continues after its phone has disconnected, and still needs the Firestore client.
      await Promise.allSettled(calls);
    },
  };
}

/**
 * Starts an empty project in the Firestore emulator, with the rules and without triggers. The
 * emulator runs every listener of a project again at each commit, so concurrent tests that share
 * one project take quadratic time.
 */
export async function startBackend() {
  const projectId = createUniqueId('demo-queue');
  const app = initializeApp({ projectId }, projectId);
  const context = createServerContext(app);
  const filesByKey = new Map<string, Buffer>();
  const server = await serveCallables(context, filesByKey);
  const getReference = (collection: CollectionName, id: string) =>
    context.firestore.collection(collection).doc(id);

  const backend = {
    projectId,
    ports: { ...TEST_EMULATORS.ports, functions: server.port },
    filesByKey,

    async seedDocument<Document extends { id: string }>(name: CollectionName, document: Document) {
      await getReference(name, document.id).set(encodeFields(document));
      return document;
    },

    async updateDocument(name: CollectionName, id: string, changes: Fields) {
      await runWithEmulatorLock(projectId, 'commit', () =>
        getReference(name, id).update(encodeFields(changes)),
      );
    },

    async listDocuments<Name extends CollectionName>(name: Name) {
      const { docs } = await context.firestore.collection(name).get();
      return docs.map((snapshot) => parseDocument(name, snapshot.id, snapshot.data()));
    },

    async seedUser(): Promise<User> {
      const user = createUser();
      await getAccounts().createUser({ uid: user.id, email: user.email, password: TEST_PASSWORD });
      await getAccounts().setCustomUserClaims(user.id, { role: user.role });
      return backend.seedDocument('users', user);
    },

    async setUserActive(userId: string, active: boolean) {
      await backend.updateDocument('users', userId, { active });
      await getAccounts().updateUser(userId, { disabled: !active });
    },

    async close() {
      await server.close();
      await context.firestore.terminate();
      await deleteApp(app);
    },
  };
  return backend;
}
