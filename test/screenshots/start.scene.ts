import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('connect', async ({app, page}) => {
  await app.openPreview({hasDefaultServer: false});
  await expect(app.getButton('Add server')).toBeVisible();
  await captureScreenshot(page, 'connect-empty');

  await app.getButton('Add server').click();
  await app.getButton('Test connection').click();
  await captureScreenshot(page, 'connect-invalid');

  await app.getField('Name').fill('Research campus');
  await app.getField('Host').fill(String(process.env.PREVIEW_URL));
  await app.getButton('Test connection').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'connect-test-failed');

  await app.getField('Host').fill(`http://127.0.0.1:${app.apiPort}`);
  await app.getButton('Test connection').click();
  await expect(app.getButton('Save server')).toBeVisible();
  await captureScreenshot(page, 'connect-test-passed');

  await app.confirmSheet('Save server');
  await captureScreenshot(page, 'connect-list');

  await app.getButton(/^Edit Research campus/).click();
  await captureScreenshot(page, 'connect-edit');

  await app.getButton('Delete server').click();
  await captureScreenshot(page, 'connect-delete');

  await app.confirmSheet('Cancel');
  await app.getButton(/^Research campus/).click();
  await app.submitSignIn({username: 'frontdesk', password: 'wrong password'});
  await expect(app.getText('Invalid credentials')).toBeVisible();
  await captureScreenshot(page, 'sign-in-refused');
});

test('home', async ({app, page, context}) => {
  await app.signIn();
  await captureScreenshot(page, 'home');

  await app.openArea('Settings');
  await app.getButton(/^Servers/).click();
  await captureScreenshot(page, 'settings-servers');

  await app.openArea('Home');
  await context.setOffline(true);
  await captureScreenshot(page, 'home-offline');
});
