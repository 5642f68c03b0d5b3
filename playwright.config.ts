import {defineConfig} from '@playwright/test';
import {sharedConfig} from './test/e2e/support/sharedConfig';

export default defineConfig(sharedConfig, {
  testDir: 'test/e2e',
  outputDir: 'test-results',
});
