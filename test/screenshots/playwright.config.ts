import {defineConfig} from '@playwright/test';
import {sharedConfig} from '../e2e/support/sharedConfig';

export default defineConfig(sharedConfig, {
  testDir: '.',
  testMatch: '*.scene.ts',
  outputDir: '../../test-results',
  timeout: 600_000,
  use: {seed: 'full'},
});
