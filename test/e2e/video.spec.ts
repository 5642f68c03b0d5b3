import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {reportDockAlarm} from './support/videoSteps';

function readVideo(page: Page) {
  return page
    .frameLocator('iframe')
    .locator('video')
    .evaluate((video: HTMLVideoElement) => ({
      positionSeconds: Math.round(video.currentTime),
      decodedFrameCount: video.getVideoPlaybackQuality().totalVideoFrames,
    }));
}

async function expectDecodedFrames(page: Page) {
  await expect
    .poll(async () => (await readVideo(page)).decodedFrameCount)
    .toBeGreaterThan(10);
}

test("plays an event's clip, and seeks in it", async ({
  app,
  page,
  simulator,
}) => {
  await reportDockAlarm(simulator, 60);
  await app.signIn('guard');
  await app.openArea('Events');

  await app.getButton('View video').click();

  await expectDecodedFrames(page);
  await app.getButton('Pause').click();
  await expect(app.getButton('Play')).toBeVisible();
  await page.getByRole('slider').click();
  await expect
    .poll(async () => (await readVideo(page)).positionSeconds)
    .toBe(15);
});

test('plays the live view after a retry of an unreachable recorder', async ({
  app,
  page,
  simulator,
}) => {
  await simulator.patch('/settings', {data: {isRecorderOnline: false}});
  await app.signIn('guard');
  await app.openArea('Video');
  await app.getButton(/^Loading dock camera/).click();
  await expect(app.getText('Recorder offline')).toBeVisible();

  await simulator.patch('/settings', {data: {isRecorderOnline: true}});
  await app.getButton('Try again').click();

  await expect(app.getText('LIVE')).toBeVisible();
  await expectDecodedFrames(page);
});

for (const {version, isAvailable} of [
  {version: '6.03', isAvailable: false},
  {version: '6.04', isAvailable: true},
]) {
  test(
    `version ${version} ${isAvailable ? 'shows' : 'hides'} video and intrusion`,
    {tag: '@layout'},
    async ({app, page, simulator}, {project}) => {
      const expectedCount = isAvailable ? 1 : 0;
      const expectedRailCount = project.name === 'tablet' ? expectedCount : 0;
      await simulator.patch('/settings', {data: {version}});
      await reportDockAlarm(simulator, 60);

      await app.signIn('guard');

      await expect(app.getButton(/^Elevators/)).toBeVisible();
      for (const name of [/^Video/, /^Intrusion/]) {
        await expect(app.getButton(name)).toHaveCount(expectedCount);
        await expect(page.getByRole('tab', {name})).toHaveCount(
          expectedRailCount,
        );
      }
      await app.openArea('Events');
      await expect(app.getButton('Acknowledge')).toBeVisible();
      await expect(app.getButton('View video')).toHaveCount(expectedCount);
    },
  );
}
