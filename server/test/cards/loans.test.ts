import type supertest from 'supertest';
import {beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';
import type {Card, NewCard} from '../../src/cards/schemas.js';
import {setClock} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {
  createCard,
  createCardNumber,
  createLevel,
  createSyncedCard,
  getCard,
  postAssignments,
  postBatch,
  postCard,
  postImport,
  postLoan,
  putCard,
  waitForSyncStatus,
} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  setClock('2027-01-11T12:57:00Z');
  ({api} = await signInOperator(server));
});

const ENDS_AT = '2027-01-11T13:00:00.000Z';

const swipeCard = (number: string) => server.simulator.swipeCard('d12', number);
const isGranted = async (number: string) =>
  (await swipeCard(number)).type === 'AccessGranted';

async function createLoan(fields?: Partial<NewCard>) {
  const {card, level} = await createSyncedCard(api, fields);
  const spareNumber = createCardNumber();
  const lentCard: Card = (
    await postLoan(api, card, {number: spareNumber, endsAt: ENDS_AT}).expect(
      200,
    )
  ).body;
  await waitForSyncStatus(api, card);
  return {card: lentCard, level, spareNumber};
}

async function findLatestEvent(card: Card) {
  return (await api.get('/events').query({cardId: card.id})).body.items[0];
}

describe('a spare', () => {
  it('opens the door under the name of its borrower', async () => {
    const {card, spareNumber} = await createLoan();

    await swipeCard(spareNumber);

    await expect
      .poll(() => findLatestEvent(card))
      .toMatchObject({
        type: 'AccessGranted',
        cardNumber: spareNumber,
        cardholderName: 'Sam Marino',
      });
  });

  it("pauses the borrower's own number", async () => {
    const {card} = await createLoan();

    await swipeCard(card.number);

    await expect
      .poll(() => findLatestEvent(card))
      .toMatchObject({type: 'AccessDenied', denialReason: 'cardPaused'});
  });

  it('reaches the controller with the PIN, and by default with today as its expiry', async () => {
    const {card} = await createSyncedCard(api, {
      pin: '4711',
      expiresOn: '2099-01-01',
    });
    const writeCredential = vi.spyOn(
      server.context.adapters.accessControl,
      'writeCredential',
    );
    onTestFinished(() => writeCredential.mockRestore());

    const {loan} = (await postLoan(api, card).expect(200)).body;
    await waitForSyncStatus(api, card);

    expect(loan.endsAt).toBe('2027-01-12T00:00:00.000Z');
    expect(writeCredential).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({
        cardNumber: loan.number,
        pin: '4711',
        expiresOn: '2027-01-11',
      }),
    );
  });

  it("follows a change of the borrower's levels", async () => {
    const {card, level, spareNumber} = await createLoan();

    await postAssignments(api, level, {removeCardIds: [card.id]}).expect(200);
    await waitForSyncStatus(api, card);

    expect(await isGranted(spareNumber)).toBe(false);
  });

  it('cannot be enrolled or lent to another person', async () => {
    const {spareNumber: number} = await createLoan();

    const refusals = [
      await postCard(api, {number}),
      await postLoan(api, await createCard(api), {number}),
    ];

    expect(refusals.map(({body}) => body.code)).toEqual([
      'CARD_NUMBER_IN_USE',
      'CARD_NUMBER_IN_USE',
    ]);
  });

  it("is not taken for the borrower's card by an import", async () => {
    const {card, spareNumber} = await createLoan();

    const {body} = await postImport(
      api,
      `Card number,First name,Last name\n${spareNumber},Ann,Reed`,
      {updateExisting: true},
    );

    expect(body.code).toBe('IMPORT_HAS_PROBLEMS');
    expect((await getCard(api, card.id)).firstName).toBe('Sam');
  });

  it("can become the borrower's own card", async () => {
    const {card, spareNumber} = await createLoan();

    const {body} = await putCard(api, card, {number: spareNumber}).expect(200);
    await waitForSyncStatus(api, card);

    expect([body.loan, await isGranted(spareNumber)]).toEqual([
      undefined,
      true,
    ]);
  });

  it.each<[string, (card: Card) => PromiseLike<unknown>]>([
    ['suspension', card => putCard(api, card, {state: 'suspended'})],
    ['loss', card => putCard(api, card, {state: 'lost'})],
    ['deletion', card => api.delete(`/cards/${card.id}`)],
    ['batch suspension', card => postBatch(api, [card], {type: 'suspend'})],
  ])(
    "is revoked by the card's %s, and the end time activates nothing",
    async (_name, revokeCard) => {
      const {card, spareNumber} = await createLoan();

      await revokeCard(card);

      await expect.poll(() => isGranted(spareNumber)).toBe(false);
      await createCard(api, {number: spareNumber});
      setClock(ENDS_AT);
      expect(await isGranted(card.number)).toBe(false);
    },
  );
});

describe('a loan', () => {
  it('reverts at its end time, and frees the spare', async () => {
    const {card, spareNumber} = await createLoan();

    setClock(ENDS_AT);

    await expect.poll(() => isGranted(card.number)).toBe(true);
    await waitForSyncStatus(api, card);
    expect(await isGranted(spareNumber)).toBe(false);
    await postLoan(api, await createCard(api), {number: spareNumber}).expect(
      200,
    );
  });

  it('reverts at the start after an outage that covers its end time', async () => {
    const ownServer = await startTestServer();
    const {api: ownApi} = await signInOperator(ownServer);
    const {card} = await createSyncedCard(ownApi);
    await postLoan(ownApi, card, {endsAt: ENDS_AT}).expect(200);
    await waitForSyncStatus(ownApi, card);

    await ownServer.restart(async () => setClock(ENDS_AT));

    await expect
      .poll(() => ownServer.simulator.listCredentials('c3'))
      .toMatchObject([{cardNumber: card.number}]);
  });

  it('names its borrower in a swipe that arrives during the next loan', async () => {
    const {card, spareNumber} = await createLoan();
    setClock('2027-01-11T12:59:00Z');
    await api.delete(`/cards/${card.id}/loan`).expect(200);
    await postLoan(api, await createCard(api, {firstName: 'Next'}), {
      number: spareNumber,
    }).expect(200);

    await server.context.events.ingest([
      {
        type: 'AccessGranted',
        sourceId: 'd12',
        cardNumber: spareNumber,
        time: new Date('2027-01-11T12:58:00Z'),
      },
    ]);

    expect(await findLatestEvent(card)).toMatchObject({
      cardNumber: spareNumber,
      cardholderName: 'Sam Marino',
    });
  });

  it('is not ended by a request that names another spare', async () => {
    const {card} = await createLoan();

    await api.delete(`/cards/${card.id}/loan?number=1`).expect(409);

    expect((await getCard(api, card.id)).loan).toEqual(card.loan);
  });

  it('is refused for a suspended card', async () => {
    const level = await createLevel(api);
    const card = await createCard(api, {
      state: 'suspended',
      accessLevelIds: [level.id],
    });

    expect((await postLoan(api, card)).body.code).toBe('CARD_NOT_LENDABLE');
  });

  it.each(['2027-01-11T12:00:00Z', '2027-03-01T00:00:00Z'])(
    'is refused until %s',
    async endsAt => {
      await postLoan(api, await createCard(api), {endsAt}).expect(400);
    },
  );
});
