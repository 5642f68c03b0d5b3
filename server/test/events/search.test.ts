import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import {maintainNameIndex} from '../../src/events/nameSearch.js';
import type {EventPage} from '../../src/events/schemas.js';
import {createCard, putCard} from '../cards/fixtures.js';
import {listIds, storeEvent} from '../support/events.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
});

async function storeSwipe(
  firstName: string,
  lastName: string,
  sourceId = 'd12',
) {
  const card = await createCard(api, {firstName, lastName});
  const event = await storeEvent(server, {
    type: 'AccessGranted',
    cardNumber: card.number,
    sourceId,
  });
  return {card, event};
}

async function getPage(query: object, agent = api): Promise<EventPage> {
  return (await agent.get('/events').query(query).expect(200)).body;
}

const findIds = async (query: object, agent = api) =>
  listIds((await getPage(query, agent)).items);

describe('GET /events with search', () => {
  it('ignores case, accents and the order of words', async () => {
    const {event} = await storeSwipe('Inès', 'Moreau');
    await storeSwipe('Inès', 'Duval');

    expect(await findIds({search: 'MOR ines'})).toEqual([event.id]);
  });

  it('matches the name that the event has, not a later one', async () => {
    const {card, event} = await storeSwipe('Nadia', 'Birch');
    await putCard(api, card, {lastName: 'Alder'}).expect(200);
    await storeEvent(server, {type: 'AccessGranted', cardNumber: card.number});

    expect(await findIds({search: 'birch'})).toEqual([event.id]);
  });

  it('finds the events of a deleted card', async () => {
    const {card, event} = await storeSwipe('Otto', 'Quist');
    await api.delete(`/cards/${card.id}`).expect(204);

    expect(await findIds({search: 'quist'})).toEqual([event.id]);
  });

  it('matches nothing for a wildcard', async () => {
    await storeSwipe('Pia', 'Holm');

    expect(await findIds({search: '%'})).toEqual([]);
  });

  it("leaves out another site's events", async () => {
    await storeSwipe('Uma', 'Vance');
    const {event} = await storeSwipe('Uma', 'Vance', 'd18');
    const operator = await signInSiteOperator(server, ['warehouse']);

    expect(await findIds({search: 'vance'}, operator.api)).toEqual([event.id]);
  });

  it.each([3, 1100])(
    'pages the events of %i matching cardholders in time order',
    async cardholderCount => {
      const lastName = `Many${cardholderCount}x`;
      const {rows} = await server.context.database.query<{id: string}>(
        `INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name, card_id, cardholder_name)
       SELECT nextval('event_change_sequence'), now() - index * interval '1 second', 'AccessGranted', 0, 'door', 'd1', 'Door',
         md5((index % $1)::text)::uuid, $2
       FROM generate_series(1, 1200) AS index RETURNING id`,
        [cardholderCount, `Kim ${lastName}`],
      );
      const query = {search: lastName, type: 'AccessGranted', limit: 5};

      const firstPage = await getPage(query);
      const secondPage = await getPage({
        ...query,
        cursor: firstPage.nextCursor,
      });

      expect(listIds([...firstPage.items, ...secondPage.items])).toEqual(
        listIds(rows.slice(0, 10)),
      );
    },
  );

  it('deletes a name from its index with the last event', async () => {
    const {database} = server.context;
    const {event} = await storeSwipe('Zed', 'Pruned');
    await storeSwipe('Zed', 'Kept');
    await database.query('DELETE FROM events WHERE id = $1', [event.id]);

    await maintainNameIndex(database);

    const {rows} = await database.query(
      "SELECT name FROM event_cardholders WHERE name LIKE 'Zed %'",
    );
    expect(rows).toEqual([{name: 'Zed Kept'}]);
  });
});

describe('GET /events with siteId', () => {
  it('lists only the events of that site', async () => {
    const {event} = await storeSwipe('Wes', 'Yard', 'd18');
    await storeSwipe('Wes', 'Yard');

    expect(await findIds({siteId: 'warehouse', limit: 1})).toEqual([event.id]);
  });

  it("lists nothing of a site beyond the operator's", async () => {
    await storeSwipe('Wes', 'Yard');
    const operator = await signInSiteOperator(server, ['warehouse']);

    expect(await findIds({siteId: 'office'}, operator.api)).toEqual([]);
  });
});
