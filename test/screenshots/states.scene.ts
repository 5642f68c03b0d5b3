import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

const CORS_HEADERS = {'Access-Control-Allow-Origin': '*'};
const LIST_URL_PATTERN =
  /\/(dashboard-counts|doors|elevator-cabs|partitions|cameras)$/;

test.use({seed: 'minimal'});

test.afterEach(({page}) => page.unrouteAll({behavior: 'ignoreErrors'}));

test('loading lists', async ({app, page}) => {
  await page.route(LIST_URL_PATTERN, () => {});
  await app.signIn();
  await captureScreenshot(page, 'home-loading');

  await app.openArea('Intrusion');
  await captureScreenshot(page, 'intrusion-loading');
});

test('failed lists', async ({app, page}) => {
  await page.route(LIST_URL_PATTERN, route =>
    route.fulfill({status: 502, headers: CORS_HEADERS}),
  );
  await app.signIn();
  await app.openArea('Doors');
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreenshot(page, 'doors-error');

  await app.openArea('Home');
  await captureScreenshot(page, 'home-error');
});

test('empty lists', async ({app, page}) => {
  await page.route(/\/(doors|partitions|cameras)$/, async route =>
    route.fulfill({
      response: await route.fetch(),
      json: {items: [], nextCursor: null},
    }),
  );
  await app.signIn();
  for (const areaName of ['Doors', 'Intrusion', 'Video'] as const) {
    await app.openArea(areaName);
    await captureScreenshot(page, `${areaName.toLowerCase()}-empty`);
  }
});

test('refused command', async ({app, page}) => {
  await page.route('**/commands', route =>
    route.fulfill({
      status: 403,
      headers: CORS_HEADERS,
      json: {status: 403, title: 'Not permitted', code: 'NOT_PERMITTED'},
    }),
  );
  await app.signIn();
  await app.openArea('Doors');
  await app.getButton(/^Bike storage/).click();
  await app.getButton('Unlock').click();
  await app.confirmSheet('Unlock');
  await expect(page.getByRole('alert')).toContainText('Not permitted');
  await captureScreenshot(page, 'door-not-permitted');
});
