import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('equipment status', async ({app, page, simulator, context}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await simulator.put('/cameras/parking-camera', {data: {isOnline: false}});
  await simulator.put('/controllers/c7', {data: {isOnline: false}});
  await app.signIn();
  await expect(app.getText('1 camera offline')).toBeVisible({timeout: 15_000});
  await app.openArea('Video');
  await expect(app.getText('Camera offline')).toBeVisible();
  await captureScreenshot(page, 'video-camera-offline');

  await app.openArea('Doors');
  await page.getByRole('radio', {name: 'Plan'}).click();
  await app.getButton(/^Warehouse, /).click();
  await app.getButton(/, Camera offline$/).click();
  await captureScreenshot(page, 'floor-plan-camera-offline');

  await app.openArea('Home');
  await app.openArea('Equipment');
  await expect(app.getButton(/^Ground floor panel/)).toContainText('cards');
  await captureScreenshot(page, 'equipment-list');

  await app.getButton(/^Stores panel/).click();
  await expect(app.getText('The controller does not answer')).toBeVisible();
  await captureScreenshot(page, 'equipment-controller');

  await context.setOffline(true);
  await expect(app.getText('Controller · Last known state')).toBeVisible();
  await captureScreenshot(page, 'equipment-last-known');
});
