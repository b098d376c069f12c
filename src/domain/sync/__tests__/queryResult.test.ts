import { DAY_MS, MINUTE_MS } from '../../dates';
import { applySnapshot, getDeltaStart } from '../queryResult';

const NOW = Date.UTC(2027, 0, 12);
const DELTA_QUERY = { key: 'items', collection: 'items', ranges: [[]], isDelta: true } as const;

function createSnapshot(overrides = {}) {
  return { changedDocuments: [], removedIds: [], isComplete: false, listenedAt: NOW, ...overrides };
}

function createResult() {
  const changedDocuments = [
    { id: 'a', updatedAt: NOW - 1 },
    { id: 'b', updatedAt: NOW },
  ];
  return applySnapshot(undefined, createSnapshot({ changedDocuments, isComplete: true }), NOW);
}

describe('applySnapshot', () => {
  it('drops the documents that a complete snapshot lacks', () => {
    const snapshot = createSnapshot({ changedDocuments: [{ id: 'b' }], isComplete: true });

    expect(applySnapshot(createResult(), snapshot, NOW).documents).toEqual([{ id: 'b' }]);
  });

  it('keeps the documents that a partial snapshot lacks', () => {
    const snapshot = createSnapshot({ changedDocuments: [{ id: 'c' }], removedIds: ['a'] });

    const { documents } = applySnapshot(createResult(), snapshot, NOW);

    expect(documents.map(({ id }) => id)).toEqual(['b', 'c']);
  });

  it('keeps the identity of a document that arrives unchanged', () => {
    const previous = createResult();
    const changedDocuments = [{ ...previous.documents[0] }, { id: 'c' }];

    const result = applySnapshot(previous, createSnapshot({ changedDocuments }), NOW);

    expect(result.documents[0]).toBe(previous.documents[0]);
  });
});

describe('getDeltaStart', () => {
  it('asks for a complete read without a cached result', () => {
    expect(getDeltaStart(DELTA_QUERY, undefined, NOW)).toBeNull();
  });

  it('overlaps a recent cursor by 10 minutes', () => {
    expect(getDeltaStart(DELTA_QUERY, createResult(), NOW + DAY_MS)).toBe(NOW - 10 * MINUTE_MS);
  });

  it('starts after the cursor once a later sync has covered the overlap', () => {
    const result = applySnapshot(createResult(), createSnapshot(), NOW + 11 * MINUTE_MS);

    expect(getDeltaStart(DELTA_QUERY, result, NOW + DAY_MS)).toBe(NOW + 1);
  });

  it.each([8, -8])('asks for a complete read when the clock has moved %i days', (dayCount) => {
    expect(getDeltaStart(DELTA_QUERY, createResult(), NOW + dayCount * DAY_MS)).toBeNull();
  });
});
