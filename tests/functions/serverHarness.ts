import type { CallableRequest } from 'firebase-functions/https';

import type { CollectionName, Fields } from '@/domain/collections';

import type { DocumentWrite } from '../../functions/src/core/trigger';
import { createCoreCallables } from '../../functions/src/coreCallables';
import { createStoredFields } from '../support/server/storedFields';
import {
  getTokenClaims,
  setUpIsolatedDatabase,
  type TestUserId,
} from '../support/server/testDatabase';

/** 00:30 on 11 January in the company's time zone, and still 10 January in UTC. */
export const NOW = Date.parse('2027-01-10T23:30:00Z');

/** Runs the functions in this process, on a project in which no trigger fires by itself. */
export function setUpServerTest(name: string) {
  const database = setUpIsolatedDatabase(`demo-server-${name}`);
  const context = { ...database.context, getNow: () => NOW, timeZone: 'Europe/Amsterdam' };
  const callables = createCoreCallables(context);

  return {
    ...database,
    context,
    callables,
    async callFunction(userId: TestUserId | null, functionName: string, data: unknown) {
      const auth = userId === null ? undefined : { uid: userId, token: getTokenClaims(userId) };
      return callables[functionName].run({ auth, data } as CallableRequest);
    },
    /** Replaces a document, or deletes it for null, and returns the event that a trigger would get. */
    async writeDocument(path: string, overrides: Fields | null): Promise<DocumentWrite> {
      const ref = context.firestore.doc(path);
      const before = (await ref.get()).data();
      await (overrides === null ? ref.delete() : ref.set(createStoredFields(path, overrides)));
      const after = (await ref.get()).data();
      return { collection: ref.parent.id as CollectionName, id: ref.id, before, after };
    },
  };
}

export async function expectErrorCode(call: Promise<unknown>, code: string) {
  await expect(call).rejects.toMatchObject({ code });
}
