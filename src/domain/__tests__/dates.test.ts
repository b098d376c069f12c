import {
  addDays,
  addMonths,
  getIsoWeekNumber,
  getMonthEndDate,
  getWeekStartDate,
  listDates,
  toDatetime,
  toLocalDate,
} from '../dates';

it.each([
  ['2026-12-31', 53],
  ['2027-01-03', 53],
  ['2027-01-04', 1],
  ['2024-12-30', 1],
])('puts %s in ISO week %i', (date, weekNumber) => {
  expect(getIsoWeekNumber(date)).toBe(weekNumber);
});

it('starts a Sunday’s week on the Monday before it', () => {
  expect(getWeekStartDate('2027-01-10')).toBe('2027-01-04');
});

it('adds one day across the change to summer time', () => {
  expect(addDays('2027-03-28', 1)).toBe('2027-03-29');
});

it('subtracts a month across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthEndDate('2028-02')).toBe('2028-02-29');
});

it('lists both ends of a date range', () => {
  expect(listDates('2027-01-31', '2027-02-01')).toEqual(['2027-01-31', '2027-02-01']);
});

it('gives the local date, not the UTC date, just after midnight', () => {
  expect(toLocalDate(toDatetime('2027-01-11', '00:30'))).toBe('2027-01-11');
});
