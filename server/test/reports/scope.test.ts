import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, it} from 'vitest';
import type {NewEvent} from '../../src/events/writer.js';
import {createCard} from '../cards/fixtures.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {readCsvRows, readPdfPages} from './fileReaders.js';
import {
  getReportFile,
  insertDoorEvents,
  postReportJob,
  renderReport,
  runReport,
  startServerWithMailSink,
} from './support.js';

const FLOOR_NAME = 'North elevator · 3 Engineering';

const server = shareTestServer();
let api: SignedInOperator['api'];

beforeAll(async () => {
  ({api} = await signInOperator(server));
});

function createNamedCard(firstName = 'Zoë', lastName = 'Lin') {
  return createCard(api, {firstName, lastName});
}

function ingestEvents(
  ...events: [type: NewEvent['type'], sourceId: string, cardNumber?: string][]
) {
  return server.context.events.ingest(
    events.map(([type, sourceId, cardNumber], index) => ({
      type,
      sourceId,
      cardNumber,
      time: new Date(Date.UTC(2026, 6, 2, 9, index)),
    })),
  );
}

async function createCardWithEvent() {
  const card = await createNamedCard();
  await ingestEvents(['AccessGranted', 'd1', card.number]);
  return card;
}

describe('the rows of a report with a scope', () => {
  let cardId: string;

  beforeAll(async () => {
    const [card, otherCard] = [
      await createNamedCard(),
      await createNamedCard('Omar'),
    ];
    cardId = card.id;
    await ingestEvents(
      ['AccessGranted', 'd12', card.number],
      ['AccessGranted', 'd12', otherCard.number],
      ['DoorForced', 'd12'],
      ['AccessGranted', 'd6', card.number],
      ['DoorHeldOpen', 'd6'],
      ['AccessGranted', 'north-3', card.number],
    );
  });

  async function listDoorsAndCardholders(scope: {
    doorId?: string;
    cardId?: string;
  }) {
    const [, ...rows] = readCsvRows(await renderReport(api, scope));
    return rows.map(row => [row[1], row[3]]);
  }

  it('are those of the door', async () => {
    expect(await listDoorsAndCardholders({doorId: 'd12'})).toEqual([
      ['Server room', 'Zoë Lin'],
      ['Server room', 'Omar Lin'],
      ['Server room', ''],
    ]);
  });

  it('are those of the elevator floor', async () => {
    expect(await listDoorsAndCardholders({doorId: 'north-3'})).toEqual([
      [FLOOR_NAME, 'Zoë Lin'],
    ]);
  });

  it('are those of the cardholder, at doors and floors', async () => {
    expect(await listDoorsAndCardholders({cardId})).toEqual([
      ['Server room', 'Zoë Lin'],
      ['Sales floor', 'Zoë Lin'],
      [FLOOR_NAME, 'Zoë Lin'],
    ]);
  });

  it('are those of the cardholder at the door', async () => {
    expect(await listDoorsAndCardholders({doorId: 'd12', cardId})).toEqual([
      ['Server room', 'Zoë Lin'],
    ]);
  });

  it('are the alarms of the door in an alarm history', async () => {
    const [, ...rows] = readCsvRows(
      await renderReport(api, {type: 'alarmHistory', doorId: 'd6'}),
    );

    expect(rows.map(row => row[1])).toEqual(['Door held open']);
  });

  it('include floors, unlike those of the whole site', async () => {
    expect(await listDoorsAndCardholders({})).not.toContainEqual([
      FLOOR_NAME,
      'Zoë Lin',
    ]);
  });

  it('are the only ones that count toward the row limit', async () => {
    const busyServer = await startTestServer();
    const operator = await signInOperator(busyServer);
    await insertDoorEvents(busyServer, 20_001);

    const response = await postReportJob(operator.api, {
      format: 'pdf',
      doorId: 'd6',
    });

    expect(response.status).toBe(201);
  });
});

