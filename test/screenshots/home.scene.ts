import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

for (const username of ['admin', 'guard', 'hr', 'observer'] as const) {
  test(`Home of ${username}`, async ({app, page}) => {
    await app.signIn(username);
    await expect(app.getText('Customer evening')).toBeAttached();
    await captureScreenshot(page, `home-${username}`);

    await app
      .getText('Coming up')
      .evaluate(label => label.scrollIntoView({block: 'center'}));
    await captureScreenshot(page, `home-${username}-scrolled`);
  });
}

test('the site selector', async ({app, page, simulator}) => {
  await simulator.put('/doors/d18', {data: {state: 'forced'}});
  await app.signIn('admin');
  await app.getButton(/^Site, All sites/).click();
  await captureScreenshot(page, 'site-selector');

  await page.getByRole('radio', {name: /^Head office/}).click();
  await expect(app.getButton(/elsewhere/)).toBeVisible();
  await captureScreenshot(page, 'home-selected-site');

  await app.openArea('Intrusion');
  await captureScreenshot(page, 'intrusion-selected-site');

  await app.openArea('Home');
  await app.openArea('Elevators');
  await captureScreenshot(page, 'elevators-selected-site');

  const moreTab = page.getByRole('tab', {name: 'More'});
  if (await moreTab.isVisible()) {
    await moreTab.click();
    await captureScreenshot(page, 'rail-more');
  }
});
