import {defineConfig} from '@playwright/test';
import {sharedConfig} from './test/e2e/support/sharedConfig';

export default defineConfig(sharedConfig, {
  testDir: 'test/e2e',
  outputDir: 'test-results',
  // Both sizes use the same components, so only the tests of a tablet's layout run twice.
  projects: [{name: 'tablet', grep: /@layout/}],
});
