import { readFileSync } from 'node:fs';

import { IMPORT_KINDS, parseRows, type ImportKind } from '../../admin/importKinds';
import { STORED_VERSION } from '../support/server/storedFields';
import { setUpEmptyProject } from './emptyProject';

const { context, importLines, readAll, readDocument, seedDocument } =
  setUpEmptyProject('demo-admin-kinds');

function readExample(kind: ImportKind) {
  return readFileSync(`admin/examples/${kind}.${kind === 'callsheets' ? 'json' : 'csv'}`, 'utf8');
}

async function importExamples() {
  const counts = [];
  for (const kind of IMPORT_KINDS) counts.push(await importLines(kind, readExample(kind)));
  return counts;
}

async function readUpdateTimes() {
  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.updateTime]));
}

describe('example files', () => {
  const rowCounts = IMPORT_KINDS.map(
    (kind) => parseRows(kind, readExample(kind), context.timeZone).length,
  );

  it('creates every row in an empty project', async () => {
    expect(await importExamples()).toEqual(
      rowCounts.map((created) => ({ created, updated: 0, unchanged: 0 })),
    );
  });

  it('writes no document on the second import', async () => {
    await importExamples();
    const updateTimes = await readUpdateTimes();
    expect(await importExamples()).toEqual(
      rowCounts.map((unchanged) => ({ created: 0, updated: 0, unchanged })),
    );
    expect(await readUpdateTimes()).toEqual(updateTimes);
  });
});

describe('fields that the file does not own', () => {
  it('keeps a task done when its assignee changes', async () => {
    await seedDocument('projects/gala');
    await seedDocument('tasks/truss', { title: 'Hang the truss', done: true });
    await importLines('tasks', 'project,title,email', 'gala,Hang the truss,');
    expect(await readDocument('tasks/truss')).toMatchObject({ assigneeId: null, done: true });
  });

  it("keeps a project's crew and unknown fields", async () => {
    const fields = { crew: [{ userId: 'crew', role: 'Rigger' }], budget: 5, name: 'Winter Gala' };
    await seedDocument('projects/gala', fields);
    await importLines('projects', 'name,startDate,endDate', 'Winter Gala,15-1-2027,20-1-2027');
    expect(await readDocument('projects/gala')).toMatchObject({ ...fields, endDate: '2027-01-20' });
  });

  it.each([
    [1000, 199_105],
    [200_000, 200_000],
  ])('stores the higher odometer value when the file has %d', async (km, expectedKm) => {
    await seedDocument('vehicles/truck', { plate: 'VX-123-B', lastOdometerKm: 199_105 });
    await importLines('vehicles', 'plate,name,lastOdometerKm', `vx123b,Van,${km}`);
    expect(await readAll('vehicles')).toMatchObject([{ name: 'Van', lastOdometerKm: expectedKm }]);
  });
});

it('stamps updatedAt on a changed item', async () => {
  await seedDocument('items/wash', { code: 'LX-100', name: 'LED wash' });
  await importLines('items', 'code,name,stockTotal,stockAvailable', 'LX-100,LED wash,12,2');
  expect((await readDocument('items/wash'))?.updatedAt).toBeGreaterThan(STORED_VERSION);
});

describe('equipment', () => {
  const truss = { itemId: 'truss', code: 'RG-1', name: 'Truss', quantity: 4 };
  const wash = { itemId: 'wash', code: 'LX-100', name: 'LED wash', quantity: 6 };

  beforeEach(async () => {
    await seedDocument('items/wash', { code: 'LX-100', name: 'LED wash' });
    await seedDocument('projects/gala', { equipment: [truss, wash] });
  });

  it.each([
    ['changes only the listed item', 8, [truss, { ...wash, quantity: 8 }]],
    ['removes an item with quantity 0', 0, [truss]],
  ])('%s', async (_, quantity, expectedEquipment) => {
    await importLines('equipment', 'project,code,quantity', `gala,lx-100,${quantity}`);
    expect((await readDocument('projects/gala'))?.equipment).toEqual(expectedEquipment);
  });
});

describe('users', () => {
  const HEADER = 'email,name,role,employment,contractHoursPerWeek,contractStartDate';
  const ADMIN_ROW = 'ada@example.com,Ada,admin,employee,40,2027-01-04';
  const DEMOTED_ROW = ADMIN_ROW.replace('admin', 'crew');

  beforeEach(() => importLines('users', HEADER, ADMIN_ROW));

  it('appends a contract and keeps the earlier one', async () => {
    await importLines('users', HEADER, 'ada@example.com,Ada,admin,employee,32,2027-03-01');
    expect((await readAll('users'))[0]?.contracts).toEqual([
      { startDate: '2027-01-04', hoursPerWeek: 40 },
      { startDate: '2027-03-01', hoursPerWeek: 32 },
    ]);
  });

  it('rejects the demotion of the last administrator', async () => {
    await expect(importLines('users', HEADER, DEMOTED_ROW)).rejects.toThrow(
      'Row 2, column role: no active administrator would remain',
    );
  });

  it('demotes the last administrator when a later row adds another', async () => {
    const counts = await importLines('users', HEADER, DEMOTED_ROW, ADMIN_ROW.replace('ada', 'bo'));
    expect(counts).toEqual({ created: 1, updated: 1, unchanged: 0 });
  });

  it('rejects an email that only Firebase Authentication has', async () => {
    await context.auth.createUser({ email: 'bo@example.com' });
    await expect(importLines('users', HEADER, ADMIN_ROW.replace('ada', 'bo'))).rejects.toThrow(
      'Row 2, column email: Firebase Authentication has a user',
    );
  });
});
