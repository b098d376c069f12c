import { toDatetime } from '@/domain/dates';

import { createFormatters } from '../createFormatters';

const english = createFormatters('en');
const dutch = createFormatters('nl');
const TODAY = '2027-01-12';

describe('createFormatters', () => {
  it.each([
    [TODAY, '23:00', '18:00 – 23:00'],
    ['2027-01-13', '00:00', '18:00 – 00:00'],
    ['2027-01-13', '02:00', '18:00 – 02:00 +1'],
    ['2027-01-14', '02:00', '18:00 – 02:00 +2'],
  ])('formats a time range that ends on %s at %s', (date, time, expected) => {
    expect(english.formatTimeRange(toDatetime(TODAY, '18:00'), toDatetime(date, time))).toBe(
      expected,
    );
  });

  it.each([
    ['2027-01-10', 'Sun 10 Jan', 'Zo 10 jan'],
    ['2027-01-11', 'Yesterday', 'Gisteren'],
    [TODAY, 'Today', 'Vandaag'],
    ['2027-01-13', 'Tomorrow', 'Morgen'],
    ['2027-01-18', 'Monday', 'Maandag'],
    ['2027-01-19', 'Tue 19 Jan', 'Di 19 jan'],
  ])('formats %s relative to today', (date, ...expected) => {
    expect([english, dutch].map((formatters) => formatters.formatRelativeDay(date, TODAY))).toEqual(
      expected,
    );
  });

  it.each([
    [TODAY, '08:12'],
    ['2027-01-11', '11 Jan 08:12'],
  ])('formats a timestamp on %s as %s', (date, expected) => {
    expect(english.formatTimestamp(toDatetime(date, '08:12'), TODAY)).toBe(expected);
  });

  it.each([
    ['2027-01-25', '2027-01-25', 'Mon 25 Jan'],
    ['2027-01-25', '2027-01-29', 'Mon 25 – Fri 29 Jan'],
    ['2027-01-29', '2027-02-01', 'Fri 29 Jan – Mon 1 Feb'],
  ])('formats the date range %s to %s', (from, to, expected) => {
    expect(english.formatDateRange(from, to, 'short')).toBe(expected);
  });

  it('keeps the second Dutch weekday of a range in lower case', () => {
    expect(dutch.formatDateRange('2027-01-25', '2027-01-29', 'short')).toBe('Ma 25 – vr 29 jan');
  });

  it('formats an ISO week across a year boundary', () => {
    expect(english.formatWeek('2026-12-28')).toBe('Week 53 · 28 Dec – 3 Jan');
  });

  it('capitalizes a Dutch month', () => {
    expect(dutch.formatMonth('2027-03')).toBe('Maart 2027');
  });

  it.each([
    [0, '0h'],
    [19, '19m'],
    [59.6, '1h'],
    [450, '7h 30m'],
    [-90, '−1h 30m'],
    [-0.2, '0h'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(english.formatDuration(minutes)).toBe(expected);
  });

  it('formats cents as euros', () => {
    expect([english.formatEuros(123450), dutch.formatEuros(123450)]).toEqual([
      '€1,234.50',
      '€\u00a01.234,50',
    ]);
  });

  it('groups the digits of a number', () => {
    expect([english.formatNumber(199105), dutch.formatNumber(199105)]).toEqual([
      '199,105',
      '199.105',
    ]);
  });
});
