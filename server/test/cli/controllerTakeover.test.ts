import {readFileSync, statSync} from 'node:fs';
import {PassThrough, Readable} from 'node:stream';
import {describe, expect, it} from 'vitest';
import {createConfirmationPrompt} from '../../src/cli/confirmationPrompt.js';
import {
  createDoorEntry,
  createLevel,
  createCard,
  postImport,
} from '../cards/fixtures.js';
import {writeTemporaryFile} from '../support/files.js';
import {createDatabaseAtMigration} from '../support/migrations.js';
import type {FakeController} from '../support/uhppote/fakeController.js';
import {startUhppoteServer} from '../support/uhppote/serverFixture.js';

function storeForeignCards(controller: FakeController) {
  controller.storeForeignCard(1001, [1, 3], 4711);
  controller.storeForeignCard(1002);
  controller.storeForeignCard(1003, []);
}

async function startTakeover() {
  const fixture = await startUhppoteServer(storeForeignCards);
  const level = await createLevel(fixture.api, [
    createDoorEntry('front', 'always'),
  ]);
  const enrollCard = (number: string) =>
    createCard(fixture.api, {number, accessLevelIds: [level.id]});
  return {...fixture, enrollCard};
}

const listWriteNames = (controller: FakeController) =>
  controller.requests
    .map(request => request.functionName)
    .filter(name => !name.startsWith('get'));

describe('a controller that holds cards and was never managed', () => {
  it('receives no write', async () => {
    const {controller, enrollCard} = await startTakeover();
    await enrollCard('2001');
    const requestCount = controller.requests.length;

    await expect
      .poll(() => controller.requests.length)
      .toBeGreaterThan(requestCount + 3);

    expect(listWriteNames(controller)).toEqual([]);
  });

  it('shows the reason on its doors until it is adopted', async () => {
    const {getFrontDoor, runCommand} = await startTakeover();
    await expect
      .poll(getFrontDoor)
      .toMatchObject({state: 'offline', fault: 'notAdopted'});

    await runCommand('site adopt controller --yes');

    await expect
      .poll(getFrontDoor)
      .toMatchObject({state: 'locked', fault: null});
  });

  it('counts as managed when release 1.0 drove it', async () => {
    const {databaseUrl, database} = await createDatabaseAtMigration(9);
    await database.query(
      "INSERT INTO controllers (id, name, last_event_index) VALUES ('controller', 'Controller', 0)",
    );

    const {controller} = await startUhppoteServer(
      storeForeignCards,
      databaseUrl,
    );

    await expect.poll(controller.listCardNumbers).toEqual([]);
  });

  it('is not adopted through an id that release 1.0 had removed', async () => {
    const {databaseUrl, database} = await createDatabaseAtMigration(9);
    await database.query(
      "INSERT INTO controllers (id, name, last_event_index, is_removed) VALUES ('controller', 'Controller', 0, true)",
    );

    const {getFrontDoor} = await startUhppoteServer(
      storeForeignCards,
      databaseUrl,
    );

    await expect.poll(getFrontDoor).toMatchObject({fault: 'notAdopted'});
  });
});

describe('site export-cards', () => {
  async function exportCards() {
    const fixture = await startUhppoteServer(storeForeignCards);
    const filePath = `${writeTemporaryFile('')}.csv`;
    const result = await fixture.runCommand(
      `site export-cards controller ${filePath}`,
    );
    return {...fixture, ...result, filePath};
  }

  it('writes a file that imports, with a card that opened nothing suspended', async () => {
    const {api, filePath} = await exportCards();

    await postImport(api, readFileSync(filePath, 'utf8')).expect(200);

    expect((await api.get('/cards')).body.items).toMatchObject([
      {lastName: '1001 (relay 1+3)', state: 'active', expiresOn: '2040-12-31'},
      {number: '1002', state: 'active', validFrom: '2020-01-01'},
      {number: '1003', state: 'suspended'},
    ]);
  });

  it('reveals the numbers to the owner only, and no PIN', async () => {
    const {filePath, output} = await exportCards();

    expect(statSync(filePath).mode & 0o777).toBe(0o600);
    expect(readFileSync(filePath, 'utf8')).not.toContain('4711');
    expect(output).toMatch(/need a new PIN: 1001$/);
  });

  it('keeps an existing file', async () => {
    const {runCommand} = await startUhppoteServer(storeForeignCards);
    const filePath = writeTemporaryFile('kept');

    const {errorMessage} = await runCommand(
      `site export-cards controller ${filePath}`,
    );

    expect(errorMessage).toContain('EEXIST');
    expect(readFileSync(filePath, 'utf8')).toBe('kept');
  });
});

describe('site adopt', () => {
  it('states the consequences, and changes nothing without a yes', async () => {
    const {controller, enrollCard, runCommand} = await startTakeover();
    await enrollCard('1002');

    const {output, errorMessage} = await runCommand('site adopt controller');

    expect(output).toMatch(/^1 of the 3 card\(s\) .* will stop working/);
    expect(output).toMatch(/will be reset: .*keypad passcodes/);
    expect(errorMessage).toMatch(/^Nothing was changed/);
    expect(listWriteNames(controller)).toEqual([]);
  });

  it('has the required cards written before the others are deleted', async () => {
    const {controller, enrollCard, runCommand} = await startTakeover();
    await enrollCard('1001');

    await runCommand('site adopt controller --yes');

    await expect.poll(controller.listCardNumbers).toEqual([1001]);
    expect(
      listWriteNames(controller).filter(name => /Card$/.test(name)),
    ).toEqual(['putCard', 'deleteCard', 'deleteCard']);
  });

  it('fills the memory that the deleted cards had occupied', async () => {
    const {controller, enrollCard, runCommand} = await startTakeover();
    controller.memory.maxCardCount = 3;
    await enrollCard('2001');

    await runCommand('site adopt controller --yes');

    await expect.poll(controller.listCardNumbers).toEqual([2001]);
  });

  it('is audited', async () => {
    const {api, runCommand} = await startTakeover();

    await runCommand('site adopt controller --yes');

    const response = await api.get('/audit-entries?area=equipment');
    expect(response.body.items).toMatchObject([
      {action: 'adoptController', after: {removedCardCount: 2}},
    ]);
  });
});

it.each([
  ['yes\n', true],
  ['Y\n', true],
  ['yesterday\n', false],
  ['\n', false],
  ['', false],
])('reads the answer %j as %s', async (answer, isConfirmed) => {
  const confirm = createConfirmationPrompt(
    Readable.from([answer]),
    new PassThrough(),
  );

  expect(await confirm('Continue?')).toBe(isConfirmed);
});
