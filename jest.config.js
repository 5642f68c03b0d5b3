const {getHeapStatistics} = require('node:v8');

const UNCOMPILED_PACKAGES = [
  '@notifee',
  '@react-native',
  'react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  // In Jest's sandbox, each read of a global goes through an interceptor. These become local variables.
  sandboxInjectedGlobals: [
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
    'WeakMap',
    'WeakSet',
  ],
  // The other cores run the server or browser tests.
  maxWorkers: '50%',
  // A worker keeps the modules of each file that it has run, and would reach the heap limit.
  workerIdleMemoryLimit: Math.floor(getHeapStatistics().heap_size_limit / 2),
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 60_000,
};
