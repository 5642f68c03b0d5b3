import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test.beforeEach(async ({simulator}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
});

test('settings and alerts', async ({app, page, simulator}) => {
  await app.signIn('guard');
  await app.openArea('Settings');
  await captureScreenshot(page, 'settings');

  await simulator.post('/events', {
    data: {type: 'DoorForced', sourceId: 'd12'},
  });
  await expect(app.getButton(/^New alarm/)).toBeVisible();
  await captureScreenshot(page, 'alarm-banner');

  await page.goto(
    `${page.url()}&rooted&denyNotifications&biometrics=notEnrolled`,
  );
  await expect(app.getSheet()).toBeVisible();
  await captureScreenshot(page, 'integrity-warning');

  await app.confirmSheet('I understand');
  await app.openArea('Settings');
  await page.getByRole('switch', {name: 'Biometric unlock'}).click();
  await expect(app.getText('No face or fingerprint is set up')).toBeVisible();
  await captureScreenshot(page, 'settings-unavailable');

  await app.getButton(/^Language/).click();
  await captureScreenshot(page, 'settings-language');

  await page.getByRole('radio', {name: 'Français'}).click();
  await captureScreenshot(page, 'settings-french');
});

test('lock screen and session end', async ({app, page}) => {
  await page.clock.install();
  await app.signIn('guard');
  const previewUrl = page.url();
  await app.openArea('Settings');
  const biometricSwitch = page.getByRole('switch', {name: 'Biometric unlock'});
  await biometricSwitch.click();
  await expect(biometricSwitch).toBeChecked();

  await page.goto(`${previewUrl}&biometrics=lockedOut`);
  await expect(app.getText('Lintel is locked')).toBeVisible();
  await expect(app.getText('Too many attempts')).toBeVisible();
  await captureScreenshot(page, 'lock-locked-out');

  await page.goto(`${previewUrl}&biometrics=canceled`);
  await expect(app.getButton('Unlock with Face ID')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await captureScreenshot(page, 'lock');

  await page.goto(previewUrl);
  await expect(app.getText('Connected')).toBeVisible();
  await page.clock.fastForward('14:05');
  await expect(app.getButton('Stay signed in')).toBeVisible();
  // The jump of the clock times the socket out.
  await expect(page.getByText('Connected')).toBeVisible();
  await captureScreenshot(page, 'session-warning');

  await page.clock.fastForward('01:00');
  await expect(app.getField('Password')).toBeVisible();
  await captureScreenshot(page, 'session-ended');
});
