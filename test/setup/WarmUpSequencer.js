const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * The first screen test compiles the UI libraries. It starts at once and the others run last, so
 * that they find its output in the cache and no two workers compile the same files.
 */
module.exports = class WarmUpSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(test => test.path.endsWith('.tsx'));
    const otherTests = sortedTests.filter(test => !screenTests.includes(test));
    return [...screenTests.slice(0, 1), ...otherTests, ...screenTests.slice(1)];
  }
};
