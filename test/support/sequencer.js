const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * With an empty cache, workers that start screen tests together each compile
 * all of React Native. So one file of each platform goes first, and the other
 * workers run the server's tests meanwhile.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const ofProject = name =>
      sorted.filter(({ context }) => context.config.displayName.name === name);
    const [android, ios, node] = ['android', 'ios', 'node'].map(ofProject);
    return [
      ...new Set([
        ...android.slice(0, 1),
        ...ios.slice(0, 1),
        ...node,
        ...sorted,
      ]),
    ];
  }
};
