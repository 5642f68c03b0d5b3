export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
/** Of a workbook's parts after decompression, and of its sheet as text. */
export const MAX_UNPACKED_BYTE_COUNT = 24 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
/** Bounds the time spent on empty rows. */
export const MAX_LINE_COUNT = 5 * MAX_IMPORT_ROW_COUNT;
export const MAX_COLUMN_COUNT = 200;
export const MAX_STATE_VALUE_COUNT = 30;
/** A longer cell is shortened in a response. */
export const MAX_VALUE_LENGTH = 60;

export function shortenValue(value: string): string {
  return value.length > MAX_VALUE_LENGTH
    ? `${value.slice(0, MAX_VALUE_LENGTH).replace(/\p{Surrogate}$/u, '')}…`
    : value;
}
