import { createOdometerLog, createVehicle } from '../../../../tests/support/builders';
import { getLastReadingKm, listVehicleLogs, requiresConfirmation } from '../odometer';
import { correctionFormSchema, createReadingFormSchema } from '../odometerForm';

const LAST_READING_KM = 199_105;

function parseReading(km, lastReadingKm = LAST_READING_KM) {
  const { data, error } = createReadingFormSchema(lastReadingKm).safeParse({
    km,
    date: '2027-01-11',
  });
  return data?.km ?? error?.issues.map(({ message }) => message).join();
}

describe('the reading form', () => {
  it.each([
    '199105',
    '199.105',
    '199,105',
    '199 105',
    '199\u202f105',
    '199’105',
    ' 199105 km ',
    '0199105',
  ])('parses %j as 199105', (text) => expect(parseReading(text)).toBe(199_105));

  it('parses two group separators', () => {
    expect(parseReading('1.991.050')).toBe(1_991_050);
  });

  it.each(['199105.4', '199105,400', '199.1', '199.105,400', '-199105', '2e5', 'km'])(
    'rejects %j as not a whole number',
    (text) => expect(parseReading(text)).toBe('notWholeNumber'),
  );

  it('requires a reading', () => {
    expect(parseReading('  ')).toBe('required');
  });

  it.each([8, 400])('rejects a number of %i digits', (digitCount) => {
    expect(parseReading('1'.repeat(digitCount))).toBe('tooHigh');
  });

  it('rejects a reading 1 km below the last one', () => {
    expect(parseReading('199,104')).toBe('belowLastReading');
  });

  it('accepts 0 for a vehicle without kilometres', () => {
    expect(parseReading('0', 0)).toBe(0);
  });
});

describe('the correction form', () => {
  it('has no minimum', () => {
    expect(correctionFormSchema.parse({ km: '1.200' })).toEqual({ km: 1200 });
  });
});

describe('requiresConfirmation', () => {
  it.each([
    [199_105, false],
    [201_105, false],
    [201_106, true],
  ])('for %i km after 199105 km is %s', (km, expected) => {
    expect(requiresConfirmation(km, LAST_READING_KM)).toBe(expected);
  });
});

describe('getLastReadingKm', () => {
  const vehicle = createVehicle({ lastOdometerKm: LAST_READING_KM });

  it('returns lastOdometerKm when each log is lower', () => {
    const logs = [createOdometerLog({ vehicleId: vehicle.id, km: 198_000 })];
    expect(getLastReadingKm(vehicle, logs)).toBe(LAST_READING_KM);
  });

  it('returns the highest log above lastOdometerKm', () => {
    const logs = [199_400, 199_300].map((km) => createOdometerLog({ vehicleId: vehicle.id, km }));
    expect(getLastReadingKm(vehicle, logs)).toBe(199_400);
  });

  it('ignores the logs of other vehicles', () => {
    expect(getLastReadingKm(vehicle, [createOdometerLog({ km: 300_000 })])).toBe(LAST_READING_KM);
  });
});

describe('listVehicleLogs', () => {
  it('orders by km, highest first', () => {
    const logs = [900, 1100, 1000].map((km) => createOdometerLog({ vehicleId: 'van', km }));
    expect(listVehicleLogs(logs, 'van').map(({ km }) => km)).toEqual([1100, 1000, 900]);
  });
});
