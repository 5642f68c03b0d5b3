import {defineConfig} from 'vitest/config';
import {compiledUrlPlugin} from './test/support/compiledSources.js';

const UNIT_TESTS = 'test/**/*.unit.test.ts';

export default defineConfig({
  plugins: [compiledUrlPlugin],
  test: {
    // Each worker holds a connection pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    // No test mocks a module, so a worker loads the server once for all its files.
    isolate: false,
    // pg-boss warns when a test's Date differs from PostgreSQL's clock.
    execArgv: ['--disable-warning=pg-boss-w02'],
    globalSetup: 'test/support/compiledSources.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000}},
    projects: [
      {extends: true, test: {name: 'unit', include: [UNIT_TESTS]}},
      {
        extends: true,
        test: {
          name: 'database',
          include: ['test/**/*.test.ts'],
          exclude: [UNIT_TESTS],
          globalSetup: 'test/support/templateDatabase.ts',
        },
      },
    ],
  },
});
