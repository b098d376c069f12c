import { runSequences } from './model/runSequences';
import { generateSequences } from './model/steps';

const SEQUENCE_COUNT = 4;

const weights = {
  toggleTimer: 4,
  editEntry: 4,
  toggleEntryDeleted: 1,
  setAvailability: 2,
  toggleTask: 2,
  applyAgain: 1,
  goOffline: 2,
  goOnline: 2,
  dropResponse: 4,
  restartApp: 2,
};

it('stores each confirmed change once or lists it as rejected', async () => {
  const sequences = generateSequences({ seed: 1, sequenceCount: SEQUENCE_COUNT, weights });

  const { failures, changeCount } = await runSequences(sequences, SEQUENCE_COUNT);

  expect(failures).toEqual([]);
  expect(changeCount).toBeGreaterThan(SEQUENCE_COUNT);
}, 180_000);
