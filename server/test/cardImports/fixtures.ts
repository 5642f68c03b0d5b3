import type supertest from 'supertest';
import type {CardImport} from '../../src/cardImports/schemas.js';
import {postImport} from '../cards/fixtures.js';

export const HEADER =
  'Card number,First name,Last name,State,Valid from,Expires,Access levels';

export async function getPreview(
  api: supertest.Agent,
  file: string | Buffer,
  query = {},
): Promise<CardImport> {
  return (await postImport(api, file, {dryRun: true, ...query}).expect(200))
    .body;
}

export function createLongFile(rowCount: number): string {
  const rows = Array.from(
    {length: rowCount},
    (_, index) => `${5_000_000 + index},Sam,Marino`,
  );
  return [HEADER, ...rows].join('\n');
}
