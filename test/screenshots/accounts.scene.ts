import {
  fillNewPassword,
  fillSetupCode,
  readTemporaryPassword,
  signOut,
} from '../e2e/support/accountSteps';
import {getLogin} from '../e2e/support/appDriver';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('operators and my account', async ({app, page, simulator}) => {
  const leaveScreen = () =>
    app
      .getButton(/^(Back|Close)$/)
      .last()
      .click();
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await app.signIn();
  await expect(app.getText('Roof access').first()).toBeVisible();
  await app.getButton(/^Operators/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'home-manage');

  await app.openArea('Operators');
  await expect(app.getButton(/^Sam Marino/)).toBeVisible();
  await captureScreenshot(page, 'operators');

  await app.getButton(/^Sam Marino/).click();
  await expect(app.getButton('Save operator')).toBeVisible();
  await captureScreenshot(page, 'operator');

  await app.getField('Username').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'operator-end');

  await app.getButton(/^Extra permissions/).click();
  await captureScreenshot(page, 'operator-permissions');

  await app.confirmSheet('Done');
  await leaveScreen();
  await app.getButton('Add operator').click();
  await app.getButton('Create operator').click();
  await captureScreenshot(page, 'operator-invalid');

  await leaveScreen();
  await app.getButton(/^Kwame Osei/).click();
  await captureScreenshot(page, 'operator-locked');

  await app.getButton(/^Reset password/).click();
  await captureScreenshot(page, 'operator-reset');

  await app.getButton('Reset password').click();
  const password = await readTemporaryPassword(app);
  await captureScreenshot(page, 'operator-password');

  await app.confirmSheet('Done');
  await leaveScreen();
  await app.openArea('Settings');
  await app.getButton(/^My account/).click();
  await expect(app.getText('This device')).toBeVisible();
  await captureScreenshot(page, 'account');

  await app.getButton(/^Change password/).click();
  await captureScreenshot(page, 'account-password');

  await leaveScreen();
  await app.getButton(/^Two-step sign-in/).click();
  await app.getField('Current password').fill(getLogin('admin').password);
  await captureScreenshot(page, 'two-step-off');

  await app.getButton('Set up').click();
  await expect(app.getButton('Open authenticator app')).toBeVisible();
  await captureScreenshot(page, 'two-step-setup');

  await fillSetupCode(app);
  await app.getButton(/^Turn on/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'two-step-confirmation');

  await fillSetupCode(app);
  await app.getButton(/^Turn on/).click();
  await app.getButton(/^Two-step sign-in/).click();
  await captureScreenshot(page, 'two-step-on');

  await leaveScreen();
  await leaveScreen();
  await signOut(app);
  await captureScreenshot(page, 'sign-in-help');

  await app.submitSignIn(getLogin('admin'));
  await app.getField('6-digit code').fill('12345');
  await app.getButton('Sign in').click();
  await expect(app.getText(/wrong or already used/)).toBeVisible();
  await captureScreenshot(page, 'sign-in-code');

  await leaveScreen();
  await app.submitSignIn({username: 'kosei', password});
  await fillNewPassword(app, 'qwerty123456');
  await app.getButton('Continue').click();
  await expect(app.getText(/too easy to guess/)).toBeVisible();
  await captureScreenshot(page, 'sign-in-new-password');
});
