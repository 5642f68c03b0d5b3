import {getServerDoor, openDoor, selectDoors} from './support/equipmentSteps';
import {expect, test} from './support/fixtures';

test(
  'an unlocked door shows as unlocked',
  {tag: '@layout'},
  async ({app, page, api}) => {
    await app.signIn('guard');
    await openDoor(app, page, 'Server room');
    await expect(app.getText('Locked').last()).toBeVisible();

    await app.getButton('Unlock').click();
    await app.confirmSheet('Unlock');

    await expect(app.getText('Schedule overridden')).toBeVisible();
    await expect(app.getText('Unlocked').last()).toBeVisible();
    expect(await getServerDoor(api, 'd12')).toMatchObject({state: 'unlocked'});
  },
);

test('a command without a confirmation becomes unconfirmed', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.patch('/settings', {data: {isConfirmationEnabled: false}});
  await app.signIn('guard');
  await openDoor(app, page, 'Server room');

  await app.getButton('Unlock').click();
  await app.confirmSheet('Unlock');

  await expect(app.getButton('Unlocking…')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'Command sent, state unconfirmed',
  );
  await expect(app.getText('Locked').last()).toBeVisible();
});

test('cached doors are read-only after the network is cut', async ({
  app,
  page,
  context,
}) => {
  await app.signIn('guard');
  await expect(app.getText('Favorite doors')).toBeVisible();

  await context.setOffline(true);
  await openDoor(app, page, 'Server room');

  await expect(app.getText(/^Offline — last updated \d\d:\d\d$/)).toBeVisible();
  await expect(app.getText('Locked').last()).toBeVisible();
  await expect(app.getButton('Lock')).toBeDisabled();
});

test('cached doors survive a restart without the server', async ({
  app,
  page,
  server,
}) => {
  await app.signIn('guard');
  await page.waitForFunction(() =>
    Object.values(localStorage).some(
      value =>
        value.includes('Server room') && value.includes('lastContactTime'),
    ),
  );

  await server.stop();
  await expect(app.getText('Offline').first()).toBeVisible();
  await page.reload();
  await openDoor(app, page, 'Server room');

  await expect(app.getText(/^Offline — last updated \d\d:\d\d$/)).toBeVisible();
  await expect(app.getButton('Lock')).toBeDisabled();
});

test('several doors take one command, with a result for each', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.put('/doors/d17', {data: {state: 'offline'}});
  await app.signIn('guard');
  await app.openArea('Doors');
  await selectDoors(app, page, ['Server room', 'Mail room', 'Roof access']);

  await app.getButton('Unlock').click();
  await app.confirmSheet('Unlock');

  await expect(app.getText('2 of 3 confirmed').first()).toBeVisible();
  await expect(
    app.getButton(/^Roof access.*Equipment unreachable/).last(),
  ).toBeVisible();
});

test('a favorite door shows its state on Home', async ({app, page}) => {
  await app.signIn('guard');
  await openDoor(app, page, 'Server room');

  await app.getButton('Add to favorites').click();
  await app.openArea('Home');

  await expect(app.getButton(/^Server room.*Locked$/).last()).toBeVisible();
});
