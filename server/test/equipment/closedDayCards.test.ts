import {describe, expect, it} from 'vitest';
import {
  deleteCalendarEntryRow,
  insertCalendarEntry,
} from '../../src/calendar/repository.js';
import {
  createDoorEntry,
  createSyncedCard,
  postLoan,
  waitForSyncStatus,
} from '../cards/fixtures.js';
import {setClock} from '../support/clock.js';
import {runModeCheck} from '../support/equipment.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';

const MONDAY_NOON = '2027-01-11T12:00:00Z';
const TUESDAY_NOON = '2027-01-12T12:00:00Z';
const WEDNESDAY_NOON = '2027-01-13T12:00:00Z';

async function startClosedSite(date: string) {
  setClock(MONDAY_NOON);
  const server = await startTestServer();
  const {api} = await signInOperator(server);
  const {card} = await createSyncedCard(api, {}, [
    createDoorEntry('d12', 'office-hours'),
  ]);
  const entry = await server.context.calendar.runTransaction(transaction =>
    insertCalendarEntry(transaction, {
      name: 'Public holiday',
      kind: 'closed',
      siteIds: ['office'],
      firstDate: date,
      lastDate: date,
    }),
  );
  await runModeCheck(server);
  const swipeCard = async () =>
    (await server.simulator.swipeCard('d12', card.number)).type;
  return {server, api, card, entry, swipeCard};
}

describe('cards on a closed day', () => {
  it('are denied at once, with the name of the entry', async () => {
    const {api, card, swipeCard} = await startClosedSite('2027-01-11');

    await swipeCard();

    const events = await api.get('/events').query({cardId: card.id});
    expect(events.body.items).toContainEqual(
      expect.objectContaining({
        denialReason: 'closedDay',
        details: {closureName: 'Public holiday'},
      }),
    );
  });

  it('are denied from its start, and granted after its end with the server stopped', async () => {
    const {server, swipeCard} = await startClosedSite('2027-01-12');
    const eventTypes = [await swipeCard()];
    setClock(TUESDAY_NOON);
    await runModeCheck(server);

    await server.restart(async () => {
      eventTypes.push(await swipeCard());
      setClock(WEDNESDAY_NOON);
      eventTypes.push(await swipeCard());
    });

    expect(eventTypes).toEqual([
      'AccessGranted',
      'AccessDenied',
      'AccessGranted',
    ]);
  });

  it('are granted once the entry is deleted', async () => {
    const {server, entry, swipeCard} = await startClosedSite('2027-01-11');

    await server.context.calendar.runTransaction(transaction =>
      deleteCalendarEntryRow(transaction, entry.id),
    );
    await runModeCheck(server);

    expect(await swipeCard()).toBe('AccessGranted');
  });

  it('include a spare that is lent on that day', async () => {
    const {server, api, card} = await startClosedSite('2027-01-11');
    const {loan} = (await postLoan(api, card).expect(200)).body;
    await waitForSyncStatus(api, card);

    await server.simulator.swipeCard('d12', loan.number);

    const events = await api.get('/events').query({cardId: card.id});
    expect(events.body.items).toMatchObject([
      {cardNumber: loan.number, denialReason: 'closedDay'},
    ]);
  });

  it('are explained by the access check in advance', async () => {
    const {api, card} = await startClosedSite('2027-01-12');

    const response = await api
      .get(`/cards/${card.id}/access-check`)
      .query({doorId: 'd12', time: TUESDAY_NOON});

    expect(response.body).toMatchObject({
      denialReason: 'closedDay',
      closureName: 'Public holiday',
      grants: [{isActive: false}],
    });
  });
});
