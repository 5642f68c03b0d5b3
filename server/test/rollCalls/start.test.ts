import type supertest from 'supertest';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {PERMISSIONS_BY_ROLE} from '../../src/authorization/permissions.js';
import type {NewEvent} from '../../src/events/writer.js';
import {createCardNumber, postLoan} from '../cards/fixtures.js';
import {createEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  endRunningRollCalls,
  listPeople,
  putStatus,
  startRollCall,
} from './fixtures.js';
import {
  ASSEMBLY_POINT_ID,
  createSteps,
  getPastTime,
  POLL_OPTIONS,
} from './steps.js';

const server = shareTestServer();
let api: supertest.Agent;
let guard: Awaited<ReturnType<typeof signInOperator>>;
const {storeSwipe, createPresentCard, pollPeople} = createSteps(
  server,
  () => api,
);

beforeEach(async () => {
  ({api} = await signInOperator(server));
  guard = await signInOperator(server, PERMISSIONS_BY_ROLE.guard, 'Gus Guard');
  await endRunningRollCalls(api);
  await server.context.database.query('DELETE FROM events');
});

describe('starting a roll call', () => {
  it('lists a person once, with the last door', async () => {
    const card = await createPresentCard();
    await storeSwipe(card.number, {sourceId: 'd1', time: getPastTime(2)});

    const rollCall = await startRollCall(guard.api);

    expect((await listPeople(guard.api, rollCall)).items).toMatchObject([
      {
        cardId: card.id,
        name: 'Sam Marino',
        lastDoorName: 'Server room',
        status: 'missing',
      },
    ]);
  });

  it.each<[string, Partial<NewEvent>]>([
    ['an entry 13 hours ago', {time: getPastTime(13)}],
    ['an entry at another site', {sourceId: 'd18'}],
    ['a denial', {type: 'AccessDenied', denialReason: 'unknownCard'}],
  ])('leaves out %s', async (_name, fields) => {
    await createPresentCard(fields);

    expect((await startRollCall(api)).personCount).toBe(0);
  });

  it('names the cab for a swipe in an elevator', async () => {
    await createPresentCard({sourceId: 'north-2'});

    await pollPeople(await startRollCall(api)).toMatchObject([
      {lastDoorName: 'North elevator'},
    ]);
  });

  it('lists the borrower of a spare once', async () => {
    const card = await createPresentCard();
    const number = createCardNumber();
    await postLoan(api, card, {number}).expect(200);
    await storeSwipe(number, {sourceId: 'd2', time: new Date()});

    await pollPeople(await startRollCall(api)).toMatchObject([
      {cardId: card.id, lastDoorName: 'Staff entrance'},
    ]);
  });

  it('lists the holder of a card that has since been deleted', async () => {
    const card = await createPresentCard();
    await api.delete(`/cards/${card.id}`).expect(204);

    await pollPeople(await startRollCall(api)).toMatchObject([
      {name: 'Sam Marino'},
    ]);
  });

  it('lists a granted number that has no holder', async () => {
    await storeSwipe('424242');

    await pollPeople(await startRollCall(api)).toMatchObject([
      {cardNumber: '424242'},
    ]);
  });

  it('gives each of 600 people a revision of their own', async () => {
    await server.context.events.ingest(
      Array.from({length: 600}, (_, index) =>
        createEvent({
          type: 'AccessGranted',
          cardNumber: String(index + 1),
          time: getPastTime(1),
        }),
      ),
    );

    const {rollCall, items} = await listPeople(api, await startRollCall(api));

    expect(rollCall).toMatchObject({personCount: 600, revision: 600});
    expect(items.map(({revision}) => revision)).toEqual(
      Array.from({length: 600}, (_, index) => index + 1),
    );
  });

  it('does not trust an earlier assembly swipe whose clock is ahead', async () => {
    await createPresentCard({
      sourceId: ASSEMBLY_POINT_ID,
      time: getPastTime(-1),
    });

    expect(await startRollCall(api)).toMatchObject({
      personCount: 1,
      safeCount: 0,
    });
  });

  it('gives two simultaneous requests the same roll call', async () => {
    const [first, second] = await Promise.all([
      startRollCall(api),
      startRollCall(guard.api),
    ]);

    expect(second.id).toBe(first.id);
  });

  it('extends the running roll call to a longer period, and keeps its marks', async () => {
    const card = await createPresentCard();
    await createPresentCard({time: getPastTime(20)});
    const running = await startRollCall(api);
    await putStatus(api, running, card.id);

    const rollCall = await startRollCall(api, {
      hourCount: 24,
      rollCallId: running.id,
    });

    expect(rollCall).toMatchObject({personCount: 2, safeCount: 1});
  });

  it('never shortens the running roll call', async () => {
    const {since} = await startRollCall(api);

    expect((await startRollCall(api, {hourCount: 1})).since).toBe(since);
  });

  it('names the doors of an offline controller until it returns', async () => {
    const setOnline = (isOnline: boolean) =>
      server.simulator.setControllerOnline('c5', isOnline);
    await setOnline(false);
    onTestFinished(() => setOnline(true));
    const rollCall = await startRollCall(api);
    const pollNames = () =>
      expect.poll(
        async () => (await listPeople(api, rollCall)).rollCall.offlineDoorNames,
        POLL_OPTIONS,
      );
    await pollNames().toEqual(['Roof access']);

    await setOnline(true);

    await pollNames().toEqual([]);
  });
});
