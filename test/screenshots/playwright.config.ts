import {defineConfig} from '@playwright/test';
import {sharedConfig} from '../e2e/support/sharedConfig';

const sizes = (process.env.SCREENSHOT_SIZES ?? '390x844,1194x834').split(',');

export default defineConfig({
  ...sharedConfig,
  testDir: '.',
  testMatch: '*.scene.ts',
  outputDir: '../../test-results',
  projects: sizes.map(size => {
    const [width = 0, height = 0] = size.split('x').map(Number);
    return {name: size, use: {viewport: {width, height}, seed: 'full'}};
  }),
});
