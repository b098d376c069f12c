const { default: DefaultSequencer } = require('@jest/test-sequencer');

function selectProjectTests(tests, projectName) {
  return tests.filter(({ context }) => context.config.displayName?.name === projectName);
}

/**
 * On a cold cache, workers that load React Native at the same time each compile all of it. One
 * acceptance file therefore compiles it while the other workers run the `emulator` project.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const leadingTests = [
      ...selectProjectTests(sortedTests, 'acceptance-ios').slice(0, 1),
      ...selectProjectTests(sortedTests, 'emulator'),
    ];
    return [...new Set([...leadingTests, ...sortedTests])];
  }
};
