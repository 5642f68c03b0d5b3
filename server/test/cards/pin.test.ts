import {randomBytes, randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {decryptPin, encryptPin} from '../../src/secrets/pinEncryption.js';
import type {Card} from '../../src/cards/schemas.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createCard,
  createSyncedCard,
  postCard,
  putCard,
  waitForSyncStatus,
} from './fixtures.js';

const PIN = '094817';
/** Excludes a chance match inside an id or a timestamp. */
const PIN_PATTERN = new RegExp(`(?<![\\da-f.])${PIN}(?![\\da-f])`);

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  ({api} = await signInOperator(server));
});

function getControllerPin(card: Card) {
  return server.simulator
    .listCredentials('c3')
    .find(credential => credential.cardNumber === card.number)?.pin;
}

describe("a card's PIN", () => {
  it('reaches the controller with its leading zero', async () => {
    const {card} = await createSyncedCard(api, {pin: '0123'});

    expect(getControllerPin(card)).toBe('0123');
  });

  it('is refused on enrollment when the controllers cannot hold it', async () => {
    const response = await postCard(api, {pin: '0000'});

    expect(response.body).toMatchObject({status: 422, code: 'PIN_UNSUPPORTED'});
  });

  it('stays in force when the controllers cannot hold the new one', async () => {
    const {card} = await createSyncedCard(api, {pin: '0123'});

    const response = await putCard(api, card, {pin: '000000'});

    expect(response.body.code).toBe('PIN_UNSUPPORTED');
    expect(getControllerPin(card)).toBe('0123');
  });

  it.each([
    ['is kept by an edit that leaves it out', undefined, '0123'],
    ['is replaced by a new one', '456789', '456789'],
    ['is removed by null', null, null],
  ])('%s', async (_behavior, pin, expectedPin) => {
    const {card} = await createSyncedCard(api, {pin: '0123'});

    const response = await putCard(api, card, {pin, expiresOn: '2099-01-01'});
    await waitForSyncStatus(api, card);

    expect(response.body.hasPin).toBe(expectedPin !== null);
    expect(getControllerPin(card)).toBe(expectedPin);
  });

  it('appears in no response, audit entry or log line', async () => {
    const {card} = await createSyncedCard(api, {pin: PIN});

    const responses = [
      await postCard(api, {pin: PIN}),
      await postCard(api, {pin: PIN, number: card.number}),
      await postCard(api, {pin: PIN, firstName: ''}),
      await putCard(api, card, {pin: PIN}),
      await api.get('/cards'),
      await api.get('/audit-entries'),
    ];

    const output = [...responses.map(({text}) => text), ...server.logLines];
    expect(output.join('\n')).not.toMatch(PIN_PATTERN);
  });

  it('is stored encrypted', async () => {
    const card = await createCard(api, {pin: PIN});

    const {rows} = await server.context.database.query(
      'SELECT cards::text AS row_text, encrypted_pin FROM cards WHERE id = $1',
      [card.id],
    );

    expect(rows[0].row_text).not.toMatch(PIN_PATTERN);
    expect(rows[0].encrypted_pin.includes(PIN)).toBe(false);
  });

  it('has its change recorded in the audit entry', async () => {
    const card = await createCard(api, {pin: '0123'});

    await putCard(api, card, {pin: PIN});

    const history = await api.get('/audit-entries').query({targetId: card.id});
    expect(history.body.items[0].after.isPinChanged).toBe(true);
  });
});

describe('PIN encryption', () => {
  const key = randomBytes(32);
  const cardId = randomUUID();

  it('hides the length of the PIN', () => {
    expect(encryptPin(key, cardId, '1234')).toHaveLength(
      encryptPin(key, cardId, '123456').length,
    );
  });

  it('cannot be read as the PIN of another card', () => {
    const encryptedPin = encryptPin(key, cardId, PIN);

    expect(decryptPin(key, randomUUID(), encryptedPin)).toBeNull();
  });
});

it('reports the revision that last changed the PIN', async () => {
  const card = await createCard(api, {pin: '1234'});
  const {body: changedCard} = await putCard(api, card, {pin: '5678'});

  const response = await putCard(api, changedCard, {lastName: 'Chen'});

  expect(response.body).toMatchObject({revision: 3, pinRevision: 2});
});
