import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Each worker holds a connection pool; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // The report renderer is a child process, which inherits this loader.
    // pg-boss warns when a test's Date differs from PostgreSQL's clock.
    execArgv: ['--import', 'tsx', '--disable-warning=pg-boss-w02'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000}},
  },
});
