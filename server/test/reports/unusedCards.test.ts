import {beforeAll, describe, expect, it} from 'vitest';
import {updateCardUsage} from '../../src/cards/usageRepository.js';
import type {NewEvent} from '../../src/events/writer.js';
import {createCard} from '../cards/fixtures.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {readCsvRows} from './fileReaders.js';
import {postReportJob, renderReport} from './support.js';

const server = shareTestServer();

function createSwipe(
  cardNumber: string,
  time: string,
  type: NewEvent['type'] = 'AccessGranted',
): NewEvent {
  return {type, time: new Date(time), sourceId: 'd12', cardNumber};
}

describe('the unused cards of July', () => {
  let rows: string[][];
  const findRow = (number: string) => rows.find(row => row[2] === number);

  beforeAll(async () => {
    const {database, events} = server.context;
    const {api} = await signInOperator(server);
    for (const card of [
      {number: '1', firstName: 'Mei', lastName: 'Lin', department: 'Legal'},
      ...['2', '3', '4', '5', '6', '7'].map(number => ({number})),
      {number: '8', state: 'suspended' as const},
      {number: '11', lastName: 'Departed'},
      {number: '9', expiresOn: '2026-07-30'},
      {number: '12', expiresOn: '2026-07-31'},
      {number: '10', validFrom: '2026-08-01'},
    ]) {
      await createCard(api, card);
    }
    await database.query(
      `UPDATE cards SET version_started_at = CASE number WHEN '7' THEN $2::timestamptz ELSE $1 END`,
      ['2026-01-15T12:00:00Z', '2026-08-01T00:00:00+01:00'],
    );
    await database.query(
      `INSERT INTO audit_entries (time, area, action) VALUES ('2026-01-15T12:00:00Z', 'cards', 'createCard')`,
    );
    await events.ingest([
      createSwipe('3', '2026-05-01T09:00:00+01:00'),
      createSwipe('1', '2026-06-30T23:59:59+01:00'),
      createSwipe('2', '2026-07-10T09:00:00+01:00', 'AccessDenied'),
      createSwipe('3', '2026-08-01T00:00:00+01:00'),
      createSwipe('4', '2026-07-01T00:00:00+01:00'),
      createSwipe('5', '2026-07-15T09:00:00+01:00'),
      createSwipe('5', '2026-08-15T09:00:00+01:00'),
    ]);
    await updateCardUsage(database);
    await events.ingest([createSwipe('6', '2026-07-31T23:59:59+01:00')]);
    await database.query(`DELETE FROM cards WHERE number = '11'`);
    await database.query(
      `UPDATE cards SET department = 'Sales' WHERE number = '1'`,
    );
    [, ...rows] = readCsvRows(await renderReport(api, {type: 'unusedCards'}));
  });

  it('lists a card as it was then, with its enrollment and its last use', () => {
    expect(findRow('1')).toEqual([
      'Mei',
      'Lin',
      '1',
      'Legal',
      '',
      '2026-01-15',
      '',
      '2026-06-30 23:59:59',
    ]);
  });

  it('gives the last use before the period for a card that was used after it', () => {
    expect(findRow('3')?.at(-1)).toBe('2026-05-01 09:00:00');
  });

  it.each([
    ['was only denied', '2'],
    ['has been deleted since', '11'],
    ['is valid through the last day', '12'],
  ])('lists a card that %s', (_description, number) => {
    expect(findRow(number)).toBeDefined();
  });

  it.each([
    ['was used in the period', '4'],
    ['was used in the period and after it', '5'],
    ['has a use that card_usage does not cover yet', '6'],
    ['was enrolled after the period', '7'],
    ['is suspended', '8'],
    ['expired before the last day', '9'],
    ['starts after the period', '10'],
  ])('omits a card that %s', (_description, number) => {
    expect(findRow(number)).toBeUndefined();
  });

  it('claims no day before the history of the cards', async () => {
    const {api} = await signInOperator(server);

    const {body} = await postReportJob(api, {
      type: 'unusedCards',
      from: '2026-01-01',
    });

    expect(body.from).toBe('2026-01-15');
  });

  it('counts a use at a site that the requester does not have', async () => {
    const {api} = await signInSiteOperator(server, ['warehouse']);

    const [, ...siteRows] = readCsvRows(
      await renderReport(api, {type: 'unusedCards'}),
    );

    expect(siteRows).toEqual(rows);
  });
});
