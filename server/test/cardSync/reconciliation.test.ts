import {describe, expect, it, vi} from 'vitest';
import {
  createDoorEntry,
  createLevel,
  getCard,
  postImport,
  putCard,
  waitForSyncStatus,
} from '../cards/fixtures.js';
import {enrollCard} from '../support/uhppote/cardSetup.js';
import {REASON_CODES} from '../support/uhppote/controllerModel.js';
import {startUhppoteServer} from '../support/uhppote/serverFixture.js';
import {CONTROLLER_ID} from '../support/uhppote/testSiteFile.js';

async function startWithCard() {
  const fixture = await startUhppoteServer();
  const card = await enrollCard(
    fixture.api,
    {number: '1001', pin: '1234'},
    ['always'],
    'vault',
  );
  await fixture.waitUntilQueueIsEmpty();
  return {...fixture, card};
}

/** Adds the cards 2001 to 2000 + `cardCount`. */
async function startWithManyCards(cardCount: number) {
  const fixture = await startWithCard();
  const level = await createLevel(fixture.api, [
    createDoorEntry('front', 'always'),
  ]);
  const rows = Array.from(
    {length: cardCount},
    (_, index) => `${2001 + index},Sam,Marino,${level.name}`,
  );
  await postImport(
    fixture.api,
    ['number,first name,last name,levels', ...rows].join('\n'),
  ).expect(200);
  await fixture.waitUntilQueueIsEmpty();
  const {controller} = fixture;
  controller.requests.length = 0;

  return {
    ...fixture,
    listReadNumbers: () =>
      controller
        .listRequests('getCard')
        .map(({packet}) => packet.readUInt32LE(8)),
    /** The comparison cannot pass `cardNumber`, while other requests are answered. */
    ignoreReadsOf: (cardNumber: number) =>
      controller.setInterceptor(
        ({functionName, packet}) =>
          functionName === 'getCard' && packet.readUInt32LE(8) === cardNumber,
      ),
  };
}

describe('after a restart, the server', () => {
  it('rewrites a PIN that differs from the stored one', async () => {
    const {controller, server} = await startWithCard();

    await server.restart(() =>
      controller.findCard(1001)?.writeUIntLE(9999, 16, 3),
    );

    await expect.poll(() => controller.swipeCard(3, 1001, 1234)).toBe(true);
    expect(controller.listRequests('deleteCard')).toEqual([]);
  });

  it('deletes a card that the database lacks', async () => {
    const {controller, server} = await startWithCard();

    await server.restart(() => controller.storeForeignCard(666));

    await expect.poll(controller.listCardNumbers).toEqual([1001]);
  });

  it('deletes an unknown card that took the slot of a missing one', async () => {
    const {controller, server} = await startWithCard();

    await server.restart(() => {
      controller.memory.cardSlots = [];
      controller.storeForeignCard(666);
    });

    await expect.poll(controller.listCardNumbers).toEqual([1001]);
  });

  it('deletes an unknown card although a revocation makes the counts equal', async () => {
    const {api, card, controller, server} = await startWithCard();
    const {accessControl} = server.context.adapters;
    const {scanCredentials} = accessControl;
    vi.spyOn(accessControl, 'scanCredentials').mockImplementationOnce(
      async controllerId => {
        await putCard(api, card, {state: 'lost'}).expect(200);
        await vi.waitUntil(() => !controller.findCard(1001), 10_000);
        return scanCredentials(controllerId);
      },
    );
    controller.storeForeignCard(666);

    await server.context.cardSync.requestReconciliation(CONTROLLER_ID);

    await expect.poll(controller.listCardNumbers).toEqual([]);
  });

  it('reads each card of an intact controller once, and writes none', async () => {
    const fixture = await startWithManyCards(2);

    await fixture.server.restart();
    await expect.poll(fixture.listReadNumbers).toContain(2002);
    await fixture.waitUntilQueueIsEmpty();

    expect(fixture.listReadNumbers()).toEqual([1001, 2001, 2002]);
    expect(fixture.controller.listRequests('getCardByIndex')).toEqual([]);
    expect(fixture.controller.listRequests('putCard')).toEqual([]);
  });

  it('revokes a card before the comparison ends', async () => {
    const fixture = await startWithManyCards(2);
    fixture.ignoreReadsOf(2001);
    await fixture.server.restart();
    await expect.poll(fixture.listReadNumbers).toContain(2001);

    await putCard(fixture.api, fixture.card, {state: 'lost'}).expect(200);

    await expect.poll(fixture.controller.listCardNumbers).toEqual([2001, 2002]);
  });

  it('shows a card as pending until it reaches an erased controller', async () => {
    const fixture = await startWithManyCards(2);
    const {api, controller} = fixture;
    const [lastCard] = (await api.get('/cards?search=2002')).body.items;
    fixture.ignoreReadsOf(2001);

    await fixture.server.restart(() => (controller.memory.cardSlots = []));

    await waitForSyncStatus(api, lastCard, 'pending');
    await waitForSyncStatus(api, fixture.card, 'synced');
  });
});

it('continues a comparison where an outage interrupted it', async () => {
  const fixture = await startWithManyCards(3);
  const {controller} = fixture;
  fixture.ignoreReadsOf(2002);
  await fixture.server.restart();
  await expect.poll(fixture.listReadNumbers).toContain(2002);
  controller.setOnline(false);
  await fixture.waitUntilOnline(false);
  controller.setInterceptor();
  controller.requests.length = 0;

  controller.setOnline(true);

  await expect.poll(fixture.listReadNumbers).toContain(2003);
  expect(fixture.listReadNumbers()[0]).toBe(2002);
});

it('refills a controller whose restart was too short to notice as an outage', async () => {
  const {controller} = await startWithCard();

  controller.memory.cardSlots = [];
  controller.logEvent(REASON_CODES.powerOn);

  await expect.poll(controller.listCardNumbers).toEqual([1001]);
});

it('revokes a card on a controller whose memory is full', async () => {
  const {api, card, controller, server} = await startWithCard();
  await server.restart(() => (controller.memory.maxCardCount = 1));

  await putCard(api, await getCard(api, card.id), {state: 'lost'}).expect(200);

  await expect.poll(controller.listCardNumbers).toEqual([]);
});
