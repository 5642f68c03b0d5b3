import {describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {createSyncedCard, getCard, putCard} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';
import {enrollCard} from '../support/uhppote/cardSetup.js';
import {startUhppoteServer} from '../support/uhppote/serverFixture.js';

async function enrollAtVault(pin: string | null) {
  const fixture = await startUhppoteServer((_controller, siteFile) => {
    siteFile.doors = siteFile.doors.map(door => ({
      ...door,
      isPinRequired: door.id === 'vault',
    }));
  });
  const card = await enrollCard(
    fixture.api,
    {number: '1001', pin},
    ['always'],
    'vault',
  );
  return {...fixture, card};
}

describe('a door with isPinRequired', () => {
  it('denies a card without a PIN, with the reason', async () => {
    const {api, controller} = await enrollAtVault(null);
    const listDenials = async () =>
      (await api.get('/events?type=AccessDenied')).body.items;

    await expect
      .poll(() => (controller.swipeCard(3, 1001) ? [] : listDenials()))
      .toContainEqual(expect.objectContaining({denialReason: 'pinMissing'}));
  });

  it('opens for a card with its PIN', async () => {
    const {controller} = await enrollAtVault('1234');

    expect(controller.swipeCard(3, 1001, 1234)).toBe(true);
  });

  it('stops opening once the PIN is removed', async () => {
    const {api, card, controller} = await enrollAtVault('1234');

    await putCard(api, card, {pin: null}).expect(200);

    await expect.poll(controller.listCardNumbers).toEqual([]);
  });

  it('names the missing PIN in the access check', async () => {
    const {api, card} = await enrollAtVault(null);

    const response = await api.get(
      `/cards/${card.id}/access-check?doorId=vault`,
    );

    expect(response.body).toMatchObject({
      isGranted: false,
      denialReason: 'pinMissing',
    });
  });

  it("leaves its cards pending until the key's change reaches the controller", async () => {
    const installation = structuredClone(demoInstallation);
    const server = await startTestServer({installation});
    const {api} = await signInOperator(server);
    const {card} = await createSyncedCard(api);
    await server.simulator.setControllerOnline('c3', false);

    await server.restart(() =>
      installation.doors.forEach(door => (door.isPinRequired = true)),
    );

    expect((await getCard(api, card.id)).syncStatus).toBe('pending');
  });
});
