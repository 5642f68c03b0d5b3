import {existsSync} from 'node:fs';
import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';

/** In order of preference. The headless shell opens no browser interface for each test, which saves CPU time. */
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export const sharedConfig: PlaywrightTestConfig = {
  globalSetup: require.resolve('./globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser and a server.
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Hinting rounds glyph widths, which phones do not.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    {name: 'phone', use: {viewport: {width: 390, height: 844}}},
    {name: 'tablet', use: {viewport: {width: 1194, height: 834}}},
  ],
};
