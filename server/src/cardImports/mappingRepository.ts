import {createHash} from 'node:crypto';
import type {Queryable} from '../db/pool.js';
import type {ColumnChoices, StateValues} from './columnMapping.js';
import type {TableColumn} from './readTable.js';

type StoredMapping = {choices: ColumnChoices; stateValues: StateValues};

/** Covers all headers, because `Number` or `State` means something else in another system's file. */
function hashHeaders(columns: TableColumn[]): Buffer {
  return createHash('sha256')
    .update(JSON.stringify(columns.map(({header}) => header)))
    .digest();
}

export async function findMapping(
  database: Queryable,
  columns: TableColumn[],
): Promise<StoredMapping | undefined> {
  const {rows} = await database.query<{mapping: StoredMapping}>(
    'SELECT mapping FROM card_import_mappings WHERE header_hash = $1',
    [hashHeaders(columns)],
  );
  return rows[0]?.mapping;
}

/** Stores nothing for a file without headers, and no `ignore` for an empty column, whose values the operator has not seen. */
export async function upsertMapping(
  transaction: Queryable,
  columns: TableColumn[],
  {choices, stateValues}: StoredMapping,
): Promise<void> {
  if (columns.every(({header}) => header === '')) {
    return;
  }
  const mapping: StoredMapping = {
    choices: choices.map((choice, index) =>
      choice === 'ignore' && columns[index]?.values.size === 0 ? null : choice,
    ),
    stateValues,
  };
  await transaction.query(
    `INSERT INTO card_import_mappings (header_hash, mapping) VALUES ($1, $2)
     ON CONFLICT (header_hash) DO UPDATE SET mapping = excluded.mapping`,
    [hashHeaders(columns), JSON.stringify(mapping)],
  );
}
