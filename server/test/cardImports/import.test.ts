import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import {createCard, createLevel, postImport} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {createLongFile, getPreview, HEADER} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
  await createLevel(api, undefined, 'Engineering');
  await createCard(api, {number: '1001'});
});

async function searchCards(search: string) {
  return (await api.get('/cards').query({search})).body;
}

describe('an import', () => {
  it('creates a card from each row', async () => {
    const row = '0077001,Zoë,Imported,lost,2027-01-13,2999-12-31,engineering';

    const response = await postImport(
      api,
      `${HEADER}\n${row}\n77002,Al,Imported`,
    );

    expect(response.body.importedCount).toBe(2);
    expect((await searchCards('imported')).items).toMatchObject([
      {number: '77002', state: 'active', accessLevelIds: []},
      {
        number: '0077001',
        firstName: 'Zoë',
        state: 'lost',
        validFrom: '2027-01-13',
        expiresOn: '2999-12-31',
        accessLevelIds: [expect.any(String)],
      },
    ]);
  });

  it('gives the default level only to the rows that name no level', async () => {
    const level = await createLevel(api);
    const file = `${HEADER}\n77011,Al,Defaulted\n77012,Bo,Defaulted,,,,Engineering`;

    const response = await postImport(api, file, {defaultLevelId: level.id});

    const cards = await api.get('/cards').query({accessLevelId: level.id});
    expect(response.body).toMatchObject({
      importedCount: 2,
      rowWithoutLevelCount: 1,
    });
    expect(cards.body.items).toMatchObject([{number: '77011'}]);
  });

  it('refuses a default level that does not exist', async () => {
    const response = await postImport(api, `${HEADER}\n77013,Al,Unknown`, {
      defaultLevelId: randomUUID(),
    });

    expect(response.body.code).toBe('UNKNOWN_ACCESS_LEVEL');
  });

  it('stores the facility code, PIN, details and times of a row', async () => {
    const file =
      'firstName,lastName,facilityCode,cardNumber,PIN,Department,E-mail,Notes,Valid from,Expires\n' +
      'Ann,Detailed,77,30211,0471,Sales,ann@example.com,"Two\nlines",2027-01-04 1:00 PM,9999-12-31';

    const response = await postImport(api, file);

    expect(response.text).not.toContain('"0471"');
    expect((await searchCards('detailed')).items).toMatchObject([
      {
        number: '7730211',
        hasPin: true,
        department: 'Sales',
        email: 'ann@example.com',
        notes: 'Two\nlines',
        validFromTime: '13:00',
        expiresOn: null,
      },
    ]);
  });

  it('skips and counts the rows without a card number', async () => {
    const preview = await getPreview(api, `${HEADER}\n7,Al,Bo\n,Cy,Di`);

    expect(preview).toMatchObject({
      rowCount: 1,
      skippedRowCount: 1,
      problemRowCount: 0,
    });
  });

  it('creates nothing in a dry run', async () => {
    const preview = await getPreview(api, `${HEADER}\n77003,Al,Previewed`);

    expect(preview).toMatchObject({rowCount: 1, importedCount: 0});
    expect((await searchCards('previewed')).items).toEqual([]);
  });

  it('creates nothing when one row has a problem', async () => {
    const file = `${HEADER}\n77004,Al,Refused\n1001,Bo,Refused`;

    const response = await postImport(api, file);

    expect(response.body).toMatchObject({
      code: 'IMPORT_HAS_PROBLEMS',
      rowNumber: 3,
    });
    expect((await searchCards('refused')).items).toEqual([]);
  });

  it('succeeds once when it is sent twice at the same time', async () => {
    const file = `${HEADER}\n77005,Al,Twice`;

    const responses = await Promise.all([
      postImport(api, file),
      postImport(api, file),
    ]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 422]);
  });

  it('previews 20,000 rows and lists a problem in the last one', async () => {
    const file = `${createLongFile(19_999)}\nx,Al,Last`;

    const preview = await getPreview(api, file);

    expect(preview).toMatchObject({rowCount: 20_000, problemRowCount: 1});
    expect(preview.rows).toHaveLength(101);
    expect(preview.rows.at(-1)?.rowNumber).toBe(20_001);
  });

  it('reports the headers that it ignores', async () => {
    const preview = await getPreview(api, `${HEADER},Desk\n7,Al,Bo,,,,,4.12`, {
      column: 'Desk:ignore',
    });

    expect(preview.ignoredHeaders).toEqual(['Desk']);
  });
});
