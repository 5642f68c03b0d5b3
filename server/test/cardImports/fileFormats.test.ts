import type supertest from 'supertest';
import {beforeAll, describe, expect, it} from 'vitest';
import {createLevel, postImport} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {createLongFile, getPreview, HEADER} from './fixtures.js';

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
});

async function listPreviewValues(file: string) {
  const {rows} = await getPreview(api, file);
  return rows.map(row => ({...row, rowNumber: undefined}));
}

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
      'with an unclosed quote that a later quoted cell would close',
      'Number,First name,Last name,Notes\n1,Al,Bo,"Temp\n2,Cy,Di,\n3,Ed,Fu,"Night, B"',
      {code: 'IMPORT_QUOTE_NOT_CLOSED', rowNumber: 2},
    ],
    [
      'with an unclosed quote that a later inch mark would close',
      'Number,First name,Last name,Notes\n1,Al,Bo,"Temp\n2,Cy,Di,\n3,Ed,Fu,Screen 27"',
      {code: 'IMPORT_QUOTE_NOT_CLOSED', rowNumber: 2},
    ],
    [
      'with 20,001 rows',
      createLongFile(20_001),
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
