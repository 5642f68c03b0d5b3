import {createHash} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {runCommandLine} from '../cli/support.js';
import {PROCESS_TEST_OPTIONS} from '../production/installation.js';
import {startUhppoteServer} from '../support/uhppote/serverFixture.js';
import {sendRelease1Writes, VAULT_PIN} from './release1Client.js';
import {
  RELEASE_1_RESPONSES,
  upgradeRelease1Installation,
} from './release1Installation.js';

describe('an installation of release 1.0', PROCESS_TEST_OPTIONS, () => {
  it('returns every stored record with its fields', async () => {
    const {api} = await upgradeRelease1Installation();

    for (const [path, {items, ...record}] of Object.entries(
      RELEASE_1_RESPONSES.bodiesByPath,
    )) {
      const {body} = await api.get(path).expect(200);
      if (items) {
        expect.soft(body.items.slice(-items.length), path).toMatchObject(items);
      } else {
        expect.soft(body, path).toMatchObject(record);
      }
    }
  });

  it('returns the same photos and report files', async () => {
    const {api} = await upgradeRelease1Installation();

    for (const [path, expectedHash] of Object.entries(
      RELEASE_1_RESPONSES.fileHashesByPath,
    )) {
      const {body} = await api.get(path).responseType('blob').expect(200);
      expect(createHash('sha256').update(body).digest('hex'), path).toBe(
        expectedHash,
      );
    }
  });

  it('keeps the password, permissions and state of each operator', async () => {
    const {signIn} = await upgradeRelease1Installation();

    for (const [username, permissions] of Object.entries(
      RELEASE_1_RESPONSES.permissionsByUsername,
    )) {
      const {body} = await signIn(username).expect(200);
      expect(body.permissions).toEqual(expect.arrayContaining(permissions));
    }
    await signIn('otto').expect(423);
  });

  it('sends the queued card changes, and deletes no other card from the controller', async () => {
    const {api, controller} = await upgradeRelease1Installation();

    await expect
      .poll(async () => (await api.get('/cards')).body.items)
      .not.toContainEqual(expect.objectContaining({syncStatus: 'pending'}));

    const deletedNumbers = controller
      .listRequests('deleteCard')
      .map(({packet}) => packet.readUInt32LE(8));
    expect(new Set(deletedNumbers)).toEqual(new Set([1004]));
    expect(controller.listCardNumbers().sort()).toEqual([
      1001, 2001, 2003, 3001,
    ]);
  });

  it('keeps a PIN when its card is written again', async () => {
    const {api, controller} = await upgradeRelease1Installation();
    const {body} = await api.get('/cards').query({search: '1001'});
    const [card] = body.items;

    await api
      .put(`/cards/${card.id}`)
      .send({...card, expiresOn: '2098-01-01'})
      .expect(200);

    await expect
      .poll(async () => (await api.get(`/cards/${card.id}`)).body.syncStatus)
      .toBe('synced');
    expect(
      [0, Number(VAULT_PIN)].map(pin => controller.swipeCard(3, 1001, pin)),
    ).toEqual([false, true]);
  });

  it('keeps the overrides', async () => {
    const {api, controller} = await upgradeRelease1Installation();

    await expect
      .poll(async () => (await api.get('/doors')).body.items)
      .toMatchObject([
        {id: 'front', state: 'unlocked', isOverridden: true},
        {id: 'vault', state: 'locked', isOverridden: true},
      ]);
    expect([1, 3, 4].map(controller.isRelayActive)).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('accepts the command lines of that release', async () => {
    const {environment} = await upgradeRelease1Installation();

    for (const commandLine of [
      'operator create kim --name Kim --role guard --permission lockdown.end',
      'operator set-permissions kim --role observer --permission video.view',
      'operator reset-password kim',
      'operator disable kim',
      'operator enable otto',
      'operator unlock gus',
      'operator list',
      'site check',
    ]) {
      const {errorMessage} = await runCommandLine(commandLine, environment);
      expect(errorMessage, commandLine).toBeUndefined();
    }
  });
});

it(
  'accepts the writes of a client of release 1.0',
  PROCESS_TEST_OPTIONS,
  async () => {
    const {api, controller, waitUntilOnline} = await startUhppoteServer();
    await waitUntilOnline();

    await sendRelease1Writes(api, controller);

    expect(controller.listCardNumbers().sort()).toEqual([
      1001, 1004, 2001, 2003,
    ]);
  },
);
