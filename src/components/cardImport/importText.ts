import type {TFunction} from 'i18next';
import {hasErrorCode} from '../../api/apiError';
import type {Schemas} from '../../api/types';
import {
  MAX_IMPORT_MEGABYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '../../domain/cardImport';
import type {ErrorText} from '../../i18n/errorText';

const FILE_ERROR_CODES = [
  'BODY_TOO_LARGE',
  'IMPORT_TOO_MANY_ROWS',
  'IMPORT_EMPTY',
  'IMPORT_NOT_UTF8',
  'IMPORT_WORKBOOK_UNREADABLE',
  'IMPORT_WORKBOOK_TOO_LARGE',
  'IMPORT_QUOTE_NOT_CLOSED',
] as const;

/** Returns undefined for an error that is not about the file, such as a lost connection. */
export function getFileErrorText(
  t: TFunction,
  error: unknown,
): ErrorText | undefined {
  const code = FILE_ERROR_CODES.find(candidate =>
    hasErrorCode(error, candidate),
  );
  if (!code || !hasErrorCode(error, code)) {
    return undefined;
  }
  return t(`cardImport.refusals.${code}`, {
    returnObjects: true,
    rowNumber: error.problem?.rowNumber,
    maxRowCount: MAX_IMPORT_ROW_COUNT,
    maxMegabyteCount: MAX_IMPORT_MEGABYTE_COUNT,
  });
}

export function getProblemText(
  t: TFunction,
  {
    code,
    column,
    value,
    firstRowNumber,
    cardholderName,
  }: Schemas['ImportProblem'],
): string {
  if (cardholderName) {
    return t('cardImport.problems.numberLostByHolder', {
      name: cardholderName,
      value,
    });
  }
  return t(`cardImport.problems.${code}`, {
    column: column && t(`cardImport.columns.${column}`),
    value,
    firstRowNumber,
  });
}
