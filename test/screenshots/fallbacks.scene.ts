import type {Page} from '@playwright/test';
import type {Permission} from '../../src/api/types';
import {createAppDriver} from '../e2e/support/appDriver';
import {openDoor} from '../e2e/support/equipmentSteps';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test.use({seed: 'minimal'});

test.afterEach(({page}) => page.unrouteAll({behavior: 'ignoreErrors'}));

async function routePermissions(page: Page, permissions: Permission[]) {
  await page.route(/\/(sign-in|session)$/, async route => {
    const response = await route.fetch();
    const json = {...(await response.json()), permissions};
    await route.fulfill({response, json});
  });
}

test('launch', async ({app, page}) => {
  // The preview's storage awaits the result, so the stores never finish loading.
  await page.addInitScript(
    'Storage.prototype.getItem = () => new Promise(() => {})',
  );
  await app.openPreview({hasDefaultServer: false});
  await expect(page.locator('#loading')).toBeHidden();
  await captureScreenshot(page, 'launch');
});

test('few permissions', async ({app, page}) => {
  await routePermissions(page, ['doors.view']);
  await page.route(/\/doors$/, async route =>
    route.fulfill({
      response: await route.fetch(),
      status: 403,
      json: {status: 403, title: 'Not permitted', code: 'NOT_PERMITTED'},
    }),
  );
  await app.signIn('observer');
  await captureScreenshot(page, 'home-one-permission');

  await app.openArea('Doors');
  await expect(app.getText('Not permitted')).toBeVisible();
  await captureScreenshot(page, 'not-permitted');

  await routePermissions(page, []);
  await page.reload();
  await expect(app.getText('Connected')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(2);
  await captureScreenshot(page, 'home-no-permissions');

  await app.openArea('Settings');
  await captureScreenshot(page, 'settings-no-permissions');
});

test('door permissions only', async ({app, page}) => {
  await routePermissions(page, ['doors.view', 'doors.control']);
  await app.signIn('guard');
  await openDoor(app, page, 'Staff entrance');
  await app.getButton('Add to favorites').click();
  await app.openArea('Home');
  await captureScreenshot(page, 'home-doors-only');
});

test('recovery', async ({page, server}) => {
  // The `app` fixture fails a test that logs an error.
  const app = createAppDriver(page, server.apiUrl);
  await page.route(/\/doors$/, async route =>
    route.fulfill({
      response: await route.fetch(),
      json: {items: [{id: 'd1', state: 'malformed'}]},
    }),
  );
  await app.signIn();
  await app.openArea('Doors');
  await expect(app.getButton('Restart Lintel')).toBeVisible();
  await captureScreenshot(page, 'recovery');

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await app.getButton('Restart Lintel').click();
  await app.openArea('Doors');
  await expect(app.getButton(/^Bike storage/)).toBeVisible();
});

test('database not writable', async ({app, page}) => {
  await app.signIn('guard');
  await app.getButton('Lockdown').click();
  await app.confirmSheet('Lock down Head office');
  await expect(app.getButton(/^Lockdown: /)).toBeVisible();
  await page.route(/\/(session|lockdowns)$/, async route => {
    const response = await route.fetch();
    const body = await response.json();
    const json = body.items
      ? {...body, items: [{...body.items[0], isRecorded: false}]}
      : {...body, isDatabaseWritable: false};
    await route.fulfill({response, json});
  });
  await page.reload();
  await expect(app.getText('The server cannot save')).toBeVisible();
  await captureScreenshot(page, 'home-database-not-writable');

  await app.getButton(/^Lockdown: /).click();
  await expect(page.getByText(/^In effect, not recorded yet/)).toBeVisible();
  await captureScreenshot(page, 'lockdown-not-recorded');
});
