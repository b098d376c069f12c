import { createUser } from '../../../../tests/support/builders';
import { createLeaveFormSchema, parseLeaveHours, proposeLeaveHours } from '../leaveForm';

const FRIDAY_TO_WEDNESDAY = { from: '2027-01-15', to: '2027-01-20' };

describe('proposeLeaveHours', () => {
  it('proposes 32 hours from Friday to Wednesday on a 40-hour contract', () => {
    expect(proposeLeaveHours(createUser({ contractHoursPerWeek: 40 }), FRIDAY_TO_WEDNESDAY)).toBe(
      32,
    );
  });

  it('uses the contract in force on each date', () => {
    const contracts = [
      { startDate: '2026-01-05', hoursPerWeek: 40 },
      { startDate: '2027-01-18', hoursPerWeek: 32 },
      { startDate: '2027-06-07', hoursPerWeek: 20 },
    ];
    expect(proposeLeaveHours({ contracts, contractHoursPerWeek: 20 }, FRIDAY_TO_WEDNESDAY)).toBe(
      27.2,
    );
  });

  it('proposes 0 hours for a weekend', () => {
    expect(proposeLeaveHours(createUser(), { from: '2027-01-16', to: '2027-01-17' })).toBe(0);
  });
});

describe('parseLeaveHours', () => {
  it.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    [' 32 ', 32],
    ['8,', 8],
    [',5', 0.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseLeaveHours(text)).toBe(expected);
  });

  it.each(['', ',', '-8', '1.000', '1e2', '7,5,0', 'eight'])('returns null for %j', (text) => {
    expect(parseLeaveHours(text)).toBeNull();
  });
});

describe('createLeaveFormSchema', () => {
  const schema = createLeaveFormSchema({
    endBeforeStart: 'endBeforeStart',
    tooManyDays: 'tooManyDays',
    invalidHours: 'invalidHours',
    tooManyHours: 'tooManyHours',
  });

  it('accepts 24 hours on each of 366 days', () => {
    expect(schema.parse({ from: '2028-01-01', to: '2028-12-31', hours: '8784' }).hours).toBe(8784);
  });

  it.each([
    [{ to: '2027-01-14' }, 'to', 'endBeforeStart'],
    [{ to: '2028-01-16' }, 'to', 'tooManyDays'],
    [{ hours: '' }, 'hours', 'invalidHours'],
    [{ hours: '144,5' }, 'hours', 'tooManyHours'],
  ])('rejects %j on field %s with %s', (overrides, field, message) => {
    const { error } = schema.safeParse({ ...FRIDAY_TO_WEDNESDAY, hours: '32', ...overrides });
    expect(error?.issues).toMatchObject([{ path: [field], message }]);
  });
});
