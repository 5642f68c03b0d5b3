import type supertest from 'supertest';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import {listGroups} from '../alarms/fixtures.js';
import {
  createCardNumber,
  createSyncedCard,
  postLoan,
  waitForSyncStatus,
} from '../cards/fixtures.js';
import {listPeople, startNewRollCall} from '../rollCalls/fixtures.js';
import {advanceClockByMinutes} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const ASSEMBLY_POINT_ID = 'd16';

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  ({api} = await signInOperator(server));
});

async function createLoan() {
  const {card} = await createSyncedCard(api);
  const spareNumber = createCardNumber();
  await postLoan(api, card, {number: spareNumber}).expect(200);
  await waitForSyncStatus(api, card);
  return {card, spareNumber};
}

async function startRespondersOnlyLockdown() {
  const {body} = await api
    .post('/lockdowns')
    .send({siteId: 'office', cardPolicy: 'respondersOnly'})
    .expect(201);
  onTestFinished(async () => void (await api.delete(`/lockdowns/${body.id}`)));
  await expect
    .poll(
      () =>
        server.context.equipment.listDoors().find(({id}) => id === 'd12')
          ?.cardRestrictionState,
    )
    .toBe('restricted');
}

describe('a spare in a responders-only lockdown', () => {
  it('marks its borrower safe at an assembly point that denies it', async () => {
    const {card, spareNumber} = await createLoan();
    await server.simulator.swipeCard('d12', spareNumber);
    await startRespondersOnlyLockdown();
    const rollCall = await startNewRollCall(api);
    advanceClockByMinutes(1);

    const swipe = await server.simulator.swipeCard(
      ASSEMBLY_POINT_ID,
      spareNumber,
    );

    expect(swipe.type).toBe('AccessDenied');
    await expect
      .poll(async () => (await listPeople(api, rollCall)).items)
      .toContainEqual(
        expect.objectContaining({cardId: card.id, status: 'safe'}),
      );
  });

  it("shares its borrower's count of denials with the paused number", async () => {
    const {card, spareNumber} = await createLoan();
    await startRespondersOnlyLockdown();

    for (const number of [
      card.number,
      card.number,
      spareNumber,
      spareNumber,
      spareNumber,
    ]) {
      await server.simulator.swipeCard('d12', number);
    }

    await expect
      .poll(() => listGroups(api, {type: 'RepeatedDenials'}))
      .toHaveLength(1);
  });

  it('leaves its borrower missing when the paused number is used at an assembly point', async () => {
    const {card, spareNumber} = await createLoan();
    await server.simulator.swipeCard('d12', spareNumber);
    await startRespondersOnlyLockdown();
    const rollCall = await startNewRollCall(api);
    advanceClockByMinutes(1);

    await server.simulator.swipeCard(ASSEMBLY_POINT_ID, card.number);

    // The end applies every stored swipe first.
    await api.post(`/roll-calls/${rollCall.id}/end`).send({}).expect(200);
    expect((await listPeople(api, rollCall)).items).toContainEqual(
      expect.objectContaining({cardId: card.id, status: 'missing'}),
    );
  });
});
