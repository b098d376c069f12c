import { syncOdometer } from '../../functions/src/equipment/syncOdometer';
import { STORED_VERSION } from '../support/server/storedFields';
import { expectErrorCode, NOW, setUpServerTest } from './serverHarness';

const { context, callFunction, readDocument, seedDocument, writeDocument } =
  setUpServerTest('equipment');

describe('resolveDamageReport', () => {
  const path = 'damageReports/report';

  function resolveReport() {
    return callFunction('planner', 'resolveDamageReport', { id: 'report' });
  }

  it('sets resolvedAt', async () => {
    await seedDocument(path);
    await resolveReport();
    expect((await readDocument(path))?.resolvedAt).toBe(NOW);
  });

  it('writes nothing when the report is already resolved', async () => {
    await seedDocument(path, { resolvedAt: new Date(0) });
    await resolveReport();
    expect(await readDocument(path)).toMatchObject({ resolvedAt: 0, updatedAt: STORED_VERSION });
  });

  it('rejects a missing report', async () => {
    await expectErrorCode(resolveReport(), 'not-found');
  });
});

describe('with a last reading of 199105 km', () => {
  async function logReading(id: string, km: number) {
    await syncOdometer(context, await writeDocument(`odometerLogs/${id}`, { km }));
  }

  function correctOdometer(km: number, vehicleId = 'truck') {
    return callFunction('planner', 'correctOdometer', { vehicleId, km });
  }

  async function readLastKm() {
    return (await readDocument('vehicles/truck'))?.lastOdometerKm;
  }

  beforeEach(() => seedDocument('vehicles/truck', { lastOdometerKm: 199_105 }));

  it('keeps the highest reading when events arrive out of order', async () => {
    await logReading('second', 199_300);
    await logReading('first', 199_200);
    expect(await readLastKm()).toBe(199_300);
  });

  it('takes 199300 km after a reading of 1991050 km is corrected', async () => {
    await logReading('mistyped', 1_991_050);
    await correctOdometer(199_105);
    await logReading('next', 199_300);
    expect(await readLastKm()).toBe(199_300);
  });

  it('keeps a correction when the event of the mistyped log arrives after it', async () => {
    const write = await writeDocument('odometerLogs/mistyped', { km: 1_991_050 });
    await correctOdometer(199_150);
    await syncOdometer(context, write);
    expect(await readLastKm()).toBe(199_150);
  });

  it('keeps the entered reading as originalKm across corrections', async () => {
    await logReading('mistyped', 1_991_050);
    await correctOdometer(199_500);
    await correctOdometer(199_150);
    expect(await readDocument('odometerLogs/mistyped')).toMatchObject({
      km: 199_150,
      originalKm: 1_991_050,
    });
  });

  it.each([
    ['at the corrected reading', { km: 199_105 }],
    ['of another vehicle', { km: 300_000, vehicleId: 'van' }],
  ])('does not correct a log %s', async (_description, fields) => {
    await seedDocument('odometerLogs/log', fields);
    await correctOdometer(199_105);
    expect(await readDocument('odometerLogs/log')).toMatchObject({
      ...fields,
      updatedAt: STORED_VERSION,
    });
  });

  it('rejects a correction of a missing vehicle', async () => {
    await expectErrorCode(correctOdometer(1, 'missing'), 'not-found');
  });
});
