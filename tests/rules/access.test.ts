import { DOCUMENT_SCHEMAS } from '@/domain/collections';

import { UNAUTHORIZED_USER_IDS } from '../support/server/testDatabase';
import { expectAllowed, expectDenied, setUpRulesTest } from './rulesClient';

const { seedDocument, getClient } = setUpRulesTest('access');

const ALL_COLLECTIONS = Object.keys(DOCUMENT_SCHEMAS);
const COMPANY_COLLECTIONS = ['profiles', 'projects', 'callsheets', 'tasks', 'items', 'vehicles'];
const SHARED_COLLECTIONS = [...COMPANY_COLLECTIONS, 'damageReports', 'odometerLogs'];
const PRIVATE_COLLECTIONS = ['shifts', 'timeEntries', 'availability', 'leaveRequests', 'receipts'];
const EDITABLE_COLLECTIONS = ['timeEntries', 'availability', 'leaveRequests', 'receipts'];
const CREATABLE_COLLECTIONS = [...EDITABLE_COLLECTIONS, 'damageReports', 'odometerLogs'];

function getPath(collection: string, userId = 'crew') {
  return `${collection}/${userId}_2027-01-15`;
}

describe('reads', () => {
  it.each(SHARED_COLLECTIONS)('allows crew to list %s', async (collection) => {
    await expectAllowed(getClient('crew').listDocuments(collection));
  });

  describe.each([...PRIVATE_COLLECTIONS, 'notifications'])('of %s', (collection) => {
    it('allows the owner to get a document', async () => {
      await seedDocument(getPath(collection));
      await expectAllowed(getClient('crew').getDocument(getPath(collection)));
    });

    it('allows a get of a missing document', async () => {
      await expectAllowed(getClient('crew').getDocument(getPath(collection)));
    });

    it('allows a query filtered on the own userId', async () => {
      await expectAllowed(getClient('crew').listDocuments(collection, 'crew'));
    });

    it("denies a get of a colleague's document", async () => {
      await seedDocument(getPath(collection));
      await expectDenied(getClient('colleague').getDocument(getPath(collection)));
    });

    it('denies crew an unfiltered query', async () => {
      await expectDenied(getClient('crew').listDocuments(collection));
    });
  });

  describe.each(['planner', 'admin'] as const)('by a %s', (userId) => {
    it.each([...PRIVATE_COLLECTIONS, 'users'])('allows listing all %s', async (collection) => {
      await expectAllowed(getClient(userId).listDocuments(collection));
    });

    it("denies listing another user's notifications", async () => {
      await expectDenied(getClient(userId).listDocuments('notifications', 'crew'));
    });
  });
});

describe.each(['mediaDigests', 'pushTokenClaims'])('server-only collection %s', (collection) => {
  it('denies an admin a query', async () => {
    await expectDenied(getClient('admin').listDocuments(collection));
  });

  it('denies an admin a delete', async () => {
    await expectDenied(getClient('admin').deleteDocument(`${collection}/digest`));
  });
});

describe.each([...UNAUTHORIZED_USER_IDS, null])('unauthorized user %s', (userId) => {
  const ownerId = userId ?? 'crew';

  it('is denied a query of every collection', async () => {
    for (const collection of ALL_COLLECTIONS) {
      await expectDenied(getClient(userId).listDocuments(collection, ownerId));
    }
  });

  it('is denied a get of a missing document in every collection', async () => {
    for (const collection of ALL_COLLECTIONS) {
      await expectDenied(getClient(userId).getDocument(getPath(collection, ownerId)));
    }
  });

  it('is denied a create', async () => {
    await expectDenied(getClient(userId).createDocument('timeEntries/entry', { userId: ownerId }));
  });

  it('is denied an update of an own document', async () => {
    await seedDocument('timeEntries/entry', { userId: ownerId });
    await expectDenied(getClient(userId).updateDocument('timeEntries/entry', { note: 'Edited' }));
  });

  it('is denied a delete of an own leave request', async () => {
    await seedDocument('leaveRequests/leave', { userId: ownerId });
    await expectDenied(getClient(userId).deleteDocument('leaveRequests/leave'));
  });
});

describe('writes', () => {
  it.each([...COMPANY_COLLECTIONS, 'shifts', 'notifications'])(
    'denies an admin a create in %s',
    async (collection) => {
      await expectDenied(getClient('admin').createDocument(getPath(collection, 'admin')));
    },
  );

  it.each([...SHARED_COLLECTIONS, 'shifts'])(
    'denies an admin an update in %s',
    async (collection) => {
      await seedDocument(getPath(collection), { userId: 'admin', assigneeId: 'admin' });
      await expectDenied(getClient('admin').updateDocument(getPath(collection)));
    },
  );

  it.each(ALL_COLLECTIONS.filter((collection) => collection !== 'leaveRequests'))(
    'denies the owner a delete in %s',
    async (collection) => {
      await seedDocument(`${collection}/crew`);
      await expectDenied(getClient('crew').deleteDocument(`${collection}/crew`));
    },
  );

  describe.each(CREATABLE_COLLECTIONS)('a create in %s', (collection) => {
    const path = getPath(collection);
    beforeEach(() => seedDocument('vehicles/truck'));

    it('is allowed for the owner', async () => {
      await expectAllowed(getClient('crew').createDocument(path));
    });

    it.each([
      ["another user's userId", { userId: 'colleague' }],
      ['an unknown field', { approved: true }],
      ['a device time as updatedAt', { updatedAt: new Date(0) }],
      ['21 recentMutationIds', { recentMutationIds: Array(21).fill('mutation') }],
      ['recentMutationIds that is a string', { recentMutationIds: 'mutation' }],
      ['recentMutationIds of 4001 characters', { recentMutationIds: ['a'.repeat(4001)] }],
    ])('is denied with %s', async (_description, fields) => {
      await expectDenied(getClient('crew').createDocument(path, fields));
    });
  });

  describe.each(EDITABLE_COLLECTIONS)('an update in %s', (collection) => {
    const path = getPath(collection);
    beforeEach(() => seedDocument(path, { costCentre: 'A' }));

    it("is allowed when it leaves the platform's field in place", async () => {
      await expectAllowed(getClient('crew').updateDocument(path));
    });

    it('is denied for a planner who is not the owner', async () => {
      await expectDenied(getClient('planner').updateDocument(path));
    });

    it.each([
      ["changes the platform's field", { costCentre: 'B' }],
      ['adds an unknown field', { approved: true }],
      ['changes userId', { userId: 'colleague' }],
      ['sets updatedAt to a device time', { updatedAt: new Date(0) }],
    ])('is denied when it %s', async (_description, fields) => {
      await expectDenied(getClient('crew').updateDocument(path, fields));
    });
  });
});
