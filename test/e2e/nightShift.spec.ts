import {getServerDoor, openDoor} from './support/equipmentSteps';
import {expect, test} from './support/fixtures';
import {reportDockAlarm} from './support/videoSteps';

test(
  'a guard follows an alarm to its door',
  {tag: '@layout'},
  async ({app, simulator}) => {
    await app.signIn('guard');

    await reportDockAlarm(simulator, 30);
    await app.getButton(/^New alarm/).click();
    await expect(
      app.getButton(/^Loading dock Door · Current state/),
    ).toContainText('Locked');
    await app.getButton('View video').last().click();
    await app.getButton('Acknowledge').last().click();
    await app.confirmSheet('Acknowledge alarm');
    await app.getButton('Go to door').click();

    await expect(app.getButton('Lock')).toBeVisible();
    await app.openArea('Home');
    await expect(app.getText('No unacknowledged alarms')).toBeVisible();
  },
);

test('a guard clears an override from Home at handover', async ({
  app,
  api,
  page,
}) => {
  await app.signIn('guard');
  await openDoor(app, page, 'Loading dock');
  await app.getButton('Lock').click();
  await app.confirmSheet('Lock');
  await expect(app.getText('Schedule overridden')).toBeVisible();

  await app.openArea('Home');
  await expect(app.getText('Overridden doors')).toBeVisible();
  await app.getButton(/^Loading dock.*Overridden/).click();
  await app.getButton('Return to schedule').click();
  await app.confirmSheet('Return to schedule');

  await expect
    .poll(() => getServerDoor(api, 'd18'))
    .toMatchObject({isOverridden: false});
});
