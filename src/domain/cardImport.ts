import type {CardImport} from '../api/cardImports';

export const MAX_IMPORT_MEGABYTE_COUNT = 5;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export function hasAmbiguousDates({rows}: CardImport): boolean {
  return rows.some(row =>
    row.problems.some(({code}) => code === 'ambiguousDate'),
  );
}
