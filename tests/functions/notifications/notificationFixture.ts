import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createServerContext } from '../../../functions/src/core/serverContext';
import { createNotificationFunctions } from '../../../functions/src/notifications/notificationFunctions';
import { parseDocument } from '../../../src/domain/collections';
import { createStoredFields } from '../../support/server/storedFields';

export const NOW = Date.parse('2027-01-10T12:00+01:00');

/** Runs the triggers' handlers on demand, in a project of its own that has users anna and bram. */
export async function createNotificationFixture() {
  const projectId = `demo-push-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const context = { ...createServerContext(app), getNow: () => NOW, timeZone: 'Europe/Amsterdam' };
  const { firestore } = context;
  const send = jest.fn(async () => 'sent');

  await firestore
    .batch()
    .set(firestore.doc('users/anna'), createStoredFields('users', { pushTokens: ['fcm:anna'] }))
    .set(firestore.doc('users/bram'), createStoredFields('users', { pushTokens: ['apns:bram'] }))
    .set(firestore.doc('projects/gala'), { name: 'Winter Gala' })
    .commit();

  return {
    firestore,
    send,
    triggers: createNotificationFunctions(context, { send }),

    /** Merges `fields` into the document, or deletes it for null, and returns the write's event. */
    async writeDocument(path, fields) {
      const ref = firestore.doc(path);
      const before = await ref.get();
      await (fields === null ? ref.delete() : ref.set(fields, { merge: true }));
      return { id: randomUUID(), data: { before, after: await ref.get() } };
    },

    async listNotifications() {
      const { docs } = await firestore.collection('notifications').orderBy('createdAt').get();
      return docs.map((snapshot) => parseDocument('notifications', snapshot.id, snapshot.data()));
    },

    listPushes: () => send.mock.calls.map(([token, message]) => ({ token, ...message })),
    getPushTokens: async (userId) =>
      (await firestore.doc(`users/${userId}`).get()).get('pushTokens'),
    close: () => deleteApp(app),
  };
}

export function createShiftFields(fields) {
  return {
    projectId: 'gala',
    userId: 'anna',
    role: 'Rigger',
    start: new Date('2027-01-16T17:00+01:00'),
    end: new Date('2027-01-16T23:00+01:00'),
    locationName: 'Paradiso',
    ...fields,
  };
}
