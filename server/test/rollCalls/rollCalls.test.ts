import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {PERMISSIONS_BY_ROLE} from '../../src/authorization/permissions.js';
import type {RollCall} from '../../src/rollCalls/schemas.js';
import {
  readCsvRows,
  readPdfPages,
  readXlsxSheet,
} from '../reports/fileReaders.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';
import {
  addPerson,
  deletePerson,
  endRunningRollCalls,
  listPeople,
  putStatus,
  startRollCall,
} from './fixtures.js';
import {
  ASSEMBLY_POINT_ID,
  createSteps,
  getPastTime,
  POLL_OPTIONS,
} from './steps.js';

const server = shareTestServer();
let api: supertest.Agent;
let guard: Awaited<ReturnType<typeof signInOperator>>;
const {storeSwipe, createPresentCard, pollPeople} = createSteps(
  server,
  () => api,
);

beforeEach(async () => {
  ({api} = await signInOperator(server));
  guard = await signInOperator(server, PERMISSIONS_BY_ROLE.guard, 'Gus Guard');
  await endRunningRollCalls(api);
  await server.context.database.query('DELETE FROM events');
});

describe('a running roll call', () => {
  it("adds a person from a controller's backlog", async () => {
    const rollCall = await startRollCall(api);

    const card = await createPresentCard();

    await pollPeople(rollCall).toMatchObject([{cardId: card.id}]);
  });

  it('marks a swipe at an assembly point safe, also after a restart', async () => {
    const card = await createPresentCard();
    const rollCall = await startRollCall(api);
    await server.restart();

    await storeSwipe(card.number, {
      type: 'AccessDenied',
      denialReason: 'unknownCard',
      sourceId: ASSEMBLY_POINT_ID,
      time: new Date(),
    });

    await pollPeople(rollCall).toMatchObject([
      {status: 'safe', assemblyPointName: 'Bike storage'},
    ]);
  });

  it('counts a person whom two operators mark at once only once', async () => {
    const card = await createPresentCard();
    const rollCall = await startRollCall(api);

    const responses = await Promise.all(
      [api, guard.api].map(agent => putStatus(agent, rollCall, card.id)),
    );

    expect(responses.map(({body}) => body.rollCall.safeCount)).toEqual([1, 1]);
  });

  it('undoes a mark', async () => {
    const card = await createPresentCard();
    const rollCall = await startRollCall(api);
    await putStatus(api, rollCall, card.id);

    const {body} = await putStatus(api, rollCall, card.id, false);

    expect(body).toMatchObject({
      rollCall: {safeCount: 0},
      people: [{status: 'missing'}],
    });
  });

  it('counts a safe person who badges in again as missing', async () => {
    const card = await createPresentCard();
    const rollCall = await startRollCall(api);
    await putStatus(api, rollCall, card.id);

    await storeSwipe(card.number, {time: new Date()});

    await pollPeople(rollCall).toMatchObject([{status: 'reentered'}]);
    expect((await listPeople(api, rollCall)).rollCall.safeCount).toBe(0);
  });

  it.each([
    ['no entry', () => null, 409],
    ['an earlier entry', () => getPastTime(2).toISOString(), 409],
    ['the last entry', (time: Date) => time.toISOString(), 200],
  ])(
    'responds to a mark from a console that showed %s',
    async (_name, getSeenTime, expectedStatus) => {
      const time = getPastTime(1);
      const card = await createPresentCard({time});
      const {id} = await startRollCall(api);

      const {status} = await api
        .put(`/roll-calls/${id}/people/${card.id}/status`)
        .send({isSafe: true, lastEntryAt: getSeenTime(time)});

      expect(status).toBe(expectedStatus);
    },
  );

  it('does not trust an assembly swipe whose time is in the future', async () => {
    const card = await createPresentCard();
    const rollCall = await startRollCall(api);
    await storeSwipe(card.number, {
      sourceId: ASSEMBLY_POINT_ID,
      time: getPastTime(-1),
    });

    // A write applies the stored swipes first.
    await addPerson(api, rollCall, 'Visitor');

    expect((await listPeople(api, rollCall)).rollCall.safeCount).toBe(0);
  });

  it('sends a mark and the count to the other consoles', async () => {
    const card = await createPresentCard();
    const rollCall = await startRollCall(api);
    const {messages} = await connectSocket(server, guard.token);

    await putStatus(api, rollCall, card.id);

    await expect
      .poll(
        () => messages.findLast(({kind}) => kind === 'rollCall'),
        POLL_OPTIONS,
      )
      .toMatchObject({
        afterRevision: rollCall.revision,
        rollCall: {safeCount: 1},
        people: [{id: card.id, status: 'safe'}],
      });
  });

  it('lists the changes after a revision in pages', async () => {
    await createPresentCard();
    const rollCall = await startRollCall(api);
    await addPerson(api, rollCall, 'First visitor');
    await addPerson(api, rollCall, 'Second visitor');

    const firstPage = await listPeople(api, rollCall, {
      afterRevision: rollCall.revision,
      limit: 1,
    });
    const lastPage = await listPeople(api, rollCall, {
      afterRevision: firstPage.nextCursor,
    });

    expect([firstPage, lastPage]).toMatchObject([
      {items: [{name: 'First visitor'}]},
      {items: [{name: 'Second visitor'}], nextCursor: null},
    ]);
  });
});

