import type {Page, Route} from '@playwright/test';
import type {AppDriver} from '../e2e/support/appDriver';
import {expect, test} from '../e2e/support/fixtures';
import {createLevel} from '../e2e/support/levelSteps';
import {captureScreenshot} from './captureScreenshot';
import {padName, routeLongNames} from './longNames';

const LONG_LEVEL_NAME = 'Laboratoires de recherche, accès de nuit';
const LONG_CARD_NUMBER = '12345678901234567890';

function leaveScreen(app: AppDriver) {
  return app
    .getButton(/^(Back|Close)$/)
    .last()
    .click();
}

/** Captures the screen that `openScreen` opens while its request is pending, and after that request fails. */
async function captureLoadingAndError(
  page: Page,
  name: string,
  urlPattern: RegExp,
  openScreen: () => Promise<unknown>,
) {
  const pendingRoutes: Route[] = [];
  await page.route(urlPattern, route => pendingRoutes.push(route));
  await openScreen();
  await captureScreenshot(page, `${name}-loading`);

  const failRequest = (route: Route) => route.fulfill({status: 500, json: {}});
  await page.route(urlPattern, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await captureScreenshot(page, `${name}-error`);
}

test.afterEach(({page}) => page.unrouteAll({behavior: 'ignoreErrors'}));

test('long names in administration', async ({app, api, page, server}) => {
  const levelId = await createLevel(api, LONG_LEVEL_NAME, 'd12', 'cleaning');
  await api.post('/cards', {
    data: {
      number: LONG_CARD_NUMBER,
      firstName: padName('Aaliyah'),
      lastName: padName('Aaberg'),
      state: 'suspended',
      accessLevelIds: [levelId],
    },
  });
  await routeLongNames(page, server.apiUrl);
  await app.signIn();
  await app.openArea('Cards');
  await expect(app.getButton(/^Aaliyah Wolf/)).toBeVisible();
  await captureScreenshot(page, 'long-cards');

  await app.getButton(/^Aaliyah Wolf/).click();
  await captureScreenshot(page, 'long-card-profile');

  await app.getButton('Edit card').click();
  await captureScreenshot(page, 'long-card-editor');

  await app.getButton(/^Replace lost card/).click();
  await captureScreenshot(page, 'long-card-replace');

  await app.confirmSheet('Cancel');
  await app.getButton(/^Check access/).click();
  await app.getButton('Choose a door or floor').click();
  await app.getSheet().getByRole('searchbox').fill('Server room');
  await page.getByRole('radio', {name: /^Server room/}).click();
  await expect(app.getText('Does not open')).toBeVisible();
  await captureScreenshot(page, 'long-access-check');

  await leaveScreen(app);
  await app.getButton(/^History/).click();
  await app.getButton(/^Card created/).click();
  await captureScreenshot(page, 'long-audit-entry');

  await leaveScreen(app);
  await leaveScreen(app);
  await leaveScreen(app);
  await app.openArea('Levels');
  await page.getByRole('searchbox').fill('Laboratoires');
  await app.getButton(/^Laboratoires/).click();
  await captureScreenshot(page, 'long-level-editor');

  await app.getButton(/Assign to cards/).click();
  await captureScreenshot(page, 'long-level-cards');

  await leaveScreen(app);
  await leaveScreen(app);
  await app.openArea('Audit');
  await captureScreenshot(page, 'long-audit');

  await app.openArea('Settings');
  await captureScreenshot(page, 'long-settings');
});

test('loading and errors in administration', async ({app, page}) => {
  await app.signIn();
  await captureLoadingAndError(page, 'reports', /\/report-jobs/, () =>
    app.openArea('Reports'),
  );
  await captureLoadingAndError(page, 'audit', /\/audit-entries/, () =>
    app.openArea('Audit'),
  );
  await app.openArea('Cards');
  await app.getButton('State').click();
  await captureLoadingAndError(page, 'cards', /\/cards\?.*state=/, () =>
    page.getByRole('radio', {name: 'Suspended'}).click(),
  );
});

test('pending sync and discard prompt', async ({app, page, simulator}) => {
  await simulator.put('/controllers/freight-controller', {
    data: {isOnline: false},
  });
  await app.signIn('hr');
  await app.openArea('Levels');
  await app.getButton(/^Security/).click();
  await captureScreenshot(page, 'level-read-only');

  await app.getButton(/Assign to cards/).click();
  await page.getByRole('checkbox', {checked: false}).first().click();
  await leaveScreen(app);
  await captureScreenshot(page, 'level-cards-discard');

  await app.confirmSheet('Keep editing');
  await app.getButton('Assign to 1 card').click();
  await app.confirmSheet('Assign to 1 card');
  await leaveScreen(app);
  await app.openArea('Cards');
  await app
    .getButton(/Sync pending/)
    .first()
    .click();
  await captureScreenshot(page, 'card-sync-pending');

  await app.getButton('Edit card').click();
  await page.getByRole('radio', {name: 'Lost'}).click();
  await captureScreenshot(page, 'card-lost');
});
