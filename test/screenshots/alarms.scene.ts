import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('alarms', async ({app, page, simulator}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await simulator.post('/events', {data: {type: 'FireAlarm', sourceId: 'c6'}});
  await app.signIn();
  await expect(app.getButton(/^Unmute Cold store/)).toBeVisible();
  await captureScreenshot(page, 'alarms-home');

  await app.getButton(/unacknowledged alarm/).click();
  await captureScreenshot(page, 'alarms-groups');

  await app.getButton('Mute').click();
  await app.getField('Reason').fill('Faulty contact, engineer booked');
  await captureScreenshot(page, 'alarms-mute');

  await app.getButton(/^Mute until/).click();
  await app.getButton('Acknowledge 12').click();
  await app.getButton('Maintenance').click();
  await captureScreenshot(page, 'alarms-acknowledge');

  await app.confirmSheet('Acknowledge 12 alarms');
  await expect(app.getText('12 alarms acknowledged')).toBeVisible();
  await page.getByTestId('alarm-group-list').hover();
  await page.mouse.wheel(0, 1000);
  await captureScreenshot(page, 'alarms-muted');

  await app.getButton(/^Lost card used/).click();
  await captureScreenshot(page, 'alarms-lost-card');

  await app.openArea('Doors');
  await app.getButton(/^Loading dock/).click();
  await captureScreenshot(page, 'alarms-door');

  await app.getButton('Mute an alarm at this door').click();
  await captureScreenshot(page, 'alarms-door-mute');
});
