import { createTimeEntry, createUser } from '../../../../tests/support/builders';
import { addDays, getIsoWeekNumber } from '../../dates';
import {
  calculateOvertimeMinutes,
  calculateWeekTotalMinutes,
  calculateWorkedMinutes,
  getContractHoursPerWeek,
  listContracts,
  listOvertimeWeeks,
} from '../totals';
import { createEntryBetween, createWeekEntries } from './hoursFixtures';

const FULL_TIME = [{ startDate: '2027-01-04', hoursPerWeek: 40 }];

describe('calculateWorkedMinutes', () => {
  it('counts an entry across midnight', () => {
    expect(calculateWorkedMinutes(createEntryBetween('2027-01-15T22:30', '2027-01-16T01:15'))).toBe(
      165,
    );
  });

  it('excludes the hour that daylight saving time skips', () => {
    expect(
      calculateWorkedMinutes(createEntryBetween('2027-03-27T22:00', '2027-03-28T06:00', 30)),
    ).toBe(390);
  });

  it.each([{ running: true }, { deleted: true }])('returns 0 for an entry with %j', (fields) => {
    expect(calculateWorkedMinutes(createTimeEntry(fields))).toBe(0);
  });
});

describe('calculateWeekTotalMinutes', () => {
  it('counts an entry from Sunday to Monday only in the week of its start', () => {
    const entries = [createEntryBetween('2027-01-10T20:00', '2027-01-11T04:00', 30)];
    expect(calculateWeekTotalMinutes(entries, '2027-01-04')).toBe(450);
    expect(calculateWeekTotalMinutes(entries, '2027-01-11')).toBe(0);
  });

  it('sums week 53 across the year boundary', () => {
    const entries = [
      createEntryBetween('2026-12-31T18:00', '2027-01-01T03:00', 45),
      createEntryBetween('2027-01-02T10:00', '2027-01-02T14:00'),
    ];
    expect(getIsoWeekNumber('2026-12-28')).toBe(53);
    expect(calculateWeekTotalMinutes(entries, '2026-12-28')).toBe(735);
  });

  it('uses the stored date of an entry from another time zone', () => {
    const londonEntry = {
      ...createEntryBetween('2027-01-17T23:30Z', '2027-01-18T01:30Z'),
      date: '2027-01-17',
    };
    expect(calculateWeekTotalMinutes([londonEntry], '2027-01-11')).toBe(120);
    expect(calculateWeekTotalMinutes([londonEntry], '2027-01-18')).toBe(0);
  });

  it('counts a flagged entry', () => {
    const entry = createEntryBetween('2027-01-11T08:00', '2027-01-11T09:00');
    expect(calculateWeekTotalMinutes([{ ...entry, reviewStatus: 'flagged' }], '2027-01-11')).toBe(
      60,
    );
  });
});

describe('calculateOvertimeMinutes', () => {
  it('compares each week with the contract of that week', () => {
    const weekHours = [...Array(10).fill(40), 34];
    const entries = weekHours.flatMap((hours, index) =>
      createWeekEntries(addDays('2027-01-04', index * 7), hours),
    );
    const contracts = [...FULL_TIME, { startDate: '2027-03-15', hoursPerWeek: 32 }];
    expect(calculateOvertimeMinutes(entries, contracts)).toBe(120);
  });

  it('subtracts nothing for a week below the contract', () => {
    const entries = [
      ...createWeekEntries('2027-01-04', 50),
      ...createWeekEntries('2027-01-11', 30),
    ];
    expect(calculateOvertimeMinutes(entries, FULL_TIME)).toBe(600);
  });

  it('ignores weeks before the first contract', () => {
    expect(calculateOvertimeMinutes(createWeekEntries('2026-12-28', 50), FULL_TIME)).toBe(0);
  });

  it('applies the first contract to the whole week in which it starts', () => {
    const contracts = [{ startDate: '2027-01-07', hoursPerWeek: 40 }];
    expect(calculateOvertimeMinutes(createWeekEntries('2027-01-04', 45), contracts)).toBe(300);
  });

  it('applies a later contract from the first Monday on which it is in force', () => {
    const entries = [
      ...createWeekEntries('2027-01-11', 40),
      ...createWeekEntries('2027-01-18', 40),
    ];
    const contracts = [{ startDate: '2027-01-12', hoursPerWeek: 32 }, ...FULL_TIME];
    expect(calculateOvertimeMinutes(entries, contracts)).toBe(480);
  });

  it('adds nothing for a week with 0 contract hours', () => {
    const contracts = [{ startDate: '2027-01-04', hoursPerWeek: 0 }];
    expect(calculateOvertimeMinutes(createWeekEntries('2027-01-04', 50), contracts)).toBe(0);
  });
});

describe('listOvertimeWeeks', () => {
  it('lists the weeks above the contract, latest first', () => {
    const entries = [45, 40, 50].flatMap((hours, index) =>
      createWeekEntries(addDays('2027-01-04', index * 7), hours),
    );
    expect(listOvertimeWeeks(entries, FULL_TIME)).toEqual([
      {
        weekStartDate: '2027-01-18',
        totalMinutes: 3000,
        contractMinutes: 2400,
        overtimeMinutes: 600,
      },
      {
        weekStartDate: '2027-01-04',
        totalMinutes: 2700,
        contractMinutes: 2400,
        overtimeMinutes: 300,
      },
    ]);
  });
});

describe('getContractHoursPerWeek', () => {
  it.each([
    ['2027-01-03', 0],
    ['2027-01-31', 40],
    ['2027-02-01', 32],
  ])('returns the hours in force on %s', (date, expectedHours) => {
    const user = createUser({
      contracts: [...FULL_TIME, { startDate: '2027-02-01', hoursPerWeek: 32 }],
    });
    expect(getContractHoursPerWeek(user, date)).toBe(expectedHours);
  });

  it('returns contractHoursPerWeek while contracts is empty', () => {
    expect(
      getContractHoursPerWeek(
        createUser({ contracts: [], contractHoursPerWeek: 24 }),
        '2020-06-01',
      ),
    ).toBe(24);
  });
});

describe('listContracts', () => {
  it('bases overtime on contractHoursPerWeek while contracts is empty', () => {
    const contracts = listContracts(createUser({ contracts: [], contractHoursPerWeek: 24 }));
    expect(calculateOvertimeMinutes(createWeekEntries('2027-01-04', 25), contracts)).toBe(60);
  });
});
