import type {CardImport} from '../api/cardImports';

export const MAX_IMPORT_MEGABYTE_COUNT = 5;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

/** True when choosing a date order resolves every listed problem. */
export function needsOnlyDateOrder({rows}: CardImport): boolean {
  const problems = rows.flatMap(row => row.problems);
  return (
    problems.length > 0 && problems.every(({code}) => code === 'ambiguousDate')
  );
}

export function hasAmbiguousDates({rows}: CardImport): boolean {
  return rows.some(row =>
    row.problems.some(({code}) => code === 'ambiguousDate'),
  );
}
