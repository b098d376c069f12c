import { z } from 'zod';

import { runSequences } from '../sync/model/runSequences';
import { generateSequences } from '../sync/model/steps';

/** Set by jest.config.js in this directory. */
declare const SHARD: { index: number; count: number };

const SEQUENCE_CONCURRENCY = 5;

const { FAULT_SEED: seed, FAULT_SEQUENCE_COUNT: sequenceCount } = z
  .object({
    FAULT_SEED: z.coerce.number().int().default(1),
    FAULT_SEQUENCE_COUNT: z.coerce.number().int().positive().default(500),
  })
  .parse({ ...process.env });

const weights = {
  addEntry: 6,
  toggleTimer: 24,
  editEntry: 20,
  toggleEntryDeleted: 8,
  setAvailability: 14,
  requestLeave: 6,
  withdrawLeave: 6,
  toggleTask: 8,
  submitReceipt: 6,
  editReceipt: 6,
  reportDamage: 4,
  logOdometer: 8,
  markRead: 4,
  applyAgain: 10,
  discardRejection: 4,

  goOffline: 10,
  goOnline: 14,
  resetConnections: 6,
  stopAnswering: 6,
  exceedTimeout: 1,
  addLatency: 4,
  dropResponse: 14,
  restartApp: 6,
  killAtWrite: 10,
  fillDisk: 6,
  failDisk: 2,
  restoreDisk: 4,
  corruptCache: 4,
  setWrongClock: 6,
  deactivateUser: 2,
  reactivateUser: 2,
  switchUser: 3,
  flagEntry: 3,
  correctOdometer: 3,
};

it(`loses, duplicates and leaks nothing in ${sequenceCount} sequences of seed ${seed}`, async () => {
  const sequences = generateSequences({ seed, sequenceCount, weights }).filter(
    ({ index }) => index % SHARD.count === SHARD.index,
  );

  const { failures, ...counts } = await runSequences(sequences, SEQUENCE_CONCURRENCY);

  console.log({ sequenceCount: sequences.length, ...counts });
  expect(failures).toEqual([]);
});
