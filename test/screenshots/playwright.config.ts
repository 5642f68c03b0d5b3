import {defineConfig} from '@playwright/test';
import type {SeedOption} from '../e2e/support/fixtures';
import {sharedConfig} from '../e2e/support/sharedConfig';

export default defineConfig<SeedOption>(sharedConfig, {
  testDir: '.',
  testMatch: '*.scene.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  use: {seed: 'full'},
});
