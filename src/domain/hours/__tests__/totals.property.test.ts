import { eachWeekOfInterval, format, startOfISOWeek } from 'date-fns';
import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';

import { createTimeEntry } from '../../../../tests/support/builders';
import { MINUTE_MS } from '../../dates';
import { calculateOvertimeMinutes, calculateWeekTotalMinutes } from '../totals';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 };
// The range contains week 53 of 2026 and the start of daylight saving time.
const RANGE = { start: new Date('2026-12-21T00:00'), end: new Date('2027-04-04T23:59') };

const formatDate = (date) => format(date, 'yyyy-MM-dd');
const WEEK_START_DATES = eachWeekOfInterval(RANGE, { weekStartsOn: 1 }).map(formatDate);

const samplesArbitrary = fc.array(
  fc.record({
    start: fc.integer({ min: RANGE.start.getTime(), max: RANGE.end.getTime() }),
    workedMinutes: fc.integer({ min: 1, max: 1200 }),
    breakMinutes: fc.nat(240),
  }),
  { maxLength: 60, size: 'max' },
);
const hoursArbitrary = fc.integer({ min: 1, max: 40 });

function createEntries(samples) {
  return samples.map(({ start, workedMinutes, breakMinutes }) =>
    createTimeEntry({
      start,
      end: start + (workedMinutes + breakMinutes) * MINUTE_MS,
      breakMinutes,
    }),
  );
}

function createContracts(hoursPerWeek) {
  return [{ startDate: WEEK_START_DATES[0], hoursPerWeek }];
}

function sumSamplesInWeek(samples, weekStartDate) {
  const weekSamples = samples.filter(
    ({ start }) => formatDate(startOfISOWeek(start)) === weekStartDate,
  );
  return sumBy(weekSamples, (sample) => sample.workedMinutes);
}

describe('hour totals', () => {
  it('counts each worked minute once, in the ISO week that date-fns assigns to its start', () => {
    fc.assert(
      fc.property(samplesArbitrary, (samples) => {
        const entries = createEntries(samples);
        expect(WEEK_START_DATES.map((date) => calculateWeekTotalMinutes(entries, date))).toEqual(
          WEEK_START_DATES.map((date) => sumSamplesInWeek(samples, date)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('makes overtime the sum of the week totals above the contract', () => {
    fc.assert(
      fc.property(samplesArbitrary, hoursArbitrary, (samples, hours) => {
        expect(calculateOvertimeMinutes(createEntries(samples), createContracts(hours))).toBe(
          sumBy(WEEK_START_DATES, (date) =>
            Math.max(0, sumSamplesInWeek(samples, date) - hours * 60),
          ),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps overtime equal when deleted and running entries are added', () => {
    fc.assert(
      fc.property(samplesArbitrary, hoursArbitrary, (samples, hours) => {
        const entries = createEntries(samples);
        const extendedEntries = entries.flatMap((entry) => [
          { ...entry, deleted: true },
          { ...entry, running: true, end: null },
          entry,
        ]);
        expect(calculateOvertimeMinutes(extendedEntries, createContracts(hours))).toBe(
          calculateOvertimeMinutes(entries, createContracts(hours)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
