import type {APIRequestContext, Page} from '@playwright/test';
import type {Schemas} from '../../../src/api/types';
import type {AppDriver} from './appDriver';

/** Searches first, because the list renders only the rows in view. */
export async function openDoor(app: AppDriver, page: Page, name: string) {
  await app.openArea('Doors');
  await page.getByRole('searchbox').fill(name);
  await app.getButton(new RegExp(`^${name}`)).click();
}

export async function selectDoors(app: AppDriver, page: Page, names: string[]) {
  await app.getButton('Select doors').click();
  for (const name of names) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', {name}).click();
  }
  await app.getButton('Clear search').click();
}

export async function getServerDoor(api: APIRequestContext, doorId: string) {
  const {items}: {items: Schemas['Door'][]} = await (
    await api.get('/doors')
  ).json();
  return items.find(door => door.id === doorId);
}
