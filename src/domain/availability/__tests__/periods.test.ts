import { createAvailability } from '../../../../tests/support/builders';
import { listAvailabilityPeriods } from '../periods';

describe('listAvailabilityPeriods', () => {
  const monday = createAvailability({ date: '2027-01-25' });

  it('joins consecutive equal days in any input order', () => {
    const tuesday = createAvailability({ date: '2027-01-26' });
    expect(listAvailabilityPeriods([tuesday, monday])).toEqual([
      { from: '2027-01-25', to: '2027-01-26', days: [monday, tuesday] },
    ]);
  });

  it.each([
    { date: '2027-01-27' },
    { kind: 'available' },
    { reason: 'Exam' },
    { status: 'accepted' },
    { decisionComment: 'Noted' },
  ] as const)('starts a new period for %j', (overrides) => {
    const nextDay = createAvailability({ date: '2027-01-26', ...overrides });
    expect(listAvailabilityPeriods([monday, nextDay])).toHaveLength(2);
  });
});