describe('removing a person', () => {
  it('lowers both counts once when it is repeated', async () => {
    const rollCall = await startRollCall(api);
    const personId = await addPerson(api, rollCall, 'Mistake');
    await putStatus(api, rollCall, personId);

    await deletePerson(api, rollCall, personId).expect(200);
    await deletePerson(api, rollCall, personId).expect(200);

    expect(await listPeople(api, rollCall)).toMatchObject({
      rollCall: {personCount: 0, safeCount: 0},
      items: [{status: 'removed'}],
    });
  });

  it('is refused for someone who badged', async () => {
    const card = await createPresentCard();
    const rollCall = await startRollCall(api);

    expect((await deletePerson(api, rollCall, card.id)).status).toBe(404);
  });

  it('refuses a later mark', async () => {
    const rollCall = await startRollCall(api);
    const personId = await addPerson(api, rollCall, 'Mistake');
    await deletePerson(api, rollCall, personId);

    expect((await putStatus(api, rollCall, personId)).status).toBe(404);
  });
});

describe('ending a roll call', () => {
  const postEnd = ({id}: RollCall, body = {}) =>
    guard.api.post(`/roll-calls/${id}/end`).send(body);

  it('is refused when more people are missing than the operator confirmed', async () => {
    const rollCall = await startRollCall(api);
    await createPresentCard();

    const {body} = await postEnd(rollCall, {missingCount: 0});

    expect(body.code).toBe('ROLL_CALL_CHANGED');
  });

  it('refuses a later mark', async () => {
    const card = await createPresentCard();
    const rollCall = await startRollCall(api);
    await postEnd(rollCall).expect(200);

    const {body} = await putStatus(api, rollCall, card.id);

    expect(body.code).toBe('ROLL_CALL_ENDED');
  });

  it('refuses a later extension instead of starting a roll call', async () => {
    const rollCall = await startRollCall(api);
    await postEnd(rollCall).expect(200);

    const {body} = await api
      .post('/roll-calls')
      .send({siteId: 'office', hourCount: 24, rollCallId: rollCall.id});

    expect(body.code).toBe('ROLL_CALL_ENDED');
  });

  it('keeps the record beside the next roll call', async () => {
    const rollCall = await startRollCall(api);
    await postEnd(rollCall).expect(200);
    await startRollCall(api);

    const {body} = await guard.api.get('/roll-calls?limit=2');

    expect(body.items).toMatchObject([
      {endedAt: null},
      {id: rollCall.id, endedBy: 'Gus Guard'},
    ]);
  });
});

describe('the file of a roll call', () => {
  async function downloadFile({id}: RollCall, format: string): Promise<Buffer> {
    const response = await guard.api
      .get(`/roll-calls/${id}/file`)
      .query({format})
      .responseType('blob')
      .expect(200);
    return response.body;
  }

  it('lists the missing first, and keeps a formula as text', async () => {
    const rollCall = await startRollCall(api);
    await putStatus(api, rollCall, await addPerson(api, rollCall, '=1+1'));
    await addPerson(api, rollCall, 'Zoe Visitor');

    const [, ...rows] = readCsvRows(await downloadFile(rollCall, 'csv'));

    expect(rows.map(row => row.slice(0, 2))).toEqual([
      ['Zoe Visitor', 'Missing'],
      ["'=1+1", 'Safe'],
    ]);
  });

  it('has a worksheet row for each person who was not removed', async () => {
    await createPresentCard();
    const rollCall = await startRollCall(api);
    await deletePerson(api, rollCall, await addPerson(api, rollCall, 'Typo'));

    const sheet = await readXlsxSheet(await downloadFile(rollCall, 'xlsx'));

    expect(sheet.getSheetValues().slice(2)).toEqual([
      [undefined, 'Sam Marino', 'Missing', 'Server room', expect.any(Date)],
    ]);
  });

  it('says that it has only those who badged', async () => {
    const [page] = await readPdfPages(
      await downloadFile(await startRollCall(api), 'pdf'),
    );

    expect(page).toContain('Lintel knows only who badged in.');
  });
});
