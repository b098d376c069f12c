import { STORED_VERSION } from '../support/server/storedFields';
import { expectErrorCode, setUpServerTest } from './serverHarness';

const { callFunction, readDocument, seedDocument } = setUpServerTest('decisions');

function createVersion(id: string, expectedUpdatedAt = STORED_VERSION) {
  return { id, expectedUpdatedAt };
}

type Version = ReturnType<typeof createVersion>;

function createRequestCase(collection: string) {
  return {
    name: 'decideRequest',
    collection,
    createInput: (version: Version) => ({
      collection,
      requests: [version],
      decision: 'declined',
      comment: ' Too busy ',
    }),
    expectedFields: { status: 'declined', decisionComment: 'Too busy' },
  };
}

describe.each([
  createRequestCase('availability'),
  createRequestCase('leaveRequests'),
  {
    name: 'reviewTimeEntry',
    collection: 'timeEntries',
    createInput: (version: Version) => ({
      entries: [version],
      reviewStatus: 'flagged',
      comment: 'Check the break',
    }),
    expectedFields: { reviewStatus: 'flagged', reviewComment: 'Check the break' },
  },
  {
    name: 'markReceiptProcessed',
    collection: 'receipts',
    createInput: (version: Version) => version,
    expectedFields: { status: 'processed' },
  },
])('$name on $collection', ({ name, collection, createInput, expectedFields }) => {
  const path = `${collection}/document`;

  function callWithVersion(version = createVersion('document')) {
    return callFunction('planner', name, createInput(version));
  }

  beforeEach(() => seedDocument(path, { recentMutationIds: ['owner-1'] }));

  it('changes only the decision fields and updatedAt', async () => {
    const before = await readDocument(path);
    await callWithVersion();
    const after = await readDocument(path);
    expect(after).toEqual({ ...before, ...expectedFields, updatedAt: expect.any(Number) });
    expect(after?.updatedAt).not.toBe(STORED_VERSION);
  });

  it('writes nothing when repeated', async () => {
    await callWithVersion();
    const before = await readDocument(path);
    await callWithVersion();
    expect(await readDocument(path)).toEqual(before);
  });

  it('rejects a stale version', async () => {
    await expectErrorCode(
      callWithVersion(createVersion('document', STORED_VERSION - 1)),
      'aborted',
    );
  });

  it('rejects a missing document', async () => {
    await expectErrorCode(callWithVersion(createVersion('missing')), 'not-found');
  });
});

describe('decideRequest', () => {
  function acceptDays(requests: object[]) {
    return callFunction('planner', 'decideRequest', {
      collection: 'availability',
      requests,
      decision: 'accepted',
      comment: '',
    });
  }

  it('decides no day when one has a stale version', async () => {
    await seedDocument('availability/first');
    await seedDocument('availability/second');
    await expectErrorCode(
      acceptDays([createVersion('first'), createVersion('second', 0)]),
      'aborted',
    );
    expect((await readDocument('availability/first'))?.status).toBe('pending');
  });

  it('decides a request that the platform stored without updatedAt', async () => {
    await seedDocument('availability/first', { updatedAt: undefined });
    await acceptDays([{ id: 'first', expectedUpdatedAt: null }]);
    expect(await readDocument('availability/first')).toMatchObject({
      status: 'accepted',
      decisionComment: null,
    });
  });
});

describe('reviewTimeEntry', () => {
  function reviewEntry(reviewStatus: string, comment: string | null) {
    return callFunction('planner', 'reviewTimeEntry', {
      entries: [createVersion('entry')],
      reviewStatus,
      comment,
    });
  }

  it.each([{ running: true, end: null }, { deleted: true }])(
    'rejects an entry with %j',
    async (fields) => {
      await seedDocument('timeEntries/entry', fields);
      await expectErrorCode(reviewEntry('reviewed', null), 'failed-precondition');
    },
  );

  it('rejects a flag without a comment', async () => {
    await expectErrorCode(reviewEntry('flagged', ' '), 'invalid-argument');
  });

  it('removes the comment together with the review', async () => {
    await seedDocument('timeEntries/entry', { reviewStatus: 'flagged', reviewComment: 'Check' });
    await reviewEntry('none', 'Check');
    expect(await readDocument('timeEntries/entry')).toMatchObject({
      reviewStatus: 'none',
      reviewComment: null,
    });
  });
});

it('markReceiptProcessed rejects a draft', async () => {
  await seedDocument('receipts/receipt', { status: 'draft' });
  await expectErrorCode(
    callFunction('planner', 'markReceiptProcessed', createVersion('receipt')),
    'failed-precondition',
  );
});
