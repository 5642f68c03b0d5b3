import {expect, test} from './support/fixtures';

test('adds a server after a test that shows its version and modules', async ({
  app,
}) => {
  await app.openPreview({hasDefaultServer: false});
  await expect(app.getText('Add your first server.')).toBeVisible();

  await app.getButton('Add server').click();
  await app.getField('Name').fill('Research campus');
  await app.getField('Host').fill(`  HTTP://127.0.0.1:${app.apiPort}/sign-in `);
  await app.getButton('Test connection').click();

  await expect(app.getText('Connected · version 6.04')).toBeVisible();
  await expect(app.getText('Modules: Video, Intrusion')).toBeVisible();
  await app.confirmSheet('Save server');
  await expect(app.getButton(/^Research campus/)).toContainText(
    `127.0.0.1:${app.apiPort}`,
  );
});

test('a wrong password shows "Invalid credentials" and stores no session', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await app.getButton(/^Head office/).click();

  await app.submitSignIn({username: 'guard', password: 'wrong'});

  await expect(app.getText('Invalid credentials')).toBeVisible();
  expect(
    await page.evaluate(() => localStorage.getItem('secure.session')),
  ).toBeNull();
});

test('restores the session after a restart', async ({app, page}) => {
  await app.signIn('guard');

  await page.reload();

  await expect(app.getText('Signed in as Front desk')).toBeVisible();
});

test('signs out from Settings', async ({app}) => {
  await app.signIn('guard');
  await app.openArea('Settings');

  await app.getButton('Sign out').click();
  await app.confirmSheet('Sign out');

  await expect(app.getField('Password')).toBeVisible();
});
