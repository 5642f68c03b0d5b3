import path from 'node:path';
import {expect, test, type Page} from '@playwright/test';
import {listAccessibilityViolations} from '../e2e/support/accessibility';

/** Lets animations end and photos load. */
const SETTLE_DURATION_MS = 600;

type Variant = {width: number; height: number; languageTag: string};

/** The first is the project's own. The others have the same layout, so switching to them keeps the screen's state. */
const VARIANTS_BY_PROJECT: Record<string, Variant[]> = {
  phone: [
    {width: 390, height: 844, languageTag: 'en-GB'},
    {width: 834, height: 1194, languageTag: 'en-GB'},
    {width: 844, height: 390, languageTag: 'en-GB'},
    {width: 320, height: 568, languageTag: 'en-GB'},
    {width: 320, height: 568, languageTag: 'fr-FR'},
    {width: 390, height: 844, languageTag: 'es-ES'},
  ],
  tablet: [
    {width: 1194, height: 834, languageTag: 'en-GB'},
    {width: 900, height: 600, languageTag: 'fr-FR'},
  ],
};

/** Saves screenshots/<size>-<language>/<name>.png. With SCREENSHOT_REVIEW set, it saves every variant and checks accessibility. */
export async function captureScreenshot(
  page: Page,
  name: string,
): Promise<void> {
  const [defaultVariant, ...otherVariants] =
    VARIANTS_BY_PROJECT[test.info().project.name] ?? [];
  if (!defaultVariant) {
    throw new Error(
      `Project "${test.info().project.name}" has no screenshot variants`,
    );
  }
  await page.mouse.move(0, 0);
  await saveScreenshot(page, name, defaultVariant);

  if (process.env.SCREENSHOT_REVIEW) {
    expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    for (const variant of otherVariants) {
      await applyVariant(page, variant);
      await saveScreenshot(page, name, variant);
    }
    await applyVariant(page, defaultVariant);
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
}

async function applyVariant(
  page: Page,
  {width, height, languageTag}: Variant,
): Promise<void> {
  await page.setViewportSize({width, height});
  await page.evaluate(tag => {
    if (navigator.languages[0] !== tag) {
      Object.defineProperty(navigator, 'languages', {
        value: [tag],
        configurable: true,
      });
      window.dispatchEvent(new Event('languagechange'));
    }
  }, languageTag);
}

async function saveScreenshot(
  page: Page,
  name: string,
  {width, height, languageTag}: Variant,
): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const directoryName = `${width}x${height}-${languageTag.slice(0, 2)}`;
  await page.screenshot({
    path: path.join(
      __dirname,
      '../../screenshots',
      directoryName,
      `${name}.png`,
    ),
  });
}
