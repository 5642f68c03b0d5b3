import type {Page} from '@playwright/test';
import {fillCardholder} from './support/cardSteps';
import {expect, test} from './support/fixtures';

/** The server carries out the next POST to `path`, and the app receives a proxy's page instead of the response. */
async function loseNextResponse(page: Page, path: string) {
  let isLost = false;
  await page.route(`**${path}`, async route => {
    if (isLost || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isLost = true;
    const response = await route.fetch();
    return route.fulfill({
      response,
      contentType: 'text/html',
      body: '<p>Busy</p>',
    });
  });
}

test('keeps both people when the next one is typed over an unconfirmed card', async ({
  app,
  api,
  page,
}) => {
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton('Add card').click();
  await fillCardholder(app, 'Sam', 'Marino', '2002');
  await loseNextResponse(page, '/cards');
  await app.getButton('Save card').click();
  await expect(app.getText('Not confirmed')).toBeVisible();

  await fillCardholder(app, 'Ann', 'Reed', '2003');
  await app.getButton('Save card').click();
  await expect(app.getText(/^“Sam Marino” was saved/)).toBeVisible();
  await app.getButton('Save card').click();

  await expect(app.getText('Card saved for Ann Reed')).toBeVisible();
  const {items} = await (await api.get('/cards')).json();
  expect(items).toMatchObject([{lastName: 'Marino'}, {lastName: 'Reed'}]);
});

test('scrolls a form to its first error', async ({app}) => {
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton('Add card').click();
  await fillCardholder(app, 'Sam', 'Marino', '2002');
  await app.getField('PIN (optional)').fill('12');
  await app.getButton('Take photo').scrollIntoViewIfNeeded();

  await app.getButton('Save card').click();

  await expect(app.getText('Enter 4 to 6 digits')).toBeInViewport({ratio: 1});
});
