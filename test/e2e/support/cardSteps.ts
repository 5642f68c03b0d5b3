import type {APIRequestContext, Page} from '@playwright/test';
import type {AppDriver} from './appDriver';

export async function fillCardholder(
  app: AppDriver,
  firstName: string,
  lastName: string,
  number: string,
): Promise<void> {
  await app.getField('First name').fill(firstName);
  await app.getField('Last name').fill(lastName);
  await app.getField('Card number').fill(number);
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

export async function chooseImportOption(
  page: Page,
  rowTitle: string,
  optionName: string,
): Promise<void> {
  const option = page.getByRole('radio', {name: optionName, exact: true});
  await page.getByRole('button', {name: `${rowTitle}, Choose`}).click();
  await option.click();
  await option.waitFor({state: 'hidden'});
}
