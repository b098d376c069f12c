import { createDamageReport } from '../../../../tests/support/builders';
import { damageFormSchema } from '../damageForm';
import { listSubjectReports, sortOpenReports, sortResolvedReports } from '../damageReports';

function parseDescription(description) {
  const { data, error } = damageFormSchema.safeParse({ description, severity: 'low' });
  return data?.description ?? error?.issues[0]?.message;
}

describe('damageFormSchema', () => {
  it('accepts 5 characters and trims them', () => {
    expect(parseDescription(' Dents\n')).toBe('Dents');
  });

  it.each(['', 'Dent', '  Dent  ', '💥💥💥'])('rejects %j as too short', (description) => {
    expect(parseDescription(description)).toBe('tooShort');
  });

  it('rejects 2001 characters', () => {
    expect(parseDescription('a'.repeat(2001))).toBe('tooLong');
  });
});

describe('report lists', () => {
  it('orders open reports by severity, then newest first', () => {
    const low = createDamageReport({ severity: 'low', createdAt: 3 });
    const olderHigh = createDamageReport({ severity: 'high', createdAt: 1 });
    const newerHigh = createDamageReport({ severity: 'high', createdAt: 2 });
    expect(sortOpenReports([low, olderHigh, newerHigh])).toEqual([newerHigh, olderHigh, low]);
  });

  it('orders resolved reports by resolvedAt, newest first', () => {
    const reports = [1, 3, 2].map((resolvedAt) => createDamageReport({ resolvedAt }));
    expect(sortResolvedReports(reports).map(({ resolvedAt }) => resolvedAt)).toEqual([3, 2, 1]);
  });

  it('distinguishes an item from a vehicle with the same id', () => {
    const itemReport = createDamageReport({ itemId: '1' });
    const reports = [itemReport, createDamageReport({ vehicleId: '1' })];
    expect(listSubjectReports(reports, { itemId: '1', vehicleId: null })).toEqual([itemReport]);
  });
});
