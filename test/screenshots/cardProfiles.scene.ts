import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('card profile', async ({app, page, simulator}) => {
  await app.signIn('admin');
  await app.openArea('Cards');
  await page.getByRole('searchbox', {name: /^Search name/}).fill('Priya Anand');
  await app.getButton(/^Priya Anand 10452/).click();
  await expect(app.getButton(/^IT operations/)).toBeVisible();
  await captureScreenshot(page, 'card-profile');

  for (const [name, screenshotName] of [
    ['Enlarge photo', 'card-profile-photo'],
    [/^All staff/, 'card-profile-level'],
    ['Suspend', 'card-suspend'],
  ] as const) {
    await app.getButton(name).click();
    await captureScreenshot(page, screenshotName);
    await page.keyboard.press('Escape');
    await expect(app.getSheet()).toBeHidden();
  }

  await app.getButton('Lend').click();
  await app.getField('Spare’s number').fill('12-345');
  await captureScreenshot(page, 'card-lend');
  await app.confirmSheet('Lend spare');
  await expect(app.getButton('End loan')).toBeVisible();
  await captureScreenshot(page, 'card-profile-loan');

  await app.getButton('Edit card').click();
  await app.getButton('Read from a door').click();
  await page.getByRole('radio', {name: /^Server room/}).click();
  await captureScreenshot(page, 'card-reader');
  await simulator.post('/swipes', {
    data: {doorId: 'd12', cardNumber: '7700123'},
  });
  await expect(app.getField('Card number')).toHaveValue('7700123');
  await app.pickDateTime('Expires', '2030-12-31');
  await app.getField('Notes').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'card-editor-details');
});

test('card selection', async ({app, page}) => {
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton('Department').click();
  await page.getByRole('radio', {name: 'Contractors'}).click();
  await expect(app.getSheet()).toBeHidden();
  await captureScreenshot(page, 'cards-department');

  await app.getButton('Select').click();
  await app.getButton('Select all').click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreenshot(page, 'cards-selection');

  await app.getButton('Levels').last().click();
  await app.getButton('Add, All staff').click();
  await expect(app.getText(/cards will change/)).toBeVisible();
  await captureScreenshot(page, 'cards-batch-levels');
  await app.confirmSheet('Cancel');

  await app.getButton('Suspend').click();
  await expect(app.getText(/cards will change/)).toBeVisible();
  await captureScreenshot(page, 'cards-batch-suspend');
  await app.getButton(/^Suspend \d+ cards/).click();
  await expect(app.getButton('Add card')).toBeVisible();
});

test('card lookup', async ({app, page}) => {
  await app.signIn('guard');
  await app.openArea('Cards');
  await captureScreenshot(page, 'cards-lookup');

  await page.getByRole('searchbox', {name: /^Search name/}).fill('bergstrom');
  await app.getButton(/^Noah Bergström/).click();
  await captureScreenshot(page, 'card-profile-guard');
});
