import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import type {ImportInspection} from '../../src/cardImports/schemas.js';
import {createCard, postImport} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {getPreview} from './fixtures.js';

const NAMES = 'Card number,First name,Last name';

const server = shareTestServer();
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
});

async function inspectFile(file: string): Promise<ImportInspection> {
  const request = api.post('/card-import-inspections').type('text/csv');
  return (await request.send(file).expect(200)).body;
}

async function listProposals(file: string) {
  return (await inspectFile(file)).columns.map(column => column.choice);
}

describe('an import', () => {
  it.each([
    [`${NAMES},Card status\n7,Ann,Reed,Lost`, '4 "Card status"'],
    [`${NAMES},\n7,Ann,Reed,Lost`, '4 ""'],
    [`${NAMES},To\n7,Ann,Reed,\n8,Al,Bo,2020-01-01`, '4 "To"'],
  ])('refuses the unknown column of %j', async (file, description) => {
    const {body} = await postImport(api, file);

    expect(body.code).toBe('IMPORT_COLUMNS_UNMAPPED');
    expect(body.detail).toContain(description);
  });

  it('refuses to choose between two number columns', async () => {
    const file = 'Number,First name,Last name,Card ID\n1,Ann,Reed,70100101';

    const {body} = await postImport(api, file);

    expect(body.code).toBe('IMPORT_COLUMN_REPEATED');
  });

  it('refuses a mapping for a header that the file lacks', async () => {
    const {body} = await postImport(api, `${NAMES}\n7,Ann,Reed`, {
      column: 'Enabled:state',
    });

    expect(body).toMatchObject({
      code: 'IMPORT_COLUMNS_MISSING',
      columns: ['state'],
    });
  });

  it('needs no mapping for an empty column', async () => {
    const preview = await getPreview(api, `${NAMES},Desk\n7,Ann,Reed,`);

    expect(preview.newRowCount).toBe(1);
  });

  it('follows the mapped columns and state values', async () => {
    const file =
      'Row;Holder;Credential;State;;To\n1;Reed, Ann;7;NY;0;2020-01-31';

    const {rows} = await getPreview(api, file, {
      column: [
        'row:ignore',
        'Holder:lastFirstName',
        '3:number',
        'State:ignore',
        '5:state',
        'To:expiresOn',
      ],
      stateValue: '0:suspended',
    });

    expect(rows).toMatchObject([
      {
        number: '7',
        firstName: 'Ann',
        lastName: 'Reed',
        state: 'suspended',
        expiresOn: '2020-01-31',
        problems: [],
      },
    ]);
  });

  it('keeps the first row of a file without headers', async () => {
    const {rows} = await getPreview(api, '7,Ann Reed\n8,Al Bo', {
      column: ['1:number', '2:firstLastName'],
    });

    expect(rows).toMatchObject([{number: '7'}, {number: '8'}]);
  });
});

describe('an inspection', () => {
  it.each([
    [
      'Number,Card ID,Desk,Spare\n1,70100101,4.12,',
      [null, null, null, 'ignore'],
    ],
    [
      'Badge,Name,State,Card status\n7,"Reed, Ann",NY,Lost',
      ['number', 'lastFirstName', null, 'state'],
    ],
    [
      'Staff export\n\nBadge\tName\tTo\n7\tAnn Reed\t2020-01-01',
      ['number', null, null],
    ],
  ])('of %j proposes %j', async (file, expectedChoices) => {
    expect(await listProposals(file)).toEqual(expectedChoices);
  });

  it('counts the numbers that are enrolled', async () => {
    await createCard(api, {number: '7730211'});

    const inspection = await inspectFile('Badge ID,FC\n30211,77\n30212,77');

    expect(inspection).toMatchObject({rowCount: 2, enrolledCount: 1});
  });

  it('proposes the choices of the last import with the same headers', async () => {
    const header = 'Credential,Holder,Enabled,Blocked';
    await postImport(api, `${header}\n51,Ann Reed,no,`, {
      column: ['1:number', '2:firstLastName', '3:state', '4:ignore'],
      stateValue: 'no:suspended',
    }).expect(200);

    const inspection = await inspectFile(
      `${header}\n52,Al Bo,No,x\n53,Cy Di,yes,`,
    );

    expect(inspection).toMatchObject({
      isRemembered: true,
      columns: [
        {choice: 'number', sampleValues: ['52', '53']},
        {choice: 'firstLastName'},
        {
          choice: 'state',
          stateValues: [
            {value: 'No', state: 'suspended'},
            {value: 'yes', state: null},
          ],
        },
        {choice: null},
      ],
    });
  });
});