describe('the names of the scope', () => {
  it('are in the job', async () => {
    const {id: cardId} = await createNamedCard();

    const job = await runReport(api, {doorId: 'd12', cardId});

    expect(job.scope).toEqual({
      door: {id: 'd12', name: 'Server room'},
      cardholder: {cardId, name: 'Zoë Lin'},
    });
  });

  it("are in a PDF's heading and footer", async () => {
    const {id: cardId} = await createNamedCard();

    const [page] = await readPdfPages(
      await renderReport(api, {format: 'pdf', doorId: 'd12', cardId}),
    );

    expect(page).toMatch(
      /Door\s+Server room\s+Cardholder\s+Zoë Lin\s+Site\s+Head office\s+Period.+Server room · Zoë Lin/s,
    );
  });

  it('are in the subject and the body of the mail', async () => {
    const {api: mailApi, sink} = await startServerWithMailSink();

    await runReport(mailApi, {doorId: 'd12'});

    expect(sink.messages[0]?.content).toMatchObject({
      subject: 'Door events, Server room, 1 July 2026 – 31 July 2026',
      text: expect.stringContaining('Door: Server room'),
    });
  });

  it('stay text in the headers and the HTML of the mail', async () => {
    const {api: mailApi, sink} = await startServerWithMailSink();
    const {id: cardId} = await createCard(mailApi, {
      firstName: '<b>Zoë',
      lastName: 'Lin\r\nCc: other@example.com',
    });

    await runReport(mailApi, {cardId});

    expect(sink.messages[0]?.content).toMatchObject({
      subject: expect.stringContaining('<b>Zoë Lin Cc: other@example.com'),
      html: expect.stringContaining('&lt;b&gt;Zoë'),
    });
  });

  it.each([
    ['Zoë', '"O’Neil"/..', 'door-events_zoe-o-neil_2026-07-01_2026-07-31.csv'],
    ['Анна', 'Иванова', 'door-events_2026-07-01_2026-07-31.csv'],
  ])(
    'are in the file name as ASCII, for %s %s',
    async (firstName, lastName, fileName) => {
      const {id: cardId} = await createNamedCard(firstName, lastName);

      const job = await runReport(api, {cardId});

      expect(job.file?.name).toBe(fileName);
    },
  );

  it('are in the audit trail', async () => {
    const {id: cardId} = await createNamedCard();
    const operator = await signInOperator(server);

    await runReport(operator.api, {doorId: 'd12', cardId});

    const {body} = await api
      .get('/audit-entries')
      .query({operatorId: operator.id});
    expect(body.items).toMatchObject([
      {after: {door: 'Server room', cardholder: 'Zoë Lin'}},
    ]);
  });

  it('come from the latest event of a deleted card', async () => {
    const card = await createCardWithEvent();
    await api.delete(`/cards/${card.id}`).expect(204);

    const job = await runReport(api, {cardId: card.id});

    expect(job.scope?.cardholder?.name).toBe('Zoë Lin');
  });
});

describe('an invalid scope', () => {
  it.each([
    ['cardList', 'doorId'],
    ['auditTrail', 'doorId'],
    ['alarmHistory', 'cardId'],
  ])('is rejected for %s with %s', async (type, field) => {
    const response = await postReportJob(api, {type, [field]: randomUUID()});

    expect(response.body).toMatchObject({
      status: 400,
      invalidFields: [{path: field}],
    });
  });

  it.each([
    ['an unknown door', {doorId: 'd999'}, 'UNKNOWN_DOOR'],
    ['a controller', {doorId: 'c1'}, 'UNKNOWN_DOOR'],
    ['an unknown card', {cardId: randomUUID()}, 'UNKNOWN_CARD'],
  ])('is refused for %s', async (_, scope, code) => {
    const response = await postReportJob(api, scope);

    expect(response.body).toMatchObject({status: 422, code});
  });
});

describe('an operator without cards.view', () => {
  const signInEventViewer = () =>
    signInOperator(server, [
      'reports.request',
      'reports.administer',
      'events.view',
    ]);

  it("gets the name in the card's events, not its current one", async () => {
    const card = await createCardWithEvent();
    await api
      .put(`/cards/${card.id}`)
      .send({...card, lastName: 'Renamed'})
      .expect(200);
    const viewer = await signInEventViewer();

    const job = await runReport(viewer.api, {cardId: card.id});

    expect(job.scope?.cardholder?.name).toBe('Zoë Lin');
  });

  it('cannot tell a card without events from an unknown one', async () => {
    const {id: cardId} = await createNamedCard();
    const viewer = await signInEventViewer();

    const {body} = await postReportJob(viewer.api, {cardId});

    expect(body.code).toBe('UNKNOWN_CARD');
  });

  it.each([
    [200, 'with events', createCardWithEvent],
    [403, 'without events', () => createNamedCard()],
  ])(
    "gets %i for another operator's file of a card %s",
    async (status, _, arrangeCard) => {
      const job = await runReport(api, {cardId: (await arrangeCard()).id});
      const viewer = await signInEventViewer();

      const response = await getReportFile(viewer.api, job);

      expect(response.status).toBe(status);
    },
  );
});

describe('a report administrator without events.view', () => {
  it("sees no name of the scope in another operator's job", async () => {
    const {id: cardId} = await createCardWithEvent();
    const job = await runReport(api, {doorId: 'd12', cardId});
    const administrator = await signInOperator(server, ['reports.administer']);

    const {body} = await administrator.api.get('/report-jobs');

    expect(body.items[0]).toMatchObject({
      id: job.id,
      scope: null,
      file: {name: 'door-events_2026-07-01_2026-07-31.csv'},
    });
  });
});
