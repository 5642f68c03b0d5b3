import {describe, expect, it} from 'vitest';
import type {DenialReason} from '../../src/access/decideAccess.js';
import {ALL_SITES} from '../../src/authorization/siteAccess.js';
import type {EquipmentEvent} from '../../src/events/equipmentEvent.js';
import {isAlarmType} from '../../src/events/eventTypes.js';
import {findPendingDenials} from '../../src/events/logRecordRepository.js';
import {listEvents} from '../../src/events/service.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();
let lastCardNumber = 1000;

/** Returns functions that report and read the swipes of a new card in the freight cab, whose floors are b, g and m. */
function createCabCard() {
  const cardNumber = String(++lastCardNumber);
  const subject = (floor: string) => ({
    sourceId: `freight-${floor}`,
    time: new Date(),
    cardNumber,
  });
  return {
    cardNumber,
    createGrant: (floor: string): EquipmentEvent => ({
      type: 'AccessGranted',
      ...subject(floor),
    }),
    createDenial: (
      floor: string,
      denialReason: DenialReason = 'noAccessLevel',
    ): EquipmentEvent => ({
      type: 'AccessDenied',
      ...subject(floor),
      denialReason,
    }),
    async listResolvedEvents() {
      await expect
        .poll(() => findPendingDenials(server.context.database))
        .toEqual([]);
      const {items} = await listEvents(ALL_SITES, server.context, {limit: 100});
      return items
        .filter(event => event.cardNumber === cardNumber)
        .filter(event => !isAlarmType(event.type))
        .map(({type, sourceId}) => `${type} ${sourceId}`)
        .sort();
    },
  };
}

function ingestRecords(...events: EquipmentEvent[]) {
  return server.context.events.ingest(events, {
    controllerId: 'freight-controller',
    eventIndex: 1,
  });
}

describe('a swipe in an elevator cab', () => {
  it('yields only its granted floors', async () => {
    const {createGrant, createDenial, listResolvedEvents} = createCabCard();

    await ingestRecords(createDenial('b'), createGrant('g'), createGrant('m'));

    expect(await listResolvedEvents()).toEqual([
      'AccessGranted freight-g',
      'AccessGranted freight-m',
    ]);
  });

  it('drops a denial that arrives before the grant of another floor', async () => {
    const {createGrant, createDenial, listResolvedEvents} = createCabCard();

    await ingestRecords(createDenial('b'), createDenial('g'));
    await ingestRecords(createGrant('m'));

    expect(await listResolvedEvents()).toEqual(['AccessGranted freight-m']);
  });

  it('yields the one denial that explains it when no floor is granted', async () => {
    const {createDenial, listResolvedEvents} = createCabCard();

    await ingestRecords(
      createDenial('b'),
      createDenial('g', 'outsideSchedule'),
      createDenial('m'),
    );

    expect(await listResolvedEvents()).toEqual(['AccessDenied freight-g']);
  });

  it('yields one denial for an unknown card at the simulator', async () => {
    const {cardNumber, listResolvedEvents} = createCabCard();

    await server.simulator.swipeCardInCab('north', cardNumber);

    expect(await listResolvedEvents()).toEqual(['AccessDenied north-p1']);
  });

  it('yields a denial for each of two quick swipes', async () => {
    const {createDenial, listResolvedEvents} = createCabCard();
    const createSwipe = () => ['b', 'g', 'm'].map(floor => createDenial(floor));

    await ingestRecords(...createSwipe(), ...createSwipe());

    expect(await listResolvedEvents()).toHaveLength(2);
  });

  it('keeps a wrong PIN that a granted swipe follows', async () => {
    const {createGrant, createDenial, listResolvedEvents} = createCabCard();

    await ingestRecords(
      ...[createDenial('b'), createDenial('g', 'wrongPin'), createDenial('m')],
      ...[createDenial('b'), createGrant('g'), createDenial('m')],
    );

    expect(await listResolvedEvents()).toEqual([
      'AccessDenied freight-g',
      'AccessGranted freight-g',
    ]);
  });

  it('yields its denial when the other floors stay silent, also across a restart', async () => {
    const {createDenial, listResolvedEvents} = createCabCard();

    await ingestRecords(createDenial('b'));
    await server.restart();

    expect(await listResolvedEvents()).toEqual(['AccessDenied freight-b']);
  });
});

describe('a remote open that the adapter did not send', () => {
  const listAlarms = async (sourceId: string) =>
    (
      await listEvents(ALL_SITES, server.context, {
        limit: 10,
        sourceId,
        type: ['UnexpectedRemoteOpen'],
      })
    ).items;

  it('is no alarm when the previous process sent it', async () => {
    const opening = {sourceId: 'd12', time: new Date()};
    await server.context.events.ingest([
      {type: 'DoorUnlockedMomentary', ...opening},
    ]);
    await server.restart();

    await ingestRecords({type: 'UnexpectedRemoteOpen', ...opening});

    expect(await listAlarms('d12')).toEqual([]);
  });

  it("is an alarm right after this process's own", async () => {
    const opening = {sourceId: 'd1', time: new Date()};
    await server.context.events.ingest([
      {type: 'DoorUnlockedMomentary', ...opening},
    ]);

    await ingestRecords({type: 'UnexpectedRemoteOpen', ...opening});

    expect(await listAlarms('d1')).toMatchObject([{priority: 3}]);
  });
});

describe("a record's details", () => {
  it('are stored with its event', async () => {
    const details = {recordCode: 99, controllerTime: '2000-01-01T00:04:10'};

    await ingestRecords({
      type: 'UnknownControllerEvent',
      sourceId: 'c3',
      time: new Date(),
      details,
    });

    const {items} = await listEvents(ALL_SITES, server.context, {
      limit: 1,
      type: ['UnknownControllerEvent'],
    });
    expect(items).toMatchObject([{details}]);
  });
});
