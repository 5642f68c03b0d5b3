import {createCard, fillCardholder} from '../e2e/support/cardSteps';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('lost cards', async ({app, api, page}) => {
  const {items: levels} = await (await api.get('/access-levels')).json();
  const levelIds = levels.map(({id}: {id: string}) => id);
  await createCard(api, '9001', 'Mei Lin', levelIds);
  // One controller of the demo site is offline.
  const [card] = (await (await api.get('/cards?search=9001')).json()).items;
  await api.put(`/cards/${card.id}`, {data: {...card, state: 'lost'}});
  await api.delete(`/cards/${card.id}`);
  await app.signIn('hr');
  await app.openArea('Cards');

  await app.getButton(/can still open doors/).click();
  await captureScreenshot(page, 'cards-pending-revocations');
  await page.keyboard.press('Escape');
  await expect(app.getSheet()).toBeHidden();

  await page.getByRole('searchbox', {name: /^Search name/}).fill('9001');
  await expect(app.getText('Mei Lin lost card 9001')).toBeVisible();
  await captureScreenshot(page, 'cards-lost-number');
  await app.getButton('Card found').click();
  await captureScreenshot(page, 'card-found');
  await app.confirmSheet('Cancel');

  await app.getButton('Add card').click();
  await fillCardholder(app, 'Sam', 'Marino', '9001');
  await app.getButton('Save card').click();
  await expect(app.getText(/was reported lost/)).toBeVisible();
  await captureScreenshot(page, 'card-lost-number-refused');

  await app.getField('Card number').fill('9002');
  await page.route(
    '**/cards',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await app.getButton('Save card').click();
  await expect(app.getText('Not confirmed')).toBeVisible();
  await captureScreenshot(page, 'card-unconfirmed');

  await fillCardholder(app, 'Ann', 'Reed', '9003');
  await app.getButton('Save card').click();
  await expect(app.getText(/earlier attempt/)).toBeVisible();
  await captureScreenshot(page, 'card-earlier-attempt');
});
