import {getServerDoor} from './support/equipmentSteps';
import {expect, test} from './support/fixtures';

test('an operator frees one floor', async ({app}) => {
  await app.signIn('guard');
  await app.openArea('Elevators');
  await app.getButton(/^North elevator/).click();

  await app.getButton(/Finance/).click();
  await app.confirmSheet('Set free access');

  await expect(app.getButton(/Finance.*Free access Overridden$/)).toBeVisible();
});

test('an operator secures all floors', {tag: '@layout'}, async ({app}) => {
  await app.signIn('guard');
  await app.openArea('Elevators');
  await app.getButton(/^North elevator/).click();

  await app.getButton('All floors: Secured').click();
  await app.confirmSheet('Secure');

  await expect(app.getButton(/^(\d|G|P1).*Secured Overridden$/)).toHaveCount(8);
});

test('an operator disarms a partition that goes into alarm', async ({
  app,
  page,
  simulator,
}) => {
  await app.signIn('guard');
  await app.openArea('Intrusion');
  await expect(app.getText('Offices')).toBeVisible();

  await simulator.put('/partitions/p4', {data: {state: 'alarm'}});

  await expect(app.getText('In alarm')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /^(Arm|Disarm) (?!all)/}).first(),
  ).toHaveAccessibleName('Disarm Warehouse');

  await app.getButton('Disarm Warehouse').click();
  await app.confirmSheet('Disarm');

  await expect(app.getButton('Arm Warehouse')).toBeVisible();
  await expect(app.getText('In alarm')).toBeHidden();
});

test(
  'a lockdown secures a site in two taps',
  {tag: '@layout'},
  async ({app, simulator}) => {
    await simulator.put('/doors/d18', {data: {state: 'heldOpen'}});
    await app.signIn('admin');

    await app.getButton('Lockdown').click();
    await app.confirmSheet('Lock down Warehouse');

    await expect(app.getText('6 of 7 doors secured')).toBeVisible();
    await expect(app.getText('3 of 3 floors secured')).toBeVisible();
    await expect(app.getButton(/^Loading dock.*Held open$/)).toBeVisible();
  },
);

test('ending a lockdown restores the schedules', async ({app, api}) => {
  const door = await getServerDoor(api, 'd24');
  await api.post('/lockdowns', {data: {siteId: door?.siteId}});
  await app.signIn('admin');

  await app.openArea('Settings');
  await app.getButton('Lockdown: Warehouse').click();
  await app.getButton('End lockdown').click();
  await app.confirmSheet('End lockdown');

  await expect(app.getText('No lockdown in progress')).toBeVisible();
  await expect(app.getButton('Lockdown: Warehouse')).toBeHidden();
  await expect
    .poll(() => getServerDoor(api, 'd24'))
    .toMatchObject({state: 'unlocked'});
});
