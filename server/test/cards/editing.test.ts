import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createCard,
  createCardNumber,
  createLevel,
  createSyncedCard,
  getCard,
  postCard,
  putCard,
} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;
let token: string;

beforeEach(async () => {
  ({api, token} = await signInOperator(server));
});

describe('creating a card', () => {
  it('stores every field', async () => {
    const level = await createLevel(api);
    const fields = {
      firstName: 'Zoë',
      lastName: "O'Brien",
      state: 'suspended' as const,
      validFrom: '2030-01-01',
      expiresOn: '2030-01-01',
      accessLevelIds: [level.id],
    };

    const {id} = await createCard(api, fields);

    expect(await getCard(api, id)).toMatchObject(fields);
  });

  it.each(['99999999999999999999', '00042118'])(
    'keeps the number %s as typed',
    async number => {
      const {id} = await createCard(api, {number});

      expect((await getCard(api, id)).number).toBe(number);
    },
  );

  it('refuses a number that differs from another only in leading zeros', async () => {
    await createCard(api, {number: '1001'});

    const response = await postCard(api, {number: '001001'});

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('CARD_NUMBER_IN_USE');
  });

  it('accepts one of two simultaneous creations of a number', async () => {
    const number = createCardNumber();

    const responses = await Promise.all([
      postCard(api, {number}),
      postCard(api, {number}),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['number', {number: ''}],
    ['number', {number: '1'.repeat(21)}],
    ['number', {number: '12a'}],
    ['firstName', {firstName: '  '}],
    ['lastName', {lastName: 'x'.repeat(51)}],
    ['lastName', {lastName: 'a\0b'}],
    ['pin', {pin: '123'}],
    ['pin', {pin: '1234567'}],
    ['validFrom', {validFrom: '2027-02-30'}],
    ['expiresOn', {validFrom: '2027-03-02', expiresOn: '2027-03-01'}],
  ])('names %s as invalid in %j', async (path, fields) => {
    const response = await postCard(api, fields);

    expect(response.status).toBe(400);
    expect(response.body.invalidFields).toMatchObject([{path}]);
  });

  it('refuses an access level that does not exist', async () => {
    const response = await postCard(api, {accessLevelIds: [randomUUID()]});

    expect(response.body.code).toBe('UNKNOWN_ACCESS_LEVEL');
  });
});

describe('a creation that repeats an id', () => {
  it('returns the stored card unchanged', async () => {
    const card = await createCard(api, {id: randomUUID()});

    const repeatedCard = await createCard(api, {...card, lastName: 'Rossi'});

    expect(repeatedCard).toEqual(card);
  });

  it("does not reveal another operator's card", async () => {
    const {id} = await createCard(api);
    const editor = await signInOperator(server, ['cards.edit']);

    const response = await postCard(editor.api, {id});

    expect(response.body).toMatchObject({status: 409, code: 'CARD_ID_IN_USE'});
  });

  it('does not restore a card that has been deleted', async () => {
    const card = await createCard(api, {id: randomUUID()});
    await api.delete(`/cards/${card.id}`).expect(204);

    const response = await postCard(api, card);

    expect(response.body).toMatchObject({status: 404, code: 'NOT_FOUND'});
  });

  it('is recorded once when both requests arrive together', async () => {
    const fields = {id: randomUUID(), number: createCardNumber()};

    await Promise.all([createCard(api, fields), createCard(api, fields)]);

    const history = await api
      .get('/audit-entries')
      .query({area: 'cards', targetId: fields.id});
    expect(history.body.items).toMatchObject([{action: 'createCard'}]);
  });
});

describe('editing a card', () => {
  it('refuses the second of two edits made from one revision', async () => {
    const card = await createCard(api);
    await putCard(api, card, {state: 'suspended'}).expect(200);

    const response = await putCard(api, card, {lastName: 'Rossi'});

    expect(response.body.code).toBe('REVISION_CONFLICT');
    expect(await getCard(api, card.id)).toMatchObject({
      state: 'suspended',
      lastName: 'Marino',
    });
  });

  it('accepts the revision read before the sync status changed', async () => {
    const {card} = await createSyncedCard(api);

    const response = await putCard(api, card, {lastName: 'Rossi'});

    expect(response.status).toBe(200);
  });

  it("keeps a renamed card in its level's list", async () => {
    const {card, level} = await createSyncedCard(api);

    await putCard(api, card, {lastName: 'Rossi'});

    const response = await api.get('/cards').query({accessLevelId: level.id});
    expect(response.body.items).toMatchObject([{lastName: 'Rossi'}]);
  });

  it("refuses another card's number", async () => {
    const [card, otherCard] = [await createCard(api), await createCard(api)];

    const response = await putCard(api, card, {number: otherCard.number});

    expect(response.body.code).toBe('CARD_NUMBER_IN_USE');
  });

  it('responds 404 once the card is deleted', async () => {
    const card = await createCard(api);
    await api.delete(`/cards/${card.id}`).expect(204);

    const response = await putCard(api, card);

    expect(response.status).toBe(404);
  });

  it('records the values before and after in the card history', async () => {
    const level = await createLevel(api);
    const card = await createCard(api);
    const viewer = await signInOperator(server, ['cards.view']);

    await putCard(api, card, {state: 'lost', accessLevelIds: [level.id]});

    const history = await viewer.api
      .get('/audit-entries')
      .query({area: 'cards', targetId: card.id});
    expect(history.body.items).toMatchObject([
      {
        action: 'updateCard',
        before: {state: 'active', accessLevels: []},
        after: {state: 'lost', accessLevels: [level.name]},
      },
      {action: 'createCard', targetName: 'Sam Marino'},
    ]);
  });
});

describe('an operator without levels.assign', () => {
  it('cannot create a card with a level', async () => {
    const level = await createLevel(api);
    const editor = await signInOperator(server, ['cards.edit']);

    const response = await postCard(editor.api, {accessLevelIds: [level.id]});

    expect(response.status).toBe(403);
  });

  it("cannot change a card's levels", async () => {
    const {card} = await createSyncedCard(api);
    const editor = await signInOperator(server, ['cards.edit']);

    const response = await putCard(editor.api, card, {accessLevelIds: []});

    expect(response.status).toBe(403);
  });

  it('can edit the other fields of a card that has levels', async () => {
    const {card} = await createSyncedCard(api);
    const editor = await signInOperator(server, ['cards.edit']);

    const response = await putCard(editor.api, card, {state: 'suspended'});

    expect(response.status).toBe(200);
  });
});

describe('live updates', () => {
  it('announces a creation, an edit and a deletion', async () => {
    const {messages} = await connectSocket(server, token);

    const card = await createCard(api);
    await putCard(api, card, {lastName: 'Rossi'});
    await api.delete(`/cards/${card.id}`);

    await expect
      .poll(() =>
        messages.filter(message => 'id' in message && message.id === card.id),
      )
      .toMatchObject(
        ['created', 'updated', 'deleted'].map(change => ({
          kind: 'card',
          id: card.id,
          change,
        })),
      );
  });

  it('announces a change of sync status', async () => {
    const {messages} = await connectSocket(server, token);

    const {card} = await createSyncedCard(api);

    await expect
      .poll(() => messages)
      .toContainEqual(
        expect.objectContaining({
          kind: 'card',
          id: card.id,
          change: 'syncStatus',
        }),
      );
  });

  it('sends the edited card in its message', async () => {
    const card = await createCard(api);
    const {messages} = await connectSocket(server, token);

    const {body: editedCard} = await putCard(api, card, {lastName: 'Rossi'});

    await expect
      .poll(() => messages)
      .toContainEqual({
        kind: 'card',
        id: card.id,
        change: 'updated',
        card: editedCard,
      });
  });
});
