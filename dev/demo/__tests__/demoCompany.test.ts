import { DOCUMENT_SCHEMAS } from '@/domain/collections';
import { listDates, toDatetime } from '@/domain/dates';
import { calculateOvertimeMinutes } from '@/domain/hours/totals';

import { createDemoCompany } from '../demoCompany';

// The week in which the clocks go forward, at the first and the last minutes of each day.
const MOMENTS = listDates('2027-03-22', '2027-03-28').flatMap((date) => [
  [date, '00:05'],
  [date, '23:55'],
]);

const COLLECTIONS_BY_FIELD = {
  userId: 'users',
  assigneeId: 'users',
  projectId: 'projects',
  shiftId: 'shifts',
  itemId: 'items',
  vehicleId: 'vehicles',
  runningTimeEntryId: 'timeEntries',
};

describe.each(MOMENTS)('the demo company on %s at %s', (date, time) => {
  const now = toDatetime(date, time);
  const company = createDemoCompany(now);

  it('matches the schemas', () => {
    for (const [collection, documents] of Object.entries(company)) {
      expect(DOCUMENT_SCHEMAS[collection].array().safeParse(documents).error).toBeUndefined();
    }
  });

  it('has unique ids in each collection', () => {
    for (const documents of Object.values(company)) {
      expect(new Set(documents.map(({ id }) => id)).size).toBe(documents.length);
    }
  });

  it('refers only to documents that exist', () => {
    const documents = Object.values(company).flat();
    for (const [field, collection] of Object.entries(COLLECTIONS_BY_FIELD)) {
      const ids = new Set(company[collection].map(({ id }) => id));
      expect(documents.filter((document) => document[field] && !ids.has(document[field]))).toEqual(
        [],
      );
    }
  });

  it('has no time entry that ends in the future', () => {
    expect(company.timeEntries.filter(({ end }) => end > now)).toEqual([]);
  });

  it('gives the main login overtime', () => {
    const { contracts } = company.users.find(({ id }) => id === 'sam');
    const entries = company.timeEntries.filter(({ userId }) => userId === 'sam');
    expect(calculateOvertimeMinutes(entries, contracts)).toBeGreaterThan(0);
  });
});
