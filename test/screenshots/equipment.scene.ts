import type {APIRequestContext, Page} from '@playwright/test';
import type {Schemas} from '../../src/api/types';
import {createUuid} from '../../src/utils/uuid';
import type {AppDriver} from '../e2e/support/appDriver';
import {openDoor, selectDoors} from '../e2e/support/equipmentSteps';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreenshot} from './captureScreenshot';

async function sendCommand(
  api: APIRequestContext,
  command: Omit<Schemas['CommandRequest'], 'id' | 'sentAt'>,
) {
  await api.post('/commands', {
    data: {id: createUuid(), sentAt: new Date().toISOString(), ...command},
  });
}

async function reportDoorFaults(simulator: APIRequestContext) {
  await simulator.put('/doors/d18', {data: {state: 'forced'}});
  await simulator.put('/doors/d8', {data: {state: 'heldOpen'}});
  await simulator.put('/doors/d17', {data: {state: 'offline'}});
}

/** The wide layout shows the list beside the detail, and has no Back button. */
async function returnToList(app: AppDriver) {
  if (await app.getButton('Back').isVisible()) {
    await app.getButton('Back').click();
  }
}

async function waitForToastEnd(page: Page) {
  await expect(page.getByRole('status')).toBeHidden();
}

test('doors', async ({app, page, api, simulator, context}) => {
  await simulator.patch('/settings', {
    data: {isEventGeneratorEnabled: false},
  });
  await reportDoorFaults(simulator);
  await sendCommand(api, {
    targetType: 'door',
    targetIds: ['d15'],
    action: 'unlockTimed',
    durationMinutes: 15,
  });
  await app.signIn();
  await app.openArea('Doors');
  await captureScreenshot(page, 'doors');

  await page.getByRole('searchbox').fill('Basement');
  await captureScreenshot(page, 'doors-no-results');

  for (const [name, sceneName] of [
    ['Loading dock', 'door-forced'],
    ['Roof access', 'door-controller-offline'],
    ['Boardroom', 'door-timed-unlock'],
  ] as const) {
    await openDoor(app, page, name);
    await app.getButton('Add to favorites').click();
    await captureScreenshot(page, sceneName);
    await returnToList(app);
  }

  await openDoor(app, page, 'Staff entrance');
  await app.getButton('Add to favorites').click();
  await returnToList(app);
  await app.openArea('Home');
  await app
    .getButton('Momentary unlock: Staff entrance')
    .scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'home-favorites');

  await app.openArea('Doors');
  await app.getButton('Clear search').click();
  await app.getButton(/^Bike storage/).click();
  await captureScreenshot(page, 'door');

  await app.getButton('Unlock for…').click();
  await captureScreenshot(page, 'door-confirmation');

  await simulator.patch('/settings', {data: {isConfirmationEnabled: false}});
  await app.confirmSheet('Unlock for 15 minutes');
  await captureScreenshot(page, 'door-pending');

  await expect(page.getByRole('alert')).toBeVisible();
  await waitForToastEnd(page);
  await captureScreenshot(page, 'door-unconfirmed');

  await page.getByRole('alert').getByRole('button').click();
  await context.setOffline(true);
  await captureScreenshot(page, 'door-offline');
});

test('several doors and lockdown', async ({app, page, simulator}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await reportDoorFaults(simulator);
  await app.signIn();
  await app.openArea('Doors');
  await selectDoors(app, page, ['Roof access', 'Bike storage', 'Boardroom']);
  await captureScreenshot(page, 'doors-selection');

  await app.getButton('Unlock').click();
  await captureScreenshot(page, 'doors-selection-confirmation');

  await app.confirmSheet('Unlock');
  await captureScreenshot(page, 'doors-results');

  await returnToList(app);
  await app.getButton(/^Overridden/).click();
  await waitForToastEnd(page);
  await captureScreenshot(page, 'doors-overridden');

  await app.openArea('Home');
  await app.getButton('Lockdown').click();
  await captureScreenshot(page, 'lockdown-confirmation');

  await app.confirmSheet('Lock down Head office');
  await captureScreenshot(page, 'lockdown');

  await app.getButton('Back').click();
  await captureScreenshot(page, 'home-lockdown');

  await app.getButton('Lockdown: Head office').click();
  await app.getButton('End lockdown').click();
  await captureScreenshot(page, 'lockdown-end-confirmation');

  await app.confirmSheet('End lockdown');
  await captureScreenshot(page, 'lockdown-ended');
});

test('responders-only lockdown', async ({app, page, simulator}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await app.signIn();
  await app.getButton('Lockdown').click();
  await page.getByRole('radio', {name: 'Responders only'}).click();
  await expect(app.getText(/will still work/).first()).toBeVisible();
  await captureScreenshot(page, 'lockdown-responders-confirmation');

  await page.getByRole('radio', {name: 'All valid cards'}).click();
  await app.confirmSheet('Lock down Head office');
  await captureScreenshot(page, 'lockdown-all-valid');

  await app.getButton('Restrict to responders').click();
  await captureScreenshot(page, 'lockdown-tighten-confirmation');

  await app.confirmSheet('Restrict to responders');
  await expect(app.getText(/^Only responders/)).toBeVisible();
  await captureScreenshot(page, 'lockdown-responders');

  await app.getButton('End lockdown').click();
  await app.confirmSheet('End lockdown');
  await waitForToastEnd(page);
  await captureScreenshot(page, 'lockdown-restoring');
});

