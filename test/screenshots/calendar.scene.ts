import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('calendar', async ({app, page, simulator}) => {
  const leaveScreen = () =>
    app
      .getButton(/^(Back|Close)$/)
      .last()
      .click();
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await app.signIn();
  await app.getButton(/Customer evening/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'home-coming-up');

  await app.openArea('Calendar');
  await expect(app.getButton('Add public holidays')).toBeVisible();
  await captureScreenshot(page, 'calendar');

  await app.getButton(/Public holiday All day/).click();
  await expect(app.getText(/cards still work$/)).toBeVisible();
  await captureScreenshot(page, 'calendar-entry-closed');

  await page.getByRole('radio', {name: 'Unlocked'}).click();
  await app.getButton('Save entry').click();
  await app.pickDateTime('End time', '17:00');
  await captureScreenshot(page, 'calendar-entry-errors');

  await app.pickDateTime('End time', '22:00');
  await app.getButton(/^Doors and floors/).click();
  await page.getByRole('checkbox', {name: 'Boardroom'}).click();
  await app.confirmSheet('Done');
  await expect(app.getText(/open to everyone$/)).toBeVisible();
  await captureScreenshot(page, 'calendar-entry-unlocked');

  await leaveScreen();
  await app.confirmSheet('Discard');
  await app.getButton('Add public holidays').click();
  await app.getButton('Select all').click();
  await captureScreenshot(page, 'calendar-holidays');

  await app.getButton(/^Add \d+ holidays?$/).click();
  await expect(app.getText(/holidays? added$/)).toBeVisible();
  await page.getByRole('button', {name: /, Today/}).click();
  await captureScreenshot(page, 'calendar-day');

  await app.getButton(/^Weekly schedules/).click();
  await captureScreenshot(page, 'schedules');

  await app.openArea('Doors');
  await app
    .getButton(/^Front lobby/)
    .first()
    .click();
  await app.getButton(/^Office hours/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'door-hours');

  await app.openArea('Elevators');
  await app.getButton(/^Freight elevator/).click();
  await captureScreenshot(page, 'floor-hours');
});
