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

test('a muted door, and a door without a connection', async ({
  app,
  page,
  simulator,
  context,
}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await app.signIn();
  await app.openArea('Doors');
  await app
    .getButton(/^Loading dock/)
    .last()
    .click();
  await app.getButton('Mute an alarm at this door').click();
  await app.getField('Reason').fill('Delivery');
  await app.getButton(/^Mute until/).click();
  await expect(app.getSheet()).toBeHidden();
  await captureScreenshot(page, 'door-links');

  await app.getButton(/^Watch live/).hover();
  await page.mouse.wheel(0, -2000);
  await captureScreenshot(page, 'door-muted');

  await context.setOffline(true);
  await expect(app.getButton(/^Watch live/)).toBeDisabled();
  await captureScreenshot(page, 'door-offline');

  await app.getButton(/^Show on plan/).click();
  await captureScreenshot(page, 'floor-plan-offline');
});
