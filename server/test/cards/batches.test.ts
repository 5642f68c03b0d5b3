import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {randomUUID} from 'node:crypto';
import {lockCardRows} from '../../src/cards/writeRepository.js';
import {
  runBulkCardTransaction,
  yieldToRevocations,
} from '../../src/cardSync/transaction.js';
import {setClock} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createCard,
  createLevel,
  createSyncedCard,
  getCard,
  postBatch,
  putCard,
  waitForSyncStatus,
} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  setClock('2027-01-11T12:57:00Z');
  ({api} = await signInOperator(server));
});

const PREVIEW_PATH = '/card-batches/preview';

describe('a batch', () => {
  it('suspends a card at the door, and audits it with the reason', async () => {
    const {card} = await createSyncedCard(api);

    const {body} = await postBatch(api, [card], {
      type: 'suspend',
      reason: 'Summer',
    }).expect(200);
    await waitForSyncStatus(api, card);

    const [entry] = (await api.get('/audit-entries').query({targetId: card.id}))
      .body.items;
    expect(body).toMatchObject({changedCount: 1, stoppingCount: 1});
    expect(entry).toMatchObject({
      before: {state: 'active'},
      after: {state: 'suspended', suspensionReason: 'Summer'},
    });
    expect((await server.simulator.swipeCard('d12', card.number)).type).toBe(
      'AccessDenied',
    );
  });

  it.each(['activate', 'suspend'])('does not %s a lost card', async type => {
    const card = await createCard(api, {state: 'lost'});

    const {body} = await postBatch(api, [card], {type}).expect(200);

    expect(body).toMatchObject({changedCount: 0, lostCount: 1});
    expect((await getCard(api, card.id)).state).toBe('lost');
  });

  it('moves cards between levels, and updates their counts', async () => {
    const {card, level} = await createSyncedCard(api);
    const newLevel = await createLevel(api);

    await postBatch(api, [card], {
      type: 'changeLevels',
      addLevelIds: [newLevel.id],
      removeLevelIds: [level.id],
    }).expect(200);

    expect((await getCard(api, card.id)).accessLevelIds).toEqual([newLevel.id]);
    expect((await api.get(`/access-levels/${level.id}`)).body.cardCount).toBe(
      0,
    );
  });

  it('changes every match of a filter except the excluded cards', async () => {
    const department = randomUUID();
    const cards = [
      await createCard(api, {department}),
      await createCard(api, {department}),
      await createCard(api),
    ];

    await api
      .post('/card-batches')
      .send({
        selection: {filter: {department}, excludedCardIds: [cards[1]?.id]},
        change: {type: 'setExpiry', expiresOn: '2027-06-30'},
      })
      .expect(200);

    const storedCards = await Promise.all(
      cards.map(({id}) => getCard(api, id)),
    );
    expect(storedCards.map(card => card.expiresOn)).toEqual([
      '2027-06-30',
      null,
      null,
    ]);
  });

  it('is refused when it would change other cards than its preview', async () => {
    const department = randomUUID();
    const card = await createCard(api, {department});
    const batch = {
      selection: {filter: {department}},
      change: {type: 'suspend'},
    };
    const {digest} = (await api.post(PREVIEW_PATH).send(batch).expect(200))
      .body;
    await createCard(api, {department});

    await api
      .post('/card-batches')
      .send({...batch, expectedDigest: digest})
      .expect(409);

    expect((await getCard(api, card.id)).state).toBe('active');
  });

  it('refuses a misspelled filter instead of selecting every card', async () => {
    await api
      .post('/card-batches')
      .send({
        selection: {filter: {departement: 'Sales'}},
        change: {type: 'suspend'},
      })
      .expect(400);
  });

  it('needs levels.assign to change levels', async () => {
    const editor = await signInOperator(server, ['cards.view', 'cards.edit']);
    const {card, level} = await createSyncedCard(api);

    await postBatch(editor.api, [card], {
      type: 'changeLevels',
      removeLevelIds: [level.id],
    }).expect(403);
  });
});

it('previews the effect of a batch, and stores nothing', async () => {
  const card = await createCard(api);
  const cards = [
    card,
    await createCard(api, {expiresOn: '2027-06-30'}),
    await createCard(api, {validFrom: '2027-07-01'}),
  ];

  const {body} = await postBatch(
    api,
    cards,
    {type: 'setExpiry', expiresOn: '2027-06-30'},
    PREVIEW_PATH,
  ).expect(200);

  expect(body).toMatchObject({
    changedCount: 1,
    unchangedCount: 1,
    conflictCount: 1,
  });
  expect((await getCard(api, card.id)).expiresOn).toBeNull();
});

it('restarts a bulk transaction after the revocation of a card that it has locked', async () => {
  const {database} = server.context;
  const card = await createCard(api);
  let revocation: PromiseLike<unknown> | undefined;

  const revisions = await runBulkCardTransaction(
    database,
    async transaction => {
      const lockedRevisions = await lockCardRows(transaction, [card.id]);
      if (!revocation) {
        revocation = putCard(api, card, {state: 'lost'}).then(
          ({status}) => status,
        );
        // This attempt can end only by yielding.
        for (;;) {
          await transaction.query('SELECT');
          yieldToRevocations(database);
        }
      }
      return lockedRevisions;
    },
  );

  expect([await revocation, revisions.get(card.id)]).toEqual([
    200,
    card.revision + 1,
  ]);
});
