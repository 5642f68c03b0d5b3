import {describe, expect, it} from 'vitest';
import {enrollCard} from '../support/uhppote/cardSetup.js';
import {REASON_CODES} from '../support/uhppote/controllerModel.js';
import {
  startFakeController,
  type FakeController,
} from '../support/uhppote/fakeController.js';
import {
  CONTROLLER_ID,
  type SiteFileInput,
} from '../support/uhppote/testSiteFile.js';
import {startEditableInstallation} from './fixture.js';

const removeController = (siteFile: SiteFileInput) =>
  Object.assign(siteFile, {controllers: [], doors: [], elevatorCabs: []});

const connectDevice =
  ({connection}: FakeController) =>
  (siteFile: SiteFileInput) => {
    siteFile.controllers = [
      {id: CONTROLLER_ID, name: 'Controller', ...connection},
    ];
  };

/** The removed controller holds card 1001, and its relay 1 is unlocked. */
async function startInstallationWithRemovedController() {
  const installation = await startEditableInstallation();
  await enrollCard(installation.operator.api, {number: '1001'});
  await installation.operator.executeCommand({
    action: 'unlock',
    targetIds: ['front'],
  });
  return {
    ...installation,
    operator: await installation.restartServer(removeController),
  };
}

describe('a controller that leaves the site file', () => {
  it('raises an alarm', async () => {
    const {operator} = await startInstallationWithRemovedController();

    expect(await operator.listEvents('ControllerRemoved')).toMatchObject([
      {sourceType: 'panel', message: 'Controller', priority: 2},
    ]);
  });

  it('is emptied and secured by site remove, audited', async () => {
    const {controller, operator, runCommand} =
      await startInstallationWithRemovedController();

    await runCommand(`site remove ${CONTROLLER_ID}`);

    const {body: audit} = await operator.api.get(
      '/audit-entries?area=equipment',
    );
    expect(controller.listCardNumbers()).toEqual([]);
    expect(controller.isRelayActive(1)).toBe(false);
    expect(audit.items).toMatchObject([
      {
        action: 'removeController',
        after: {isEmptied: true, deletedCardCount: 1},
      },
    ]);
  });

  it('stays listed by site check when it does not answer site remove', async () => {
    const {controller, runCommand} =
      await startInstallationWithRemovedController();
    controller.setOnline(false);

    const {errorMessage} = await runCommand(`site remove ${CONTROLLER_ID}`);

    expect(errorMessage).toContain('--skip-device');
    expect((await runCommand('site check')).output).toMatch(
      /^FAILED +controller +Removed/m,
    );
  });

  it('is forgotten without contact by site remove --skip-device', async () => {
    const {controller, runCommand} =
      await startInstallationWithRemovedController();

    await runCommand(`site remove ${CONTROLLER_ID} --skip-device`);

    expect(controller.listCardNumbers()).toEqual([1001]);
    expect((await runCommand('site check')).output).not.toMatch(
      /^FAILED +controller/m,
    );
  });

  it("keeps another system's cards when it was never adopted", async () => {
    const {restartServer, runCommand} = await startEditableInstallation();
    const spare = await startFakeController(423100002);
    spare.storeForeignCard(77);
    await restartServer(connectDevice(spare), {isControllerReady: false});
    await restartServer(removeController);

    const {output} = await runCommand(`site remove ${CONTROLLER_ID}`);

    expect(output).toContain('never adopted');
    expect(spare.listCardNumbers()).toEqual([77]);
  });
});

describe('a controller that gets another id', () => {
  const renameController = (siteFile: SiteFileInput) =>
    Object.assign(
      siteFile,
      JSON.parse(
        JSON.stringify(siteFile).replaceAll(`"${CONTROLLER_ID}"`, '"renamed"'),
      ),
    );

  it('does not count as removed', async () => {
    const {restartServer, runCommand} = await startEditableInstallation();

    const operator = await restartServer(renameController);

    expect(await operator.listEvents('ControllerRemoved')).toEqual([]);
    expect(
      (await runCommand(`site remove ${CONTROLLER_ID}`)).errorMessage,
    ).toContain('Nothing to remove');
  });

  it('keeps its log position', async () => {
    const {controller, restartServer} = await startEditableInstallation();

    const operator = await restartServer(siteFile => {
      controller.swipeCard(1, 5);
      renameController(siteFile);
    });

    await expect
      .poll(() => operator.listEvents('AccessDenied'))
      .toMatchObject([{cardNumber: '5'}]);
  });
});

describe('a used spare', () => {
  it('does not have its old log imported', async () => {
    const {restartServer} = await startEditableInstallation();
    const spare = await startFakeController(423100002);
    spare.logEvent(REASON_CODES.fire);
    const operator = await restartServer(connectDevice(spare));

    spare.swipeCard(1, 5);

    await expect
      .poll(() => operator.listEvents('AccessDenied'))
      .toHaveLength(1);
    expect(await operator.listEvents('FireAlarm')).toEqual([]);
  });
});
