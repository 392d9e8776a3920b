const DefaultSequencer = require('@jest/test-sequencer').default;

function isScreenTest({ context }) {
  return context.config.displayName.name === 'screens';
}

/**
 * Runs one screen test beside the Node tests, so that only one worker transforms
 * React Native and the other screen tests find it in the cache.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(isScreenTest);
    return [
      ...screenTests.slice(0, 1),
      ...sortedTests.filter(test => !isScreenTest(test)),
      ...screenTests.slice(1),
    ];
  }
};
