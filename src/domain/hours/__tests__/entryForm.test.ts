import { createShift, createTimeEntry } from '../../../../tests/support/builders';
import { HOUR_MS } from '../../dates';
import { createEntryFormSchema, getInitialFormValues } from '../entryForm';
import { calculateWorkedMinutes } from '../totals';
import { createEntryBetween } from './hoursFixtures';

const NOW = Date.parse('2027-01-11T12:00');
const DAY_TIMES = { startTime: '09:00', endTime: '17:00' };

function parseForm(changes, sourceFields = {}) {
  const source = { entry: null, shift: null, date: '2027-01-11', ...sourceFields };
  const values = { ...getInitialFormValues(source), ...changes };
  const { data, error } = createEntryFormSchema(source, () => NOW).safeParse(values);
  return { fields: data, error: error?.issues[0].message };
}

describe('a new entry', () => {
  it.each([
    ['startRequired', { endTime: '17:00' }],
    ['endRequired', { startTime: '09:00' }],
    ['endBeforeStart', { startTime: '17:00', endTime: '09:00' }],
    ['endBeforeStart', { startTime: '09:00', endTime: '09:00' }],
    ['tooLong', { startTime: '09:00', endTime: '09:01', endsNextDay: true }],
    ['skippedTime', { date: '2027-03-28', startTime: '02:30', endTime: '08:00' }],
    [
      'skippedTime',
      { date: '2027-03-27', startTime: '20:00', endTime: '02:30', endsNextDay: true },
    ],
    ['breakTooLong', { ...DAY_TIMES, breakText: '480' }],
    ['breakInvalid', { ...DAY_TIMES, breakText: '0,5' }],
    ['breakInvalid', { ...DAY_TIMES, breakText: '-5' }],
    ['noteTooLong', { ...DAY_TIMES, note: 'a'.repeat(2001) }],
  ])('reports %s (case %#)', (expectedError, changes) => {
    expect(parseForm(changes).error).toBe(expectedError);
  });

  it('accepts exactly 24 hours', () => {
    const { fields } = parseForm({ startTime: '08:00', endTime: '08:00', endsNextDay: true });
    expect(fields.end - fields.start).toBe(24 * HOUR_MS);
  });

  it('rejects 08:00 to 08:00 when daylight saving time ends, which is 25 hours', () => {
    const changes = { date: '2027-10-30', startTime: '08:00', endTime: '08:00', endsNextDay: true };
    expect(parseForm(changes).error).toBe('tooLong');
  });

  it('ignores whitespace around the break', () => {
    expect(parseForm({ ...DAY_TIMES, breakText: ' 30 ' }).fields.breakMinutes).toBe(30);
  });

  it('takes the times and the project from a shift', () => {
    const times = { start: Date.parse('2027-01-09T18:00'), end: Date.parse('2027-01-10T02:00') };
    const shift = createShift({ ...times, projectId: 'gala' });
    expect(parseForm({}, { shift }).fields).toMatchObject({
      ...times,
      date: '2027-01-09',
      projectId: 'gala',
    });
  });
});

describe('an edited entry', () => {
  const repeatedHourEntry = createEntryBetween('2027-10-31T02:05+01:00', '2027-10-31T05:00');

  it('keeps a start in the repeated hour when only the end changes', () => {
    const { fields } = parseForm({ endTime: '06:00' }, { entry: repeatedHourEntry });
    expect(fields.start).toBe(repeatedHourEntry.start);
    expect(calculateWorkedMinutes({ ...repeatedHourEntry, ...fields })).toBe(235);
  });

  it('selects the second occurrence of an end when the first is before the start', () => {
    const { fields } = parseForm({ endTime: '02:45' }, { entry: repeatedHourEntry });
    expect(fields.end).toBe(Date.parse('2027-10-31T02:45+01:00'));
  });

  it('keeps the seconds of an unchanged start and end', () => {
    const entry = createEntryBetween('2027-01-11T09:00:10', '2027-01-11T09:00:40');
    expect(parseForm({ note: 'Test' }, { entry }).fields).toMatchObject({
      start: entry.start,
      end: entry.end,
    });
  });

  it.each([{ endTime: '18:00' }, { startTime: '09:00' }])(
    'has the duration between the displayed times after %o',
    (changes) => {
      const entry = createEntryBetween('2027-01-11T10:00:40', '2027-01-11T17:00:40');
      const { fields } = parseForm(changes, { entry });
      expect(calculateWorkedMinutes({ ...entry, ...fields })).toBe(480);
    },
  );

  it('keeps the date from another time zone while the start is unchanged', () => {
    const entry = {
      ...createEntryBetween('2027-01-17T23:30Z', '2027-01-18T01:30Z'),
      date: '2027-01-17',
    };
    expect(parseForm({ endTime: '04:00' }, { entry }).fields.date).toBe('2027-01-17');
  });

  it('moves the start and the end to a changed date', () => {
    const entry = createEntryBetween('2027-01-08T22:00', '2027-01-09T02:00');
    expect(parseForm({ date: '2027-01-05' }, { entry }).fields).toMatchObject({
      date: '2027-01-05',
      start: Date.parse('2027-01-05T22:00'),
      end: Date.parse('2027-01-06T02:00'),
    });
  });
});

describe('a running entry', () => {
  const entry = createTimeEntry({ start: NOW - 2 * HOUR_MS, running: true, breakStartedAt: NOW });

  it('keeps running without an end', () => {
    const { fields } = parseForm({ startTime: '09:30' }, { entry });
    expect(fields).toMatchObject({ running: true, end: null, breakStartedAt: NOW });
  });

  it('stops with an end', () => {
    const { fields } = parseForm({ endTime: '12:00' }, { entry });
    expect(fields).toMatchObject({ running: false, end: NOW, breakStartedAt: null });
  });

  it('rejects a start in the future', () => {
    expect(parseForm({ startTime: '12:01' }, { entry }).error).toBe('startInFuture');
  });

  it('requires an end after 24 hours', () => {
    expect(parseForm({}, { entry: { ...entry, start: NOW - 25 * HOUR_MS } }).error).toBe(
      'endRequired',
    );
  });
});
