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

async function clearProject(projectId: string) {
  const path = `emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/${path}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Clearing ${projectId} failed with status ${response.status}`);
}

/** Uses a project without triggers, which has no documents at the start of each test. */
export function setUpEmptyDatabase(projectId: string) {
  const app = initializeApp({ projectId }, projectId);
  const context = createServerContext(app);
  beforeEach(() => clearProject(projectId));
  afterAll(() => deleteApp(app));

  return {
    context,
    async deleteAuthUsers() {
      const { users } = await context.auth.listUsers();
      await Promise.all(users.map(({ uid }) => context.auth.deleteUser(uid)));
    },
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

/** Uses a project without triggers, which holds only `TEST_USERS` at the start of each test. */
export function setUpIsolatedDatabase(projectId: string) {
  const database = setUpEmptyDatabase(projectId);
  const { firestore } = database.context;

  beforeEach(async () => {
    const batch = firestore.batch();
    for (const [userId, { fields }] of Object.entries(TEST_USERS)) {
      if (fields) batch.set(firestore.doc(`users/${userId}`), createStoredFields('users', fields));
    }
    await batch.commit();
  });
  return database;
}
