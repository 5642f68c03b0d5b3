import {setImmediate} from 'node:timers/promises';
import {listAccessLevels} from '../accessLevels/service.js';
import {hasPermission, type Actor} from '../authorization/actor.js';
import {getNumberValue} from '../cards/cardNumber.js';
import {getVisibleOwnerName} from '../cards/checks.js';
import type {CardWriteContext} from '../cards/context.js';
import {createCardsInBulk} from '../cards/bulkCreationService.js';
import {findNumberOwners} from '../cards/readRepository.js';
import type {NewCard} from '../cards/schemas.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {checkRow, type RowRules} from './checkRow.js';
import {createLevelMatcher} from './matchLevels.js';
import {readTable, type TableRow} from './readTable.js';
import {
  MAX_LISTED_PROBLEM_ROW_COUNT,
  MAX_LISTED_VALID_ROW_COUNT,
  type CardImport,
  type ImportQuery,
  type ImportRow,
} from './schemas.js';

const ROWS_PER_EVENT_LOOP_TURN = 200;

/** Imports every row of `file` or none. A dry run only reports the rows' problems. */
export async function importCards(
  actor: Actor,
  context: CardWriteContext,
  file: Buffer,
  {dryRun, dateOrder, defaultLevelId = []}: ImportQuery,
): Promise<CardImport> {
  const table = await readTable(file);
  const rows = await checkRows(table.rows, {
    dateOrder,
    canAssignLevels: hasPermission(actor, 'levels.assign'),
    matchLevels: createLevelMatcher(
      (await listAccessLevels(actor, context.database)).items,
    ),
  });
  const summarizeImport = (): CardImport => ({
    rowCount: rows.length,
    problemRowCount: rows.filter(hasProblems).length,
    rowWithoutLevelCount: rows.filter(row => row.accessLevels.length === 0)
      .length,
    importedCount: dryRun ? 0 : rows.length,
    ignoredHeaders: table.ignoredHeaders,
    rows: selectListedRows(rows),
  });

  if (dryRun) {
    await addNumberConflicts(actor, context.database, rows);
  } else {
    await createCardsInBulk(actor, context, async transaction => {
      await addNumberConflicts(actor, transaction, rows);
      requireNoProblems(rows);
      await storeWriteResult(transaction, actor, summarizeImport());
      return rows.map(row => convertToNewCard(row, defaultLevelId));
    });
  }
  return summarizeImport();
}

async function checkRows(tableRows: TableRow[], rules: RowRules) {
  const rows: ImportRow[] = [];
  for (const tableRow of tableRows) {
    rows.push(checkRow(tableRow, rules));
    if (rows.length % ROWS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
  return rows;
}

async function addNumberConflicts(
  actor: Actor,
  database: Queryable,
  rows: ImportRow[],
) {
  const numberedRows = rows.filter(row =>
    row.problems.every(problem => problem.column !== 'number'),
  );
  const owners = await findNumberOwners(
    database,
    numberedRows.map(row => row.number),
  );
  const firstRowNumbers = new Map<string, number>();

  for (const {number, rowNumber, problems} of numberedRows) {
    const cell = {column: 'number', value: number} as const;
    const owner = owners.get(number);
    const firstRowNumber = firstRowNumbers.get(getNumberValue(number));
    if (owner) {
      const code = owner.isReplaced ? 'numberReportedLost' : 'numberInUse';
      problems.unshift({
        code,
        ...cell,
        cardholderName: getVisibleOwnerName(actor, owner),
      });
    } else if (firstRowNumber) {
      problems.unshift({code: 'duplicateNumber', ...cell, firstRowNumber});
    } else {
      firstRowNumbers.set(getNumberValue(number), rowNumber);
    }
  }
}

function hasProblems(row: ImportRow): boolean {
  return row.problems.length > 0;
}

function requireNoProblems(rows: ImportRow[]): void {
  const row = rows.find(hasProblems);
  if (row) {
    const codes = row.problems.map(problem => problem.code).join(', ');
    throw new ProblemError(
      'IMPORT_HAS_PROBLEMS',
      `Nothing was imported. Row ${row.rowNumber}: ${codes}. dryRun=true lists every row's problems.`,
      {rowNumber: row.rowNumber},
    );
  }
}

function convertToNewCard(row: ImportRow, defaultLevelIds: string[]): NewCard {
  return {
    number: row.number,
    firstName: row.firstName,
    lastName: row.lastName,
    state: row.state ?? 'active',
    validFrom: row.validFrom,
    expiresOn: row.expiresOn,
    accessLevelIds:
      row.accessLevels.length > 0
        ? row.accessLevels.map(level => level.id)
        : defaultLevelIds,
  };
}

function selectListedRows(rows: ImportRow[]): ImportRow[] {
  return [
    ...rows.filter(hasProblems).slice(0, MAX_LISTED_PROBLEM_ROW_COUNT),
    ...rows
      .filter(row => !hasProblems(row))
      .slice(0, MAX_LISTED_VALID_ROW_COUNT),
  ].sort((a, b) => a.rowNumber - b.rowNumber);
}
