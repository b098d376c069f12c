import { createShift } from '../../../../tests/support/builders';
import { HOUR_MS, toDatetime } from '../../dates';
import { findShiftProjectId } from '../shiftProject';

function createProjectShift(projectId: string, date: string, time: string) {
  const start = toDatetime(date, time);
  return createShift({ projectId, start, end: start + 8 * HOUR_MS });
}

const overnight = createProjectShift('gala', '2027-01-11', '18:00');
const morning = createProjectShift('summit', '2027-01-12', '08:00');
const evening = createProjectShift('launch', '2027-01-12', '17:00');

describe('findShiftProjectId', () => {
  it.each([
    ['prefers a shift that starts on the date', [overnight, morning], 'summit'],
    ['falls back to a shift from the night before', [overnight], 'gala'],
    ['returns null for two projects on the date', [morning, evening], null],
    ['returns null without a shift', [], null],
  ])('%s', (_title, shifts, expected) => {
    expect(findShiftProjectId(shifts, '2027-01-12')).toBe(expected);
  });
});
