import { createTimeEntry } from '../../../../tests/support/builders';
import { createNextVersion } from '../ownerEdit';

const flaggedEntry = createTimeEntry({ reviewStatus: 'flagged', reviewComment: 'No break?' });

it('resets the review of an edited time entry', () => {
  const version = createNextVersion({ ...flaggedEntry, breakMinutes: 45 }, flaggedEntry, 'm1');

  expect(version).toMatchObject({ reviewStatus: 'none', reviewComment: null });
});

it('keeps the review of a deleted time entry', () => {
  const version = createNextVersion({ ...flaggedEntry, deleted: true }, flaggedEntry, 'm1');

  expect(version).toMatchObject({ reviewStatus: 'flagged', reviewComment: 'No break?' });
});

it('keeps the 20 latest mutation ids', () => {
  const recentMutationIds = Array.from({ length: 20 }, (_, index) => `old-${index}`);
  const base = createTimeEntry({ recentMutationIds });

  expect(createNextVersion(base, base, 'new').recentMutationIds).toEqual([
    ...recentMutationIds.slice(1),
    'new',
  ]);
});
