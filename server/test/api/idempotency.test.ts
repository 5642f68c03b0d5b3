import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {routes} from '../../src/api/routes/index.js';
import {deleteExpiredIdempotencyKeys} from '../../src/db/idempotencyKeys.js';
import {createCardNumber, postCard, putCard} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {KEY_HEADER, WRITE_SETUPS} from './writeSetups.js';

const server = shareTestServer();

async function countKeys(): Promise<number | null> {
  const {database} = server.context;
  return (await database.query('SELECT FROM idempotency_keys')).rowCount;
}

describe('two concurrent requests with one key', () => {
  it.each(routes.filter(route => route.isIdempotent))(
    'get the result of one $operationId',
    async ({operationId, status}) => {
      const {api} = await signInOperator(server);
      const buildRequest = await WRITE_SETUPS[operationId]?.(api, server);
      const key = randomUUID();
      const previousKeyCount = await countKeys();

      const [first, second] = await Promise.all([
        buildRequest?.().set(KEY_HEADER, key),
        buildRequest?.().set(KEY_HEADER, key),
      ]);

      expect([first?.status, second?.status]).toEqual([status, status]);
      // Only the request that took effect gets a temporary password.
      expect({...second?.body, temporaryPassword: null}).toEqual({
        ...first?.body,
        temporaryPassword: null,
      });
      expect(await countKeys()).toBe(Number(previousKeyCount) + 1);
    },
  );
});

describe('an idempotency key', () => {
  async function createCardWithKey() {
    const {api} = await signInOperator(server);
    const key = randomUUID();
    const number = createCardNumber();
    const {body: card} = await postCard(api, {number}).set(KEY_HEADER, key);
    return {api, key, number, card};
  }

  it('returns the first result after the card has changed', async () => {
    const {api, key, number, card} = await createCardWithKey();
    await putCard(api, card, {lastName: 'Chen'});

    const retry = await postCard(api, {number}).set(KEY_HEADER, key);

    expect(retry.body).toEqual(card);
  });

  it('refuses other input, and returns the earlier result', async () => {
    const {api, key, card} = await createCardWithKey();

    const retry = await postCard(api).set(KEY_HEADER, key);

    expect(retry.body).toMatchObject({
      code: 'IDEMPOTENCY_KEY_REUSED',
      earlierResult: card,
    });
  });

  it("does not return another operator's result", async () => {
    const {key, number} = await createCardWithKey();
    const {api} = await signInOperator(server);

    const response = await postCard(api, {number}).set(KEY_HEADER, key);

    expect(response.body.code).toBe('CARD_NUMBER_IN_USE');
  });

  it('stays unused after a refusal', async () => {
    const {api, number} = await createCardWithKey();
    const key = randomUUID();
    await postCard(api, {number}).set(KEY_HEADER, key).expect(409);

    const response = await postCard(api).set(KEY_HEADER, key);

    expect(response.status).toBe(201);
  });

  it.each([
    ['23 hours', 201],
    ['25 hours', 409],
  ])('after %s gives a retry status %d', async (age, expectedStatus) => {
    const {api, key, number} = await createCardWithKey();
    const {database} = server.context;
    await database.query(
      'UPDATE idempotency_keys SET created_at = created_at - $1::interval',
      [age],
    );

    await deleteExpiredIdempotencyKeys(database);

    const retry = await postCard(api, {number}).set(KEY_HEADER, key);
    expect(retry.status).toBe(expectedStatus);
  });

  it('is refused when it is too short to be random', async () => {
    const {api} = await signInOperator(server);

    const response = await postCard(api).set(KEY_HEADER, '1');

    expect(response.body.code).toBe('INVALID_REQUEST');
  });
});
