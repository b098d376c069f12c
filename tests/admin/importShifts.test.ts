import { importRows } from '../../admin/importKinds';
import { setUpEmptyProject } from './emptyProject';

const { context, importLines, readAll, readDocument, seedDocument } =
  setUpEmptyProject('demo-admin-shifts');

const HEADER = 'project,email,role,date,start,end,id';
/** Equals the default fields of a seeded shift. */
const ROW = 'Winter Gala,sanne@example.com,Rigger,2027-01-15,09:00,17:00';

function createNumberedRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => `${ROW},shift-${index}`);
}

beforeEach(() => Promise.all([seedDocument('users/crew'), seedDocument('projects/gala')]));

it('stores a shift with resolved references, instants and a version', async () => {
  await importLines('shifts', HEADER, ROW);
  expect(await readAll('shifts')).toMatchObject([
    {
      projectId: 'gala',
      userId: 'crew',
      start: Date.parse('2027-01-15T08:00Z'),
      end: Date.parse('2027-01-15T16:00Z'),
      updatedAt: expect.any(Number),
    },
  ]);
});

it('updates the stored shift with the same key, and keeps the fields of absent columns', async () => {
  await seedDocument('shifts/planned', { notes: 'Bring a harness', lat: 52, lng: 5 });
  const counts = await importLines('shifts', HEADER, ROW.replace('09:00', '00:30'));
  expect(counts).toEqual({ created: 0, updated: 1, unchanged: 0 });
  expect(await readAll('shifts')).toMatchObject([
    { id: 'planned', start: Date.parse('2027-01-14T23:30Z'), notes: 'Bring a harness', lat: 52 },
  ]);
});

it('clears the coordinates when the address changes', async () => {
  await seedDocument('shifts/planned', { lat: 52, lng: 5 });
  await importLines('shifts', `${HEADER},address`, `${ROW},,Dam 1`);
  expect(await readDocument('shifts/planned')).toMatchObject({ lat: null, lng: null });
});

it('moves a shift with an id to another month', async () => {
  await seedDocument('shifts/planned');
  await importLines('shifts', HEADER, `${ROW.replace('01-15', '06-15')},planned`);
  expect(await readAll('shifts')).toMatchObject([{ start: Date.parse('2027-06-15T07:00Z') }]);
});

it('rejects a new id for a shift that is already stored', async () => {
  await seedDocument('shifts/planned');
  await expect(importLines('shifts', HEADER, `${ROW},new`)).rejects.toThrow('the id planned');
});

it('asks for an id when two stored shifts have the key', async () => {
  await Promise.all([seedDocument('shifts/a'), seedDocument('shifts/b')]);
  await expect(importLines('shifts', HEADER, ROW)).rejects.toThrow('stored documents a, b');
});

it("detects a duplicate that uses the project's id instead of its name", async () => {
  await expect(
    importLines('shifts', HEADER, ROW, ROW.replace('Winter Gala', 'gala')),
  ).rejects.toThrow('Row 3, column id: row 2 has the same');
});

it('rejects a project name that two projects have', async () => {
  await seedDocument('projects/gala-2028');
  await expect(importLines('shifts', HEADER, ROW)).rejects.toThrow('(ids gala, gala-2028)');
});

it('writes nothing when a row after the first batch has an unknown email', async () => {
  await expect(
    importLines('shifts', HEADER, ...createNumberedRows(401), ROW.replace('sanne', 'nobody')),
  ).rejects.toThrow('Row 403, column email: no account has the email "nobody@example.com"');
  expect(await readAll('shifts')).toEqual([]);
});

it('rejects a new shift for a deactivated account', async () => {
  await seedDocument('users/crew', { active: false });
  await expect(importLines('shifts', HEADER, ROW)).rejects.toThrow('account is deactivated');
});

it('accepts the stored shift of a deactivated account', async () => {
  await seedDocument('users/crew', { active: false });
  await seedDocument('shifts/planned');
  expect(await importLines('shifts', HEADER, ROW)).toMatchObject({ unchanged: 1 });
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();
  await importRows(context, 'shifts', [HEADER, ...createNumberedRows(401)].join('\n'), onProgress);
  expect(onProgress.mock.calls).toEqual([
    [400, 401],
    [401, 401],
  ]);
});
