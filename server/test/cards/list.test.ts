import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import type {AccessLevel} from '../../src/accessLevels/schemas.js';
import {
  MAX_COUNTED_CARDS,
  type Card,
  type CardPage,
} from '../../src/cards/schemas.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {
  createCard,
  createImage,
  createLevel,
  postImport,
  putPhoto,
} from './fixtures.js';

const PAST_DATE = '2020-01-01';
const NUMBERS_WITH_PHOTO = ['1001', '2001', '2002', '2003'];

const server = shareTestServer();
let api: supertest.Agent;
let level: AccessLevel;

beforeAll(async () => {
  ({api} = await signInOperator(server));
  level = await createLevel(api);
  for (const [number, firstName, lastName, fields] of [
    ['1001', 'Łukasz', 'Żak', {accessLevelIds: [level.id]}],
    [
      '1002',
      'Siobhán',
      'O’Brien',
      {state: 'suspended', accessLevelIds: [level.id]},
    ],
    ['0042118', 'Mei', 'Lin', {validFrom: '2999-01-01'}],
    ['2001', 'Ирина', 'Петрова', {state: 'lost'}],
    ['2002', 'Jean-Luc', 'Éluard', {expiresOn: PAST_DATE}],
    ['2003', 'Jörg', 'Strauß', {state: 'lost', expiresOn: PAST_DATE}],
    ['2004', 'Visitor 77', 'Abara', {state: 'expired'}],
  ] satisfies [string, string, string, Partial<Card>][]) {
    const card = await createCard(api, {
      number,
      firstName,
      lastName,
      ...fields,
    });
    if (NUMBERS_WITH_PHOTO.includes(number)) {
      await putPhoto(api, card, await createImage().jpeg().toBuffer());
    }
  }
});

async function getPage(query: object): Promise<CardPage> {
  return (await api.get('/cards').query(query).expect(200)).body;
}

async function listLastNames(query: object): Promise<string[]> {
  return (await getPage(query)).items.map(card => card.lastName);
}

describe('card search', () => {
  it.each([
    ['lukasz', ['Żak']],
    ['ZAK', ['Żak']],
    ["o'brien", ['O’Brien']],
    ['o’brien', ['O’Brien']],
    ['obrien', ['O’Brien']],
    ['lin mei', ['Lin']],
    ['mei  lin', ['Lin']],
    ['ирина', ['Петрова']],
    ['jean luc', ['Éluard']],
    ['strauss', ['Strauß']],
    ['ka', ['Żak']],
    ['ри', ['Петрова']],
    ['z', ['Żak']],
    ['zq', []],
    ['77', ['Abara']],
    ['100', ['O’Brien', 'Żak']],
    ['001001', ['Żak']],
    ['0042', ['Lin']],
    ['421', ['Lin']],
    ['mei 0042118', ['Lin']],
    ['l%n', ['Éluard', 'Lin']],
    ['%', []],
    ['🙂', []],
    ['jeanluc', ['Éluard']],
    ['0-1001', ['Żak']],
    ['mei zak', []],
    ['9'.repeat(120), []],
  ])('for "%s" finds %j', async (search, expectedNames) => {
    expect(await listLastNames({search})).toEqual(expectedNames);
  });
});

describe('a search for a whole number', () => {
  it('lists its card first, and on no later page', async () => {
    const {api: ownApi} = await signInOperator(await startTestServer());
    await postImport(
      ownApi,
      'number,first name,last name\n10011,Al,Abe\n01001,Al,Moe\n10012,Al,Zed',
    );
    const numbers: string[] = [];

    let cursor: string | undefined;
    do {
      const page: CardPage = (
        await ownApi.get('/cards').query({search: '1001', limit: 1, cursor})
      ).body;
      numbers.push(...page.items.map(card => card.number));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);

    expect(numbers).toEqual(['01001', '10011', '10012']);
  });
});

describe('the card list', () => {
  it.each([
    ['active', ['Lin', 'Żak']],
    ['suspended', ['O’Brien']],
    ['lost', ['Strauß', 'Петрова']],
    ['expired', ['Abara', 'Éluard', 'Strauß']],
  ])('filtered by %s has %j', async (state, expectedNames) => {
    expect(await listLastNames({state})).toEqual(expectedNames);
  });

  it('filters by access level', async () => {
    expect(await listLastNames({accessLevelId: level.id})).toEqual([
      'O’Brien',
      'Żak',
    ]);
  });

  it('filters by a missing photo', async () => {
    expect(await listLastNames({isWithoutPhoto: true})).toEqual([
      'Abara',
      'Lin',
      'O’Brien',
    ]);
  });

  it('shows a card past its expiry as expired whatever its stored state', async () => {
    const {items} = await getPage({search: '2003'});

    expect(items).toMatchObject([{state: 'lost', displayState: 'expired'}]);
  });

  it('shows a card before its first day as not yet valid', async () => {
    const {items} = await getPage({search: 'mei'});

    expect(items).toMatchObject([{displayState: 'notYetValid'}]);
  });

  it('pages through every card once, by last name', async () => {
    const firstPage = await getPage({limit: 4});

    const lastPage = await getPage({limit: 4, cursor: firstPage.nextCursor});

    expect(
      [...firstPage.items, ...lastPage.items].map(card => card.lastName),
    ).toEqual([
      'Abara',
      'Éluard',
      'Lin',
      'O’Brien',
      'Strauß',
      'Żak',
      'Петрова',
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('counts the matching cards beyond the page', async () => {
    const {total} = await getPage({state: 'expired', limit: 1});

    expect(total).toEqual({count: 3, isCapped: false});
  });

  it("counts a level's cards beyond the page", async () => {
    const {total} = await getPage({accessLevelId: level.id, limit: 1});

    expect(total).toEqual({count: 2, isCapped: false});
  });

  it("counts only those of a level's cards that have no photo", async () => {
    const {total} = await getPage({
      accessLevelId: level.id,
      isWithoutPhoto: true,
    });

    expect(total).toEqual({count: 1, isCapped: false});
  });

  it('caps the count of a long list', async () => {
    const operator = await signInOperator(await startTestServer());
    const rows = Array.from(
      {length: MAX_COUNTED_CARDS + 1},
      (_, index) => `${index},Sam,Marino`,
    );
    await postImport(
      operator.api,
      ['number,first name,last name', ...rows].join('\n'),
    );

    const response = await operator.api.get('/cards');

    expect(response.body.total).toEqual({
      count: MAX_COUNTED_CARDS,
      isCapped: true,
    });
  });

  it('refuses a cursor that it did not issue', async () => {
    const response = await api.get('/cards').query({cursor: 'WyJhIiwiYiJd'});

    expect(response.status).toBe(400);
  });
});
