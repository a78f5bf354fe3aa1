const { readFileSync } = require('node:fs');
const DefaultSequencer = require('@jest/test-sequencer').default;

const loadsApp = ({ path }) => readFileSync(path, 'utf8').includes('setUpApp(');

/**
 * Starts one test file that loads the whole app, and runs the adapters' tests meanwhile.
 * Two such files at once would each transform every module.
 */
module.exports = class extends DefaultSequencer {
  sort(tests) {
    const appTests = tests
      .filter(loadsApp)
      .sort((first, second) => second.path.localeCompare(first.path));
    return [
      ...appTests.slice(0, 1),
      ...tests.filter(test => !loadsApp(test)),
      ...appTests.slice(1),
    ];
  }
};
