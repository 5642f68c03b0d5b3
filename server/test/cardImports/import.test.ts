import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import type {CardImport} from '../../src/cardImports/schemas.js';
import {
  createCard,
  createLevel,
  postImport,
  postReplacement,
} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const HEADER =
  'Card number,First name,Last name,State,Valid from,Expires,Access levels';
const CLEAN_LINES = [
  HEADER,
  '0042118,Chloé,Dubois,suspended,2027-01-13,2027-12-31,Engineering',
  '99999999999999999999,Mei,Lin,,,,',
];
const CLEAN_FILE = CLEAN_LINES.join('\n');

const server = shareTestServer();
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
  await createLevel(api, undefined, 'Engineering');
  await createLevel(api, undefined, 'Sales, north');
  await createCard(api, {number: '1001'});
  await postReplacement(api, await createCard(api, {number: '1002'}));
});

async function getPreview(file: string, query = {}): Promise<CardImport> {
  return (await postImport(api, file, {dryRun: true, ...query}).expect(200))
    .body;
}

async function listPreviewValues(file: string) {
  const {rows} = await getPreview(file);
  return rows.map(row => ({...row, rowNumber: undefined}));
}

async function searchCards(search: string) {
  return (await api.get('/cards').query({search})).body;
}

function createLongFile(rowCount: number, lastName: string): string {
  const rows = Array.from(
    {length: rowCount},
    (_, index) => `${5_000_000 + index},Sam,${lastName}`,
  );
  return [HEADER, ...rows].join('\n');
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

  it('creates nothing in a dry run', async () => {
    const preview = await getPreview(`${HEADER}\n77003,Al,Previewed`);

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
    const file = `${createLongFile(19_999, 'Marino')}\nx,Al,Last`;

    const preview = await getPreview(file);

    expect(preview).toMatchObject({rowCount: 20_000, problemRowCount: 1});
    expect(preview.rows).toHaveLength(101);
    expect(preview.rows.at(-1)?.rowNumber).toBe(20_001);
  });

  it('reports the headers that it ignores', async () => {
    const preview = await getPreview(`${HEADER},Department\n7,Al,Bo`);

    expect(preview.ignoredHeaders).toEqual(['Department']);
  });
});

