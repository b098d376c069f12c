import { expectAllowed, expectDenied, setUpRulesTest } from './rulesClient';

const { seedDocument, getClient } = setUpRulesTest('equipment');

describe('damageReports', () => {
  const path = 'damageReports/report';

  it.each([
    { itemId: null, vehicleId: 'truck' },
    { photoPath: 'damageReports/crew/file-1.jpg' },
    { description: 'Dents' },
    { severity: 'low' },
    { severity: 'high' },
  ])('allows a report with %j', async (fields) => {
    await expectAllowed(getClient('crew').createDocument(path, fields));
  });

  it.each([
    { itemId: null },
    { itemId: '' },
    { vehicleId: 'truck' },
    { description: 12345 },
    { description: 'Dent' },
    { description: '  Dent  ' },
    { severity: 'critical' },
    { photoPath: 'damageReports/colleague/file-1.jpg' },
    { photoPath: 'receipts/crew/file-1.jpg' },
    { photoPath: 1 },
    { createdAt: 'today' },
    { resolvedAt: new Date(0) },
  ])('denies a report with %j', async (fields) => {
    await expectDenied(getClient('crew').createDocument(path, fields));
  });
});

describe('odometerLogs with a last reading of 199105 km', () => {
  const path = 'odometerLogs/log';
  beforeEach(() => seedDocument('vehicles/truck', { lastOdometerKm: 199_105 }));

  it.each([199_105, 201_105, 201_106, 1_991_050])('allows %d km', async (km) => {
    await expectAllowed(getClient('crew').createDocument(path, { km }));
  });

  it.each([199_104, 199_105.5, 10_000_000, '199200'])('denies %j km', async (km) => {
    await expectDenied(getClient('crew').createDocument(path, { km }));
  });

  it('allows a second reading before the vehicle is updated', async () => {
    await getClient('crew').createDocument(path, { km: 199_200 });
    await expectAllowed(getClient('crew').createDocument('odometerLogs/second', { km: 199_300 }));
  });

  it.each([{ vehicleId: 'missing' }, { vehicleId: '' }, { date: '15-01-2027' }])(
    'denies a reading with %j',
    async (fields) => {
      await expectDenied(getClient('crew').createDocument(path, fields));
    },
  );
});
