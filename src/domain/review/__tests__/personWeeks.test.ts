import { createShift, createTimeEntry, createUser } from '../../../../tests/support/builders';
import { toDatetime } from '../../dates';
import { listPersonWeeks, selectUnreviewedEntries } from '../personWeeks';

const NOW = toDatetime('2027-01-18');
const user = createUser({ contractHoursPerWeek: 32, contracts: [] });

function createTimes(date, startTime, endTime) {
  return { userId: user.id, start: toDatetime(date, startTime), end: toDatetime(date, endTime) };
}

function getPersonWeek(overrides) {
  const week = {
    weekStartDate: '2027-01-11',
    users: [user],
    entries: [],
    shifts: [],
    ...overrides,
  };
  return listPersonWeeks(week, NOW)[0];
}

it('compares worked minutes with planned and contract minutes', () => {
  const personWeek = getPersonWeek({
    entries: [createTimeEntry(createTimes('2027-01-12', '08:00', '17:00'))],
    shifts: [createShift(createTimes('2027-01-12', '08:00', '16:00'))],
  });

  expect(personWeek).toMatchObject({
    workedMinutes: 540,
    plannedMinutes: 480,
    contractMinutes: 1920,
  });
});

it('leaves out a shift that starts in the next week', () => {
  const shifts = [createShift(createTimes('2027-01-18', '00:00', '08:00'))];

  expect(getPersonWeek({ shifts }).plannedMinutes).toBe(0);
});

it('lists a shift whose only entry was deleted as without hours', () => {
  const times = createTimes('2027-01-12', '08:00', '16:00');
  const shifts = [createShift(times)];

  const personWeek = getPersonWeek({
    shifts,
    entries: [createTimeEntry({ ...times, deleted: true })],
  });

  expect(personWeek.shiftsWithoutHours).toEqual(shifts);
});

describe('a Monday shift from 00:00 with a clock-in on Sunday', () => {
  const times = createTimes('2027-01-11', '00:00', '06:00');
  const start = toDatetime('2027-01-10', '23:50');
  const personWeek = getPersonWeek({
    shifts: [createShift(times)],
    entries: [createTimeEntry({ ...times, start, date: '2027-01-10' })],
  });

  it('is not listed as without hours', () => {
    expect(personWeek.shiftsWithoutHours).toEqual([]);
  });

  it('adds no worked minutes to the week', () => {
    expect(personWeek.workedMinutes).toBe(0);
  });
});

it('leaves out a deactivated user without hours or shifts', () => {
  expect(getPersonWeek({ users: [{ ...user, active: false }] })).toBeUndefined();
});

it('selects neither running nor flagged entries for the review of a week', () => {
  const unreviewed = createTimeEntry();
  const entries = [
    unreviewed,
    createTimeEntry({ running: true }),
    createTimeEntry({ reviewStatus: 'flagged' }),
  ];

  expect(selectUnreviewedEntries(entries)).toEqual([unreviewed]);
});
