const preset = require('@react-native/jest-preset');

const shippedAsModules = [
  '(jest-)?react-native.*',
  '@exodus',
  '@notifee',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

// Looking a global up in Jest's sandbox is slow, and React does so for every element.
const sandboxInjectedGlobals = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'Symbol',
];

function phone(platform, folders) {
  return {
    displayName: platform,
    sandboxInjectedGlobals,
    preset: '@react-native/jest-preset',
    testMatch: folders.map(folder => `<rootDir>/test/${folder}/**/*.test.js`),
    haste: { ...preset.haste, defaultPlatform: platform },
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(${shippedAsModules.join('|')})/)`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  testSequencer: '<rootDir>/test/support/sequencer.js',
  testTimeout: 150_000,
  // Each worker holds database connections, of which PostgreSQL allows 100.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      sandboxInjectedGlobals,
      testMatch: ['<rootDir>/test/{domain,server}/**/*.test.js'],
    },
    phone('android', ['app', 'acceptance', 'device']),
    phone('ios', ['acceptance']),
  ],
};
