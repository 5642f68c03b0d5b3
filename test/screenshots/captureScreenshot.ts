import path from 'node:path';
import {test, type Page} from '@playwright/test';

/** Lets sheet animations end and photos load. */
const SETTLE_DURATION_MS = 700;

/** Saves screenshots/<size>/<name>.png. */
export async function captureScreenshot(
  page: Page,
  name: string,
): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({
    path: path.join(
      __dirname,
      '../../screenshots',
      test.info().project.name,
      `${name}.png`,
    ),
  });
}
