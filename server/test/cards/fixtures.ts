import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import type supertest from 'supertest';
import {expect} from 'vitest';
import type {
  AccessLevel,
  AccessLevelEntry,
} from '../../src/accessLevels/schemas.js';
import type {Card, CardUpdate, NewCard} from '../../src/cards/schemas.js';

let lastCardNumber = 700_000;

export function createCardNumber(): string {
  lastCardNumber += 1;
  return String(lastCardNumber);
}

export function postCard(api: supertest.Agent, fields: Partial<NewCard> = {}) {
  return api.post('/cards').send({
    number: createCardNumber(),
    firstName: 'Sam',
    lastName: 'Marino',
    ...fields,
  });
}

export async function createCard(
  api: supertest.Agent,
  fields?: Partial<NewCard>,
): Promise<Card> {
  return (await postCard(api, fields).expect(201)).body;
}

export async function getCard(api: supertest.Agent, id: string): Promise<Card> {
  return (await api.get(`/cards/${id}`).expect(200)).body;
}

/** Sends `changes` as an editor that read `card` does. */
export function putCard(
  api: supertest.Agent,
  card: Card,
  changes: Partial<CardUpdate> = {},
) {
  return api.put(`/cards/${card.id}`).send({...card, ...changes});
}

export function postReplacement(
  api: supertest.Agent,
  card: Card,
  number = createCardNumber(),
) {
  return api
    .post(`/cards/${card.id}/replacement`)
    .send({number, revision: card.revision});
}

export function createDoorEntry(
  targetId: string,
  scheduleId = 'always',
): AccessLevelEntry {
  return {targetType: 'door', targetId, scheduleId};
}

export async function createLevel(
  api: supertest.Agent,
  entries = [createDoorEntry('d12')],
  name: string = randomUUID(),
): Promise<AccessLevel> {
  return (await api.post('/access-levels').send({name, entries}).expect(201))
    .body;
}

export function postAssignments(
  api: supertest.Agent,
  level: AccessLevel,
  change: {addCardIds?: string[]; removeCardIds?: string[]},
) {
  return api.post(`/access-levels/${level.id}/assignments`).send(change);
}

export function postImport(
  api: supertest.Agent,
  file: string | Buffer,
  query: Record<string, string | string[] | boolean> = {},
) {
  return api.post('/card-imports').query(query).type('text/csv').send(file);
}

export function waitForSyncStatus(
  api: supertest.Agent,
  card: {id: string},
  syncStatus: Card['syncStatus'] = 'synced',
): Promise<void> {
  return expect
    .poll(async () => (await getCard(api, card.id)).syncStatus)
    .toBe(syncStatus);
}

/** Creates a card with a level of its own, and waits until the controllers hold it. */
export async function createSyncedCard(
  api: supertest.Agent,
  fields: Partial<NewCard> = {},
  entries?: AccessLevelEntry[],
): Promise<{card: Card; level: AccessLevel}> {
  const level = await createLevel(api, entries);
  const card = await createCard(api, {...fields, accessLevelIds: [level.id]});
  await waitForSyncStatus(api, card);
  return {card, level};
}

export function createImage(width = 600, height = 600) {
  return sharp({create: {width, height, channels: 3, background: '#88aacc'}});
}

export function putPhoto(api: supertest.Agent, card: Card, bytes: Buffer) {
  return api.put(`/cards/${card.id}/photo`).type('image/jpeg').send(bytes);
}

export function postLoan(
  api: supertest.Agent,
  card: Card,
  loan: {number?: string; endsAt?: string} = {},
) {
  return api
    .post(`/cards/${card.id}/loan`)
    .send({number: createCardNumber(), revision: card.revision, ...loan});
}

export function postBatch(
  api: supertest.Agent,
  cards: {id: string}[],
  change: object,
  path = '/card-batches',
) {
  return api
    .post(path)
    .send({selection: {cardIds: cards.map(card => card.id)}, change});
}
