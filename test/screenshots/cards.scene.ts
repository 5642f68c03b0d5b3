import {createCard, fillCardholder} from '../e2e/support/cardSteps';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('cards', async ({app, api, page, context}) => {
  const {items} = await (await api.get('/cards?state=active')).json();
  const card = items.find(
    (item: {photoId: string | null}) => item.photoId !== null,
  );
  const search = page.getByRole('searchbox', {name: /^Search name/});
  await app.signIn('hr');
  await app.openArea('Cards');
  await expect(app.getText('300 cards')).toBeVisible();
  await captureScreenshot(page, 'cards');

  await search.fill('zzz');
  await expect(app.getText('No matches')).toBeVisible();
  await captureScreenshot(page, 'cards-no-results');

  await search.fill('');
  await app.getButton('No photo').click();
  await expect(app.getButton(/^Take photo of/).first()).toBeVisible();
  await captureScreenshot(page, 'cards-without-photo');

  await app.getButton('No photo').click();
  await app.getButton(new RegExp(card.number)).click();

  await app.getButton('Delete card').click();
  await captureScreenshot(page, 'card-delete');
  await app.confirmSheet('Cancel');

  await app.getButton('Edit card').click();
  await captureScreenshot(page, 'card-editor');

  await app.getButton('Change photo').click();
  await captureScreenshot(page, 'card-change-photo');
  await page.keyboard.press('Escape');
  await expect(app.getSheet()).toBeHidden();

  await app.getButton(/^Replace lost card/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'card-editor-actions');

  await app.getButton(/^Replace lost card/).click();
  await captureScreenshot(page, 'card-replace');
  await app.confirmSheet('Cancel');

  await app.getField('Last name').fill('Marino');
  await api.put(`/cards/${card.id}`, {
    data: {...card, lastName: 'Okafor', state: 'suspended', pin: '4821'},
  });
  await expect(app.getButton('Review changes')).toBeVisible();
  await captureScreenshot(page, 'card-conflict');
  await app.getButton('Review changes').click();
  await captureScreenshot(page, 'card-conflict-review');
  await app.confirmSheet('Discard my changes');

  await page.route(`**/cards/${card.id}`, route =>
    route.fulfill({
      json: {
        ...card,
        revision: card.revision + 2,
        syncStatus: 'failed',
        syncFailure: {
          reason: 'cardMemoryFull',
          controllerName: 'Ground floor panel',
        },
      },
    }),
  );
  await api.delete(`/cards/${items.at(-1).id}`);
  await expect(app.getText('Sync failed')).toBeVisible();
  await captureScreenshot(page, 'card-sync-failed');

  await context.setOffline(true);
  await captureScreenshot(page, 'card-offline');
  await app.getButton('Back').click();
  await expect(app.getButton('Edit card')).toBeVisible();
  await app.showList();
  await search.fill('an');
  await captureScreenshot(page, 'cards-offline');
});

test('new card', async ({app, api, page}) => {
  const {items} = await (await api.get('/cards')).json();
  await app.signIn('hr');
  await page.goto(`${page.url()}&denyPhotoSource=camera`);
  await app.openArea('Cards');
  await app.getButton('Add card').click();
  await captureScreenshot(page, 'card-new');

  await app.getButton('Save card').click();
  await captureScreenshot(page, 'card-invalid');

  await fillCardholder(app, 'Sam', 'Marino', items[0].number);
  await app.getButton('Take photo').click();
  await captureScreenshot(page, 'card-camera-denied');

  await app.getButton('Open settings').click();
  await app.getButton('Take photo').click();
  await captureScreenshot(page, 'card-crop');

  await app.getButton('Zoom in').click({clickCount: 2});
  const cropSquare = page.getByRole('img', {name: 'Photo in the crop square'});
  const {x, y, width, height} = (await cropSquare.boundingBox())!;
  await cropSquare.hover();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 50, {steps: 5});
  await page.mouse.up();
  await captureScreenshot(page, 'card-crop-framed');

  await app.getButton('Use photo').click();
  await app.getButton('Add access level').click();
  await page.getByRole('checkbox', {name: 'All staff'}).click();
  await page.getByRole('checkbox', {name: 'Contractors'}).click();
  await captureScreenshot(page, 'card-level-picker');

  await app.confirmSheet('Done');
  await app.pickDateTime('Valid from', '2027-01-04');
  await app.pickDateTime('Expires', '2030-12-31');
  await app.getButton('Save card').click();
  await expect(app.getText('Card number in use')).toBeVisible();
  await captureScreenshot(page, 'card-number-in-use');

  await app.getField('Card number').fill('1001');
  await app.getButton('Save, add next').click();
  await expect(app.getButton('Use next number: 1002')).toBeVisible();
  await captureScreenshot(page, 'card-next');

  await fillCardholder(
    app,
    'Maria de los Ángeles Guadalupe Concepción Victoria',
    'Featherstonehaugh-Cholmondeley von Hohenzollern II',
    '12345678901234567890',
  );
  await app.getButton('Take photo').click();
  await app.getButton('Use photo').click();
  await page.route('**/photo*', route => route.abort());
  await app.getButton('Save card').click();
  await expect(app.getButton('Retry photo')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreenshot(page, 'card-photo-failed');
});

test.describe('without cards', () => {
  test.use({seed: 'minimal'});

  test('empty lists', async ({app, api, page}) => {
    await app.signIn('hr');
    await app.openArea('Cards');
    await expect(app.getButton('Create card')).toBeVisible();
    await captureScreenshot(page, 'cards-empty');

    await createCard(api, '1001', 'Mei Lin');
    await app.getButton('State').click();
    await page.getByRole('radio', {name: 'Lost'}).click();
    await expect(app.getButton('Show all cards')).toBeVisible();
    await captureScreenshot(page, 'cards-empty-filter');

    await app.getButton('Show all cards').click();
    await app.getButton('No photo').click();
    await app.getButton('Take photo of Mei Lin').click();
    await app.getButton('Use photo').click();
    await expect(app.getText('Every card has a photo')).toBeVisible();
    await captureScreenshot(page, 'cards-all-photos');
  });
});
