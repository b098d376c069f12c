import { randomUUID } from 'node:crypto';

import { parseDocument } from '@/domain/collections';

import { createNotificationFunctions } from '../../../functions/src/notifications/notificationFunctions';
import { setUpEmptyDatabase } from '../../support/server/testDatabase';

export const NOW = Date.parse('2027-01-10T12:00+01:00');

/** Runs the triggers' handlers on demand, in a project of its own that has users anna and bram. */
export function setUpNotificationTest(name: string) {
  const database = setUpEmptyDatabase(`demo-push-${name}`);
  const context = { ...database.context, getNow: () => NOW, timeZone: 'Europe/Amsterdam' };
  const { firestore } = context;
  const send = jest.fn();

  beforeEach(async () => {
    send.mockReset().mockResolvedValue('sent');
    await database.seedDocument('users/anna', { pushTokens: ['fcm:anna'] });
    await database.seedDocument('users/bram', { pushTokens: ['apns:bram'] });
    await database.seedDocument('projects/gala');
  });

  return {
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
    getPushTokens: async (userId) => (await database.readDocument(`users/${userId}`))?.pushTokens,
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
