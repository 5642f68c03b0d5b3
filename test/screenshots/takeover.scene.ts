import {fillCardholder} from '../e2e/support/cardSteps';
import {openDoor} from '../e2e/support/equipmentSteps';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

test('a controller that is not adopted', async ({app, page, simulator}) => {
  await simulator.delete('/controllers/c3/adoption');
  await app.signIn();
  await app.openArea('Doors');
  await expect(app.getButton(/Controller not adopted/).first()).toBeVisible();
  await captureScreenshot(page, 'doors-not-adopted');

  await openDoor(app, page, 'Server room');
  await expect(page.getByText(/previous system’s cards/)).toBeVisible();
  await captureScreenshot(page, 'door-not-adopted');
});

test('a PIN that the controllers cannot hold', async ({app, page}) => {
  await app.signIn('hr');
  await app.openArea('Cards');
  await app.getButton('Add card').click();
  await fillCardholder(app, 'Ada', 'Lindqvist', '7002');
  await app.getField('PIN (optional)').fill('0000');
  await app.getButton('Save card').click();
  await expect(page.getByText(/cannot use this PIN/)).toBeVisible();
  await captureScreenshot(page, 'card-pin-unsupported');
});
