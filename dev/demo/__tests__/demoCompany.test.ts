import { DOCUMENT_SCHEMAS } from '@/domain/collections';
import { getWeekStartDate, listDates, toDatetime } from '@/domain/dates';
import { calculateOvertimeMinutes, calculateWeekTotalMinutes } from '@/domain/hours/totals';

import { createDemoCompany } from '../demoCompany';

// The week in which the clocks go forward, then a Sunday and a Monday around a new year.
const DATES = [...listDates('2027-03-22', '2027-03-28'), '2028-12-31', '2029-01-01'];
const SEED_TIMES = DATES.flatMap((date) => [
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

describe.each(SEED_TIMES)('the demo company on %s at %s', (date, time) => {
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

  it.each(['sam', 'mila'])('gives %s hours in the current week', (id) => {
    const entries = company.timeEntries.filter(({ userId }) => userId === id);
    expect(calculateWeekTotalMinutes(entries, getWeekStartDate(date))).toBeGreaterThan(0);
  });

  it('gives the main login overtime', () => {
    const { contracts } = company.users.find(({ id }) => id === 'sam');
    const entries = company.timeEntries.filter(({ userId }) => userId === 'sam');
    expect(calculateOvertimeMinutes(entries, contracts)).toBeGreaterThan(0);
  });
});