test('responder level', async ({app, page}) => {
  await app.signIn();
  await app.openArea('Levels');
  await app.getButton(/^Security/).click();
  await page
    .getByRole('switch', {name: 'Responder level'})
    .scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'level-responder');
});

test('doors that are not as they should be', async ({
  app,
  page,
  api,
  simulator,
}) => {
  const sendDoorCommand = (doorId: string, action: 'unlock' | 'unlockTimed') =>
    sendCommand(api, {
      targetType: 'door',
      targetIds: [doorId],
      action,
      durationMinutes: action === 'unlockTimed' ? 15 : undefined,
    });
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await simulator.put('/doors/d17', {data: {state: 'normal'}});
  await sendDoorCommand('d17', 'unlock');
  await app.signIn();
  await simulator.put('/doors/d17', {data: {state: 'offline'}});
  await simulator.put('/doors/d8', {data: {state: 'open'}});
  await openDoor(app, page, 'Roof access');
  await captureScreenshot(page, 'door-left-unlocked');

  await returnToList(app);
  await openDoor(app, page, 'Boardroom');
  await app.getButton('Momentary unlock').click();
  await sendDoorCommand('d15', 'unlockTimed');
  await expect(app.getText('This has just changed')).toBeVisible();
  await captureScreenshot(page, 'door-confirmation-changed');

  await app.confirmSheet('Cancel');
  await simulator.patch('/settings', {data: {isRelockAvailable: false}});
  await sendDoorCommand('d12', 'unlockTimed');
  await returnToList(app);
  await openDoor(app, page, 'Server room');
  await captureScreenshot(page, 'door-relock-unavailable');

  await returnToList(app);
  await app.getButton('Clear search').click();
  await captureScreenshot(page, 'doors-faults');

  await simulator.patch('/settings', {data: {isRelockAvailable: true}});
  await app.openArea('Audit');
  await captureScreenshot(page, 'audit-outcomes');

  await api.post('/lockdowns', {data: {siteId: 'office'}});
  await api.post('/lockdowns', {data: {siteId: 'warehouse'}});
  await app.getButton('Lockdown: 2 sites').click();
  await captureScreenshot(page, 'lockdown-open-door');

  await app.getButton('End lockdown').click();
  await captureScreenshot(page, 'lockdown-end-preview');

  await app.confirmSheet('End lockdown');
  await expect(app.getText('This lockdown has ended')).toBeVisible();
  await captureScreenshot(page, 'lockdown-one-ended');
});

test('handover', async ({app, page, api, simulator}) => {
  await simulator.patch('/settings', {data: {isEventGeneratorEnabled: false}});
  await simulator.put('/partitions/p2', {data: {state: 'disarmed'}});
  await simulator.put('/partitions/p1', {data: {state: 'disarmed'}});
  await sendCommand(api, {
    targetType: 'door',
    targetIds: ['d4', 'd16'],
    action: 'unlock',
  });
  await sendCommand(api, {
    targetType: 'floor',
    targetIds: ['north-5'],
    action: 'setFree',
  });
  await app.signIn('guard');
  await captureScreenshot(page, 'home-guard');

  await app.getButton('Return 1 floor to schedule').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'home-overrides');

  await app.openArea('Intrusion');
  await app.getButton('Arm all').click();
  await captureScreenshot(page, 'intrusion-arm-all');

  await simulator.patch('/settings', {data: {isConfirmationEnabled: false}});
  await app.confirmSheet('Arm');
  await captureScreenshot(page, 'intrusion-pending');
});

test('elevators and intrusion', async ({app, page, api, simulator}) => {
  await simulator.put('/controllers/freight-controller', {
    data: {isOnline: false},
  });
  await simulator.put('/partitions/p4', {data: {state: 'alarm'}});
  await simulator.put('/partitions/p3', {data: {state: 'trouble'}});
  await simulator.put('/partitions/p2', {data: {state: 'armed'}});
  await sendCommand(api, {
    targetType: 'floor',
    targetIds: ['north-5', 'north-6'],
    action: 'setSecured',
  });
  await app.signIn();
  // The alarm's banner also starts with "Intrusion".
  await app.getButton(/^Intrusion · /).click();
  await captureScreenshot(page, 'intrusion');

  await app.getButton('Disarm Warehouse').click();
  await captureScreenshot(page, 'intrusion-confirmation');

  await app.confirmSheet('Cancel');
  await app.openArea('Elevators');
  await captureScreenshot(page, 'elevators');

  await app.getButton(/^North elevator/).click();
  await app.getButton(/Research/).click();
  await captureScreenshot(page, 'elevator-confirmation');

  await simulator.patch('/settings', {data: {isConfirmationEnabled: false}});
  await app.confirmSheet('Set free access');
  await captureScreenshot(page, 'elevator-pending');

  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'elevator-unconfirmed');
});

test('equipment without data or permission', async ({app, page}) => {
  await page.route('**/doors', () => {});
  await page.route('**/partitions', route =>
    route.fulfill({status: 502, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
  await page.route('**/elevator-cabs', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: {items: [], nextCursor: null},
    }),
  );
  await app.signIn('observer');
  await app.openArea('Doors');
  await captureScreenshot(page, 'doors-loading');

  await app.openArea('Elevators');
  await captureScreenshot(page, 'elevators-empty');

  await app.openArea('Intrusion');
  await captureScreenshot(page, 'intrusion-error');

  await page.unrouteAll({behavior: 'ignoreErrors'});
  await page.reload();
  await openDoor(app, page, 'Server room');
  await captureScreenshot(page, 'door-view-only');
});