describe('a file gives the result of the clean one', () => {
  it.each([
    ['with semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['with tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['with a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['with CRLF', CLEAN_LINES.join('\r\n')],
    ['with empty rows', CLEAN_LINES.join('\n\n,,,,,,\n')],
    ['with a title', `New starters; January, 2027\n\n${CLEAN_FILE}`],
    ['with padded cells', CLEAN_FILE.replaceAll(',', ' \u00A0, ')],
    ['with decomposed accents', CLEAN_FILE.normalize('NFD')],
    ['with a repeated header', CLEAN_LINES.join(`\n${HEADER}\n`)],
    ['with numbers marked as text', CLEAN_FILE.replace(/^\d+/gm, '="$&"')],
    [
      'with reversed columns',
      CLEAN_LINES.map(line => line.split(',').reverse().join()).join('\n'),
    ],
    [
      'with other case and spacing in its headers',
      CLEAN_FILE.replace(
        HEADER,
        'CARD_NUMBER,firstName, last  name ,state,ValidFrom,EXPIRES,access-levels',
      ),
    ],
    [
      'in French',
      CLEAN_FILE.replace(
        HEADER,
        'Numéro de badge,Prénom,Nom,État,Valide du,Expire le,Niveaux d’accès',
      ).replace('suspended', 'Suspendu'),
    ],
    [
      'in Spanish',
      CLEAN_FILE.replace(
        HEADER,
        'Número de tarjeta,Nombre,Apellidos,Estado,Válida desde,Caduca,Niveles de acceso',
      ).replace('suspended', 'Suspendida'),
    ],
  ])('%s', async (_variant, file) => {
    expect(await listPreviewValues(file)).toEqual(
      await listPreviewValues(CLEAN_FILE),
    );
  });
});

describe('a row', () => {
  it.each([
    ['1.23E+19,Al,Bo', 'scientificNumber', 'number', '1.23E+19'],
    ['12 34,Al,Bo', 'invalidNumber', 'number', '12 34'],
    ['001001,Al,Bo', 'numberInUse', 'number', '001001'],
    ['1002,Al,Bo', 'numberReportedLost', 'number', '1002'],
    ['7,,Bo', 'missingValue', 'firstName', ''],
    [`7,Al,${'x'.repeat(51)}`, 'nameTooLong', 'lastName', 'x'.repeat(51)],
    ['7,"Al\nBo",Cy', 'controlCharacterInName', 'firstName', 'Al\nBo'],
    ['7,Al,Bo,paused', 'unknownState', 'state', 'paused'],
    ['7,Al,Bo,,01/02/2027', 'ambiguousDate', 'validFrom', '01/02/2027'],
    ['7,Al,Bo,,,2027-02-30', 'invalidDate', 'expiresOn', '2027-02-30'],
    [
      '7,Al,Bo,,2027-03-02,2027-03-01',
      'expiryBeforeValidFrom',
      'expiresOn',
      '2027-03-01',
    ],
    ['7,Al,Bo,,,,Engineering; Roof', 'unknownLevel', 'accessLevels', 'Roof'],
    ['7,Al,Bo,,,,Engineering,Roof', 'extraCell', undefined, 'Roof'],
  ])('%j has the problem %s', async (line, code, column, value) => {
    const {rows} = await getPreview(`Title\n${HEADER}\n\n${line}`);

    expect(rows[0]?.rowNumber).toBe(4);
    expect(rows[0]?.problems).toEqual([{code, column, value}]);
  });

  it('that repeats a number names the earlier row', async () => {
    const {rows} = await getPreview(`${HEADER}\n7,Al,Bo\n007,Cy,Di`);

    expect(rows[1]?.problems).toMatchObject([
      {code: 'duplicateNumber', firstRowNumber: 2},
    ]);
  });

  it('can list a level whose name contains a separator', async () => {
    const {rows} = await getPreview(
      `${HEADER}\n7,Al,Bo,,,,"Sales, north, Engineering"`,
    );

    expect(rows[0]?.accessLevels).toMatchObject([
      {name: 'Sales, north'},
      {name: 'Engineering'},
    ]);
  });

  it('has its ambiguous date read in the requested order', async () => {
    const file = `${HEADER}\n7,Al,Bo,,01/02/2027`;

    const {rows} = await getPreview(file, {dateOrder: 'dayFirst'});

    expect(rows).toMatchObject([{validFrom: '2027-02-01', problems: []}]);
  });

  it('with a level is a problem for an operator without levels.assign', async () => {
    const editor = await signInOperator(server, ['cards.edit']);

    const response = await postImport(editor.api, CLEAN_FILE, {dryRun: true});

    expect(response.body.rows[0].problems).toMatchObject([
      {code: 'levelsNotPermitted'},
    ]);
  });
});

describe('a file is refused', () => {
  it.each([
    ['when it is empty', '', {code: 'IMPORT_EMPTY'}],
    ['with a header only', HEADER, {code: 'IMPORT_EMPTY'}],
    [
      'in Latin-1',
      Buffer.from(CLEAN_FILE, 'latin1'),
      {code: 'IMPORT_NOT_UTF8', rowNumber: 2},
    ],
    [
      'in UTF-16',
      Buffer.from(CLEAN_FILE, 'utf16le'),
      {code: 'IMPORT_NOT_UTF8', rowNumber: 1},
    ],
    [
      'without a required column',
      'number,surname\n7,Bo',
      {code: 'IMPORT_COLUMNS_MISSING', columns: ['firstName']},
    ],
    [
      'with two headers for a column',
      `${HEADER},Expiry\n7,Al,Bo`,
      {code: 'IMPORT_COLUMN_REPEATED', columns: ['expiresOn']},
    ],
    [
      'with an unclosed quote',
      `${CLEAN_FILE}\n7,"Al,Bo\n8,Cy,Di`,
      {code: 'IMPORT_QUOTE_NOT_CLOSED', rowNumber: 4},
    ],
    [
      'with 20,001 rows',
      createLongFile(20_001, 'Marino'),
      {code: 'IMPORT_TOO_MANY_ROWS'},
    ],
    [
      'with 100,000 empty rows',
      CLEAN_FILE + '\n'.repeat(100_000),
      {code: 'IMPORT_TOO_MANY_ROWS'},
    ],
    [
      'over 5 MB',
      Buffer.alloc(5 * 1024 * 1024 + 1, 'a'),
      {code: 'BODY_TOO_LARGE'},
    ],
  ])('%s', async (_cause, file, expectedProblem) => {
    const response = await postImport(api, file);

    expect(response.body).toMatchObject(expectedProblem);
  });
});
