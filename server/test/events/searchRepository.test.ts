import {beforeAll, describe, expect, it} from 'vitest';
import {ALL_SITES, type SiteScope} from '../../src/authorization/siteAccess.js';
import {indexNewCardholders} from '../../src/events/cardholderRepository.js';
import {createEventFilter} from '../../src/events/keyQuery.js';
import type {EventQuery} from '../../src/events/schemas.js';
import {
  findEventIdsByCardholder,
  findEventIdsByTime,
} from '../../src/events/searchRepository.js';
import {shareTestServer} from '../support/testServer.js';

type StoredEvent = {id: string; type: string; siteId: string; name: string};

const LIMIT = 5;
const SEARCH_WORDS = ['kim', 'ru'];
const MATCHING_NAME = 'Kim Rue';
const METHODS = ['hash', 'lookup'] as const;

const server = shareTestServer();
/** Newest first. Every seventh has MATCHING_NAME, and each card has events under both names. */
let events: StoredEvent[];

beforeAll(async () => {
  const {database} = server.context;
  ({rows: events} = await database.query<StoredEvent>(
    `INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name, site_id,
       card_id, card_number, cardholder_name)
     SELECT nextval('event_change_sequence'), now() - index * interval '1 second',
       (ARRAY['AccessGranted', 'AccessDenied', 'RepeatedDenials'])[1 + index % 3], 0, 'door', 'd1', 'Door',
       (ARRAY['office', 'warehouse'])[1 + index % 2], md5((index % 5)::text)::uuid, '1',
       CASE index % 7 WHEN 0 THEN $1 ELSE 'Kim Other' END
     FROM generate_series(1, 400) AS index
     RETURNING id, type, site_id AS "siteId", cardholder_name AS name`,
    [MATCHING_NAME],
  ));
  await indexNewCardholders(database);
});

describe.each<[string, Partial<EventQuery>, SiteScope]>([
  ['no filter', {}, ALL_SITES],
  ['the oldest first', {order: 'oldestFirst'}, ALL_SITES],
  ['two types', {type: ['AccessDenied', 'RepeatedDenials']}, ALL_SITES],
  ['a type that is no swipe', {type: ['RepeatedDenials']}, ALL_SITES],
  ['a source type', {sourceType: 'card', type: ['AccessDenied']}, ALL_SITES],
  ['a site', {type: ['AccessGranted']}, {siteIds: ['warehouse']}],
  ['a site and a door', {sourceId: 'd1'}, {siteIds: ['office']}],
])('with %s', (_, query, scope) => {
  const createFilter = () => createEventFilter({limit: LIMIT, ...query}, scope);

  const listExpectedIds = () =>
    (query.order ? events.toReversed() : events)
      .filter(({name}) => name === MATCHING_NAME)
      .filter(event => query.type?.some(type => type === event.type) ?? true)
      .filter(({siteId}) => scope.siteIds?.includes(siteId) ?? true)
      .slice(0, LIMIT + 1)
      .map(({id}) => id);

  it('finds the page by cardholder', async () => {
    const ids = await findEventIdsByCardholder(
      server.context.database,
      createFilter(),
      SEARCH_WORDS,
      [],
    );

    expect(ids).toEqual(listExpectedIds());
  });

  it.each(METHODS)('finds the page by time and %s', async method => {
    const ids = await findEventIdsByTime(
      server.context.database,
      createFilter(),
      SEARCH_WORDS,
      {method, maxRowCount: 100},
    );

    expect(ids).toEqual(listExpectedIds());
  });

  it.each(METHODS)(
    'returns no partial page from a short %s scan',
    async method => {
      const ids = await findEventIdsByTime(
        server.context.database,
        createFilter(),
        SEARCH_WORDS,
        {method, maxRowCount: 10},
      );

      expect(ids).toBeNull();
    },
  );
});
