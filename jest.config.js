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
  // The other cores run the server or browser tests.
  maxWorkers: '50%',
  // A worker keeps the modules of each file that it has run, and would reach the heap limit.
  workerIdleMemoryLimit: '1GB',
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 60_000,
};
