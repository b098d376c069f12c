const { projects } = require('../../jest.config');

/** One process cannot keep the emulator busy, so the sequences are divided over several. */
const SHARD_COUNT = 3;

function createProject(displayName, fileName, globals = {}) {
  return {
    ...projects.find((project) => project.displayName === 'emulator'),
    displayName,
    globals,
    rootDir: `${__dirname}/../..`,
    testMatch: [`<rootDir>/tests/faults/${fileName}`],
  };
}

module.exports = {
  maxWorkers: SHARD_COUNT + 1,
  testTimeout: 60 * 60_000,
  projects: [
    ...Array.from({ length: SHARD_COUNT }, (_, index) =>
      createProject(`shard-${index}`, 'sequences.test.ts', {
        SHARD: { index, count: SHARD_COUNT },
      }),
    ),
    createProject('clock-in', 'clockIn.test.ts'),
  ],
};
