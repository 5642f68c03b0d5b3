import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {setClock} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createCard,
  createSyncedCard,
  getCard,
  postCard,
  putCard,
} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

const DETAILS = {
  department: 'Engineering',
  email: 'sam@example.com',
  notes: 'Parks in bay 4',
  expiresOn: '2099-01-01',
  expiryTime: '15:00',
};

beforeEach(async () => {
  setClock('2027-01-11T12:57:00Z');
  ({api} = await signInOperator(server));
});

describe('the optional fields', () => {
  it('keep their values when an update leaves them out', async () => {
    const card = await createCard(api, DETAILS);

    const {body} = await putCard(api, card, {
      department: undefined,
      email: undefined,
      notes: undefined,
      expiryTime: undefined,
      firstName: 'Samuel',
    }).expect(200);

    expect(body).toMatchObject({...DETAILS, firstName: 'Samuel'});
  });

  it('are cleared by null, and a time by the removal of its date', async () => {
    const card = await createCard(api, DETAILS);

    const {body} = await putCard(api, card, {
      department: null,
      expiresOn: null,
    }).expect(200);

    expect([body.department, body.expiryTime]).toEqual([undefined, undefined]);
  });

  it('lose the reason of a suspension that ends', async () => {
    const card = await createCard(api, {
      state: 'suspended',
      suspensionReason: 'On leave',
    });

    const {body} = await putCard(api, card, {state: 'active'}).expect(200);

    expect([card.suspensionReason, body.suspensionReason]).toEqual([
      'On leave',
      undefined,
    ]);
  });

  it.each([
    {expiryTime: '15:00'},
    {email: 'sam'},
    {
      validFrom: '2027-02-01',
      validFromTime: '13:00',
      expiresOn: '2027-02-01',
      expiryTime: '13:00',
    },
  ])('refuse %j', async fields => {
    expect((await postCard(api, fields)).body.code).toBe('INVALID_REQUEST');
  });
});

describe('a card valid from 13:00 to 13:05', () => {
  const PERIOD = {
    validFrom: '2027-01-11',
    validFromTime: '13:00',
    expiresOn: '2027-01-11',
    expiryTime: '13:05',
  };

  it('opens a door only between those times', async () => {
    const {card} = await createSyncedCard(api, PERIOD);
    const swipeCard = async () =>
      (await server.simulator.swipeCard('d12', card.number)).type;
    expect(await swipeCard()).toBe('AccessDenied');

    setClock('2027-01-11T13:00:00Z');
    await expect.poll(swipeCard).toBe('AccessGranted');

    setClock('2027-01-11T13:05:00Z');
    await expect.poll(swipeCard).toBe('AccessDenied');
  });

  it('leaves its controller although it is renamed as its end time passes', async () => {
    setClock('2027-01-11T13:01:00Z');
    const {card} = await createSyncedCard(api, PERIOD);

    setClock('2027-01-11T13:05:00Z');
    await putCard(api, card, {firstName: 'Samuel'}).expect(200);

    await expect
      .poll(() => JSON.stringify(server.simulator.listCredentials('c3')))
      .not.toContain(card.number);
  });

  it('is listed as expired, not as active, from its end time', async () => {
    const card = await createCard(api, PERIOD);
    const countMatches = async (state: string) =>
      (await api.get('/cards').query({search: card.number, state})).body.items
        .length;

    setClock('2027-01-11T13:05:00Z');

    expect((await getCard(api, card.id)).displayState).toBe('expired');
    expect([
      await countMatches('expired'),
      await countMatches('active'),
    ]).toEqual([1, 0]);
  });
});
