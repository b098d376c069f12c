import Papa from 'papaparse';

import { exportHours, exportReceipts } from '../../admin/exporting/payrollExports';
import { setUpEmptyProject } from './emptyProject';

const { context, seedDocument } = setUpEmptyProject('demo-admin-exports');

const JANUARY = { from: '2027-01-01', to: '2027-01-31', locale: 'nl' } as const;

function parseExport({ csv }: { csv: string }) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

function listIds(result: { csv: string }) {
  return parseExport(result).map(({ id }) => id);
}

beforeEach(async () => {
  await seedDocument('users/crew');
  await seedDocument('users/anna', { name: 'Anna', email: 'anna@example.com' });
  await seedDocument('projects/gala');
});

describe('hours', () => {
  it('writes company clock times and the elapsed time across a transition', async () => {
    await seedDocument('timeEntries/night', {
      projectId: 'gala',
      date: '2027-03-27',
      start: new Date('2027-03-27T21:00Z'),
      end: new Date('2027-03-28T04:00Z'),
    });
    expect(parseExport(await exportHours(context, { ...JANUARY, to: '2027-03-27' }))).toMatchObject(
      [
        {
          name: 'Sanne de Vries',
          project: 'Winter Gala',
          start: '2027-03-27 22:00',
          end: '2027-03-28 06:00',
          workedMinutes: '390',
          workedHours: '6,5',
        },
      ],
    );
  });

  it('includes the first and the last date only', async () => {
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
      await seedDocument(`timeEntries/${date}`, { date });
    }
    expect(listIds(await exportHours(context, JANUARY))).toEqual(['2027-01-01', '2027-01-31']);
  });

  it('omits deleted and running entries, and counts the running ones', async () => {
    await seedDocument('timeEntries/deleted', { deleted: true });
    await seedDocument('timeEntries/running', { running: true, end: null });
    expect(await exportHours(context, JANUARY)).toMatchObject({ rowCount: 0, unfinishedCount: 1 });
  });

  it('sorts by name', async () => {
    await seedDocument('timeEntries/a');
    await seedDocument('timeEntries/b', { userId: 'anna' });
    expect(listIds(await exportHours(context, JANUARY))).toEqual(['b', 'a']);
  });

  it('filters by email', async () => {
    await seedDocument('timeEntries/a');
    await seedDocument('timeEntries/b', { userId: 'anna' });
    const options = { ...JANUARY, email: 'anna@example.com' };
    expect(listIds(await exportHours(context, options))).toEqual(['b']);
  });

  it('fails on an invalid entry instead of omitting it', async () => {
    await seedDocument('timeEntries/broken', { breakMinutes: 'half' });
    await expect(exportHours(context, JANUARY)).rejects.toThrow('timeEntries/broken');
  });
});

describe('receipts', () => {
  it('writes a negative amount as a number and a formula as text', async () => {
    await seedDocument('receipts/refund', { supplier: '=1+1', nonVatAmount: -0.25 });
    expect(parseExport(await exportReceipts(context, JANUARY))).toMatchObject([
      { supplier: "'=1+1", total: '60,5', nonVatAmount: '-0,25', paidWith: 'own_money' },
    ]);
  });

  it('omits drafts', async () => {
    await seedDocument('receipts/draft', { status: 'draft' });
    await seedDocument('receipts/processed', { status: 'processed' });
    expect(listIds(await exportReceipts(context, JANUARY))).toEqual(['processed']);
  });
});
