import type supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import type {AccessLevel} from '../../src/accessLevels/schemas.js';
import {enrollCard} from '../support/uhppote/cardSetup.js';
import {
  ALWAYS,
  CONTROLLER_ID,
  OFFICE_HOURS,
  type SiteFileInput,
} from '../support/uhppote/testSiteFile.js';
import {startEditableInstallation} from './fixture.js';

const VAULT_ENTRY = {
  targetType: 'door',
  targetId: 'vault',
  scheduleId: 'always',
};

const removeFrontDoor = (siteFile: SiteFileInput) => siteFile.doors.shift();

const addFrontDoor = (relayNumber: number) => (siteFile: SiteFileInput) =>
  siteFile.doors.unshift({
    id: 'front',
    name: 'New front',
    siteId: 'office',
    controllerId: CONTROLLER_ID,
    relayNumber,
  });

/** Card 1001 has the level "1001 always", which opens the door "front" on relay 1. */
async function startInstallationWithLevel() {
  const installation = await startEditableInstallation();
  const card = await enrollCard(installation.operator.api, {number: '1001'});
  const levelPath = `/access-levels/${card.accessLevelIds[0]}`;
  const getLevel = async ({
    api,
  }: {
    api: supertest.Agent;
  }): Promise<AccessLevel> => (await api.get(levelPath)).body;
  return {...installation, levelPath, getLevel};
}

describe('a door that leaves the site file', () => {
  it('has its entries disabled, with one alarm', async () => {
    const {controller, restartServer, getLevel} =
      await startInstallationWithLevel();

    await restartServer(removeFrontDoor);
    const operator = await restartServer();

    expect(await getLevel(operator)).toMatchObject({
      entries: [],
      disabledEntryCount: 1,
      disabledEntries: [
        {targetId: 'front', targetName: 'Front', isTargetMissing: true},
      ],
    });
    expect(await operator.listEvents('LevelEntriesDisabled')).toMatchObject([
      {
        sourceType: 'door',
        message: 'Front',
        priority: 2,
        details: {accessLevelCount: 1},
      },
    ]);
    await expect.poll(controller.listCardNumbers).toEqual([]);
  });

  it('gets its entries back on the same relay, also after a save of the level', async () => {
    const {controller, restartServer, getLevel, levelPath} =
      await startInstallationWithLevel();
    const operator = await restartServer(removeFrontDoor);
    await operator.api
      .put(levelPath)
      .send({...(await getLevel(operator)), entries: [VAULT_ENTRY]})
      .expect(200);

    const level = await getLevel(await restartServer(addFrontDoor(1)));

    expect(level).toMatchObject({
      entries: [{targetId: 'front'}, VAULT_ENTRY],
      disabledEntries: [],
    });
    await expect.poll(() => controller.swipeCard(1, 1001)).toBe(true);
  });

  it('gives no entry to another door that takes its id', async () => {
    const {restartServer, getLevel} = await startInstallationWithLevel();
    await restartServer(removeFrontDoor);

    const level = await getLevel(await restartServer(addFrontDoor(2)));

    expect(level).toMatchObject({
      entries: [],
      disabledEntries: [{targetName: 'Front'}],
    });
  });

  it('refuses a save that was prepared before its entry returned', async () => {
    const {restartServer, getLevel, levelPath} =
      await startInstallationWithLevel();
    const staleLevel = await getLevel(await restartServer(removeFrontDoor));
    const {api} = await restartServer(addFrontDoor(1));

    const response = await api
      .put(levelPath)
      .send({...staleLevel, entries: [VAULT_ENTRY]});

    expect(response.body.code).toBe('REVISION_CONFLICT');
  });

  it('does not get back an entry that an operator deleted', async () => {
    const {restartServer, getLevel, levelPath} =
      await startInstallationWithLevel();
    const {api} = await restartServer(removeFrontDoor);

    await api.delete(`${levelPath}/disabled-entries/front`).expect(204);

    expect(await getLevel(await restartServer(addFrontDoor(1)))).toMatchObject({
      entries: [],
      disabledEntries: [],
    });
  });
});

describe('a schedule that leaves the site file', () => {
  const removeSchedule = (siteFile: SiteFileInput) =>
    siteFile.schedules.shift();

  it('raises an alarm at the site that used it', async () => {
    const {restartServer} = await startInstallationWithLevel();

    const operator = await restartServer(removeSchedule);

    expect(await operator.listEvents('LevelEntriesDisabled')).toMatchObject([
      {sourceId: 'office', details: {scheduleName: 'Always'}},
    ]);
  });

  it.each([
    ['the same', ALWAYS, 1],
    ['other', OFFICE_HOURS, 0],
  ])('returns with %s hours', async (_description, {intervals}, entryCount) => {
    const {restartServer, getLevel} = await startInstallationWithLevel();
    await restartServer(removeSchedule);

    const operator = await restartServer(siteFile =>
      siteFile.schedules.push({...ALWAYS, intervals}),
    );

    expect((await getLevel(operator)).entries).toHaveLength(entryCount);
  });

  it('has its entry replaced by a save with another schedule', async () => {
    const {restartServer, getLevel, levelPath} =
      await startInstallationWithLevel();
    const operator = await restartServer(removeSchedule);
    const entries = [
      {targetType: 'door', targetId: 'front', scheduleId: 'office-hours'},
    ];

    const {body} = await operator.api
      .put(levelPath)
      .send({...(await getLevel(operator)), entries});

    expect(body).toMatchObject({entries, disabledEntries: []});
  });
});

describe('site check', () => {
  it('names the levels of a dropped door before the server restarts', async () => {
    const {siteFile, runCommand} = await startInstallationWithLevel();
    removeFrontDoor(siteFile);

    const {output} = await runCommand('site check');

    expect(output).toMatch(/^FAILED +front +.*"1001 always"/m);
  });
});

describe('site remove', () => {
  it("deletes a door's disabled entries beside a running server, audited", async () => {
    const {restartServer, runCommand, getLevel} =
      await startInstallationWithLevel();
    const operator = await restartServer(removeFrontDoor);

    await runCommand('site remove front');

    const {body: audit} = await operator.api.get('/audit-entries?area=levels');
    expect((await getLevel(operator)).disabledEntries).toEqual([]);
    expect(audit.items[0]).toMatchObject({
      action: 'deleteDisabledEntries',
      before: {entries: ['Front (Always)']},
    });
  });

  it('spares a planned removal its alarm while the server is stopped', async () => {
    const {controller, restartServer, runCommand} =
      await startInstallationWithLevel();

    const operator = await restartServer(siteFile => {
      removeFrontDoor(siteFile);
      return runCommand('site remove front');
    });

    expect(await operator.listEvents('LevelEntriesDisabled')).toEqual([]);
    await expect.poll(controller.listCardNumbers).toEqual([]);
  });

  it('refuses a door that the running server still has', async () => {
    const {siteFile, runCommand} = await startInstallationWithLevel();
    removeFrontDoor(siteFile);

    const {errorMessage} = await runCommand('site remove front');

    expect(errorMessage).toContain('Restart it or stop it first');
  });

  it('refuses a door that the site file still has', async () => {
    const {runCommand} = await startInstallationWithLevel();

    const {errorMessage} = await runCommand('site remove front');

    expect(errorMessage).toContain('Nothing to remove for "front"');
  });
});
