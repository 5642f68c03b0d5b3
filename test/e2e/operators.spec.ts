import {
  fillNewPassword,
  fillSetupCode,
  readTemporaryPassword,
  signOut,
} from './support/accountSteps';
import {expect, test} from './support/fixtures';

test.use({seed: 'minimal'});

test('a new guard replaces the one-time password and sets up the second step, and no secret is stored', async ({
  app,
  page,
}) => {
  const readStorage = () =>
    page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await app.signIn();
  await app.openArea('Operators');
  await app.getButton('Add operator').click();
  await app.getField('Name').fill('Nadia Petrov');
  await app.getField('Username').fill('npetrov');
  await page.getByRole('checkbox', {name: /^Guard/}).click();
  await app.getButton('Warehouse').click();
  await page.getByRole('switch', {name: /^Require two-step/}).click();
  await app.getButton('Create operator').click();
  const password = await readTemporaryPassword(app);
  await app.confirmSheet('Done');
  expect(await readStorage()).not.toContain(password);
  await app
    .getButton(/^(Back|Close)$/)
    .last()
    .click();
  await signOut(app);

  await app.submitSignIn({username: 'npetrov', password});
  await fillNewPassword(app, 'violet lantern harbor');
  await app.getButton('Continue').click();
  await fillSetupCode(app);
  await app.getButton('Sign in').click();

  await expect(app.getText('Signed in as Nadia Petrov')).toBeVisible();
  expect(await readStorage()).not.toMatch(/violet|otpauth/);
});
