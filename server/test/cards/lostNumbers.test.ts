import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import type {Card} from '../../src/cards/schemas.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createCard,
  createCardNumber,
  getCard,
  postCard,
  postImport,
  postReplacement,
  putCard,
} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  ({api} = await signInOperator(server));
});

function createLostCard(): Promise<Card> {
  return createCard(api, {firstName: 'Mei', lastName: 'Lin', state: 'lost'});
}

function reportFound({number}: Card) {
  return api.post(`/lost-numbers/${number}/recovery`);
}

async function listAuditActions({id}: Card): Promise<string[]> {
  const {body} = await api.get('/audit-entries').query({targetId: id});
  return body.items.map((entry: {action: string}) => entry.action);
}

describe.each<[string, (card: Card) => PromiseLike<unknown>]>([
  ['its card is deleted', card => api.delete(`/cards/${card.id}`).expect(204)],
  [
    'it is overtyped',
    card => putCard(api, card, {number: createCardNumber()}).expect(200),
  ],
  ['it is replaced', card => postReplacement(api, card).expect(200)],
  [
    'it is replaced and its holder is deleted',
    async card => {
      await postReplacement(api, card).expect(200);
      await api.delete(`/cards/${card.id}`).expect(204);
    },
  ],
])('a lost number, after %s', (_description, changeCard) => {
  let card: Card;

  beforeEach(async () => {
    card = await createLostCard();
    await changeCard(card);
  });

  it("is refused with its holder's name", async () => {
    const response = await postCard(api, {number: `00${card.number}`});

    expect(response.body).toMatchObject({
      code: 'CARD_NUMBER_REPORTED_LOST',
      cardholderName: 'Mei Lin',
    });
  });

  it('leads to its holder', async () => {
    const {body} = await api.get('/lost-numbers').query({number: card.number});

    expect(body.items).toMatchObject([
      {cardId: card.id, cardholderName: 'Mei Lin'},
    ]);
  });

  it("is denied at a door as its holder's lost card", async () => {
    await server.simulator.swipeCard('d12', card.number);

    const {body} = await api.get('/events').query({cardId: card.id});
    expect(body.items).toMatchObject([
      {type: 'LostCardUsed', cardholderName: 'Mei Lin'},
      {denialReason: 'cardLost', cardholderName: 'Mei Lin'},
    ]);
  });

  it('is freed by an audited "Card found"', async () => {
    await reportFound(card).expect(200);

    await postCard(api, {number: card.number}).expect(201);
    expect(await listAuditActions(card)).toContain('reportCardFound');
  });
});

describe('a replaced number', () => {
  async function replaceLostCard() {
    const lostCard = await createLostCard();
    const card: Card = (await postReplacement(api, lostCard)).body;
    return {card, number: lostCard.number};
  }

  it('cannot be typed back', async () => {
    const {card, number} = await replaceLostCard();

    const response = await putCard(api, card, {number});

    expect(response.body.code).toBe('CARD_NUMBER_REPORTED_LOST');
  });

  it('cannot be replaced back', async () => {
    const {card, number} = await replaceLostCard();

    const response = await postReplacement(api, card, number);

    expect(response.body.code).toBe('CARD_NUMBER_REPORTED_LOST');
  });

  it("finds its holder's card", async () => {
    const {card, number} = await replaceLostCard();

    const {body} = await api.get('/cards').query({search: number});

    expect(body.items).toMatchObject([{id: card.id, lostNumbers: [number]}]);
  });

  it('names its holder in an import preview', async () => {
    const {number} = await replaceLostCard();
    const file = `card,first name,last name\n${number},Ann,Reed`;

    const {body} = await postImport(api, file, {dryRun: true});

    expect(body.rows[0].problems).toMatchObject([{cardholderName: 'Mei Lin'}]);
  });

  it('names nobody to an operator without cards.view', async () => {
    const {number} = await replaceLostCard();
    const operator = await signInOperator(server, ['cards.edit']);

    const response = await postCard(operator.api, {number}).expect(409);

    expect(response.body).not.toHaveProperty('cardholderName');
  });
});

describe('"Card found"', () => {
  it.each(['active', 'suspended'] as const)(
    'returns a card to %s',
    async state => {
      const card = await createCard(api, {state});
      await putCard(api, card, {state: 'lost'});

      await reportFound(card);

      expect((await getCard(api, card.id)).state).toBe(state);
    },
  );

  it('is refused for a number that is not lost', async () => {
    const response = await reportFound(
      await createCard(api, {state: 'suspended'}),
    );

    expect(response.body.code).toBe('NOT_FOUND');
  });

  it('is the audit action of an update that changes the state of a lost card', async () => {
    const card = await createLostCard();

    await putCard(api, card, {state: 'active'}).expect(200);

    expect(await listAuditActions(card)).toContain('reportCardFound');
  });
});

it('frees the number of a deleted card that was not lost', async () => {
  const {id, number} = await createCard(api);
  await api.delete(`/cards/${id}`);

  const response = await postCard(api, {number});

  expect(response.status).toBe(201);
});
