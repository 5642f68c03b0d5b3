import {expect, test} from '../e2e/support/fixtures';
import {reportDockAlarm} from '../e2e/support/videoSteps';
import {captureScreenshot} from './captureScreenshot';

test('video', async ({app, page, simulator, context}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await app.signIn();
  await app.openArea('Video');
  await expect(app.getButton(/^Loading dock camera/)).toBeVisible();
  await captureScreenshot(page, 'video-cameras');

  await app.getButton(/^Loading dock camera/).click();
  await expect(app.getText('LIVE')).toBeVisible();
  await captureScreenshot(page, 'video-live');

  if (await app.getButton('Back').isVisible()) {
    await app.getButton('Back').click();
  }
  await simulator.patch('/settings', {data: {isRecorderOnline: false}});
  await reportDockAlarm(simulator, 0);
  await app.getButton(/^New alarm/).click();
  await app.getButton('View video').last().click();
  await expect(app.getText('Clip still being recorded')).toBeVisible();
  await captureScreenshot(page, 'video-recording');

  await expect(app.getText('Recorder offline')).toBeVisible({
    timeout: 40_000,
  });
  await captureScreenshot(page, 'video-unreachable');

  await simulator.patch('/settings', {data: {isRecorderOnline: true}});
  await app.getButton('Try again').click();
  await app.getButton('Pause').click();
  await page.getByRole('slider').click({position: {x: 135, y: 22}});
  await captureScreenshot(page, 'video-clip');

  await context.setOffline(true);
  await expect(app.getText('No video while offline')).toBeVisible();
  await captureScreenshot(page, 'video-offline');
});
