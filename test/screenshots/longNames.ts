import type {Page} from '@playwright/test';

const NAME_LENGTH = 50;
const NAME_SUFFIX = ' Wolfenschiessen-Beaumarchais du Grand Amphithéâtre';
const NAME_KEY_PATTERN =
  /^(name|message|ackBy|startedBy|(site|display|cardholder|operator|unlockSchedule)Name)$/;

export function padName(name: string): string {
  return (name + NAME_SUFFIX).slice(0, NAME_LENGTH);
}

/** Pads every name in the JSON responses of `apiUrl` to 50 characters. */
export async function routeLongNames(page: Page, apiUrl: string) {
  await page.route(
    url => url.port === new URL(apiUrl).port,
    async route => {
      const response = await route.fetch();
      if (!response.headers()['content-type']?.startsWith('application/json')) {
        await route.fulfill({response});
        return;
      }
      const json = JSON.parse(await response.text(), (key, value) =>
        typeof value === 'string' && NAME_KEY_PATTERN.test(key)
          ? padName(value)
          : value,
      );
      await route.fulfill({response, json});
    },
  );
}
