import { deleteApp, initializeApp } from 'firebase-admin/app';

import { decodeFields, type Fields } from '@/domain/collections';

import { createServerContext } from '../../../functions/src/core/serverContext';
import { createStoredFields } from './storedFields';

/** The users that `setUpIsolatedDatabase` stores, by uid, with the role claim of their ID token. */
const TEST_USERS = {
  crew: { claim: 'crew', fields: { role: 'crew' } },
  colleague: { claim: 'crew', fields: { role: 'crew' } },
  planner: { claim: 'planner', fields: { role: 'planner' } },
  admin: { claim: 'admin', fields: { role: 'admin' } },
  deactivatedPlanner: { claim: 'planner', fields: { role: 'planner', active: false } },
  demotedPlanner: { claim: 'planner', fields: { role: 'crew' } },
  withoutClaim: { claim: undefined, fields: { role: 'crew' } },
  withoutDocument: { claim: 'planner', fields: null },
  selfRegistered: { claim: undefined, fields: null },
};

export type TestUserId = keyof typeof TEST_USERS;

export const UNAUTHORIZED_USER_IDS: TestUserId[] = [
  'deactivatedPlanner',
  'demotedPlanner',
  'withoutClaim',
  'withoutDocument',
  'selfRegistered',
];

export function getTokenClaims(userId: TestUserId) {
  const role = TEST_USERS[userId].claim;
  return role === undefined ? {} : { role };
}

/** Connects the Admin SDK to `projectId` for one test file. */
function setUpDatabase(projectId: string) {
  const app = initializeApp({ projectId }, projectId);
  const context = createServerContext(app);
  afterAll(() => deleteApp(app));

  return {
    context,
    async seedDocument(path: string, overrides?: Fields) {
      await context.firestore.doc(path).set(createStoredFields(path, overrides));
    },
    /** Returns the stored fields with timestamps as epoch milliseconds. */
    async readDocument(path: string) {
      const fields = (await context.firestore.doc(path).get()).data();
      return fields && decodeFields(fields);
    },
  };
}

export async function clearEmulator(host: string | undefined, path: string) {
  const response = await fetch(`http://${host}/emulator/v1/projects/${path}`, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing ${path} failed with status ${response.status}`);
}

/** Uses a project without triggers, which holds only `TEST_USERS` at the start of each test. */
export function setUpIsolatedDatabase(projectId: string) {
  const database = setUpDatabase(projectId);
  const { firestore } = database.context;

  beforeEach(async () => {
    await clearEmulator(
      process.env.FIRESTORE_EMULATOR_HOST,
      `${projectId}/databases/(default)/documents`,
    );
    const batch = firestore.batch();
    for (const [userId, { fields }] of Object.entries(TEST_USERS)) {
      if (fields) batch.set(firestore.doc(`users/${userId}`), createStoredFields('users', fields));
    }
    await batch.commit();
  });
  return database;
}
