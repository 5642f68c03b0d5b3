import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import type {AccessLevel} from '../../src/accessLevels/schemas.js';
import {
  createCard,
  createDoorEntry,
  createLevel,
  getCard,
  postAssignments,
  putCard,
} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();
let api: supertest.Agent;
let token: string;
let level: AccessLevel;

beforeEach(async () => {
  ({api, token} = await signInOperator(server));
  level = await createLevel(api);
});

function putLevel(changes: Partial<AccessLevel>) {
  return api.put(`/access-levels/${level.id}`).send({...level, ...changes});
}

async function getLevel(): Promise<AccessLevel> {
  return (await api.get(`/access-levels/${level.id}`)).body;
}

describe('an access level', () => {
  it('is listed with its door, floor and card counts', async () => {
    const {id, name} = await createLevel(api, [
      createDoorEntry('d1'),
      createDoorEntry('d2', 'office-hours'),
      {targetType: 'floor', targetId: 'north-3', scheduleId: 'always'},
    ]);
    await createCard(api, {accessLevelIds: [id]});

    const response = await api.get('/access-levels');

    expect(response.body.items).toContainEqual({
      id,
      name,
      isResponder: false,
      doorCount: 2,
      floorCount: 1,
      cardCount: 1,
      disabledEntryCount: 0,
      revision: 1,
    });
  });

  it('has its entries replaced by an edit', async () => {
    const entries = [createDoorEntry('d1', 'cleaning'), createDoorEntry('d2')];

    await putLevel({entries}).expect(200);

    expect(await getLevel()).toMatchObject({entries, doorCount: 2});
  });

  it('refuses a name that differs from another only in case and surrounding spaces', async () => {
    await createLevel(api, undefined, 'Équipe de nuit');

    const response = await putLevel({name: ' éQUIPE de nuit '});

    expect(response.body.code).toBe('ACCESS_LEVEL_NAME_IN_USE');
  });

  it.each([
    ['an empty name', {name: ' '}],
    ['a name of 41 characters', {name: 'x'.repeat(41)}],
    ['no entries', {entries: []}],
    ['a door twice', {entries: [createDoorEntry('d1'), createDoorEntry('d1')]}],
  ])('refuses %s', async (_name, changes) => {
    const response = await putLevel(changes);

    expect(response.status).toBe(400);
  });

  it.each([
    ['an unknown door', createDoorEntry('d999')],
    ['a floor given as a door', createDoorEntry('north-3')],
    ['an unknown schedule', createDoorEntry('d1', 'never')],
  ])('refuses an entry with %s', async (_name, entry) => {
    const response = await putLevel({entries: [entry]});

    expect(response.body.code).toBe('UNKNOWN_LEVEL_ENTRY');
  });

  it('refuses an edit made from a stale revision', async () => {
    await putLevel({name: randomUUID()}).expect(200);

    const response = await putLevel({entries: [createDoorEntry('d1')]});

    expect(response.body.code).toBe('REVISION_CONFLICT');
  });

  it('has its doors and schedules named in the audit entry', async () => {
    await putLevel({entries: [createDoorEntry('d1', 'office-hours')]});

    const audit = await api.get('/audit-entries').query({targetId: level.id});
    expect(audit.body.items[0]).toMatchObject({
      before: {entries: ['Server room (Always)']},
      after: {entries: ['Front lobby (Office hours)']},
    });
  });

  it('cannot be deleted while cards have it', async () => {
    await createCard(api, {accessLevelIds: [level.id]});
    await createCard(api, {accessLevelIds: [level.id]});

    const response = await api.delete(`/access-levels/${level.id}`);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'ACCESS_LEVEL_IN_USE',
      cardCount: 2,
    });
  });

  it('can be deleted after its last card is', async () => {
    const card = await createCard(api, {accessLevelIds: [level.id]});
    await api.delete(`/cards/${card.id}`);

    await api.delete(`/access-levels/${level.id}`).expect(204);

    expect((await api.get(`/access-levels/${level.id}`)).status).toBe(404);
  });
});

describe('assigning a level', () => {
  it('adds and removes cards in one request', async () => {
    const member = await createCard(api, {accessLevelIds: [level.id]});
    const [first, second] = [await createCard(api), await createCard(api)];

    const response = await postAssignments(api, level, {
      addCardIds: [first.id, second.id],
      removeCardIds: [member.id],
    });

    expect(response.body.cardCount).toBe(2);
    expect((await getCard(api, first.id)).accessLevelIds).toEqual([level.id]);
    expect((await getCard(api, member.id)).accessLevelIds).toEqual([]);
  });

  it('changes nothing when one of the cards does not exist', async () => {
    const card = await createCard(api);

    const response = await postAssignments(api, level, {
      addCardIds: [card.id, randomUUID()],
    });

    expect(response.body.code).toBe('UNKNOWN_CARD');
    expect((await getLevel()).cardCount).toBe(0);
  });

  it('leaves a card that already has the level untouched', async () => {
    const card = await createCard(api, {accessLevelIds: [level.id]});

    await postAssignments(api, level, {addCardIds: [card.id]}).expect(200);

    expect((await getCard(api, card.id)).revision).toBe(card.revision);
  });

  it('is not overwritten by a card editor that was already open', async () => {
    const card = await createCard(api);
    await postAssignments(api, level, {addCardIds: [card.id]});

    const response = await putCard(api, card, {lastName: 'Rossi'});

    expect(response.body.code).toBe('REVISION_CONFLICT');
  });

  it("appears in the card's history", async () => {
    const card = await createCard(api);

    await postAssignments(api, level, {addCardIds: [card.id]});

    const audit = await api.get('/audit-entries').query({targetId: card.id});
    expect(audit.body.items[0]).toMatchObject({
      before: {accessLevels: []},
      after: {accessLevels: [level.name]},
    });
  });

  it('to many cards is announced without a message per card', async () => {
    const cards = await Promise.all(
      Array.from({length: 25}, () => createCard(api)),
    );
    const {messages} = await connectSocket(server, token);

    await postAssignments(api, level, {addCardIds: cards.map(({id}) => id)});

    await expect.poll(() => messages).toContainEqual({kind: 'cardList'});
    expect(messages).not.toContainEqual(
      expect.objectContaining({kind: 'card', change: 'updated'}),
    );
  });
});
