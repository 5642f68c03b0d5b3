import path from 'node:path';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

const IMAGE_PATH = path.join(__dirname, '../../docs/images/tablet.png');

test('floor plans', async ({app, page, simulator}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await app.signIn();
  if (test.info().project.name === 'tablet') {
    await expect(page.getByTestId('floorPlanImage')).toBeVisible();
  }
  await captureScreenshot(page, 'home-floor-plan');

  await app.openArea('Doors');
  await page.getByRole('radio', {name: 'Plan'}).click();
  await app.getButton(/^Floor 2/).click();
  // A phone selects the most urgent door by itself.
  if (test.info().project.name === 'tablet') {
    await app.getButton(/^Stairwell B, /).click();
  }
  await captureScreenshot(page, 'floor-plan');

  await app.getButton('Zoom in').click();
  await captureScreenshot(page, 'floor-plan-zoomed');

  await app.getButton('Edit this plan').click();
  await app.getButton('Add a door or camera').click();
  await captureScreenshot(page, 'floor-plan-picker');

  await app.getButton('Roof access').click();
  await captureScreenshot(page, 'floor-plan-editor');

  await app.getButton('Save plan').click();
  await app.getButton('Add a floor plan').click();
  await app.getButton('Save plan').click();
  await captureScreenshot(page, 'floor-plan-new');

  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton('Choose an image').click();
  await (await fileChooser).setFiles(IMAGE_PATH);
  await expect(app.getButton('Replace the image')).toBeVisible();
  await captureScreenshot(page, 'floor-plan-uploaded');

  await app
    .getButton(/^(Back|Close)$/)
    .last()
    .click();
  await app.confirmSheet('Discard');
  await page.getByRole('radio', {name: 'List'}).click();
  await captureScreenshot(page, 'doors-with-floor-plans');

  await app
    .getButton(/^Loading dock/)
    .first()
    .click();
  await captureScreenshot(page, 'door-camera');

  await app.getButton(/^Watch live/).click();
  await expect(app.getButton('Stop the video')).toBeVisible();
  await captureScreenshot(page, 'door-camera-playing');

  await app.getButton(/^Show on plan/).click();
  await captureScreenshot(page, 'door-location');
});
