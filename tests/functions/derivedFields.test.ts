import { stampUpdatedAt } from '../../functions/src/core/stampUpdatedAt';
import { initializeProjectCrew, syncProjectCrew } from '../../functions/src/shifts/projectCrew';
import { STORED_VERSION } from '../support/server/storedFields';
import { setUpServerTest } from './serverHarness';

const { context, readDocument, seedDocument, writeDocument } = setUpServerTest('derived-fields');

describe('project crew', () => {
  const rigger = { userId: 'crew', role: 'Rigger' };

  async function writeShift(id: string, overrides: Record<string, unknown> | null) {
    await syncProjectCrew(context, await writeDocument(`shifts/${id}`, overrides));
  }

  async function readCrew(projectId = 'gala') {
    return (await readDocument(`projects/${projectId}`))?.crew;
  }

  beforeEach(() => seedDocument('projects/gala'));

  it('lists a person once for each role', async () => {
    await writeShift('first', {});
    await writeShift('second', {});
    await writeShift('third', { role: 'Driver' });
    expect(await readCrew()).toEqual([rigger, { userId: 'crew', role: 'Driver' }]);
  });

  it('replaces the person of a reassigned shift', async () => {
    await writeShift('first', {});
    await writeShift('first', { userId: 'colleague' });
    expect(await readCrew()).toEqual([{ ...rigger, userId: 'colleague' }]);
  });

  it('keeps a person who has another shift in that role', async () => {
    await writeShift('first', {});
    await writeShift('second', {});
    await writeShift('first', null);
    expect(await readCrew()).toEqual([rigger]);
  });

  it('moves the person with a shift that moves to another project', async () => {
    await seedDocument('projects/festival');
    await writeShift('first', {});
    await writeShift('first', { projectId: 'festival' });
    expect([await readCrew(), await readCrew('festival')]).toEqual([[], [rigger]]);
  });

  it('does not add a person when the create event arrives after the delete event', async () => {
    const creation = await writeDocument('shifts/first', {});
    await writeShift('first', null);
    await syncProjectCrew(context, creation);
    expect(await readCrew()).toEqual([]);
  });

  it('lists everyone after 20 concurrent events', async () => {
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        writeShift(`shift-${index}`, { userId: `user-${index}` }),
      ),
    );
    expect(await readCrew()).toHaveLength(20);
  });

  it('does not create a missing project', async () => {
    await writeShift('first', { projectId: 'missing' });
    expect(await readDocument('projects/missing')).toBeUndefined();
  });

  it('derives the crew of a project that the platform writes without it', async () => {
    await seedDocument('shifts/first');
    await seedDocument('shifts/second');
    await initializeProjectCrew(context, await writeDocument('projects/gala', { crew: undefined }));
    expect(await readCrew()).toEqual([rigger]);
  });
});

describe('stampUpdatedAt', () => {
  const path = 'items/item';

  async function readVersion() {
    return (await readDocument(path))?.updatedAt;
  }

  beforeEach(() => seedDocument(path));

  it.each([
    ['omits', { updatedAt: undefined }],
    ['keeps', { stockAvailable: 7 }],
  ])('sets a new version when a write %s updatedAt', async (_description, overrides) => {
    await stampUpdatedAt(context, await writeDocument(path, overrides));
    expect(await readVersion()).toEqual(expect.any(Number));
    expect(await readVersion()).not.toBe(STORED_VERSION);
  });

  it('keeps the version that a write set', async () => {
    await stampUpdatedAt(
      context,
      await writeDocument(path, { updatedAt: new Date(STORED_VERSION + 1) }),
    );
    expect(await readVersion()).toBe(STORED_VERSION + 1);
  });

  it('stamps once when the event repeats', async () => {
    const write = await writeDocument(path, { stockAvailable: 7 });
    await stampUpdatedAt(context, write);
    const version = await readVersion();
    await stampUpdatedAt(context, write);
    expect(await readVersion()).toBe(version);
  });

  it('does not restore a document that was deleted after the event', async () => {
    const write = await writeDocument(path, { updatedAt: undefined });
    await writeDocument(path, null);
    await stampUpdatedAt(context, write);
    expect(await readDocument(path)).toBeUndefined();
  });
});
