import {describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {
  createCard,
  createDoorEntry,
  createLevel,
  postAssignments,
  postBatch,
  postImport,
  postReplacement,
  putCard,
} from '../cards/fixtures.js';
import {createEmptyDatabase} from '../support/emptyDatabase.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {listHeldGrants, signInOn} from './fixtures.js';

const server = shareTestServer();

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

/** Enrolls Marino on 1 February with a level that opens `doorId`, then moves to 10 March. */
async function enrollInFebruary(doorId: string) {
  const february = await signInOn(server, '2026-02-01');
  const level = await createLevel(february, [createDoorEntry(doorId)], doorId);
  const card = await createCard(february, {accessLevelIds: [level.id]});
  return {api: await signInOn(server, '2026-03-10'), level, card};
}

type Enrollment = Awaited<ReturnType<typeof enrollInFebruary>>;

describe('who has access now', () => {
  it('names the level, the hours and the last entry at that door', async () => {
    const {api, level, card} = await enrollInFebruary('d1');
    for (const [sourceId, type, time] of [
      ['d1', 'AccessGranted', '2026-03-02T08:00:00.000Z'],
      ['d1', 'AccessDenied', '2026-03-03T08:00:00.000Z'],
      ['d2', 'AccessGranted', '2026-03-04T08:00:00.000Z'],
    ] as const) {
      await storeEvent(server, {
        sourceId,
        type,
        time: new Date(time),
        cardNumber: card.number,
      });
    }

    const {body} = await api.get('/access-points/d1/cardholders');

    expect(body.items).toMatchObject([
      {
        cardId: card.id,
        isDeleted: false,
        lastEntryAt: '2026-03-02T08:00:00.000Z',
        grants: [
          {
            accessLevelId: level.id,
            intervals: [{start: '00:00', end: '24:00'}],
            endedAt: null,
          },
        ],
      },
    ]);
  });

  it('omits the last entry without events.view', async () => {
    await enrollInFebruary('d2');
    const {api} = await signInOperator(server, ['cards.view']);

    const {body} = await api.get('/access-points/d2/cardholders');

    expect(body.items).toEqual([
      expect.not.objectContaining({lastEntryAt: null}),
    ]);
  });

  it('omits cards that open nothing at this time', async () => {
    const {api, level} = await enrollInFebruary('d3');
    for (const fields of [
      {state: 'suspended' as const},
      {validFrom: '2026-03-10', validFromTime: '13:00'},
      {expiresOn: '2026-03-10', expiryTime: '11:00'},
      {expiresOn: '2026-03-10', lastName: 'Lastday'},
    ]) {
      await createCard(api, {...fields, accessLevelIds: [level.id]});
    }

    expect(await listHeldGrants(api, 'd3')).toEqual([
      'Lastday, d3, Always, 2026-03-10, 2026-03-11',
      'Marino, d3, Always, 2026-02-01, open',
    ]);
  });

  it('pages through the members of several levels, each person once', async () => {
    const {api, level} = await enrollInFebruary('d4');
    const other = await createLevel(api, [createDoorEntry('d4', 'weekdays')]);
    await createCard(api, {lastName: 'Young', accessLevelIds: [other.id]});
    await createCard(api, {
      lastName: 'Abara',
      accessLevelIds: [level.id, other.id],
    });
    const getPage = async (cursor?: string) =>
      (await api.get('/access-points/d4/cardholders').query({limit: 2, cursor}))
        .body;

    const firstPage = await getPage();

    expect([firstPage, await getPage(firstPage.nextCursor)]).toMatchObject([
      {items: [{lastName: 'Abara', grants: [{}, {}]}, {lastName: 'Marino'}]},
      {items: [{lastName: 'Young'}], nextCursor: null},
    ]);
  });

  it('fills a page beyond a run of members without access', async () => {
    const {api, level} = await enrollInFebruary('d20');
    for (const lastName of ['Abara', 'Brandt', 'Chen', 'Diaz']) {
      await createCard(api, {
        lastName,
        state: 'suspended',
        accessLevelIds: [level.id],
      });
    }

    const {body} = await api.get('/access-points/d20/cardholders?limit=1');

    expect(body).toMatchObject({
      items: [{lastName: 'Marino'}],
      nextCursor: null,
    });
  });

  it('searches by name or number', async () => {
    const {api, level} = await enrollInFebruary('d5');
    await createCard(api, {
      lastName: 'Núñez',
      number: '0815',
      accessLevelIds: [level.id],
    });

    const results = await Promise.all(
      ['nunez', '815', '%'].map(search => listHeldGrants(api, 'd5', {search})),
    );

    expect(results.map(grants => grants.length)).toEqual([1, 1, 0]);
  });
});

describe('who had access in a period', () => {
  const REVOCATIONS: Record<string, (input: Enrollment) => Promise<unknown>> = {
    'an edit of the levels': ({api, card}) =>
      putCard(api, card, {accessLevelIds: []}).expect(200),
    'a loss': ({api, card}) => putCard(api, card, {state: 'lost'}).expect(200),
    'an assignment': ({api, card, level}) =>
      postAssignments(api, level, {removeCardIds: [card.id]}).expect(200),
    'a batch': ({api, card}) =>
      postBatch(api, [card], {type: 'suspend'}).expect(200),
    'an import': ({api, card}) =>
      postImport(api, `number,state\n${card.number},suspended`, {
        updateExisting: true,
      }).expect(200),
    'a deletion': ({api, card}) => api.delete(`/cards/${card.id}`).expect(204),
    'an edit of the entries': ({api, level}) =>
      api
        .put(`/access-levels/${level.id}`)
        .send({...level, entries: [createDoorEntry('d24')]})
        .expect(200),
  };

  Object.entries(REVOCATIONS).forEach(([cause, revokeAccess], index) => {
    it(`ends with ${cause}`, async () => {
      const doorId = `d${6 + index}`;
      const enrollment = await enrollInFebruary(doorId);

      await revokeAccess(enrollment);

      const {api} = enrollment;
      expect(await listHeldGrants(api, doorId)).toEqual([]);
      expect(await listHeldGrants(api, doorId, MARCH)).toEqual([
        `Marino, ${doorId}, Always, 2026-02-01, 2026-03-10`,
      ]);
    });
  });

  it('is one range across a replacement and a save of the level', async () => {
    const {api, card, level} = await enrollInFebruary('d13');

    await postReplacement(api, card).expect(200);
    await api.put(`/access-levels/${level.id}`).send(level).expect(200);

    expect(await listHeldGrants(api, 'd13', MARCH)).toEqual([
      'Marino, d13, Always, 2026-02-01, open',
    ]);
  });

  it('omits a later enrollment, and keeps the name of a level that was renamed and deleted', async () => {
    const {api, card, level} = await enrollInFebruary('d14');
    const later = await createCard(api, {accessLevelIds: [level.id]});
    await api.put(`/access-levels/${level.id}`).send({...level, name: 'New'});
    await postAssignments(api, level, {removeCardIds: [card.id, later.id]});
    await api.delete(`/access-levels/${level.id}`).expect(204);

    const february = {from: '2026-02-01', to: '2026-02-28'};
    expect(await listHeldGrants(api, 'd14', february)).toEqual([
      'Marino, d14, Always, 2026-02-01, 2026-03-10',
    ]);
  });

  it('lists a former member once, in the order of the latest name', async () => {
    const {api, level, card} = await enrollInFebruary('d17');
    await createCard(api, {lastName: 'Novak', accessLevelIds: [level.id]});
    const left = await putCard(api, card, {accessLevelIds: []});
    await putCard(api, left.body, {lastName: 'Weber'}).expect(200);

    const [all, found] = await Promise.all([
      listHeldGrants(api, 'd17', MARCH),
      listHeldGrants(api, 'd17', {...MARCH, search: 'web'}),
    ]);

    expect(all.map(grant => grant.split(',')[0])).toEqual(['Novak', 'Weber']);
    expect(found).toEqual([all[1]]);
  });

  it('states the covered part of a period that starts before the history', async () => {
    const {api} = await enrollInFebruary('d15');

    const {body} = await api
      .get('/access-points/d15/cardholders')
      .query({from: '2026-01-01', to: '2026-02-15'});

    expect(body.coveredFrom).toBe('2026-02-01');
  });

  it('refuses a period that ends before the history', async () => {
    const {api} = await enrollInFebruary('d16');

    const {body} = await api
      .get('/access-points/d16/cardholders')
      .query({from: '2026-01-01', to: '2026-01-31'});

    expect(body).toMatchObject({
      code: 'PERIOD_BEFORE_HISTORY',
      historyStartDate: '2026-02-01',
    });
  });

  it('follows a site file that changes a schedule and drops a door', async () => {
    const databaseUrl = await createEmptyDatabase();
    const firstServer = await startTestServer({databaseUrl});
    const february = await signInOn(firstServer, '2026-02-01');
    const entries = [createDoorEntry('d1'), createDoorEntry('d2')];
    const level = await createLevel(february, entries, 'Staff');
    await createCard(february, {accessLevelIds: [level.id]});
    await signInOn(firstServer, '2026-03-10');
    await firstServer.dispose();

    const {api} = await signInOperator(
      await startTestServer({
        databaseUrl,
        installation: {
          ...demoInstallation,
          doors: demoInstallation.doors.filter(({id}) => id !== 'd2'),
          schedules: demoInstallation.schedules.map(schedule =>
            schedule.id === 'always' ? {...schedule, name: '24/7'} : schedule,
          ),
        },
      }),
    );

    expect(await listHeldGrants(api, 'd1', MARCH)).toEqual([
      'Marino, Staff, Always, 2026-02-01, 2026-03-10',
      'Marino, Staff, 24/7, 2026-03-10, open',
    ]);
    expect(await listHeldGrants(api, 'd2', MARCH)).toEqual([
      'Marino, Staff, Always, 2026-02-01, 2026-03-10',
    ]);
  });
});

it('lists a deleted cardholder under the last name that the card had', async () => {
  const {api, card} = await enrollInFebruary('d19');
  await putCard(api, card, {lastName: 'Øster'}).expect(200);
  await api.delete(`/cards/${card.id}`);

  const {body} = await api.get('/deleted-cardholders').query({search: 'oster'});

  expect(body.items).toEqual([
    {
      cardId: card.id,
      firstName: 'Sam',
      lastName: 'Øster',
      number: card.number,
      department: null,
      deletedAt: expect.stringContaining('2026-03-10'),
    },
  ]);
});
