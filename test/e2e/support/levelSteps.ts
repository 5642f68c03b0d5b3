import type {APIRequestContext, Page} from '@playwright/test';

export async function createLevel(
  api: APIRequestContext,
  name: string,
  doorId: string,
  scheduleId: string,
): Promise<string> {
  const response = await api.post('/access-levels', {
    data: {name, entries: [{targetType: 'door', targetId: doorId, scheduleId}]},
  });
  return (await response.json()).id;
}

export async function createCard(
  api: APIRequestContext,
  number: string,
  name: string,
  accessLevelIds: string[] = [],
): Promise<void> {
  const [firstName, lastName] = name.split(' ');
  await api.post('/cards', {
    data: {
      number,
      firstName,
      lastName,
      accessLevelIds,
    },
  });
}

export async function chooseCsvFile(
  page: Page,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: /^Choose (another )?file$/}).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'new-starters.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
