import {getLogin} from './support/appDriver';
import {expect, test} from './support/fixtures';

test('locks at start once biometric unlock is on, and the password still works', async ({
  app,
  page,
}) => {
  await app.signIn('guard');
  await app.openArea('Settings');
  const biometricSwitch = page.getByRole('switch', {name: 'Biometric unlock'});
  await biometricSwitch.click();
  await expect(biometricSwitch).toBeChecked();

  await page.goto(`${page.url()}&biometrics=lockedOut`);

  await expect(app.getText('Too many attempts')).toBeVisible();
  await app.getButton('Use password').click();
  await app.submitSignIn(getLogin('guard'));
  await expect(app.getText('Signed in as Front desk')).toBeVisible();
});

test('signs out 15 minutes after the last press', async ({app, page}) => {
  await page.clock.install();
  await app.signIn('guard');
  await page.clock.fastForward('10:00');
  await app.openArea('Settings');

  await page.clock.fastForward('14:00');
  await expect(app.getButton('Stay signed in')).toBeVisible();
  await page.clock.fastForward('01:00');

  await expect(
    app.getText('Signed out after 15 minutes of inactivity'),
  ).toBeVisible();
});

test(
  'shows a new alarm on another screen and opens it',
  {tag: '@layout'},
  async ({app, page, simulator}) => {
    await app.signIn('guard');
    await app.openArea('Settings');

    await simulator.post('/events', {
      data: {type: 'DoorForced', sourceId: 'd12'},
    });
    await app.getButton(/^New alarm/).click();

    await expect(
      page.getByRole('button', {name: 'Acknowledge'}).first(),
    ).toBeVisible();
  },
);
