import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

const FORCED_DOOR = {data: {type: 'DoorForced', sourceId: 'd12'}};

test.use({seed: 'minimal'});

test('alarm banner and toast', async ({app, page, simulator}) => {
  await app.signIn();
  await app.openArea('Cards');
  await app.getButton('Add card').click();
  await app.getField('First name').fill('Sam');
  await app.getField('Last name').fill('Marino');
  await app.getField('Card number').fill('2002');
  await simulator.post('/events', FORCED_DOOR);
  await app.getButton('Save, add next').click();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreenshot(page, 'notices-in-editor');

  await app.getField('First name').fill('Ada');
  await app.getButton(/^(Back|Close)$/).click();
  await simulator.post('/events', FORCED_DOOR);
  await expect(app.getSheet().getByText(/new alarm/i)).toBeVisible();
  await captureScreenshot(page, 'alarm-above-sheet');
});

test('sign-out with unsaved input', async ({app, page}) => {
  await app.signIn();
  await app.openArea('Reports');
  await app.getField('Recipients').fill('security@example.com');
  await captureScreenshot(page, 'reports-unsaved');
  await app.openArea('Settings');

  await app.getButton('Sign out').click();

  await expect(app.getText('You have unsaved input')).toBeVisible();
  await captureScreenshot(page, 'sign-out-unsaved');
});

test('alarm on the lock screen', async ({app, page, simulator}) => {
  await app.signIn('guard');
  await app.openArea('Settings');
  const biometricSwitch = page.getByRole('switch', {name: 'Biometric unlock'});
  await biometricSwitch.click();
  await expect(biometricSwitch).toBeChecked();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await simulator.post('/events', FORCED_DOOR);

  await expect(app.getText('New alarm')).toBeVisible();
  await captureScreenshot(page, 'lock-alarm');
});
