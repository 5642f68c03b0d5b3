import {getLogin} from '../e2e/support/appDriver';
import {openDoor} from '../e2e/support/equipmentSteps';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';
import {padName, routeLongNames} from './longNames';

test.beforeEach(async ({page, server, simulator}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await simulator.put('/doors/d18', {data: {state: 'heldOpen'}});
  await routeLongNames(page, server.apiUrl);
});

test.afterEach(({page}) => page.unrouteAll({behavior: 'ignoreErrors'}));

test('long names of servers, doors and sites', async ({app, page}) => {
  await app.openPreview({hasDefaultServer: false});
  await app.getButton('Add server').click();
  await app.getField('Name').fill(padName('Campus'));
  await app.getField('Host').fill(`http://127.0.0.1:${app.apiPort}`);
  await app.getButton('Test connection').click();
  await app.confirmSheet('Save server');
  await app.getButton(/^Campus/).click();
  await captureScreenshot(page, 'long-sign-in');

  await app.submitSignIn(getLogin('admin'));
  await expect(app.getText('Connected')).toBeVisible();
  await captureScreenshot(page, 'long-home');

  await app.openArea('Doors');
  await captureScreenshot(page, 'long-doors');

  await openDoor(app, page, 'Loading dock');
  await captureScreenshot(page, 'long-door');

  await app.getButton('Unlock for…').click();
  await captureScreenshot(page, 'long-door-confirmation');

  await app.confirmSheet('Cancel');
  await app.openArea('Home');
  await app.getButton('Lockdown').click();
  await captureScreenshot(page, 'long-lockdown-confirmation');

  await app.confirmSheet(/^Lock down Head office/);
  // The socket delivered the lockdown with its unpadded names.
  await page.reload();
  await app.getButton(/^Lockdown: /).click();
  await captureScreenshot(page, 'long-lockdown');
});

test('long names of cabs, partitions, cameras and people', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.openArea('Elevators');
  await app.getButton(/^North elevator/).click();
  await captureScreenshot(page, 'long-elevator');

  await app.openArea('Intrusion');
  await captureScreenshot(page, 'long-intrusion');

  await app.openArea('Events');
  await captureScreenshot(page, 'long-events');

  await app
    .getButton(/Granted/)
    .first()
    .click();
  await captureScreenshot(page, 'long-event-detail');

  await app.openArea('Video');
  await captureScreenshot(page, 'long-cameras');

  await app.getButton(/^Front lobby/).click();
  await captureScreenshot(page, 'long-video');
});
